import { randomUUID } from 'node:crypto';

import { selectAllRows } from '@/ledger/selectors/transactions';
import { restoreSession } from '@/ledger/session/session-actions';
import { createAppStore } from '@/ledger/store';
import { syncLedger } from '@/ledger/sync/sync-ledger';

import { buildToken } from './builders';
import { FakeServer } from './fake-server';
import { createMemoryTokenStorage, MemoryStorage } from './memory-storage';

/** Launches the ledger without screens. Pass an earlier result as `options` to restart it. */
export async function openStore(options = {}) {
  const {
    server = new FakeServer(options),
    storage = new MemoryStorage(),
    tokenStorage = createMemoryTokenStorage(options.isSignedOut ? null : buildToken()),
    isSynced = true,
  } = options;
  const { http } = server;
  http.interceptors.request.clear();
  http.interceptors.response.clear();
  const store = createAppStore({ http, storage, tokenStorage, generateId: randomUUID });
  await store.dispatch(restoreSession());
  if (isSynced) await store.dispatch(syncLedger());
  return { store, server, storage, tokenStorage };
}

export function listRowDates(store) {
  return selectAllRows(store.getState()).map(({ date }) => date);
}
