import { randomUUID } from 'node:crypto';

import { PASSWORD } from '../support/api-user';
import { expect, getVisibleText, test } from '../support/fixtures';

test('a new user sees the empty Home with a ¥0 total', async ({ page }) => {
  await page.goto('/');
  await page.getByRole('button', { name: '無料ではじめる' }).click();
  await page.getByLabel('メールアドレス').fill(`${randomUUID()}@example.com`);
  await page.getByLabel('パスワード（10文字以上）').fill(PASSWORD);
  await page.getByRole('checkbox', { name: '利用規約に同意する' }).click();
  await page.getByRole('checkbox', { name: '口座連携の規約に同意する' }).click();
  await page.getByRole('checkbox', { name: '提携銀行への情報提供に同意する' }).click();

  await page.getByRole('button', { name: 'はじめる', exact: true }).click();

  await expect(getVisibleText(page, '¥0')).toBeVisible();
  await expect(page.getByRole('button', { name: '最初の口座を連携する' })).toBeVisible();
  await expect(page.getByRole('button', { name: '支出を記録する' })).toBeVisible();
});
