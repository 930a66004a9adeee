import {
  combineSlices,
  configureStore,
  type ThunkAction,
  type UnknownAction,
} from '@reduxjs/toolkit';
import type { AxiosInstance } from 'axios';

import { baseApi } from '@/shared/api/base-api';
import type { TokenStorage } from '@/shared/gateways/token-storage';

import { cacheSlice } from './cache/cache-slice';
import { type CacheStorage, createCacheStorage } from './cache/cache-storage';
import { outboxSlice } from './outbox/outbox-slice';
import { createOutboxStorage, type OutboxStorage } from './outbox/outbox-storage';
import { preferencesSlice } from './preferences/preferences-slice';
import { installInterceptors } from './session/interceptors';
import { sessionSlice } from './session/session-slice';
import { statusSlice } from './status-slice';
import { createSerialTask, type SerialTask } from './sync/serial-task';
import type { KeyValueStorage } from './types';

/** Injected, so that the ledger imports no native module and runs in plain Node. */
export interface StoreDependencies {
  http: AxiosInstance;
  storage: KeyValueStorage;
  tokenStorage: TokenStorage;
  generateId: () => string;
}

export interface Services extends StoreDependencies {
  cacheStorage: CacheStorage;
  outboxStorage: OutboxStorage;
  syncTask: SerialTask;
}

const reducer = combineSlices(
  sessionSlice,
  cacheSlice,
  outboxSlice,
  statusSlice,
  preferencesSlice,
  baseApi,
);

export function createAppStore(dependencies: StoreDependencies) {
  const services: Services = {
    ...dependencies,
    cacheStorage: createCacheStorage(dependencies.storage, dependencies.generateId),
    outboxStorage: createOutboxStorage(dependencies.storage),
    syncTask: createSerialTask(),
  };
  const store = configureStore({
    reducer,
    // Actions carry passwords and tokens.
    devTools: false,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        // Both checks traverse the whole ledger on every action.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(baseApi.middleware),
  });
  installInterceptors(dependencies.http, store);
  return store;
}

export type RootState = ReturnType<typeof reducer>;
export type AppStore = ReturnType<typeof createAppStore>;
export type AppThunk<Result = Promise<void>> = ThunkAction<
  Result,
  RootState,
  Services,
  UnknownAction
>;
