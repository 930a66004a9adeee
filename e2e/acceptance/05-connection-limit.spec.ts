import { STAND_IN_LOGIN } from '../support/api-user';
import { expect, getVisibleText, openApp, test } from '../support/fixtures';
import { fillLogin, linkBanks } from '../support/linking';

test('choosing an eleventh institution opens the premium prompt', async ({ page, user }) => {
  await linkBanks(user, 10);
  await openApp(page, user, '/link');

  await page.getByRole('button', { name: /みずほ銀行/ }).click();

  await expect(getVisibleText(page, '連携を無制限に')).toBeVisible();
  expect((await user.getLedger()).connections).toHaveLength(10);
});

test('the server refuses an eleventh link from a form that was open', async ({ page, user }) => {
  await openApp(page, user, '/link/0001');
  await fillLogin(page, STAND_IN_LOGIN);
  await linkBanks(user, 10);

  await page.getByRole('button', { name: '連携する', exact: true }).click();

  await expect(getVisibleText(page, '連携を無制限に')).toBeVisible();
  expect((await user.getLedger()).connections).toHaveLength(10);
});
