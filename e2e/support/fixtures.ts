import { test as base, type BrowserContext, type Locator, type Page } from '@playwright/test';

import { API_URL } from './addresses';
import { ApiUser } from './api-user';

export { expect } from '@playwright/test';

export async function setApiUrl(context: BrowserContext): Promise<void> {
  await context.addInitScript(`globalThis.TSUZURI_API_URL = '${API_URL}'`);
}

/** Opens `path` with the user's token stored, as if they had signed in earlier. */
export async function openApp(page: Page, user: ApiUser, path = '/'): Promise<void> {
  await page.goto('/canvaskit.js');
  await page.evaluate((token) => localStorage.setItem('token', token), user.token);
  await page.goto(path);
}

/** Screens below the top one stay in the document, so text must be filtered to the visible one. */
export function getVisibleText(page: Page, text: string | RegExp): Locator {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

export const test = base.extend<{ user: ApiUser }>({
  context: async ({ context }, use) => {
    await setApiUrl(context);
    // Against a running preview, a hot reload would restart the app in the middle of a test.
    await context.routeWebSocket(/./, () => {});
    await use(context);
  },
  // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from this pattern.
  user: async ({}, use) => use(await ApiUser.signUp()),
});
