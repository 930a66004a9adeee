// Writes screenshots/<language>-<theme>-<width>/<state>/<screen>.png. It checks nothing.
import type { Page } from '@playwright/test';

import { API_URL } from '../support/addresses';
import type { ApiUser } from '../support/api-user';
import { openApp, test } from '../support/fixtures';
import { saveScreenshot } from './capture';
import { showScreen, waitForApp } from './navigation';
import { listSignedInPaths, REMOTE_PATHS, SIGNED_OUT_PATHS } from './routes';
import { createExtremeUser, logInSeedUser } from './users';

interface CaptureOptions {
  isLoading?: boolean;
  fontScale?: number;
  /** Also captures the end of a screen that scrolls, as `<screen>-end.png`. */
  capturesEnd?: boolean;
}

const isScreenRequest = (url: URL) => url.origin === API_URL && url.pathname !== '/sync';

/** Runs in the page. A browser has no font scale, so each text element is enlarged once. */
function scaleText(fontScale: number): void {
  for (const element of Array.from(document.querySelectorAll<HTMLElement>('[dir=auto]'))) {
    // An inline size marks an amount that fits itself and ignores the phone's font scale.
    if (element.style.fontSize) continue;
    const { fontSize, lineHeight } = getComputedStyle(element);
    element.style.fontSize = `${parseFloat(fontSize) * fontScale}px`;
    element.style.lineHeight = `${parseFloat(lineHeight) * fontScale}px`;
  }
}

/** Runs in the page. Returns false if the visible screen fits without scrolling. */
function scrollToEnd(): boolean {
  const scrollView = document
    .elementsFromPoint(innerWidth / 2, innerHeight / 2)
    .find((element) => getComputedStyle(element).overflowY === 'auto');
  if (!scrollView) return false;
  scrollView.scrollTop = scrollView.scrollHeight;
  return scrollView.scrollTop > 0;
}

/** `/goals/<uuid>?a=b` becomes `goals-id`. */
function getScreenName(path: string): string {
  const pathname = path.replace(/\?.*/, '').replace(/[0-9a-f-]{36}/, 'id');
  return pathname.slice(1).replaceAll('/', '-') || 'home';
}

async function captureScreens(
  page: Page,
  paths: string[],
  { isLoading = false, fontScale = 1, capturesEnd = false }: CaptureOptions = {},
): Promise<void> {
  const state = test.info().title;
  await waitForApp(page);
  for (const path of paths) {
    await showScreen(page, path, { isLoading });
    if (fontScale !== 1) await page.evaluate(scaleText, fontScale);
    const name = getScreenName(path);
    await saveScreenshot(page, state, name);
    if (capturesEnd && (await page.evaluate(scrollToEnd)))
      await saveScreenshot(page, state, `${name}-end`);
  }
}

async function captureUser(page: Page, user: ApiUser, options: CaptureOptions = {}): Promise<void> {
  await openApp(page, user);
  await captureScreens(page, await listSignedInPaths(user), options);
}

test('signed-out', async ({ page }) => {
  await page.goto('/');
  await captureScreens(page, SIGNED_OUT_PATHS);
});

test('empty', ({ page, user }) => captureUser(page, user));

test('filled', async ({ page }) =>
  captureUser(page, await logInSeedUser('premium'), { capturesEnd: true }));

test('locked', async ({ page }) => captureUser(page, await logInSeedUser('free')));

test('extreme', async ({ page }) => captureUser(page, await createExtremeUser()));

test('large-text', async ({ page }) =>
  captureUser(page, await logInSeedUser('free'), { fontScale: 1.3 }));

test('offline', async ({ page, context }) => {
  const user = await logInSeedUser('premium');
  await openApp(page, user);
  await waitForApp(page);
  await context.setOffline(true);
  await captureScreens(page, await listSignedInPaths(user));
});

test('loading', async ({ page }) => {
  await page.route(isScreenRequest, () => {});
  await openApp(page, await logInSeedUser('premium'));
  await captureScreens(page, ['/', ...REMOTE_PATHS], { isLoading: true });
});

test('error', async ({ page }) => {
  const headers = { 'Access-Control-Allow-Origin': '*' };
  await page.route(isScreenRequest, (route) => route.fulfill({ status: 500, headers }));
  await openApp(page, await logInSeedUser('premium'));
  await captureScreens(page, ['/', ...REMOTE_PATHS]);
});
