import type { ApiUser } from '../support/api-user';
import { expect, getVisibleText, openApp, test } from '../support/fixtures';

async function createWalletGroup(user: ApiUser): Promise<void> {
  const { accounts } = await user.getLedger();
  const accountIds = accounts.filter(({ isWallet }) => isWallet).map(({ id }) => id);
  await user.http.post('/groups', { name: '現金', accountIds });
}

test('a new group is listed with its balance', async ({ page, user }) => {
  await user.addEntry({ amountJpy: -580 });
  await openApp(page, user, '/groups');

  await page.getByRole('button', { name: 'グループをつくる' }).click();
  await page.getByRole('textbox', { name: 'グループ名' }).fill('現金');
  await page.getByRole('checkbox', { name: /財布/ }).click();
  await page.getByRole('button', { name: '保存する' }).click();

  await expect(page.getByRole('radio', { name: /現金/ })).toContainText('1口座−¥580');
});

test('the switcher filters every tab', async ({ page, user }) => {
  const connectionId = await user.linkInstitution();
  await user.addBankTransaction(connectionId, { amountJpy: -4_280, payee: 'ヤマダ商店' });
  await user.addEntry({ amountJpy: -580, payee: '屋台' });
  await createWalletGroup(user);
  await openApp(page, user);
  await expect(getVisibleText(page, 'ヤマダ商店')).toBeVisible();

  await page.getByRole('button', { name: /グループを切り替える/ }).click();
  await page.getByRole('radio', { name: /現金/ }).click();

  for (const tab of ['ホーム', '入出金', '分析', '口座']) {
    await page.getByRole('tab', { name: tab, exact: true }).click();
    await expect(page.getByRole('button', { name: /表示中：現金/ })).toBeVisible();
    await expect(getVisibleText(page, '−¥580').first()).toBeVisible();
    await expect(getVisibleText(page, /ヤマダ商店|三菱UFJ銀行|4,280|4,860/)).toHaveCount(0);
  }
});

test('a renamed group shows its new name', async ({ page, user }) => {
  await createWalletGroup(user);
  await openApp(page, user, '/groups');

  await page.getByRole('button', { name: '現金を編集' }).click();
  await page.getByRole('textbox', { name: 'グループ名' }).fill('おこづかい');
  await page.getByRole('button', { name: '保存する' }).click();

  await expect(page.getByRole('radio', { name: /おこづかい/ })).toBeVisible();
});

test('deleting the last group returns to the empty list', async ({ page, user }) => {
  await createWalletGroup(user);
  await openApp(page, user, '/groups');

  await page.getByRole('button', { name: '現金を編集' }).click();
  await page.getByRole('button', { name: '現金を削除' }).click();
  await page.getByRole('button', { name: '削除する' }).click();

  await expect(page.getByRole('button', { name: 'グループをつくる' })).toBeVisible();
});

test('the server refuses a second free group, which opens the prompt', async ({ page, user }) => {
  await openApp(page, user, '/groups/new');
  await page.getByRole('textbox', { name: 'グループ名' }).fill('事業');
  await page.getByRole('checkbox', { name: /財布/ }).click();
  await createWalletGroup(user);

  await page.getByRole('button', { name: '保存する' }).click();

  await expect(page.getByRole('dialog', { name: 'つづり プレミアム' })).toBeVisible();
  expect((await user.getLedger()).groups).toHaveLength(1);
});
