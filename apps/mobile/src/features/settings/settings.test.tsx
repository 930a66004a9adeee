import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildTransaction, TODAY, WALLET_ID } from '@test/builders';
import { Refusal } from '@test/fake-server';
import { renderApp } from '@test/render-app';

import { addEntry } from '@/ledger/outbox/outbox-actions';

const PASSWORD = 'correct-horse-battery';
const UNVERIFIED = { user: { isEmailVerified: false } };

const refuse = (status, code) => () => Promise.reject(new Refusal(status, code));
const fillField = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text);
const pressButton = (user, name) => user.press(screen.getByRole('button', { name }));

/** Renders with a server that stores profile changes. */
async function renderSettings(path = '/settings') {
  const app = await renderApp(path);
  const { server } = app;
  server.setHandlers({
    'PATCH /me': ({ body }) => Object.assign(server.snapshot.user, body),
  });
  return app;
}

async function queueOfflineEntry({ server, store }) {
  server.isOffline = true;
  const entry = { accountId: WALLET_ID, date: TODAY, amountJpy: -580, categoryId: 'food' };
  await act(() => store.dispatch(addEntry({ ...entry, kind: 'expense' })));
}

describe('Profile', () => {
  it('shows the saved household size', async () => {
    const { user } = await renderSettings();

    await pressButton(user, /世帯人数/);
    await user.press(screen.getByRole('radio', { name: '3人' }));

    expect(screen.getByRole('button', { name: /世帯人数/ })).toHaveTextContent('世帯人数3人');
  });

  it('withdraws the partner bank consent', async () => {
    const { user, server } = await renderSettings();

    await user.press(screen.getByRole('switch', { name: /提携銀行への情報提供/ }));

    expect(server.listBodies('PATCH /me')).toEqual([{ bankDataConsent: false }]);
  });

  it('keeps the consent on when saving fails', async () => {
    const { user } = await renderApp('/settings', {
      handlers: { 'PATCH /me': refuse(500, 'unknown') },
    });

    await user.press(screen.getByRole('switch', { name: /提携銀行への情報提供/ }));

    expect(screen.getByRole('switch', { name: /提携銀行への情報提供/ })).toBeChecked();
    expect(screen.getByText(/うまくいきませんでした/)).toBeOnTheScreen();
  });

  it('changes the language of the app and of the server', async () => {
    const { user, server } = await renderSettings();

    await pressButton(user, /言語/);
    await user.press(screen.getByRole('radio', { name: 'English' }));

    expect(screen.getByRole('heading', { name: 'Settings' })).toBeVisible();
    expect(server.listBodies('PATCH /me')).toEqual([{ language: 'en' }]);
  });

  it('stores the theme on the phone', async () => {
    const { user, storage } = await renderSettings();

    await pressButton(user, /テーマ/);
    await user.press(screen.getByRole('radio', { name: 'ダーク' }));

    expect(JSON.parse(await storage.getItem('preferences')).theme).toBe('dark');
  });
});

describe('Month start day', () => {
  async function selectDayAndShift(user) {
    await user.press(screen.getByRole('radio', { name: '20日' }));
    await user.press(screen.getByRole('tab', { name: '前の平日' }));
  }

  it('previews the shifted period', async () => {
    const { user } = await renderSettings('/settings/month-start');

    await selectDayAndShift(user);

    expect(screen.getByText('1月20日(水) 〜 2月18日(木)')).toBeVisible();
  });

  it('saves the day and the shift', async () => {
    const { user, server } = await renderSettings('/settings/month-start');

    await selectDayAndShift(user);
    await pressButton(user, '保存する');

    expect(server.listBodies('PATCH /me')).toEqual([
      { monthStartDay: 20, monthStartShift: 'previous' },
    ]);
  });
});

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
    fillField('確認コード（6桁）', '123456');
    await pressButton(user, '確認する');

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
    await submitChange(refuse(422, 'wrong_password'));

    expect(screen.getByText('パスワードが違います。')).toBeVisible();
  });
});

describe('Export', () => {
  it('hands the selected format to the share sheet', async () => {
    const { user, gateways } = await renderApp('/settings/export', {
      handlers: { 'GET /exports/records.json': () => ({}) },
    });

    await user.press(screen.getByRole('radio', { name: /JSON/ }));
    await pressButton(user, '書き出す');

    expect(gateways.fileSharing.shareFile).toHaveBeenCalledWith(
      expect.objectContaining({ name: 'tsuzuri-2027-01-24.json', mimeType: 'application/json' }),
    );
  });

  it('explains that the phone is offline', async () => {
    const { user, server } = await renderApp('/settings/export');
    server.isOffline = true;

    await pressButton(user, '書き出す');

    expect(screen.getByText(/通信できません/)).toBeVisible();
  });

  it('warns that unsent entries are left out', async () => {
    await queueOfflineEntry(await renderApp('/settings/export'));

    expect(screen.getByText('未送信の記録1件は、送信されるまで含まれません。')).toBeVisible();
  });
});

describe('Sign-out', () => {
  async function signOut() {
    const app = await renderApp('/settings');
    await pressButton(app.user, 'ログアウト');
    await pressButton(app.user, 'ログアウトする');
    return app;
  }

  it('returns to Welcome', async () => {
    const { getPathname } = await signOut();

    expect(getPathname()).toBe('/welcome');
  });

  it('deletes exported files', async () => {
    const { gateways } = await signOut();

    expect(gateways.fileSharing.deleteSharedFiles).toHaveBeenCalled();
  });

  it('warns about unsent entries', async () => {
    const app = await renderApp('/settings');
    await queueOfflineEntry(app);

    await pressButton(app.user, 'ログアウト');

    expect(screen.getByText(/未送信の記録が1件あります/)).toBeVisible();
  });
});

describe('Account deletion', () => {
  async function requestDeletion(handler = () => null) {
    const app = await renderApp('/settings/delete', { handlers: { 'POST /me/deletion': handler } });
    fillField('確認のためパスワードを入力', PASSWORD);
    await pressButton(app.user, 'アカウントを削除する');
    return app;
  }

  it('sends nothing when the confirmation is cancelled', async () => {
    const { user, server } = await requestDeletion();

    await pressButton(user, 'キャンセル');

    expect(server.listBodies('POST /me/deletion')).toEqual([]);
  });

  it('leaves only the preferences on the phone', async () => {
    const { user, storage, tokenStorage } = await requestDeletion();

    await pressButton(user, '完全に削除する');

    expect(await storage.getAllKeys()).toEqual(['preferences']);
    expect(await tokenStorage.load()).toBeNull();
  });

  it('explains a wrong password', async () => {
    const { user } = await requestDeletion(refuse(422, 'wrong_password'));

    await pressButton(user, '完全に削除する');

    expect(screen.getByText('パスワードが違います。')).toBeVisible();
  });
});
