import { randomUUID } from 'node:crypto';

import { createMemoryTokenStorage, MemoryStorage } from '@test/memory-storage';
import axios, { AxiosError, type AxiosInstance } from 'axios';

import { selectUserId } from '@/ledger/session/session-slice';
import { restoreSession, startSession } from '@/ledger/session/session-actions';
import { type AppStore, createAppStore } from '@/ledger/store';
import { syncLedger } from '@/ledger/sync/sync-ledger';
import { createHttpClient } from '@/shared/api/http-client';

import { API_URL } from './addresses';
import { ApiUser } from './api-user';

export type Network = 'online' | 'dropsRequests' | 'losesResponses' | 'rejectsToken';

/** The app's real ledger, without screens, on a network that a test can break. */
export class SimulatedPhone {
  network: Network = 'online';
  store: AppStore;
  private readonly storage = new MemoryStorage();
  private readonly tokenStorage = createMemoryTokenStorage(null);

  constructor(private readonly email: string) {
    this.store = this.createStore();
  }

  /** Signs in again if a 401 has ended the session. */
  async sync(): Promise<void> {
    await this.store.dispatch(syncLedger());
    if (selectUserId(this.store.getState())) return;
    this.network = 'online';
    await this.store.dispatch(startSession((await ApiUser.logIn(this.email)).token));
    await this.store.dispatch(syncLedger());
  }

  /** Keeps only what is in storage. */
  async restart(): Promise<void> {
    this.store = this.createStore();
    await this.store.dispatch(restoreSession());
  }

  private createStore(): AppStore {
    const { storage, tokenStorage } = this;
    return createAppStore({
      http: this.createHttp(),
      storage,
      tokenStorage,
      generateId: randomUUID,
    });
  }

  private createHttp(): AxiosInstance {
    const http = createHttpClient(API_URL);
    const sendRequest = axios.getAdapter('http');
    http.defaults.adapter = async (config) => {
      const networkError = new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
      if (this.network === 'dropsRequests') throw networkError;
      if (this.network === 'rejectsToken') {
        const headers = config.headers.concat({ Authorization: 'Bearer expired' });
        return sendRequest({ ...config, headers }).catch((error: AxiosError) => {
          throw Object.assign(error, { config });
        });
      }
      const response = await sendRequest(config);
      if (this.network === 'losesResponses') throw networkError;
      return response;
    };
    return http;
  }
}
