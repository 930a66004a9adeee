import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { AccountOptionRow } from '@/features/accounts/components/account-option-row';
import type { InstitutionResponse } from '@/shared/api/generated';
import { SectionHeader } from '@/shared/components/section-header';

import { openNewAccount } from '../lib/link-navigation';

export function LinkAlternatives({ institution }: { institution: InstitutionResponse }) {
  const { t } = useTranslation();
  const openImport = () =>
    router.push({ pathname: '/imports/new', params: { institutionId: institution.id } });
  return (
    <>
      <SectionHeader title={t('linking.alternatives')} />
      <AccountOptionRow option="import" onPress={openImport} />
      <AccountOptionRow option="manual" onPress={() => openNewAccount(institution)} isLast />
    </>
  );
}
