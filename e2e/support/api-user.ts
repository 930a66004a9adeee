import { randomUUID } from 'node:crypto';
import { Agent } from 'node:http';

import { expect } from '@playwright/test';
import axios, { type AxiosInstance } from 'axios';

import type {
  ImportResponse,
  Snapshot,
  SyncResponse,
  TokenResponse,
  TransactionCreate,
  TransactionResponse,
} from '@/shared/api/generated';

import { API_URL } from './addresses';

// Node and the server both close an idle socket after 5 s, which would race with the next request.
axios.defaults.httpAgent = new Agent({ keepAlive: true, timeout: 2_000 });

export const PASSWORD = 'correct-horse-battery';
export const STAND_IN_LOGIN = { loginId: 'demo', password: 'demo-password' };

export function getToday(): string {
  return new Date().toLocaleDateString('sv-SE', { timeZone: 'Asia/Tokyo' });
}

/** Arranges and inspects a user's data over HTTP, as a second phone would. */
export class ApiUser {
  readonly http: AxiosInstance;

  constructor(
    readonly email: string,
    readonly token: string,
  ) {
    this.http = axios.create({ baseURL: API_URL, headers: { Authorization: `Bearer ${token}` } });
  }

  static async signUp(language: 'ja' | 'en' = 'ja'): Promise<ApiUser> {
    const email = `${randomUUID()}@example.com`;
    const consents = { termsConsent: true, aggregationConsent: true, bankDataConsent: true };
    const body = { email, password: PASSWORD, language, ...consents };
    const { data } = await axios.post<TokenResponse>(`${API_URL}/auth/signup`, body);
    return new ApiUser(email, data.token);
  }

  static async logIn(email: string, password = PASSWORD): Promise<ApiUser> {
    const { data } = await axios.post<TokenResponse>(`${API_URL}/auth/login`, { email, password });
    return new ApiUser(email, data.token);
  }

  async getLedger(): Promise<Snapshot & { transactions: TransactionResponse[] }> {
    const transactions: TransactionResponse[] = [];
    let since: string | undefined;
    for (;;) {
      const { data } = await this.http.get<SyncResponse>('/sync', { params: { since } });
      transactions.push(...data.transactions);
      if (data.snapshot) return { ...data.snapshot, transactions };
      since = data.cursor;
    }
  }

  async addEntry(overrides: Partial<TransactionCreate> = {}): Promise<TransactionResponse> {
    const { accounts } = await this.getLedger();
    const { data } = await this.http.post<TransactionResponse>('/transactions', {
      id: randomUUID(),
      accountId: accounts.find(({ isWallet }) => isWallet)?.id,
      date: getToday(),
      amountJpy: -580,
      kind: 'expense',
      categoryId: 'food',
      ...overrides,
    });
    return data;
  }

  async waitForConnections(): Promise<void> {
    const listStatuses = async () =>
      (await this.getLedger()).connections.map((item) => item.status);
    await expect.poll(listStatuses).not.toContain('syncing');
  }

  /** Links through the stand-in connector and returns the connection's id. */
  async linkInstitution(institutionId = '0005'): Promise<string> {
    const body = { institutionId, ...STAND_IN_LOGIN };
    const { data } = await this.http.post<{ id: string }>('/connections', body);
    await this.waitForConnections();
    return data.id;
  }

  async addBankTransaction(connectionId: string, row: { amountJpy: number; payee: string }) {
    await this.http.post(`/dev/connections/${connectionId}/transactions`, row);
    await this.waitForConnections();
  }

  /** Imports a CSV file of `lines` into the suggested accounts, and waits until it completes. */
  async importStatement(lines: string[]): Promise<void> {
    const form = new FormData();
    form.append('file', new File([lines.join('\r\n')], 'statement.csv'));
    const { data: preview } = await this.http.post<ImportResponse>('/imports', form);
    await this.http.post(`/imports/${preview.id}/start`);
    const getStatus = async () =>
      (await this.http.get<ImportResponse>(`/imports/${preview.id}`)).data.status;
    await expect.poll(getStatus).toBe('completed');
  }

  async setBillingStatus(status: 'active' | 'grace' | 'expired'): Promise<void> {
    await this.http.put('/dev/billing/state', { status });
  }
}
