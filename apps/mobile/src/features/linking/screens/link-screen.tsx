import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { InstitutionHero } from '@/features/accounts/components/institution-hero';
import { useGetInstitutionQuery } from '@/shared/api/generated';
import { QueryFallback } from '@/shared/components/query-fallback';
import { Screen } from '@/shared/components/screen';
import { SectionHeader } from '@/shared/components/section-header';

import { LinkAlternatives } from '../components/link-alternatives';
import { LoginFlow } from '../components/login-flow';

export function LinkScreen() {
  const { t } = useTranslation();
  const { institutionId } = useLocalSearchParams<{ institutionId: string }>();
  const { currentData: institution, error, refetch } = useGetInstitutionQuery({ institutionId });
  const title = t('linking.title');

  if (!institution) {
    return (
      <Screen title={title}>
        <QueryFallback error={error} onRetry={refetch} rowCount={3} />
      </Screen>
    );
  }
  if (!institution.isLinkable) {
    return (
      <Screen title={title}>
        <InstitutionHero
          institutionId={institutionId}
          name={institution.name}
          message={t('linking.notLinkable')}
        />
        <LinkAlternatives institution={institution} />
      </Screen>
    );
  }
  return (
    <LoginFlow title={title} institutionId={institutionId} institutionName={institution.name}>
      <SectionHeader title={t('linking.alternatives')} />
      <LinkAlternatives institution={institution} />
    </LoginFlow>
  );
}
