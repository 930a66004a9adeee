import CircleCheckBig from 'lucide-react-native/icons/circle-check-big';
import { useTranslation } from 'react-i18next';

import { useAppSelector } from '@/ledger/hooks';
import { EmptyState } from '@/shared/components/empty-state';
import { Screen } from '@/shared/components/screen';
import { ListSkeleton } from '@/shared/components/skeleton';
import { goBack } from '@/shared/lib/navigation';

import { PayeeQueue } from '../components/payee-queue';
import { usePayeeQueue } from '../lib/use-payee-queue';

function LoadedScreen() {
  const { t } = useTranslation();
  const queue = usePayeeQueue();
  if (queue.groupCount > 0) return <PayeeQueue queue={queue} />;
  return (
    <Screen title={t('categories.queue.title')}>
      <EmptyState
        icon={CircleCheckBig}
        title={t('categories.queue.empty')}
        message={t('categories.queue.emptyMessage')}
        action={{ label: t('common.back'), onPress: goBack }}
      />
    </Screen>
  );
}

export function UncategorizedScreen() {
  const { t } = useTranslation();
  const isLoading = useAppSelector((state) => state.cache.unloadedMonths.length > 0);
  if (!isLoading) return <LoadedScreen />;
  return (
    <Screen title={t('categories.queue.title')}>
      <ListSkeleton />
    </Screen>
  );
}
