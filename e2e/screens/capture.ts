import { type Page, test } from '@playwright/test';

/** Writes screenshots/<language>-<theme>-<width>/<state>/<name>.png. */
export async function saveScreenshot(page: Page, state: string, name: string): Promise<void> {
  await page.screenshot({ path: `screenshots/${test.info().project.name}/${state}/${name}.png` });
}
