import type { SubscriptionStatus } from '@/shared/api/generated';

export interface StorePurchase {
  /** The store's proof of purchase. Only the server's verification of it changes the plan. */
  token: string;
  status: SubscriptionStatus;
}

export type BillingStatus =
  | { isAvailable: false }
  | {
      isAvailable: true;
      /** The monthly price as the store formats it. */
      price: string;
      /** Opens the store's subscription settings. */
      managementUrl: string;
      purchase: StorePurchase | null;
    };

/** The app store's subscription billing. A method rejects if the store or the payment fails. */
export interface BillingGateway {
  /** Resolves to null if the user cancels. */
  purchase(): Promise<StorePurchase | null>;
  /** Resolves to null if the store account has no purchase. */
  restore(): Promise<StorePurchase | null>;
  status(): Promise<BillingStatus>;
}
