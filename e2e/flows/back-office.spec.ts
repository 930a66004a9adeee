import { API_URL } from '../support/addresses';
import { openBackOffice } from '../support/back-office';
import { expect, getVisibleText, openApp, test } from '../support/fixtures';

test('a published offer reaches Home and stays readable offline', async ({ page, user }) => {
  // Offers are shared by all users, so this one targets a profile that no other test has.
  await user.http.patch('/me', { ageBand: '70_plus', householdSize: 6 });
  await user.addEntry();
  const staffPage = await openBackOffice(page, 'offer/create');
  await staffPage.getByLabel('Title', { exact: true }).fill('年金受取の優遇金利');
  await staffPage.getByLabel('Body', { exact: true }).fill('金利を上乗せします。\n<b>条件</b>あり');
  await staffPage.getByLabel('Starts at').fill('2020-01-01 00:00:00');
  await staffPage.getByLabel('Ends at').fill('2099-01-01 00:00:00');
  await staffPage.getByLabel('Target tags').selectOption(['age:70_plus', 'household:5_plus']);
  await staffPage.getByLabel('Title', { exact: true }).click();
  await staffPage.getByLabel('Published').check();
  await staffPage.getByRole('button', { name: 'Save', exact: true }).click();
  await staffPage.waitForURL('**/offer/list');
  await staffPage.close();

  await openApp(page, user);
  const card = page.getByRole('button', { name: /年金受取の優遇金利/ });
  await expect(card).toContainText('あなた向け');
  await page.route(`${API_URL}/**`, (route) => route.abort());
  await page.reload();
  await card.click();

  await expect(getVisibleText(page, /<b>条件<\/b>あり/)).toBeVisible();
});

test('a reply to a ticket is shown in the app and e-mailed', async ({ page, user }) => {
  await openApp(page, user, '/support');
  await page.getByRole('button', { name: '新しいお問い合わせ' }).click();
  await page.getByRole('textbox', { name: '件名' }).fill('明細が届かない');
  await page.getByRole('textbox', { name: '内容' }).fill('昨日から更新されません。');
  await page.getByRole('button', { name: '送信する' }).click();
  await expect(getVisibleText(page, '回答が届いたらお知らせします。')).toBeVisible();
  await page.getByRole('button', { name: '戻る' }).click();
  const ticketRow = page.getByRole('button', { name: /明細が届かない/ });
  await expect(ticketRow).toContainText('回答待ち');

  const staffPage = await openBackOffice(page, `support-ticket/list?search=${user.email}`);
  await staffPage.getByRole('link', { name: '明細が届かない' }).click();
  await staffPage.getByLabel('Reply').fill('再連携をお試しください。');
  await staffPage.getByRole('button', { name: 'Send reply' }).click();
  await staffPage.waitForURL('**/support-ticket/list');
  await staffPage.close();

  await ticketRow.click();
  await expect(getVisibleText(page, '再連携をお試しください。')).toBeVisible();
  const params = { recipient: user.email };
  const listEmails = async () => (await user.http.get('/dev/emails', { params })).data;
  await expect
    .poll(listEmails)
    .toContainEqual(expect.objectContaining({ body: expect.stringContaining('再連携をお試し') }));
});
