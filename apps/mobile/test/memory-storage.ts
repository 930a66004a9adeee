import type { KeyValueStorage } from '@/ledger/types';
import type { TokenStorage } from '@/shared/gateways/token-storage';

/** AsyncStorage in memory. While `isFull` is set, every write fails. */
export class MemoryStorage implements KeyValueStorage {
  readonly entries = new Map<string, string>();
  isFull = false;

  getItem = async (key: string) => this.entries.get(key) ?? null;
  setItem = (key: string, value: string) => this.multiSet([[key, value]]);
  getAllKeys = async () => [...this.entries.keys()];
  multiGet = async (keys: string[]) =>
    keys.map((key) => [key, this.entries.get(key) ?? null] as const);
  multiRemove = async (keys: string[]) => keys.forEach((key) => this.entries.delete(key));
  multiSet = async (entries: [string, string][]) => {
    if (this.isFull) throw new Error('database or disk is full');
    entries.forEach(([key, value]) => this.entries.set(key, value));
  };
}

export function createMemoryTokenStorage(token: string | null): TokenStorage {
  return {
    load: async () => token,
    save: async (newToken) => void (token = newToken),
    clear: async () => void (token = null),
  };
}
