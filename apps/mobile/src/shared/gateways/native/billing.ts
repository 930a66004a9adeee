import type { BillingGateway } from '../billing';

/** The gateway of a build without a store adapter. */
export const unavailableBilling: BillingGateway = {
  purchase: () => Promise.reject(new Error('No store billing adapter is configured')),
  restore: async () => null,
  status: async () => ({ isAvailable: false }),
};
