import type { BillingGateway, StorePurchase } from '@/shared/gateways/billing';

export const ACTIVE_PURCHASE: StorePurchase = { token: 'store-token', status: 'active' };

/** A store that sells Premium and already holds `purchase`. */
export function createFakeBilling(purchase: StorePurchase | null = null): BillingGateway {
  return {
    purchase: async () => ACTIVE_PURCHASE,
    restore: async () => purchase,
    status: async () => ({
      isAvailable: true,
      price: '¥500',
      managementUrl: 'https://store.test/subscriptions',
      purchase,
    }),
  };
}
