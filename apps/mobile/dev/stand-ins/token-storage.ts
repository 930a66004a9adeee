import type { TokenStorage } from '@/shared/gateways/token-storage';

const KEY = 'token';

export const browserTokenStorage: TokenStorage = {
  load: async () => localStorage.getItem(KEY),
  save: async (token) => localStorage.setItem(KEY, token),
  clear: async () => localStorage.removeItem(KEY),
};
