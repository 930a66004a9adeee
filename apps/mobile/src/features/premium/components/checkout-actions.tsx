import Info from 'lucide-react-native/icons/info';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAppSelector } from '@/ledger/hooks';
import { selectIsOffline } from '@/ledger/status-slice';
import { Banner } from '@/shared/components/banner';
import { Button } from '@/shared/components/button';
import { Skeleton } from '@/shared/components/skeleton';

import { useCheckout } from '../lib/use-checkout';
import type { StoreStatus } from '../lib/use-store-status';

interface CheckoutActionsProps {
  status: StoreStatus;
  reloadStatus: () => void;
}

export function CheckoutActions({ status, reloadStatus }: CheckoutActionsProps) {
  const { t } = useTranslation();
  const isOffline = useAppSelector(selectIsOffline);
  const { startFlow, activeFlow, notice } = useCheckout();

  if (status === 'loading') {
    return (
      <Skeleton>
        <View className="mb-[54px] h-[54px] rounded-full bg-divider" />
      </Skeleton>
    );
  }
  if (status === 'unreachable') {
    const action = { label: t('premium.reload'), onPress: reloadStatus };
    return <Banner tone="warning" message={t('premium.storeUnreachable')} action={action} />;
  }
  if (!status.isAvailable) {
    return <Banner tone="secondary" icon={Info} message={t('premium.unavailable')} />;
  }
  return (
    <>
      {notice && (
        <View aria-live="polite">
          <Banner {...notice} icon={notice.tone === 'secondary' ? Info : undefined} />
        </View>
      )}
      <View>
        <Button
          label={t('premium.purchase.start', { price: status.price })}
          isLoading={activeFlow === 'purchase'}
          isDisabled={isOffline || activeFlow === 'restore'}
          onPress={() => startFlow('purchase')}
        />
        <Button
          variant="plain"
          label={t('premium.restore.start')}
          isLoading={activeFlow === 'restore'}
          isDisabled={isOffline || activeFlow === 'purchase'}
          onPress={() => startFlow('restore')}
        />
      </View>
    </>
  );
}
