import type { ApiUser } from '../support/api-user';
import { expect, getVisibleText, openApp, test } from '../support/fixtures';

/** Reads the dev server's SMTP sink. */
async function listEmails(user: ApiUser): Promise<{ subject: string }[]> {
  return (await user.http.get('/dev/emails', { params: { recipient: user.email } })).data;
}

async function countEmails(user: ApiUser, subjectPart: string): Promise<number> {
  return (await listEmails(user)).filter(({ subject }) => subject.includes(subjectPart)).length;
}

test('a −¥150,000 transaction over a ¥100,000 threshold sends exactly one e-mail', async ({
  page,
  user,
}) => {
  await user.setBillingStatus('active');
  await user.http.patch('/notifications/preferences', { alertThresholdJpy: 500_000 });
  const connectionId = await user.linkInstitution();
  await openApp(page, user, '/notifications/settings');

  await page.getByRole('switch', { name: /大きな入出金/ }).click();
  await page.getByRole('button', { name: /^金額/ }).click();
  await page.getByLabel('1回の入出金がこの金額以上のとき').fill('100000');
  await page.getByRole('button', { name: '完了' }).click();
  await expect(getVisibleText(page, '¥100,000 以上')).toBeVisible();
  await expect
    .poll(async () => (await user.getLedger()).notificationPreferences)
    .toMatchObject({ alertEmailOn: true, alertThresholdJpy: 100_000 });

  await user.addBankTransaction(connectionId, { amountJpy: -150_000, payee: 'ヤマダ不動産' });
  // This sync fetches the large transaction a second time, and adds one below the threshold.
  await user.addBankTransaction(connectionId, { amountJpy: -99_999, payee: 'ヤマダ電機' });
  // The queue is ordered, so every alert has been delivered once this later e-mail has.
  await user.http.post('/me/email/verification');
  await expect.poll(() => countEmails(user, '確認')).toBe(1);

  expect(await countEmails(user, '入出金')).toBe(1);
});
