import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';

import { useAppDispatch } from '@/ledger/hooks';
import { syncLedger } from '@/ledger/sync/sync-ledger';
import { EmptyState } from '@/shared/components/empty-state';

export function OfflineState() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  return (
    <EmptyState
      icon={CloudOff}
      title={t('linking.offlineTitle')}
      message={t('linking.offlineMessage')}
      action={{ label: t('common.retry'), onPress: () => dispatch(syncLedger()) }}
    />
  );
}
