import type { Page } from '@playwright/test';

import { expect, getVisibleText, openApp, test } from '../support/fixtures';
import { BANK_LINES, CARD_LINES, MONEY_FORWARD_LINES, pickStatement } from '../support/statements';

function pickFile(page: Page, lines: string[]): Promise<void> {
  return pickStatement(page.getByRole('button', { name: 'ファイルを選ぶ', exact: true }), lines);
}

async function importFile(page: Page, lines: string[]): Promise<void> {
  await pickFile(page, lines);
  await page.getByRole('button', { name: '3件を取り込む' }).click();
  await expect(getVisibleText(page, '3件を取り込みました')).toBeVisible();
}

test('a bank and a card statement count the card payment once', async ({ page, user }) => {
  await openApp(page, user, '/imports/new');

  await importFile(page, BANK_LINES);
  await page.getByRole('button', { name: '別のファイルを取り込む' }).click();
  await importFile(page, CARD_LINES);
  await page.getByRole('button', { name: '入出金を見る' }).click();

  await expect(page.getByLabel('支出 ¥20,570')).toBeVisible();
  await expect(page.getByLabel('収入 ¥280,000')).toBeVisible();
});

test('the same statement again offers nothing to import', async ({ page, user }) => {
  await openApp(page, user, '/imports/new');
  await importFile(page, CARD_LINES);
  await page.getByRole('button', { name: '別のファイルを取り込む' }).click();

  await pickFile(page, CARD_LINES);

  await expect(getVisibleText(page, 'このファイルの明細は、すべて登録済みです。')).toBeVisible();
});

test('undo removes the imported rows', async ({ page, user }) => {
  await openApp(page, user, '/imports/new');
  await importFile(page, BANK_LINES);

  await page.getByRole('button', { name: '取り込みを取り消す' }).click();
  await page.getByRole('button', { name: '明細を削除する' }).click();

  await expect(getVisibleText(page, '取り消しました')).toBeVisible();
  expect((await user.getLedger()).transactions).toEqual([]);
});

test('a Money Forward file leads to each of its accounts', async ({ page, user }) => {
  await openApp(page, user, '/imports/new');
  await pickFile(page, MONEY_FORWARD_LINES);
  await page.getByRole('button', { name: '4件を取り込む' }).click();
  await expect(getVisibleText(page, '4件を取り込みました')).toBeVisible();

  await page.getByRole('button', { name: /^楽天カード/ }).click();

  await expect(page.getByRole('button', { name: /まいばすけっと/ })).toContainText('−¥2,184');
});
