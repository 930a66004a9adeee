import { buildAccount, buildEntry, buildTransaction } from '@test/builders';
import { openStore } from '@test/open-store';

import { addEntry, deleteEntry } from '../outbox/outbox-actions';
import { updatePreferences } from '../preferences/preferences-slice';
import { selectAccount, selectTotalAssets } from './accounts';
import {
  selectPeriodRows,
  selectPeriodSpendingByCategory,
  selectPeriodTotals,
} from './transactions';

async function getJanuaryTotals(rows, options = {}) {
  const { store } = await openStore({ transactions: rows.map(buildTransaction), ...options });
  return selectPeriodTotals(store.getState(), '2027-01');
}

async function openOfflineStore(options) {
  const { store, server } = await openStore(options);
  server.isOffline = true;
  return store;
}

describe('totals', () => {
  it('sums income and spending', async () => {
    const rows = [{ amountJpy: -580 }, { amountJpy: 3_000, kind: 'income' }];

    expect(await getJanuaryTotals(rows)).toEqual({
      incomeJpy: 3_000,
      spendingJpy: 580,
      netJpy: 2_420,
    });
  });

  it.each([{ kind: 'transfer' }, { kind: 'adjustment' }, { excluded: true }])(
    'excludes a row with %o',
    async (row) => {
      expect((await getJanuaryTotals([row])).spendingJpy).toBe(0);
    },
  );

  it('subtracts a refund from spending', async () => {
    const totals = await getJanuaryTotals([{ amountJpy: -5_000 }, { amountJpy: 2_000 }]);

    expect(totals).toMatchObject({ incomeJpy: 0, spendingJpy: 3_000 });
  });

  it('covers the 25th to the 24th with a month start day of 25', async () => {
    const rows = [
      { date: '2026-12-24', amountJpy: -1 },
      { date: '2026-12-25', amountJpy: -20 },
      { date: '2027-01-24', amountJpy: -300 },
      { date: '2027-01-25', amountJpy: -4_000 },
    ];

    const totals = await getJanuaryTotals(rows, { snapshot: { user: { monthStartDay: 25 } } });

    expect(totals.spendingJpy).toBe(320);
  });

  it('excludes a cached row that has left the viewable period', async () => {
    const totals = await getJanuaryTotals([{ date: '2027-01-09' }], {
      historyStartDate: '2027-01-10',
    });

    expect(totals.spendingJpy).toBe(0);
  });

  it('adds subcategories to their parent', async () => {
    const transactions = ['food', 'food.cafe'].map((categoryId) =>
      buildTransaction({ categoryId }),
    );
    const { store } = await openStore({ transactions });

    expect([...selectPeriodSpendingByCategory(store.getState(), '2027-01')]).toEqual([
      ['food', 1_160],
    ]);
  });
});

describe('balances', () => {
  const accounts = [
    buildAccount({ balanceJpy: 1_000 }),
    buildAccount({ id: 'bank', connectionId: 'connection', balanceJpy: 50_000 }),
  ];

  it('includes a pending entry', async () => {
    const store = await openOfflineStore({ snapshot: { accounts } });

    await store.dispatch(addEntry(buildEntry()));

    expect(selectTotalAssets(store.getState())).toBe(50_420);
  });

  it('ignores an entry dated before the known balance', async () => {
    const store = await openOfflineStore({ snapshot: { accounts } });

    await store.dispatch(addEntry(buildEntry({ date: '2025-12-31' })));

    expect(selectTotalAssets(store.getState())).toBe(51_000);
  });

  it('keeps the reported balance of a linked account', async () => {
    const store = await openOfflineStore({ snapshot: { accounts } });

    await store.dispatch(addEntry(buildEntry({ accountId: 'bank' })));

    expect(selectAccount(store.getState(), 'bank').balanceJpy).toBe(50_000);
  });

  it('credits the receiving account of a pending transfer', async () => {
    const store = await openOfflineStore({ snapshot: { accounts } });
    const entry = buildEntry({ kind: 'transfer', accountId: 'bank', transferAccountId: 'wallet' });

    await store.dispatch(addEntry(entry));

    expect(selectAccount(store.getState(), 'wallet').balanceJpy).toBe(1_580);
  });

  it('reverses an entry whose deletion is pending', async () => {
    const transactions = [buildTransaction({ id: 'lunch' })];
    const store = await openOfflineStore({ snapshot: { accounts }, transactions });

    await store.dispatch(deleteEntry('lunch'));

    expect(selectAccount(store.getState(), 'wallet').balanceJpy).toBe(1_580);
  });

  it.each([
    ['before', '2027-01-24T02:59:59Z', 1_000],
    ['after', '2027-01-24T03:00:00.500000Z', 1_580],
  ])(
    'handles the deletion of a row created %s that day’s entered balance',
    async (_order, createdAt, expectedBalanceJpy) => {
      const reconciliation = { balanceDate: '2027-01-23', reconciledAt: '2027-01-24T03:00:00Z' };
      const store = await openOfflineStore({
        snapshot: { accounts: [buildAccount({ balanceJpy: 1_000, ...reconciliation })] },
        transactions: [buildTransaction({ id: 'lunch', createdAt })],
      });

      await store.dispatch(deleteEntry('lunch'));

      expect(selectTotalAssets(store.getState())).toBe(expectedBalanceJpy);
    },
  );
});

it('lists only the rows of the active group', async () => {
  const { store } = await openStore({
    snapshot: {
      groups: [{ id: 'shop', name: 'お店', isLocked: false }],
      accounts: [buildAccount(), buildAccount({ id: 'till', groupIds: ['shop'] })],
    },
    transactions: [buildTransaction(), buildTransaction({ id: 'flour', accountId: 'till' })],
  });

  await store.dispatch(updatePreferences({ groupId: 'shop' }));

  expect(selectPeriodRows(store.getState(), '2027-01').map(({ id }) => id)).toEqual(['flour']);
});
