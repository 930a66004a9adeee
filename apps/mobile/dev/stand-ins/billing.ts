import type { BillingGateway } from '@/shared/gateways/billing';

export const standInBilling: BillingGateway = {};
