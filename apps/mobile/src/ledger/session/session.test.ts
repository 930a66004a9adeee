import { buildToken, buildTransaction } from '@test/builders';
import { Refusal } from '@test/fake-server';
import { createMemoryTokenStorage } from '@test/memory-storage';
import { openStore } from '@test/open-store';

import { syncLedger } from '../sync/sync-ledger';
import { endSession, signOut } from './session-actions';

/** Ends the session between the arrival of the response to `url` and its handling. */
function endSessionOnResponse({ store, server }, url) {
  server.http.interceptors.response.use((response) => {
    if (response.config.url === url) void store.dispatch(endSession({ isExpired: false }));
    return response;
  });
}

it('renews a token before it expires', async () => {
  const tokenStorage = createMemoryTokenStorage(buildToken({ ageDays: 10 }));
  const token = buildToken();

  await openStore({ tokenStorage, handlers: { 'POST /auth/renew': () => ({ token }) } });

  expect(await tokenStorage.load()).toBe(token);
});

it('stays signed out when sign-out interrupts a renewal', async () => {
  const device = await openStore({
    tokenStorage: createMemoryTokenStorage(buildToken({ ageDays: 10 })),
    handlers: { 'POST /auth/renew': () => ({ token: buildToken() }) },
    isSynced: false,
  });
  endSessionOnResponse(device, '/auth/renew');

  await device.store.dispatch(syncLedger());

  expect(await device.tokenStorage.load()).toBeNull();
});

it('erases the cache at sign-out', async () => {
  const { store, storage } = await openStore({ transactions: [buildTransaction()] });

  await store.dispatch(signOut());

  expect([...storage.entries.keys()]).toEqual([]);
});

it('erases the cache at sign-out even if the token cannot be erased', async () => {
  const { store, storage, tokenStorage } = await openStore({ transactions: [buildTransaction()] });
  jest.spyOn(tokenStorage, 'clear').mockRejectedValue(new Error('The keychain is unavailable'));

  await store.dispatch(signOut()).catch(() => null);
  await jest.advanceTimersByTimeAsync(0);

  expect([...storage.entries.keys()]).toEqual([]);
});

it('keeps no row of a download that sign-out interrupted', async () => {
  const device = await openStore();
  device.server.transactions = [buildTransaction()];
  endSessionOnResponse(device, '/sync');

  await device.store.dispatch(syncLedger());

  expect(device.store.getState().cache.months).toEqual({});
});

it('erases at launch the cache that an interrupted sign-out left', async () => {
  const device = await openStore({ transactions: [buildTransaction()] });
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
