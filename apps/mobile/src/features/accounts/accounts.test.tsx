import { act, screen } from '@testing-library/react-native';
import { buildAccount, buildConnection, buildTransaction, TODAY } from '@test/builders';
import { Refusal } from '@test/fake-server';
import { renderApp } from '@test/render-app';

const WALLET = buildAccount({ balanceJpy: 10_000 });
const ENVELOPE = buildAccount({ id: 'envelope', name: '封筒', balanceJpy: 5_000 });
const BANK_ACCOUNT = buildAccount({
  id: 'bank',
  connectionId: 'connection-1',
  institutionName: '三菱UFJ銀行',
  name: '普通預金',
  type: 'deposit',
  balanceJpy: 842_300,
});
const CARD = buildAccount({ id: 'card', name: '会社のカード', type: 'card', balanceJpy: -9_564 });
const HANDLERS = {
  'POST /accounts': () => null,
  'PATCH /accounts/:id': () => null,
  'PUT /accounts/:id/balance': () => null,
  'DELETE /accounts/:id': () => null,
  'POST /connections/:id/refresh': () => null,
};

function renderAccounts(path, { connections = [buildConnection()], handlers, ...options } = {}) {
  return renderApp(path, {
    snapshot: { connections, accounts: [WALLET, ENVELOPE, BANK_ACCOUNT, CARD] },
    handlers: { ...HANDLERS, ...handlers },
    ...options,
  });
}

const getButton = (name) => screen.getByRole('button', { name });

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

    await user.press(getButton('再連携'));

    expect(getPathname()).toBe('/connections/connection-1/relink');
  });

  it('refreshes no connection that needs a relink', async () => {
    const connections = [buildConnection(), buildConnection({ id: 'x', status: 'login_error' })];
    const { user, server } = await renderAccounts('/accounts', { connections });

    await user.press(getButton('すべての口座を更新'));

    const lines = server.requests.map(({ line }) => line).filter((line) => /refresh/.test(line));
    expect(lines).toEqual(['POST /connections/connection-1/refresh']);
  });

  it('offers an upgrade at the connection limit', async () => {
    const connections = Array.from({ length: 10 }, (_, index) =>
      buildConnection({ id: `${index}` }),
    );
    const { user } = await renderAccounts('/accounts', { connections });

    await user.press(getButton('増やす'));

    expect(screen.getByText('連携を無制限に')).toBeVisible();
  });

  it('disables linking while offline', async () => {
    const { user, server } = await renderAccounts('/accounts');
    server.isOffline = true;
    await act(() => jest.advanceTimersByTimeAsync(60_000));

    await user.press(getButton('口座を追加'));

    expect(getButton(/金融機関を連携する/)).toBeDisabled();
  });

  it('hides Copy Links when the server has no general ledger', async () => {
    const snapshot = { capabilities: { canCopyLinks: false } };
    const { user } = await renderApp('/accounts', { snapshot });

    await user.press(getButton('口座を追加'));

    expect(screen.queryByText('連携をコピーする')).toBeNull();
  });
});

describe('Home', () => {
  it('opens an account from its card', async () => {
    const { user, getPathname } = await renderAccounts('/');

    await user.press(getButton(/普通預金/));

    expect(getPathname()).toBe('/accounts/bank');
  });
});

describe('account detail', () => {
  it('lists only the rows of the account', async () => {
    const transactions = [
      buildTransaction({ accountId: 'bank', payee: '東京電力' }),
      buildTransaction({ payee: 'パン屋' }),
    ];

    await renderAccounts('/accounts/bank', { transactions });

    expect(screen.getByText('東京電力')).toBeVisible();
    expect(screen.queryByText('パン屋')).toBeNull();
  });

  it('says that a balance which no statement gave is a sum of rows', async () => {
    const accounts = [WALLET, { ...CARD, balanceDate: '1990-01-01' }];

    await renderAccounts('/accounts/card', { snapshot: { accounts } });

    expect(screen.getByText(/残高は明細の合計から計算しています/)).toBeVisible();
  });

  it('saves a wallet shortfall as an adjustment when the switch is off', async () => {
    const { user, server } = await renderAccounts('/accounts/wallet');
    await user.press(getButton('残高を修正'));
    await user.paste(screen.getByLabelText('いまの残高'), '8500');

    await user.press(screen.getByRole('switch', { name: /使途不明金/ }));
    await user.press(getButton('保存する'));

    expect(server.listBodies('PUT /accounts/wallet/balance')).toEqual([
      { balanceJpy: 8_500, date: TODAY, isShortfallSpending: false },
    ]);
  });

  it('requires an amount for the actual balance', async () => {
    const { user } = await renderAccounts('/accounts/wallet');
    await user.press(getButton('残高を修正'));

    await user.press(getButton('保存する'));

    expect(screen.getByText('金額を入力してください。')).toBeVisible();
  });

  it('keeps the typed name when a rename fails', async () => {
    const refuse = () => Promise.reject(new Refusal(503, 'service_unavailable'));
    const handlers = { 'PATCH /accounts/:id': refuse };
    const { user } = await renderAccounts('/accounts/envelope', { handlers });
    await user.press(getButton('名前を変更'));
    await user.paste(screen.getByLabelText('口座の名前'), '旅行用');

    await user.press(getButton('保存する'));

    expect(screen.getByText(/ただいま混み合っています/)).toBeVisible();
    expect(screen.getByLabelText('口座の名前')).toHaveDisplayValue('旅行用');
  });

  it('deletes a manual account after confirmation', async () => {
    const { user, server } = await renderAccounts('/accounts/envelope');

    await user.press(getButton('口座を削除'));
    await user.press(getButton('削除する'));

    expect(server.listBodies('DELETE /accounts/envelope')).toHaveLength(1);
  });

  it.each(['wallet', 'bank'])('offers no deletion for account %s', async (accountId) => {
    await renderAccounts(`/accounts/${accountId}`);

    expect(screen.queryByRole('button', { name: '口座を削除' })).toBeNull();
  });

  it('explains an account that no longer exists', async () => {
    await renderAccounts('/accounts/deleted');

    expect(screen.getByText('この口座は削除されています')).toBeVisible();
  });
});

describe('new manual account', () => {
  it('stores the amount owed on a card as a negative balance', async () => {
    const { user, server } = await renderAccounts('/accounts/new');
    await user.paste(screen.getByLabelText('口座の名前'), '家族カード');
    await user.press(screen.getByRole('radio', { name: 'カード' }));
    await user.paste(screen.getByLabelText('未払いの金額'), '12000');

    await user.press(getButton('口座をつくる'));

    expect(server.listBodies('POST /accounts')).toEqual([
      { name: '家族カード', type: 'card', balanceJpy: -12_000, date: TODAY },
    ]);
  });

  it('requires a name', async () => {
    const { user } = await renderAccounts('/accounts/new');

    await user.press(getButton('口座をつくる'));

    expect(screen.getByText('名前を入力してください。')).toBeVisible();
  });
});

describe('unlinking', () => {
  it('keeps the history by default', async () => {
    const unlink = jest.fn();
    const handlers = { 'DELETE /connections/:id': unlink };
    const { user } = await renderAccounts('/connections/connection-1', { handlers });

    await user.press(getButton('連携を解除する'));
    await user.press(getButton('解除する'));

    expect(unlink.mock.calls[0][0].params).toEqual({ deletesHistory: false });
  });
});
