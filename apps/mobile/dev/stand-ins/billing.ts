import { createHttpClient } from '@/shared/api/http-client';
import type { BillingGateway, StorePurchase } from '@/shared/gateways/billing';
import type { TokenStorage } from '@/shared/gateways/token-storage';

import { devApiUrl } from '../api-url';

export const STORE_BEHAVIORS = ['Pays', 'Cancels', 'Fails', 'Closed'] as const;
export type StoreBehavior = (typeof STORE_BEHAVIORS)[number];

let storeBehavior: StoreBehavior = 'Pays';

export function getStoreBehavior(): StoreBehavior {
  return storeBehavior;
}

export function setStoreBehavior(behavior: StoreBehavior): void {
  storeBehavior = behavior;
}

/** Calls the dev server's stand-in store, where the user's token is the store account. */
export function createStandInBilling(tokenStorage: TokenStorage): BillingGateway {
  const http = createHttpClient(devApiUrl);

  async function requestPurchase(method: 'GET' | 'PUT', data?: Pick<StorePurchase, 'status'>) {
    const headers = { Authorization: `Bearer ${await tokenStorage.load()}` };
    const url = '/dev/billing/purchase';
    return (await http.request<StorePurchase | null>({ method, url, data, headers })).data;
  }

  return {
    async purchase() {
      if (storeBehavior === 'Fails') throw new Error('The stand-in store declined the payment');
      return storeBehavior === 'Cancels' ? null : requestPurchase('PUT', { status: 'active' });
    },
    restore: () => requestPurchase('GET'),
    async status() {
      if (storeBehavior === 'Closed') return { isAvailable: false };
      return {
        isAvailable: true,
        price: '¥500',
        managementUrl: 'https://example.com/subscriptions',
        purchase: await requestPurchase('GET'),
      };
    },
  };
}
