import { useLocalSearchParams } from 'expo-router';

import { useGetInstitutionQuery } from '@/shared/api/generated';
import { ErrorState } from '@/shared/components/empty-state';
import { Screen } from '@/shared/components/screen';

import { ImportFlow } from '../components/import-flow';
import { LinkAlternatives } from '../components/link-alternatives';
import { LoginFlow } from '../components/login-flow';
import { LoginSkeleton } from '../components/login-skeleton';
import { useLinkTitle } from '../lib/use-link-title';

export function LinkScreen() {
  const { institutionId } = useLocalSearchParams<{ institutionId: string }>();
  const { currentData: institution, error, refetch } = useGetInstitutionQuery({ institutionId });
  const title = useLinkTitle();

  if (!institution) {
    return (
      <Screen title={title}>
        {error ? <ErrorState error={error} onRetry={refetch} /> : <LoginSkeleton />}
      </Screen>
    );
  }
  if (!institution.isLinkable) return <ImportFlow institution={institution} />;
  return (
    <LoginFlow title={title} institutionId={institutionId} institutionName={institution.name}>
      <LinkAlternatives institution={institution} />
    </LoginFlow>
  );
}
