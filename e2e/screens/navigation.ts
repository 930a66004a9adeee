import type { Page } from '@playwright/test';

export async function waitForApp(page: Page): Promise<void> {
  await page.locator('[role=button]').first().waitFor();
}

/** Opens `path` without loading the page again, and waits until nothing on it is loading. */
export async function showScreen(page: Page, path: string, { isLoading = false } = {}) {
  await page.evaluate(async (url) => {
    history.pushState(null, '', url);
    dispatchEvent(new PopStateEvent('popstate'));
    // Layout, the requests that it starts and the first chart frame each take a frame or two.
    for (let frame = 0; frame < 10; frame++) await new Promise(requestAnimationFrame);
  }, path);
  if (isLoading) return;
  const skeleton = page.getByRole('progressbar', { name: /^(読み込み中|Loading)$/ });
  await skeleton.first().waitFor({ state: 'hidden' });
}
