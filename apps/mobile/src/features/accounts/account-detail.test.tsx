import { screen } from '@testing-library/react-native';
import { buildConnection, buildTransaction, TODAY } from '@test/builders';
import { Refusal } from '@test/fake-server';
import { getButton, goOffline, pressButton } from '@test/interactions';
import { CARD, renderAccounts, WALLET } from '@test/accounts';

it('lists only the rows of the account', async () => {
  const transactions = [
    buildTransaction({ accountId: 'bank', payee: '東京電力' }),
    buildTransaction({ payee: 'パン屋' }),
  ];

  await renderAccounts('/accounts/bank', { transactions });

  expect(screen.getByText('東京電力')).toBeVisible();
  expect(screen.queryByText('パン屋')).toBeNull();
});

it.each([
  ['2026-02-10', 1],
  ['2026-06-10', 0],
])('with an oldest row on %s, shows %i offers of older history', async (date, expectedCount) => {
  const transactions = [buildTransaction({ accountId: 'bank', date })];

  await renderAccounts('/accounts/bank', { transactions, historyStartDate: '2026-01-24' });

  expect(screen.queryAllByRole('button', { name: 'すべて見る' })).toHaveLength(expectedCount);
});

it('explains a balance that is only the sum of the rows', async () => {
  const accounts = [WALLET, { ...CARD, type: 'deposit', balanceDate: '1990-01-01' }];

  await renderAccounts('/accounts/card', { snapshot: { accounts } });

  expect(screen.getByText(/この残高は明細の合計です/)).toBeVisible();
});

it('opens the relink form of an account with a login error', async () => {
  const connections = [buildConnection({ status: 'login_error' })];
  const { user, getPathname } = await renderAccounts('/accounts/bank', { connections });

  await pressButton(user, '再連携');

  expect(getPathname()).toBe('/connections/connection-1/relink');
});

it('refreshes the connection of a linked account', async () => {
  const { user, server } = await renderAccounts('/accounts/bank');

  await pressButton(user, '更新する');

  expect(server.listBodies('POST /connections/connection-1/refresh')).toHaveLength(1);
});

it.each(['残高を修正', '名前を変更', '取り込む', '口座を削除'])(
  'disables %s while offline',
  async (name) => {
    const { server } = await renderAccounts('/accounts/card');

    await goOffline(server);

    expect(getButton(name)).toBeDisabled();
  },
);

it('saves a wallet shortfall as an adjustment when the switch is off', async () => {
  const { user, server } = await renderAccounts('/accounts/wallet');
  await pressButton(user, '残高を修正');
  await user.paste(screen.getByLabelText('いまの残高'), '8500');

  await user.press(screen.getByRole('switch', { name: /使途不明金/ }));
  await pressButton(user, '保存する');

  expect(server.listBodies('PUT /accounts/wallet/balance')).toEqual([
    { balanceJpy: 8_500, date: TODAY, isShortfallSpending: false },
  ]);
});

it('requires an amount for the actual balance', async () => {
  const { user } = await renderAccounts('/accounts/wallet');
  await pressButton(user, '残高を修正');

  await pressButton(user, '保存する');

  expect(screen.getByText('金額を入力してください。')).toBeVisible();
});

it('keeps the typed name when a rename fails', async () => {
  const refuse = () => Promise.reject(new Refusal(503, 'service_unavailable'));
  const handlers = { 'PATCH /accounts/:id': refuse };
  const { user } = await renderAccounts('/accounts/envelope', { handlers });
  await pressButton(user, '名前を変更');
  await user.paste(screen.getByLabelText('口座の名前'), '旅行用');

  await pressButton(user, '保存する');

  expect(screen.getByText(/ただいま混み合っています/)).toBeVisible();
  expect(screen.getByLabelText('口座の名前')).toHaveDisplayValue('旅行用');
});

it('deletes a manual account after confirmation', async () => {
  const { user, server } = await renderAccounts('/accounts/envelope');

  await pressButton(user, '口座を削除');
  await pressButton(user, '削除する');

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
