import type { Page } from '@playwright/test';

import { addMonths, getCalendarMonth } from '@/shared/lib/dates';

import { getToday } from '../support/api-user';
import { expect, getVisibleText, openApp, test } from '../support/fixtures';

const MONTH = addMonths(getCalendarMonth(getToday()), -1);

// ¥16,450 in all.
const CARD_LINES = [
  '利用日,利用店名・商品名,利用者,支払方法,利用金額,支払手数料,支払総額',
  `${MONTH}-02,セブン－イレブン,本人,1回払い,650,0,650`,
  `${MONTH}-03,ユニクロ,本人,1回払い,3990,0,3990`,
  `${MONTH}-04,ヨドバシカメラ,本人,1回払い,11810,0,11810`,
];

const BANK_LINES = [
  '日付,摘要,摘要内容,支払い金額,預かり金額,差引残高,メモ,未資金化区分,入払区分',
  `${MONTH}-10,口座振替３,トウキヨウガス,"4,120",,"95,880",,,振替支払い`,
  `${MONTH}-25,給料,,,"280,000","375,880",,,振替入金`,
  `${MONTH}-27,口座振替３,ラクテンカードサービス,"16,450",,"359,430",,,振替支払い`,
];

async function pickFile(page: Page, lines: string[]): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'ファイルを選ぶ', exact: true }).click();
  const buffer = Buffer.from(lines.join('\r\n'));
  await (await fileChooser).setFiles({ name: 'statement.csv', mimeType: 'text/csv', buffer });
}

async function importFile(page: Page, lines: string[]): Promise<void> {
  await pickFile(page, lines);
  await page.getByRole('button', { name: '3件を取り込む' }).click();
  await expect(getVisibleText(page, '3件を取り込みました')).toBeVisible();
}

test('a bank and a card statement count the card payment once', async ({ page, user }) => {
  await openApp(page, user, '/imports/new');

  await importFile(page, BANK_LINES);
  await page.getByRole('button', { name: '別のファイルを選ぶ' }).click();
  await importFile(page, CARD_LINES);
  await page.getByRole('button', { name: '入出金を見る' }).click();

  await expect(page.getByLabel('支出 ¥20,570')).toBeVisible();
  await expect(page.getByLabel('収入 ¥280,000')).toBeVisible();
});

test('the same statement again offers nothing to import', async ({ page, user }) => {
  await openApp(page, user, '/imports/new');
  await importFile(page, CARD_LINES);
  await page.getByRole('button', { name: '別のファイルを選ぶ' }).click();

  await pickFile(page, CARD_LINES);

  await expect(getVisibleText(page, 'このファイルの明細は、すべて登録済みです。')).toBeVisible();
});

test('undo removes the imported rows', async ({ page, user }) => {
  await openApp(page, user, '/imports/new');
  await importFile(page, BANK_LINES);

  await page.getByRole('button', { name: '取り込みを取り消す' }).click();
  await page.getByRole('button', { name: '明細を削除する' }).click();

  await expect(getVisibleText(page, '取り込みを取り消しました')).toBeVisible();
  expect((await user.getLedger()).transactions).toEqual([]);
});
