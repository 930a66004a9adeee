import { expect, getVisibleText, openApp, test } from '../support/fixtures';

test('a new transaction is pushed, and a tap opens it', async ({ page, user }) => {
  const connectionId = await user.linkInstitution();
  await openApp(page, user, '/notifications/settings');
  const registration = page.waitForResponse(
    (response) => response.url().endsWith('/push-token') && response.status() === 204,
  );
  await page.getByRole('switch', { name: /新しい入出金/ }).click();
  await registration;

  await user.addBankTransaction(connectionId, { amountJpy: -4_280, payee: 'ヤマダ商店' });
  await page.getByRole('button', { name: /三菱UFJ銀行に新しい明細/ }).click();

  await expect(page).toHaveURL(/\/transactions\/[0-9a-f-]{36}$/);
  await expect(getVisibleText(page, 'ヤマダ商店').first()).toBeVisible();
});

test('a login error marks the bell and leads from the inbox to Accounts', async ({
  page,
  user,
}) => {
  await user.http.post('/connections', { institutionId: '0005', loginId: 'a', password: 'b' });
  await user.waitForConnections();
  await openApp(page, user);

  await page.getByRole('button', { name: 'お知らせ、未読1件' }).click();
  await page.getByRole('button', { name: /^未読, 三菱UFJ銀行にログインできません/ }).click();

  await expect(page).toHaveURL(/\/accounts$/);
  await expect.poll(async () => (await user.getLedger()).notifications[0]?.readAt).not.toBeNull();
});
