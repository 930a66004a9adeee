import { STAND_IN_LOGIN } from '../support/api-user';
import { expect, openApp, test } from '../support/fixtures';
import { fillLogin, linkThroughForm } from '../support/linking';

const WRONG_LOGIN = { ...STAND_IN_LOGIN, password: 'wrong' };

test('a wrong password gives login_error and a relink banner', async ({ page, user }) => {
  await openApp(page, user, '/link');

  await linkThroughForm(page, { institutionName: 'みずほ銀行', ...WRONG_LOGIN });
  await page.getByRole('button', { name: 'あとで再連携する' }).click();

  await expect(page.getByRole('button', { name: /みずほ銀行/ })).toContainText('ログインエラー');
  await expect(page.getByRole('alert')).toContainText('みずほ銀行にログインできません');
  await expect(page.getByRole('button', { name: '再連携', exact: true })).toBeVisible();
});

test('relinking from the banner restores the connection', async ({ page, user }) => {
  await user.http.post('/connections', { institutionId: '0001', ...WRONG_LOGIN });
  await openApp(page, user, '/accounts');

  await page.getByRole('button', { name: '再連携', exact: true }).click();
  await fillLogin(page, STAND_IN_LOGIN);
  await page.getByRole('button', { name: '再連携する', exact: true }).click();
  await page.getByRole('button', { name: '口座を見る' }).click();

  await expect(page.getByRole('button', { name: /みずほ銀行/ })).toContainText('正常');
  await expect(page.getByRole('alert')).toHaveCount(0);
});
