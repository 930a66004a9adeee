import { router } from 'expo-router';

import { AccountOptionRow } from '@/features/accounts/components/account-option-row';
import type { AccountType, InstitutionKind, InstitutionResponse } from '@/shared/api/generated';

const ACCOUNT_TYPES: Record<InstitutionKind, AccountType> = {
  bank: 'deposit',
  card: 'card',
  emoney: 'emoney',
  points: 'points',
  mobile: 'card',
  securities: 'securities',
};

export function LinkAlternatives({ institution }: { institution: InstitutionResponse }) {
  const { id: institutionId, name, kind } = institution;
  const openImport = () => router.push({ pathname: '/imports/new', params: { institutionId } });
  const openNewAccount = () =>
    router.push({
      pathname: '/accounts/new',
      params: { institutionId, name, type: ACCOUNT_TYPES[kind] },
    });
  return (
    <>
      <AccountOptionRow option="import" onPress={openImport} />
      <AccountOptionRow option="manual" onPress={openNewAccount} isLast />
    </>
  );
}
