import { expect, getVisibleText, openApp, test } from '../support/fixtures';

test('a new manual account appears with its balance', async ({ page, user }) => {
  await openApp(page, user, '/accounts');
  await page.getByRole('button', { name: /手入力の口座をつくる/ }).click();

  await page.getByLabel('口座の名前').fill('旅行の封筒');
  await page.getByLabel('いまの残高').fill('30000');
  await page.getByRole('button', { name: '口座をつくる', exact: true }).click();

  await expect(page.getByRole('button', { name: /旅行の封筒/ })).toContainText('¥30,000');
});

test('a wallet shortfall is recorded as unaccounted spending', async ({ page, user }) => {
  await user.addEntry({ kind: 'income', categoryId: 'other_income', amountJpy: 10_000 });
  await openApp(page, user, '/accounts');
  await page.getByRole('button', { name: /財布/ }).click();
  await page.getByRole('button', { name: '残高を修正' }).click();

  await page.getByLabel('いまの残高').fill('8500');
  await page.getByRole('button', { name: '保存する' }).click();

  await expect(page.getByRole('button', { name: /使途不明金/ })).toContainText('−¥1,500');
  await expect(getVisibleText(page, '¥8,500').first()).toBeVisible();
});

test('unlinking keeps the account as a manual one', async ({ page, user }) => {
  await user.linkInstitution('0005');
  await openApp(page, user, '/accounts');
  await page.getByRole('button', { name: /三菱UFJ銀行/ }).click();

  await page.getByRole('button', { name: '連携を解除する' }).click();
  await page.getByRole('button', { name: '解除する', exact: true }).click();

  await expect(page.getByRole('button', { name: /普通預金.*手動で更新/ })).toContainText(
    '¥842,300',
  );
});
