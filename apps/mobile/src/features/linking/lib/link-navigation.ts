import { router } from 'expo-router';

import type { AccountType, InstitutionKind, InstitutionResponse } from '@/shared/api/generated';

const ACCOUNT_TYPES: Record<InstitutionKind, AccountType> = {
  bank: 'deposit',
  card: 'card',
  emoney: 'emoney',
  points: 'points',
  mobile: 'card',
  securities: 'securities',
};

/** Opens the manual account form, prefilled for `institution`. */
export function openNewAccount({ id, name, kind }: InstitutionResponse): void {
  const params = { institutionId: id, name, type: ACCOUNT_TYPES[kind] };
  router.push({ pathname: '/accounts/new', params });
}
