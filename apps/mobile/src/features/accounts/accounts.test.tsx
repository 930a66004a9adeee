import { screen } from '@testing-library/react-native';
import { buildConnection, TODAY } from '@test/builders';
import { ACTIVE_GROUP_OPTIONS } from '@test/groups';
import { getButton, goOffline, pressButton } from '@test/interactions';
import { renderApp } from '@test/render-app';
import { renderAccounts } from '@test/accounts';

describe('Accounts tab', () => {
  it('shows assets and liabilities separately', async () => {
    await renderAccounts('/accounts');

    expect(screen.getByText('¥857,300')).toBeVisible();
    expect(screen.getAllByText('−¥9,564')).toHaveLength(2);
  });

  it.each([
    ['ok', /5分前に更新.*正常/],
    ['syncing', /取得しています….*更新中/],
    ['login_error', /5分前に更新.*ログインエラー/],
    ['maintenance', /17:55ごろ再開.*メンテナンス中/],
    ['disabled', /5分前に更新.*停止中/],
  ])('shows a connection with status %s', async (status, expectedText) => {
    await renderAccounts('/accounts', { connections: [buildConnection({ status })] });

    expect(getButton(/三菱UFJ銀行/)).toHaveTextContent(expectedText);
  });

  it.each([
    ['2027-01-24T11:59:30', 'たった今更新'],
    ['2027-01-24T09:00:00', '3時間前に更新'],
    ['2027-01-22T09:00:00', '1月22日に更新'],
    ['2026-12-30T09:00:00', '2026年12月30日に更新'],
  ])('shows a sync at %s as %s', async (lastSyncAt, expectedText) => {
    const connections = [buildConnection({ lastSyncAt })];

    await renderAccounts('/accounts', { connections, now: '2027-01-24T12:00:00' });

    expect(screen.getByText(expectedText)).toBeVisible();
  });

  it('opens the relink form from the banner', async () => {
    const connections = [buildConnection({ status: 'login_error' })];
    const { user, getPathname } = await renderAccounts('/accounts', { connections });

    await pressButton(user, '再連携');

    expect(getPathname()).toBe('/connections/connection-1/relink');
  });

  it('refreshes no connection that needs a relink', async () => {
    const connections = [buildConnection(), buildConnection({ id: 'x', status: 'login_error' })];
    const { user, server } = await renderAccounts('/accounts', { connections });

    await pressButton(user, 'すべての口座を更新');

    const lines = server.requests.map(({ line }) => line).filter((line) => /refresh/.test(line));
    expect(lines).toEqual(['POST /connections/connection-1/refresh']);
  });

  it('offers an upgrade at the connection limit', async () => {
    const connections = Array.from({ length: 10 }, (_, index) =>
      buildConnection({ id: `${index}` }),
    );
    const { user } = await renderAccounts('/accounts', { connections });

    await pressButton(user, '増やす');

    expect(screen.getByText('連携を無制限に')).toBeVisible();
  });

  it('disables linking while offline', async () => {
    const { user, server } = await renderAccounts('/accounts');
    await goOffline(server);

    await pressButton(user, '口座を追加');

    expect(getButton(/金融機関を連携する/)).toBeDisabled();
  });

  it('hides Copy Links when the server has no general ledger', async () => {
    const snapshot = { capabilities: { canLinkInstitutions: true, canCopyLinks: false } };

    await renderApp('/accounts', { snapshot });

    expect(getButton(/^金融機関を連携する/)).toBeVisible();
    expect(screen.queryByText('連携をコピーする')).toBeNull();
  });

  it('offers an import and no link when the server has no connector', async () => {
    const snapshot = { capabilities: { canLinkInstitutions: false, canCopyLinks: false } };

    await renderApp('/accounts', { snapshot });

    expect(getButton(/^明細を取り込む/)).toBeVisible();
    expect(screen.queryByText(/連携/)).toBeNull();
  });
});

describe('Home', () => {
  it('opens an account from its card', async () => {
    const { user, getPathname } = await renderAccounts('/');

    await pressButton(user, /普通預金/);

    expect(getPathname()).toBe('/accounts/bank');
  });
});

describe('new manual account', () => {
  it('stores the amount owed on a card as a negative balance', async () => {
    const { user, server } = await renderAccounts('/accounts/new');
    await user.paste(screen.getByLabelText('口座の名前'), '家族カード');
    await user.press(screen.getByRole('radio', { name: 'カード' }));
    await user.paste(screen.getByLabelText('未払いの金額'), '12000');

    await pressButton(user, '口座をつくる');

    expect(server.listBodies('POST /accounts')).toEqual([
      { name: '家族カード', type: 'card', balanceJpy: -12_000, date: TODAY },
    ]);
  });

  it('leaves the active group, which lacks the new account', async () => {
    const { user } = await renderAccounts('/accounts/new?name=へそくり', ACTIVE_GROUP_OPTIONS);

    await pressButton(user, '口座をつくる');

    expect(screen.getByRole('heading', { name: '口座' })).toBeVisible();
  });

  it('requires a name', async () => {
    const { user } = await renderAccounts('/accounts/new');

    await pressButton(user, '口座をつくる');

    expect(screen.getByText('名前を入力してください。')).toBeVisible();
  });
});

describe('unlinking', () => {
  it('keeps the history by default', async () => {
    const unlink = jest.fn();
    const handlers = { 'DELETE /connections/:id': unlink };
    const { user } = await renderAccounts('/connections/connection-1', { handlers });

    await pressButton(user, '連携を解除する');
    await pressButton(user, '解除する');

    expect(unlink.mock.calls[0][0].params).toEqual({ deletesHistory: false });
  });
});
