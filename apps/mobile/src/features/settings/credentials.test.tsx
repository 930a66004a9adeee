import { screen } from '@testing-library/react-native';
import { buildTransaction } from '@test/builders';
import { createRefusalHandler } from '@test/fake-server';
import { fillField, pressButton, runAndSettle } from '@test/interactions';
import { renderApp } from '@test/render-app';

import { syncLedger } from '@/ledger/sync/sync-ledger';

const PASSWORD = 'correct-horse-battery';
const UNVERIFIED = { user: { isEmailVerified: false } };

describe('E-mail address', () => {
  const BANNER_TEXT = /メールアドレスを確認しましょう/;

  it.each([
    ['an unverified user with data', UNVERIFIED, [buildTransaction()], 1],
    ['an unverified user without data', UNVERIFIED, [], 0],
    ['a verified user', {}, [buildTransaction()], 0],
  ])('prompts on Home only when due: %s', async (_, snapshot, transactions, expectedCount) => {
    await renderApp('/', { snapshot, transactions });

    expect(screen.queryAllByText(BANNER_TEXT)).toHaveLength(expectedCount);
  });

  it('removes the prompt once the code is confirmed', async () => {
    const { user, server, getPathname } = await renderApp('/', {
      snapshot: UNVERIFIED,
      transactions: [buildTransaction()],
    });
    server.setHandlers({
      'POST /me/email/verification': () => null,
      'POST /me/email/confirmation': () => (server.snapshot.user.isEmailVerified = true),
    });

    await pressButton(user, '確認する');
    await pressButton(user, '確認コードを送る');
    await runAndSettle(() => fillField('確認コード（6桁）', '123456'));

    expect(getPathname()).toBe('/');
    expect(screen.queryByText(BANNER_TEXT)).toBeNull();
  });

  it('asks for the code that went to the new address', async () => {
    const { user } = await renderApp('/settings/email', {
      handlers: { 'POST /me/email/change': () => null },
    });

    fillField('新しいメールアドレス', 'new@example.com');
    fillField('現在のパスワード', PASSWORD);
    await pressButton(user, '確認コードを送る');

    expect(screen.getByText('new@example.com')).toBeVisible();
    expect(screen.getByLabelText('確認コード（6桁）')).toBeVisible();
  });
});

describe('Password change', () => {
  async function submitChange(handler) {
    const { user } = await renderApp('/settings/password', {
      handlers: { 'PUT /me/password': handler },
    });
    fillField('現在のパスワード', PASSWORD);
    fillField('新しいパスワード（10文字以上）', 'a-brand-new-password');
    await pressButton(user, '変更する');
  }

  it('confirms the change', async () => {
    await submitChange(() => null);

    expect(screen.getByText('パスワードを変更しました')).toBeOnTheScreen();
  });

  it('explains a wrong current password', async () => {
    await submitChange(createRefusalHandler(422, 'wrong_password'));

    expect(screen.getByText('パスワードが違います。')).toBeVisible();
  });
});

describe('Forgotten password', () => {
  it('signs a verified user out and opens the reset with the address', async () => {
    const { user, getPathname } = await renderApp('/settings/password');

    await pressButton(user, 'パスワードをお忘れですか？');
    await pressButton(user, 'ログアウトして再設定');

    expect(getPathname()).toBe('/forgot-password');
    expect(screen.getByLabelText('メールアドレス')).toHaveDisplayValue('hanako@example.com');
  });

  it('is not offered offline', async () => {
    const { server, store } = await renderApp('/settings/password');
    server.isOffline = true;

    await runAndSettle(() => store.dispatch(syncLedger()));

    expect(screen.queryByText('パスワードをお忘れですか？')).toBeNull();
  });

  it('leads an unverified user to verification', async () => {
    const { user, getPathname } = await renderApp('/settings/password', { snapshot: UNVERIFIED });

    await pressButton(user, 'パスワードをお忘れですか？');
    await pressButton(user, 'メールアドレスを確認する');

    expect(getPathname()).toBe('/settings/verify-email');
  });
});
