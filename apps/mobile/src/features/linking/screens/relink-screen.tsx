import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { MissingRecordScreen } from '@/features/accounts/components/missing-record-screen';
import { selectConnection } from '@/features/accounts/lib/account-selectors';
import { useAppSelector } from '@/ledger/hooks';

import { LoginFlow } from '../components/login-flow';

export function RelinkScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const connection = useAppSelector((state) => selectConnection(state, id));
  if (!connection) return <MissingRecordScreen message={t('accounts.connection.missing')} />;
  return (
    <LoginFlow
      title={t('linking.relinkTitle')}
      institutionId={connection.institutionId}
      institutionName={connection.institutionName}
      connectionId={id}
    />
  );
}
