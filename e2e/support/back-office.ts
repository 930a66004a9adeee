import type { Page } from '@playwright/test';

import { API_URL } from './addresses';

/** Signs in with the seeded staff login in a second tab, and opens `path` under /admin. */
export async function openBackOffice(appPage: Page, path: string): Promise<Page> {
  const page = await appPage.context().newPage();
  await page.setViewportSize({ width: 1280, height: 900 });
  await page.goto(`${API_URL}/admin/login`);
  await page.getByPlaceholder('Enter username').fill('staff@example.com');
  await page.getByPlaceholder('Password').fill('tsuzuri-dev-password');
  await page.getByRole('button', { name: 'Login' }).click();
  await page.waitForURL(`${API_URL}/admin/`);
  await page.goto(`${API_URL}/admin/${path}`);
  return page;
}
