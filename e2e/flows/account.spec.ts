import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { ApiUser, PASSWORD } from '../support/api-user';
import { expect, getVisibleText, openApp, test } from '../support/fixtures';

const NEW_PASSWORD = 'a-brand-new-password';

function pressButton(page: Page, name: string): Promise<void> {
  return page.getByRole('button', { name, exact: true }).click();
}

function fillField(page: Page, label: string, text: string): Promise<void> {
  return page.getByLabel(label, { exact: true }).filter({ visible: true }).fill(text);
}

/** Waits for the e-mail whose subject contains `subjectPart`, and returns its code. */
async function readCode(user: ApiUser, subjectPart: string): Promise<string> {
  async function findCode(): Promise<string> {
    const { data } = await user.http.get<{ subject: string; body: string }[]>('/dev/emails', {
      params: { recipient: user.email },
    });
    const email = data.find(({ subject }) => subject.includes(subjectPart));
    return email?.body.match(/^\d{6}$/m)?.[0] ?? '';
  }
  await expect.poll(findCode).not.toBe('');
  return findCode();
}

async function downloadExport(page: Page): Promise<string> {
  const download = page.waitForEvent('download');
  await pressButton(page, '書き出す');
  return readFile(await (await download).path(), 'utf8');
}

test('the Home banner leads to a verified address', async ({ page, user }) => {
  await user.addEntry();
  await openApp(page, user);

  await pressButton(page, '確認する');
  await pressButton(page, '確認コードを送る');
  await fillField(page, '確認コード（6桁）', await readCode(user, 'メールアドレスの確認'));

  await expect(getVisibleText(page, 'メールアドレスを確認しました')).toBeVisible();
  expect((await user.getLedger()).user.isEmailVerified).toBe(true);
});

test('an e-mailed code resets the password and opens the ledger', async ({ page, user }) => {
  await user.addEntry({ payee: '喫茶みどり' });
  await user.http.post('/me/email/verification');
  const code = await readCode(user, 'メールアドレスの確認');
  await user.http.post('/me/email/confirmation', { code });
  await page.goto('/sign-in');

  await fillField(page, 'メールアドレス', user.email);
  await pressButton(page, 'パスワードをお忘れですか？');
  await pressButton(page, '確認コードを送る');
  await fillField(page, '確認コード（6桁）', await readCode(user, 'パスワード再設定'));
  await fillField(page, '新しいパスワード（10文字以上）', NEW_PASSWORD);
  await pressButton(page, '再設定してログイン');

  await expect(getVisibleText(page, '喫茶みどり')).toBeVisible();
  await expect(ApiUser.logIn(user.email, NEW_PASSWORD)).resolves.toBeInstanceOf(ApiUser);
});

test('the CSV export reaches the share sheet ready for Excel', async ({ page, user }) => {
  await user.addEntry({ date: '2015-04-01', payee: '=喫茶みどり' });
  await openApp(page, user, '/settings/export');

  const [header, row] = (await downloadExport(page)).split('\r\n');

  expect(header).toMatch(/^\uFEFF日付,内容,金額（円）,/);
  expect(row).toMatch(/^2015-04-01,'=喫茶みどり,-580,支出,食費,/);
});

test('the JSON export holds the records of the user', async ({ page, user }) => {
  await user.addEntry({ payee: '喫茶みどり' });
  await openApp(page, user, '/settings/export');

  await page.getByRole('radio', { name: 'JSON' }).click();

  expect(JSON.parse(await downloadExport(page))).toMatchObject({
    users: [{ email: user.email }],
    transactions: [{ payee: '喫茶みどり', amountJpy: -580 }],
  });
});

test('deletion returns to Welcome and ends the login', async ({ page, user }) => {
  await user.linkInstitution();
  await openApp(page, user, '/settings/delete');

  await fillField(page, '確認のためパスワードを入力', PASSWORD);
  await pressButton(page, 'アカウントを削除する');
  await pressButton(page, '完全に削除する');

  await expect(page.getByRole('button', { name: '無料ではじめる' })).toBeVisible();
  await expect(ApiUser.logIn(user.email)).rejects.toMatchObject({ status: 401 });
});

test('a 401 returns to sign-in, and the unsent entry uploads afterwards', async ({
  page,
  user,
}) => {
  await openApp(page, user);
  await pressButton(page, '支出を記録する');
  for (const digit of '580') await pressButton(page, digit);
  // The other phone changes the password just as this one uploads its entry.
  const otherPhone = await ApiUser.logIn(user.email);
  const passwords = { currentPassword: PASSWORD, newPassword: NEW_PASSWORD };
  await page.route(
    '**/transactions',
    async (route) => {
      await otherPhone.http.put('/me/password', passwords);
      await route.continue();
    },
    { times: 1 },
  );

  await pressButton(page, '保存する');
  await expect(getVisibleText(page, /ログインの有効期限が切れました/)).toBeVisible();
  await fillField(page, 'メールアドレス', user.email);
  await fillField(page, 'パスワード', NEW_PASSWORD);
  await pressButton(page, 'ログイン');

  const listAmounts = async () =>
    (await otherPhone.getLedger()).transactions.map(({ amountJpy }) => amountJpy);
  await expect.poll(listAmounts).toEqual([-580]);
});
