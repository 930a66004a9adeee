import { act, screen } from '@testing-library/react-native';
import { buildEntry } from '@test/builders';
import { createRefusalHandler } from '@test/fake-server';
import { fillField, pressButton } from '@test/interactions';
import { renderApp } from '@test/render-app';

import { addEntry } from '@/ledger/outbox/outbox-actions';

const PASSWORD = 'correct-horse-battery';

async function queueOfflineEntry({ server, store }) {
  server.isOffline = true;
  await act(() => store.dispatch(addEntry(buildEntry())));
}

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

  it('deletes cached files', async () => {
    const { gateways } = await signOut();

    expect(gateways.fileSharing.deleteCachedFiles).toHaveBeenCalled();
  });

  it('warns that an unverified address cannot reset the password', async () => {
    const { user } = await renderApp('/settings', {
      snapshot: { user: { isEmailVerified: false } },
    });

    await pressButton(user, 'ログアウト');

    expect(screen.getByText(/パスワードを忘れると再設定できません/)).toBeVisible();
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
    const { user } = await requestDeletion(createRefusalHandler(422, 'wrong_password'));

    await pressButton(user, '完全に削除する');

    expect(screen.getByText('パスワードが違います。')).toBeVisible();
  });
});
