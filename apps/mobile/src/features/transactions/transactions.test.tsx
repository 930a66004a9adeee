import { act, screen } from '@testing-library/react-native';
import { buildAccount, buildEntry, buildTransaction } from '@test/builders';
import { Refusal } from '@test/fake-server';
import { renderApp } from '@test/render-app';

import * as names from '@/ledger/names';
import { addEntry } from '@/ledger/outbox/outbox-actions';

const accounts = [buildAccount(), buildAccount({ id: 'card', name: 'カード', type: 'card' })];
const transactions = [
  buildTransaction({ id: 'lunch', payee: '定食屋', amountJpy: -900 }),
  buildTransaction({ id: 'older-lunch', payee: '定食屋', amountJpy: -800, date: '2026-12-10' }),
  buildTransaction({
    id: 'train',
    payee: 'ｼﾞｴｲｱｰﾙ',
    merchantName: 'JR東日本',
    amountJpy: -418,
    date: '2027-01-22',
    categoryId: 'transport.train',
    accountId: 'card',
    source: 'sync',
  }),
];

const renderLedger = (path, options) =>
  renderApp(path, { snapshot: { accounts }, transactions, ...options });
const getButton = (name) => screen.getByRole('button', { name });

describe('the list', () => {
  it('totals the month', async () => {
    await renderLedger('/transactions');

    expect(screen.getByLabelText('支出 ¥1,318')).toBeVisible();
  });

  it('shows the previous month', async () => {
    const { user } = await renderLedger('/transactions');

    await user.press(getButton('前の月'));

    expect(screen.getByLabelText('支出 ¥800')).toBeVisible();
  });

  it.each([
    ['カテゴリ', '交通費'],
    ['口座', /カード/],
  ])('filters by %s', async (filter, option) => {
    const { user } = await renderLedger('/transactions');

    await user.press(getButton(filter));
    await user.press(screen.getByRole('radio', { name: option }));

    expect(screen.getByLabelText('支出 ¥418')).toBeVisible();
  });

  describe('with a filter', () => {
    async function filterByTransport() {
      const app = await renderLedger('/transactions');
      await app.user.press(getButton('カテゴリ'));
      await app.user.press(screen.getByRole('radio', { name: '交通費' }));
      return app;
    }

    it('keeps it across a visit to another tab', async () => {
      const { user } = await filterByTransport();

      await user.press(screen.getByRole('tab', { name: 'ホーム' }));
      await user.press(screen.getByRole('tab', { name: '入出金' }));

      expect(screen.getByLabelText('支出 ¥418')).toBeVisible();
    });

    it('clears it when Home opens all transactions', async () => {
      const { user } = await filterByTransport();

      await user.press(screen.getByRole('tab', { name: 'ホーム' }));
      await user.press(getButton('すべて見る'));

      expect(screen.getByLabelText('支出 ¥1,318')).toBeVisible();
    });

    it('clears it when its own tab is pressed', async () => {
      const { user } = await filterByTransport();

      await user.press(screen.getByRole('tab', { name: '入出金' }));

      expect(screen.getByLabelText('支出 ¥1,318')).toBeVisible();
    });
  });

  it('names the category once in a row without a payee', async () => {
    await renderApp('/transactions', { transactions: [buildTransaction()] });

    expect(getButton(/−¥580/)).toHaveTextContent('食費財布−¥580');
  });

  it('marks each calendar month in a period that spans two', async () => {
    const { user } = await renderApp('/transactions', {
      snapshot: { user: { monthStartDay: 25 } },
    });

    await user.press(getButton('カレンダーで見る'));

    const labels = screen.getAllByText(/^\d+\/\d+$/).map((text) => text.props.children);
    expect(labels).toEqual(['12/25', '1/1']);
  });

  it('shows the dates of a period that starts on payday', async () => {
    await renderApp('/transactions', { snapshot: { user: { monthStartDay: 25 } } });

    expect(screen.getByText('12月25日〜1月24日')).toBeVisible();
  });

  it('opens the premium prompt for a month before the viewable period', async () => {
    const { user, store } = await renderLedger('/transactions', { historyStartDate: '2027-01-01' });

    await user.press(getButton('前の月'));

    expect(store.getState().status.premiumPromptLimit).toBe('history');
  });

  it('says when the free plan hides part of the month', async () => {
    await renderLedger('/transactions', { historyStartDate: '2027-01-10' });

    expect(screen.getByText('2027年1月10日からの入出金だけを集計しています')).toBeVisible();
  });

  it('shows daily totals in the calendar', async () => {
    const { user } = await renderLedger('/transactions');

    await user.press(getButton('カレンダーで見る'));

    expect(screen.getByRole('radio', { name: '1月22日(金) 支出 ¥418' })).toBeVisible();
  });

  it('offers to add an entry to an empty month', async () => {
    await renderApp('/transactions');

    expect(screen.getByText('この月の入出金はありません')).toBeVisible();
  });

  it('dates an entry for an empty past month on its first day', async () => {
    const { user } = await renderApp('/transactions?month=2026-11');

    await user.press(screen.getAllByRole('button', { name: '記録する' })[0]);

    expect(getButton('11月1日')).toBeVisible();
  });

  it('dates an entry with the day selected in the calendar', async () => {
    const { user } = await renderLedger('/transactions');
    await user.press(getButton('カレンダーで見る'));
    await user.press(screen.getByRole('radio', { name: '1月20日(水)' }));

    await user.press(getButton('この日に記録する'));

    expect(getButton('1月20日')).toBeVisible();
  });

  it('renders no unrelated row when an entry is added', async () => {
    const { store, server } = await renderLedger('/transactions');
    server.isOffline = true;
    const getRowTitle = jest.spyOn(names, 'getRowTitle');

    const id = await act(() => store.dispatch(addEntry(buildEntry())));

    expect(new Set(getRowTitle.mock.calls.map(([row]) => row.id))).toEqual(new Set([id]));
  });
});

describe('search', () => {
  it('totals the results of all months', async () => {
    const { user } = await renderLedger('/search');

    await user.type(screen.getByRole('searchbox'), '定食');

    expect(screen.getByLabelText('支出 ¥1,700')).toBeVisible();
  });

  it('searches for a frequent payee that is tapped', async () => {
    const { user } = await renderLedger('/search');

    await user.press(getButton('JR東日本'));

    expect(screen.getByLabelText('支出 ¥418')).toBeVisible();
  });
});

describe('the detail', () => {
  const listEdits = (server) => server.listBodies('PATCH /transactions/:id');

  async function chooseCategory(user, name) {
    await user.press(getButton(/^カテゴリ/));
    await user.press(screen.getByRole('radio', { name }));
  }

  it('shows the original statement text', async () => {
    await renderLedger('/transactions/train');

    expect(screen.getByText('ｼﾞｴｲｱｰﾙ')).toBeVisible();
  });

  it('leads from the part of a card bill without purchases to statement import', async () => {
    const row = buildTransaction({ id: 'remainder', accountId: 'card', source: 'derived' });
    const { user, getPathname } = await renderLedger('/transactions/remainder', {
      transactions: [row],
    });

    await user.press(getButton('取り込む'));

    expect(getPathname()).toBe('/imports/new');
  });

  it("marks the payee's other statement rows as transfers on request", async () => {
    const rows = ['first', 'second'].map((id) =>
      buildTransaction({ id, payee: '定期積金', source: 'sync' }),
    );
    const { user, server } = await renderLedger('/transactions/first', { transactions: rows });
    await user.press(screen.getByRole('switch', { name: /振替にする/ }));

    await user.press(getButton('変更する'));

    expect(listEdits(server).at(-1)).toEqual({ kind: 'transfer', applyToPayee: true });
  });

  it('changes the category', async () => {
    const { user, server } = await renderLedger('/transactions/lunch');

    await chooseCategory(user, '交際費');

    expect(listEdits(server)).toEqual([{ categoryId: 'social' }]);
  });

  it("applies a new category to the payee's other rows on request", async () => {
    const { user, server } = await renderLedger('/transactions/lunch');
    await chooseCategory(user, '交際費');

    await user.press(getButton('変更する'));

    expect(listEdits(server).at(-1)).toEqual({ categoryId: 'social', applyToPayee: true });
  });

  it('saves a memo', async () => {
    const { user, server } = await renderLedger('/transactions/train');
    await user.press(getButton(/^メモ/));

    await user.type(screen.getByLabelText('メモ'), '出張');
    await user.press(getButton('完了'));

    expect(listEdits(server)).toEqual([{ memo: '出張' }]);
  });

  it.each([
    [/集計に含める/, { excluded: true }],
    [/振替にする/, { kind: 'transfer' }],
  ])('saves the switch %s', async (name, expectedEdit) => {
    const { user, server } = await renderLedger('/transactions/train');

    await user.press(screen.getByRole('switch', { name }));

    expect(listEdits(server)).toEqual([expectedEdit]);
  });

  it('deletes a manual entry after confirmation', async () => {
    const { user, server } = await renderLedger('/transactions/lunch');
    await user.press(getButton('削除する'));

    await user.press(screen.getByText('削除する'));

    expect(server.transactions.map(({ id }) => id)).toEqual(['older-lunch', 'train']);
  });

  it('offers no deletion of a synced row', async () => {
    await renderLedger('/transactions/train');

    expect(screen.queryByRole('button', { name: '削除する' })).toBeNull();
  });

  it("shows the server's refusal on the row", async () => {
    const refuseEdit = () => Promise.reject(new Refusal(422, 'transfer_account_invalid'));
    const handlers = { 'PATCH /transactions/:id': refuseEdit };
    const { user } = await renderLedger('/transactions/train', { handlers });

    await user.press(screen.getByRole('switch', { name: /振替にする/ }));

    expect(screen.getByText('振替元と振替先には、別の口座を選んでください。')).toBeVisible();
  });
});
