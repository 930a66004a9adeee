import { buildEntry, buildToken, buildTransaction } from '@test/builders';
import { createMemoryTokenStorage } from '@test/memory-storage';
import { listRowDates, openStore } from '@test/open-store';

import { addEntry } from '../outbox/outbox-actions';
import { syncLedger } from '../sync/sync-ledger';

const MONTHS = ['2026-08', '2026-09', '2026-10', '2026-11', '2026-12', '2027-01'];
const ANDROID_MAX_VALUE_BYTES = 2 * 1024 * 1024;

function openSixMonthStore() {
  return openStore({
    transactions: MONTHS.map((month) => buildTransaction({ date: `${month}-05` })),
  });
}

beforeEach(() => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
});

it('reads only the recent months before the first paint', async () => {
  const { store } = await openStore({ ...(await openSixMonthStore()), isSynced: false });

  expect(listRowDates(store)).toEqual(['2027-01-05', '2026-12-05', '2026-11-05']);
});

it('opens the whole cached ledger offline', async () => {
  const device = await openSixMonthStore();
  device.server.isOffline = true;

  const { store } = await openStore(device);

  expect(listRowDates(store)).toHaveLength(6);
});

it('writes only the month that changed', async () => {
  const { store, server, storage } = await openSixMonthStore();
  const multiSet = jest.spyOn(storage, 'multiSet');
  server.transactions = [buildTransaction({ date: '2026-09-06' })];

  await store.dispatch(syncLedger());

  const keys = multiSet.mock.calls.flatMap(([entries]) => entries.map(([key]) => key));
  expect(keys).toEqual(['cache:month:2026-09', 'cache:index']);
});

it('opens a month of 8,000 rows offline within Android’s limit on one value', async () => {
  const transactions = Array.from({ length: 8_000 }, () => buildTransaction({ payee: 'ライフ' }));
  const device = await openStore({ transactions });
  for (const [key, value] of device.storage.entries) {
    if (Buffer.byteLength(value) > ANDROID_MAX_VALUE_BYTES) device.storage.entries.delete(key);
  }

  const { store } = await openStore({ ...device, isSynced: false });

  expect(listRowDates(store).length).toBe(8_000);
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

  expect(listRowDates(store)).toHaveLength(6);
});

it('keeps the outbox when the cache is rebuilt', async () => {
  const device = await openStore();
  device.server.isOffline = true;
  await device.store.dispatch(addEntry(buildEntry()));
  device.storage.entries.set('cache:index', 'corrupt');

  const { store } = await openStore(device);

  expect(store.getState().outbox).toHaveLength(1);
});

it('opens no cache of another user', async () => {
  const device = await openSixMonthStore();
  const tokenStorage = createMemoryTokenStorage(buildToken({ userId: 'user-2' }));

  const { store } = await openStore({ ...device, tokenStorage, isSynced: false });

  expect(store.getState().cache).toMatchObject({ snapshot: null, cursor: null });
});

it('reports full storage', async () => {
  const { store, storage } = await openStore();
  storage.isFull = true;

  await store.dispatch(syncLedger());

  expect(store.getState().status.hasCacheWriteFailed).toBe(true);
});

it('saves the unsaved rows once storage is no longer full', async () => {
  const device = await openStore();
  device.storage.isFull = true;
  device.server.transactions = [buildTransaction()];
  await device.store.dispatch(syncLedger());
  device.storage.isFull = false;
  await device.store.dispatch(syncLedger());

  const { store } = await openStore({ ...device, isSynced: false });

  expect(listRowDates(store)).toEqual(['2027-01-24']);
});
