import { expect, getVisibleText, openApp, test } from '../support/fixtures';

test('assigning a payee to a new category creates a rule that can be deleted', async ({
  page,
  user,
}) => {
  const connectionId = await user.linkInstitution();
  await user.addBankTransaction(connectionId, { amountJpy: -3_000, payee: 'ホシゾラシヨウカイ' });
  await user.addBankTransaction(connectionId, { amountJpy: -4_000, payee: 'ﾎｼｿﾞﾗｼﾖｳｶｲ' });
  await openApp(page, user, '/categories');
  const clickButton = (name: string | RegExp) => page.getByRole('button', { name }).click();
  const countCategorizedRows = async () => {
    const { transactions, categories } = await user.getLedger();
    const categoryId = categories.find(({ name }) => name === '推し活')?.id;
    return transactions.filter((row) => row.categoryId === categoryId).length;
  };

  await clickButton('カテゴリを追加');
  await page.getByRole('textbox', { name: '名前' }).fill('推し活');
  await clickButton('保存する');
  await clickButton(/^未分類を整理/);
  await expect(getVisibleText(page, '−¥7,000')).toBeVisible();
  await page.getByRole('radio', { name: '推し活' }).click();
  await expect.poll(countCategorizedRows).toBe(2);

  await clickButton('戻る');
  await clickButton('自動分類のルール');
  await clickButton(/ホシゾラ.*推し活/);
  await clickButton('ルールを削除');
  await clickButton('削除する');
  await expect(getVisibleText(page, 'ルールはまだありません')).toBeVisible();
});
