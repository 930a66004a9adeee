import { buildEntry, buildToken, buildTransaction, USER_ID } from '@test/builders';
import { Refusal } from '@test/fake-server';
import { openStore } from '@test/open-store';

import { selectPeriodRows } from '../selectors/transactions';
import { endSession, eraseUserData, signOut, startSession } from '../session/session-actions';
import { syncLedger } from '../sync/sync-ledger';
import { addEntry, deleteEntry, editTransaction } from './outbox-actions';

const listRows = (store) => selectPeriodRows(store.getState(), '2027-01');
const refuseRequest = (status, code) => () => Promise.reject(new Refusal(status, code));

async function openStoreWithQueuedEntry() {
  const device = await openStore();
  device.server.isOffline = true;
  const id = await device.store.dispatch(addEntry(buildEntry()));
  await device.store.dispatch(syncLedger());
  return { ...device, id };
}

it('marks an offline entry as pending', async () => {
  const { store } = await openStoreWithQueuedEntry();

  expect(listRows(store)).toMatchObject([{ amountJpy: -580, isPending: true }]);
});

it('keeps a queued entry after restart', async () => {
  const { store } = await openStore(await openStoreWithQueuedEntry());

  expect(listRows(store)).toMatchObject([{ amountJpy: -580, isPending: true }]);
});

it('uploads a queued entry once when syncs overlap', async () => {
  const { store, server } = await openStoreWithQueuedEntry();
  server.isOffline = false;

  await Promise.all([store.dispatch(syncLedger()), store.dispatch(syncLedger())]);

  expect(server.listBodies('POST /transactions')).toHaveLength(1);
});

it('removes an uploaded item from storage', async () => {
  const { store, server, storage } = await openStoreWithQueuedEntry();
  server.isOffline = false;

  await store.dispatch(syncLedger());

  expect([...storage.entries.keys()].filter((key) => key.startsWith('outbox:'))).toEqual([]);
});

it('sends only the changed fields of an edit', async () => {
  const { store, server } = await openStore({ transactions: [buildTransaction({ id: 'lunch' })] });

  await store.dispatch(editTransaction('lunch', { memo: '同僚と' }));
  await store.dispatch(syncLedger());

  expect(server.listBodies('PATCH /transactions/:id')).toEqual([{ memo: '同僚と' }]);
});

it('uploads an entry that was queued before a 401 after the next sign-in', async () => {
  const { store, server } = await openStoreWithQueuedEntry();
  server.isOffline = false;
  server.setHandlers({ 'POST /transactions': refuseRequest(401, 'unauthorized') });
  await store.dispatch(syncLedger());
  server.setHandlers({ 'POST /transactions': () => null });

  await store.dispatch(startSession(buildToken()));
  await store.dispatch(syncLedger());

  expect(server.listBodies('POST /transactions')).toHaveLength(2);
});

it('keeps the outbox through sign-out', async () => {
  const { store } = await openStoreWithQueuedEntry();

  await store.dispatch(signOut());
  await store.dispatch(startSession(buildToken()));

  expect(store.getState().outbox).toHaveLength(1);
});

it('hides the outbox from another user of the phone', async () => {
  const { store } = await openStoreWithQueuedEntry();

  await store.dispatch(signOut());
  await store.dispatch(startSession(buildToken({ userId: 'user-2' })));

  expect(store.getState().outbox).toEqual([]);
});

it('leaves no record on the phone after account deletion', async () => {
  const { store, storage } = await openStoreWithQueuedEntry();

  await store.dispatch(eraseUserData());

  expect([...storage.entries.keys()]).toEqual([]);
});

it('rejects an entry that storage cannot hold', async () => {
  const { store, storage } = await openStore();
  storage.isFull = true;

  await expect(store.dispatch(addEntry(buildEntry()))).rejects.toMatchObject({
    code: 'storage_failed',
  });
});

it('opens an item stored in format version 1', async () => {
  const device = await openStore();
  device.server.isOffline = true;
  device.storage.entries.set(
    `outbox:${USER_ID}:7`,
    '{"version":1,"item":{"sequence":7,"transactionId":"t","createdAt":"2027-01-24T03:00:00.000Z",' +
      '"operation":{"type":"create","entry":{"accountId":"wallet","date":"2027-01-24",' +
      '"amountJpy":-320,"kind":"expense","categoryId":"food"}},"status":"queued"}}',
  );

  const { store } = await openStore(device);

  expect(listRows(store)).toMatchObject([{ id: 't', amountJpy: -320 }]);
});

it('keeps the other items when one is corrupt', async () => {
  const device = await openStoreWithQueuedEntry();
  device.storage.entries.set(`outbox:${USER_ID}:2`, '{"version":1,"it');

  const { store } = await openStore(device);

  expect(listRows(store)).toHaveLength(1);
});

it('drops an edit of a row that another phone deleted', async () => {
  const { store } = await openStore({
    transactions: [buildTransaction({ id: 'lunch' })],
    handlers: { 'PATCH /transactions/:id': refuseRequest(410, 'transaction_deleted') },
  });

  await store.dispatch(editTransaction('lunch', { memo: '同僚と' }));
  await store.dispatch(syncLedger());

  expect(store.getState().outbox).toEqual([]);
});

it('discards an entry that was deleted before the server refused it', async () => {
  const { store, server, id } = await openStoreWithQueuedEntry();
  await store.dispatch(deleteEntry(id));
  await store.dispatch(syncLedger());
  server.setHandlers({ 'POST /transactions': refuseRequest(404, 'not_found') });
  server.isOffline = false;

  await store.dispatch(syncLedger());

  expect(store.getState().outbox).toEqual([]);
});

it('uploads every queued entry while storage is full', async () => {
  const { store, server, storage } = await openStoreWithQueuedEntry();
  await store.dispatch(addEntry(buildEntry({ amountJpy: -320 })));
  await store.dispatch(syncLedger());
  storage.isFull = true;
  server.isOffline = false;

  await store.dispatch(syncLedger());

  expect(server.transactions).toMatchObject([{ amountJpy: -580 }, { amountJpy: -320 }]);
});

it('stores an entry once when sign-out interrupts its upload', async () => {
  const { store, server } = await openStoreWithQueuedEntry();
  server.isOffline = false;
  const interceptorId = server.http.interceptors.response.use((response) => {
    server.http.interceptors.response.eject(interceptorId);
    void store.dispatch(endSession({ isExpired: false }));
    return response;
  });
  await store.dispatch(syncLedger());

  await store.dispatch(startSession(buildToken()));
  await store.dispatch(syncLedger());

  expect(listRows(store)).toMatchObject([{ amountJpy: -580 }]);
});
