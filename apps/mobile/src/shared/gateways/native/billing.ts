import type { BillingGateway } from '../billing';

export const unavailableBilling: BillingGateway = {};
