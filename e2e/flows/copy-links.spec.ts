import { expect, openApp, test } from '../support/fixtures';
import { linkBanks } from '../support/linking';

test('each copied link shows its own result', async ({ page, user }) => {
  await linkBanks(user, 7);
  await user.linkInstitution('0005');
  await openApp(page, user, '/copy-links');
  await page.getByLabel('メールアドレス').fill('ledger@example.com');
  await page.getByLabel('パスワード', { exact: true }).fill('ledger-password');
  await page.getByRole('button', { name: 'ログイン' }).click();

  await page.getByRole('checkbox', { name: /こもれび銀行/ }).click();
  await page.getByRole('button', { name: '4件をコピーする' }).click();

  const expectedResults = [
    /三菱UFJ銀行.*連携済み/,
    /楽天カード.*ログインエラー/,
    /モバイルSuica.*コピー済み/,
    /dポイント.*上限超過/,
  ];
  await expect(page.getByRole('listitem')).toHaveText(expectedResults);
  expect((await user.getLedger()).connections).toHaveLength(10);
});
