import { type Href, router } from 'expo-router';

/** A screen opened by a link or a notification has no history, so it returns to Home. */
export function goBack(): void {
  if (router.canGoBack()) {
    router.back();
  } else {
    router.replace('/');
  }
}

/** Closes every screen above the tabs, then selects the tab at `href`. */
export function openTab(href: Href): void {
  if (router.canDismiss()) router.dismissAll();
  router.navigate(href);
}
