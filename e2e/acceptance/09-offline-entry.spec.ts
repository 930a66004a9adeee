import { expect, getVisibleText, openApp, test } from '../support/fixtures';
import { addExpense } from '../support/quick-add';

test('an offline entry is pending, then uploads on reconnect', async ({ page, context, user }) => {
  await openApp(page, user);
  await page.getByRole('tab', { name: '入出金' }).click();
  await context.setOffline(true);

  await addExpense(page, '580', '食費');

  const row = page.getByRole('button', { name: /食費 財布 −¥580/ });
  await expect(row).toContainText('送信待ち');
  await expect(getVisibleText(page, /^オフライン・最終更新/).last()).toBeVisible();

  await context.setOffline(false);

  await expect(row).not.toContainText('送信待ち');
  expect((await user.getLedger()).transactions).toMatchObject([{ amountJpy: -580 }]);
});

test('a server that does not answer for 15 s counts as offline', async ({ page, user }) => {
  await openApp(page, user);
  await page.getByRole('tab', { name: '入出金' }).click();
  await page.route('**/transactions', () => {});

  await addExpense(page, '580', '食費');

  await expect(getVisibleText(page, /^オフライン・最終更新/).last()).toBeVisible();
});
