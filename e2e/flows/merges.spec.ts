import { expect, getVisibleText, openApp, test } from '../support/fixtures';

test('a receipt merged with the card’s row counts once and keeps its memo', async ({
  page,
  user,
}) => {
  const connectionId = await user.linkInstitution('rakuten-card');
  await user.addEntry({
    amountJpy: -1_234,
    payee: 'ファミリーマート',
    categoryId: 'social',
    memo: '差し入れ',
    source: 'receipt',
  });
  await user.addBankTransaction(connectionId, { amountJpy: -1_234, payee: 'ﾌｱﾐﾘ-ﾏ-ﾄ/ID' });
  await openApp(page, user, '/transactions');
  const rows = page.getByRole('button', { name: /ファミリーマート.*−¥1,234/ });
  await expect(rows).toHaveCount(2);

  await rows.filter({ hasText: '重複かも' }).click();
  await page.getByRole('button', { name: '1件にまとめる' }).click();

  await expect(getVisibleText(page, '差し入れ')).toBeVisible();
  await page.getByRole('button', { name: '戻る' }).click();
  await expect(rows).toHaveText([/交際費・楽天カード/]);
});
