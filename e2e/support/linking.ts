import type { Page } from '@playwright/test';

import { type ApiUser, STAND_IN_LOGIN } from './api-user';

const BANK_CODES = ['0116', '0117', '0119', '0120', '0121', '0122', '0123', '0124', '0125', '0126'];

type Login = typeof STAND_IN_LOGIN;

/** Links up to ten regional banks over HTTP. */
export async function linkBanks(user: ApiUser, bankCount: number): Promise<void> {
  for (const institutionId of BANK_CODES.slice(0, bankCount)) {
    await user.http.post('/connections', { institutionId, ...STAND_IN_LOGIN });
  }
  await user.waitForConnections();
}

export async function fillLogin(page: Page, { loginId, password }: Login): Promise<void> {
  await page.getByLabel('ログインID').fill(loginId);
  await page.getByLabel('ログインパスワード').fill(password);
}

/** Starts on the institution list. */
export async function linkThroughForm(
  page: Page,
  { institutionName, ...login }: Login & { institutionName: string },
): Promise<void> {
  await page.getByRole('searchbox').fill(institutionName);
  await page.getByRole('button', { name: institutionName }).click();
  await fillLogin(page, login);
  await page.getByRole('button', { name: '連携する', exact: true }).click();
}
