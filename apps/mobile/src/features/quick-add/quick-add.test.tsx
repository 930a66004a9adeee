import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildAccount, buildTransaction } from '@test/builders';
import { ACTIVE_GROUP_OPTIONS } from '@test/groups';
import { renderApp } from '@test/render-app';

const getButton = (name) => screen.getByRole('button', { name });

async function openQuickAdd({ path = '/quick-add', ...options } = {}) {
  const app = await renderApp(path, options);
  return {
    ...app,
    async pressButtons(...names) {
      for (const name of names) await app.user.press(getButton(name));
    },
    listEntries: () => app.server.listBodies('POST /transactions'),
  };
}

it('saves an expense dated today from the wallet', async () => {
  const { pressButtons, listEntries } = await openQuickAdd();

  await pressButtons('5', '8', '0', '保存する');

  expect(listEntries()).toMatchObject([
    {
      amountJpy: -580,
      kind: 'expense',
      categoryId: 'food',
      accountId: 'wallet',
      date: '2027-01-24',
    },
  ]);
});

it('saves the result of a calculation', async () => {
  const { pressButtons, listEntries } = await openQuickAdd();

  await pressButtons('3', '00', 'かける', '2', '保存する');

  expect(listEntries()).toMatchObject([{ amountJpy: -600 }]);
});

it('saves once on a double tap', async () => {
  const { pressButtons, listEntries } = await openQuickAdd();
  await pressButtons('5');

  fireEvent.press(getButton('保存する'));
  fireEvent.press(getButton('保存する'));
  await act(() => jest.advanceTimersByTimeAsync(0));

  expect(listEntries()).toHaveLength(1);
});

it('preselects the category of the last entry', async () => {
  const { user, pressButtons } = await openQuickAdd();
  await user.press(screen.getByRole('radio', { name: '交通費' }));

  await pressButtons('5', '保存する', '記録する');

  expect(screen.getByRole('radio', { name: '交通費' })).toBeChecked();
});

it('saves income as a positive amount', async () => {
  const { user, pressButtons, listEntries } = await openQuickAdd();
  await user.press(screen.getByRole('tab', { name: '収入' }));

  await pressButtons('5', '00', '保存する');

  expect(listEntries()).toMatchObject([{ amountJpy: 500, kind: 'income', categoryId: 'salary' }]);
});

it('saves a transfer to the chosen account', async () => {
  const accounts = [buildAccount(), buildAccount({ id: 'jar', name: '貯金箱' })];
  const { user, pressButtons, listEntries } = await openQuickAdd({ snapshot: { accounts } });
  await user.press(screen.getByRole('tab', { name: '振替' }));
  await pressButtons(/振替先/);
  await user.press(screen.getByRole('radio', { name: /貯金箱/ }));

  await pressButtons('5', '00', '保存する');

  expect(listEntries()).toMatchObject([{ amountJpy: -500, transferAccountId: 'jar' }]);
});

it('saves the chosen date', async () => {
  const { pressButtons, listEntries } = await openQuickAdd();
  await pressButtons('今日');
  fireEvent.changeText(screen.getByLabelText('日付'), '2027-01-20');

  await pressButtons('5', '保存する');

  expect(listEntries()).toMatchObject([{ date: '2027-01-20' }]);
});

it('saves to the account that the route names', async () => {
  const accounts = [buildAccount(), buildAccount({ id: 'jar', name: '貯金箱' })];
  const path = '/quick-add?accountId=jar';
  const { pressButtons, listEntries } = await openQuickAdd({ path, snapshot: { accounts } });

  await pressButtons('5', '保存する');

  expect(listEntries()).toMatchObject([{ accountId: 'jar' }]);
});

it('uses today and the wallet when the route has invalid parameters', async () => {
  const path = '/quick-add?date=2027-02-30&accountId=unknown';
  const { pressButtons, listEntries } = await openQuickAdd({ path });

  await pressButtons('5', '保存する');

  expect(listEntries()).toMatchObject([{ date: '2027-01-24', accountId: 'wallet' }]);
});

it('shows a tile for a category of recent manual entries', async () => {
  await openQuickAdd({ transactions: [buildTransaction({ categoryId: 'social.gifts' })] });

  expect(screen.getByRole('radio', { name: '交際費' })).toBeVisible();
});

it('shows no tile for a category that only synced rows use', async () => {
  await openQuickAdd({ transactions: [buildTransaction({ categoryId: 'tax', source: 'sync' })] });

  expect(screen.queryByRole('radio', { name: '税・社会保障' })).toBeNull();
});

it('takes the category of a suggested payee', async () => {
  const transactions = [buildTransaction({ payee: '花屋', categoryId: 'social.gifts' })];
  const { pressButtons, listEntries } = await openQuickAdd({ transactions });

  await pressButtons('お店・メモ', '花屋', '完了', '5', '保存する');

  expect(listEntries()).toMatchObject([{ payee: '花屋', categoryId: 'social.gifts' }]);
});

it.each([
  ['zero', ['保存する']],
  ['100,000,000', ['1', '00', '00', '00', '00']],
])('names the allowed range for an amount of %s', async (_amount, keys) => {
  const { pressButtons } = await openQuickAdd();

  await pressButtons(...keys);

  expect(screen.getByText('金額は1円から99,999,999円の間で入力してください。')).toBeVisible();
});

it('stays open and says why when storage is full', async () => {
  const { pressButtons, storage } = await openQuickAdd();
  storage.isFull = true;

  await pressButtons('5', '保存する');

  expect(screen.getByText(/端末に保存できませんでした/)).toBeOnTheScreen();
});

it('asks before discarding a typed amount', async () => {
  const { pressButtons } = await openQuickAdd();

  await pressButtons('5', '閉じる');

  expect(screen.getByText('入力を破棄しますか？')).toBeVisible();
});

it('dates an entry after midnight with the new day', async () => {
  const { user, server } = await renderApp('/', { now: '2027-01-24T23:59:50' });
  await act(() => jest.advanceTimersByTimeAsync(20_000));

  for (const name of ['記録する', '5', '保存する']) await user.press(getButton(name));

  expect(server.listBodies('POST /transactions')).toMatchObject([{ date: '2027-01-25' }]);
});

it.each([
  ['2027-01-24', '¥5を記録しました'],
  ['2027-01-20', '1月20日に¥5を記録しました'],
  ['2026-03-01', '2026年3月1日に¥5を記録しました'],
])('confirms an entry dated %s with %s', async (date, expectedMessage) => {
  const { pressButtons } = await openQuickAdd({ path: `/quick-add?date=${date}` });

  await pressButtons('5', '保存する');

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

it('says when the active group hides the saved entry', async () => {
  const { pressButtons } = await openQuickAdd(ACTIVE_GROUP_OPTIONS);

  await pressButtons('5', '保存する');

  expect(screen.getByText('¥5を記録しました（「事業」の対象外）')).toBeOnTheScreen();
});

it('names the institution of an unlinked account in the account list', async () => {
  const unlinkedAccount = buildAccount({
    id: 'bank',
    institutionName: '三菱UFJ銀行',
    name: '普通預金',
  });
  const { pressButtons } = await openQuickAdd({
    snapshot: { accounts: [buildAccount(), unlinkedAccount] },
  });

  await pressButtons('財布');

  expect(screen.getByRole('radio', { name: /三菱UFJ銀行 普通預金/ })).toBeVisible();
});
