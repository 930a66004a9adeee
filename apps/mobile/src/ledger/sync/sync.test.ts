import { buildEntry, buildSnapshot, buildToken, buildTransaction } from '@test/builders';
import { FakeServer, Refusal } from '@test/fake-server';
import { createMemoryTokenStorage } from '@test/memory-storage';
import { openStore } from '@test/open-store';

import { addEntry } from '../outbox/outbox-actions';
import { selectAllRows } from '../selectors/transactions';
import { endSession, signOut } from '../session/session-actions';
import { syncLedger } from './sync-ledger';

const MONTHS = ['2026-08', '2026-09', '2026-10', '2026-11', '2026-12', '2027-01'];
const listDates = (store) => selectAllRows(store.getState()).map(({ date }) => date);

function openSixMonthStore() {
  return openStore({
    transactions: MONTHS.map((month) => buildTransaction({ date: `${month}-05` })),
  });
}

/** A first sync of two pages, whose second request fails once. */
function createInterruptedServer() {
  const page = { historyStartDate: null, deletedTransactionIds: [] };
  const responses = [
    {
      ...page,
      cursor: 'page-1',
      isReset: true,
      remainingCount: 1,
      transactions: [buildTransaction()],
    },
    new Refusal(503, 'service_unavailable'),
    { ...page, cursor: 'end', remainingCount: 0, transactions: [], snapshot: buildSnapshot() },
  ];
  const cursors = [];
  const answerSync = ({ params }) => {
    cursors.push(params.since);
    const response = responses.shift();
    if (response instanceof Refusal) throw response;
    return response;
  };
  return { cursors, server: new FakeServer({ handlers: { 'GET /sync': answerSync } }) };
}

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-01-24T12:00:00') });
  jest.spyOn(console, 'warn').mockImplementation(() => {});
});

it('reads only the recent months before the first paint', async () => {
  const { store } = await openStore({ ...(await openSixMonthStore()), isSynced: false });

  expect(listDates(store)).toEqual(['2027-01-05', '2026-12-05', '2026-11-05']);
});

it('opens the whole cached ledger offline', async () => {
  const device = await openSixMonthStore();
  device.server.isOffline = true;

  const { store } = await openStore(device);

  expect(listDates(store)).toHaveLength(6);
});

it('moves a row whose date changed to its new month', async () => {
  const row = buildTransaction({ date: '2026-03-05' });
  const device = await openStore({ transactions: [row] });
  device.server.transactions = [{ ...row, date: '2027-01-02' }];

  const { store } = await openStore(device);

  expect(listDates(store)).toEqual(['2027-01-02']);
});

it('writes only the month that changed', async () => {
  const { store, server, storage } = await openSixMonthStore();
  const multiSet = jest.spyOn(storage, 'multiSet');
  server.transactions = [buildTransaction({ date: '2026-09-06' })];

  await store.dispatch(syncLedger());

  const keys = multiSet.mock.calls.flatMap(([entries]) => entries.map(([key]) => key));
  expect(keys).toEqual(['cache:month:2026-09', 'cache:index']);
});

it('resumes an interrupted first sync after a restart', async () => {
  const { server, cursors } = createInterruptedServer();

  await openStore(await openStore({ server }));

  expect(cursors).toEqual([null, 'page-1', 'page-1']);
});

it.each([
  ['cache:index', '{"version":0}'],
  ['cache:snapshot', '{"user":'],
  ['cache:month:2027-01', '[null]'],
  ['cache:month:2026-08', ''],
])('rebuilds the cache when %s holds %j', async (key, text) => {
  const device = await openSixMonthStore();
  device.storage.entries.set(key, text);

  const { store } = await openStore(device);

  expect(listDates(store)).toHaveLength(6);
});

it('keeps the outbox when the cache is rebuilt', async () => {
  const device = await openStore();
  device.server.isOffline = true;
  await device.store.dispatch(addEntry(buildEntry()));
  device.storage.entries.set('cache:index', 'corrupt');

  const { store } = await openStore(device);

  expect(store.getState().outbox).toHaveLength(1);
});

it('reports full storage', async () => {
  const { store, storage } = await openStore();
  storage.isFull = true;

  await store.dispatch(syncLedger());

  expect(store.getState().status.hasCacheWriteFailed).toBe(true);
});

it('saves the rows that it missed once storage has room again', async () => {
  const device = await openStore();
  device.storage.isFull = true;
  device.server.transactions = [buildTransaction()];
  await device.store.dispatch(syncLedger());
  device.storage.isFull = false;
  await device.store.dispatch(syncLedger());

  const { store } = await openStore({ ...device, isSynced: false });

  expect(listDates(store)).toEqual(['2027-01-24']);
});

it('erases the cache at sign-out', async () => {
  const { store, storage } = await openSixMonthStore();

  await store.dispatch(signOut());

  expect([...storage.entries.keys()]).toEqual([]);
});

it('renews a token before it expires', async () => {
  const tokenStorage = createMemoryTokenStorage(buildToken({ ageDays: 10 }));
  const token = buildToken();

  await openStore({ tokenStorage, handlers: { 'POST /auth/renew': () => ({ token }) } });

  expect(await tokenStorage.load()).toBe(token);
});

it('keeps no row of a download that sign-out interrupted', async () => {
  const { store, server } = await openSixMonthStore();
  server.transactions = [buildTransaction()];
  server.http.interceptors.response.use((response) => {
    void store.dispatch(endSession({ isExpired: false }));
    return response;
  });

  await store.dispatch(syncLedger());

  expect(store.getState().cache.months).toEqual({});
});

it('erases at launch the cache that an interrupted sign-out left', async () => {
  const device = await openSixMonthStore();
  await device.tokenStorage.clear();

  await openStore(device);

  expect([...device.storage.entries.keys()]).toEqual([]);
});

it('reports no expiry when a sync gets a 401 during sign-out', async () => {
  const { store, server } = await openStore();
  const expiryStates = [];
  store.subscribe(() => expiryStates.push(store.getState().session.isExpired));
  server.setHandlers({
    'GET /sync': () => Promise.reject(new Refusal(401, 'unauthorized')),
    'POST /auth/logout': () => store.dispatch(syncLedger()),
  });

  await store.dispatch(signOut());

  expect(expiryStates).not.toContain(true);
});

it('revokes the token at sign-out', async () => {
  const token = buildToken();
  const { store, server } = await openStore({ tokenStorage: createMemoryTokenStorage(token) });
  const adapter = jest.spyOn(server.http.defaults, 'adapter');

  await store.dispatch(signOut());

  expect(adapter.mock.calls).toMatchObject([
    [{ url: '/auth/logout', headers: { Authorization: `Bearer ${token}` } }],
  ]);
});
