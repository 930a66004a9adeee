import { buildSnapshot, buildTransaction } from '@test/builders';
import { Refusal } from '@test/fake-server';
import { listRowDates, openStore } from '@test/open-store';

import { syncLedger } from './sync-ledger';

/** Serves a reset of two pages, whose second request fails once. */
function createInterruptedReset() {
  const buildPage = (cursor, date, overrides) => ({
    cursor,
    historyStartDate: null,
    transactions: [buildTransaction({ date })],
    deletedTransactionIds: [],
    ...overrides,
  });
  const responses = [
    buildPage('page-1', '2020-05-05', { isReset: true, remainingCount: 1 }),
    new Refusal(503, 'service_unavailable'),
    buildPage('end', '2027-01-20', { remainingCount: 0, snapshot: buildSnapshot() }),
  ];
  const cursors = [];
  const getChanges = ({ params }) => {
    cursors.push(params.since);
    const response = responses.shift();
    if (response instanceof Refusal) throw response;
    return response;
  };
  return { cursors, handlers: { 'GET /sync': getChanges } };
}

it('moves a row whose date changed to its new month', async () => {
  const row = buildTransaction({ date: '2026-03-05' });
  const device = await openStore({ transactions: [row] });
  device.server.transactions = [{ ...row, date: '2027-01-02' }];

  const { store } = await openStore(device);

  expect(listRowDates(store)).toEqual(['2027-01-02']);
});

it('resumes an interrupted first sync after a restart', async () => {
  const { cursors, handlers } = createInterruptedReset();

  await openStore(await openStore({ handlers }));

  expect(cursors).toEqual([null, 'page-1', 'page-1']);
});

describe('an interrupted reset of an open ledger', () => {
  async function openStoreDuringReset() {
    const transactions = [buildTransaction({ date: '2027-01-10' })];
    const device = await openStore({ transactions });
    const { cursors, handlers } = createInterruptedReset();
    device.server.setHandlers(handlers);
    await device.store.dispatch(syncLedger());
    return { ...device, cursors };
  }

  it('keeps the previous rows', async () => {
    const { store } = await openStoreDuringReset();

    expect(listRowDates(store)).toEqual(['2027-01-10']);
  });

  it('keeps the previous rows after a restart', async () => {
    const { store } = await openStore({ ...(await openStoreDuringReset()), isSynced: false });

    expect(listRowDates(store)).toEqual(['2027-01-10']);
  });

  it('resumes from the page that failed', async () => {
    const { store, cursors } = await openStoreDuringReset();

    await store.dispatch(syncLedger());

    expect(cursors.slice(1)).toEqual(['page-1', 'page-1']);
  });

  it('replaces the rows with those of every page once it completes', async () => {
    const { store } = await openStoreDuringReset();

    await store.dispatch(syncLedger());

    expect(listRowDates(store)).toEqual(['2027-01-20', '2020-05-05']);
  });
});
