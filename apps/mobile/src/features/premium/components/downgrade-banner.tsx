import { router } from 'expo-router';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import { useTranslation } from 'react-i18next';

import { useAppSelector } from '@/ledger/hooks';
import { selectSnapshot } from '@/ledger/selectors/snapshot';
import { Banner } from '@/shared/components/banner';

export function DowngradeBanner() {
  const { t } = useTranslation();
  const { isConnectionChoicePending, connections, subscription } = useAppSelector(selectSnapshot);
  if (isConnectionChoicePending) {
    const count = connections.filter(({ status }) => status === 'disabled').length;
    return (
      <Banner
        tone="warning"
        icon={CirclePause}
        message={t('premium.banner.paused', { count })}
        action={{
          label: t('premium.banner.choose'),
          onPress: () => router.push('/premium/connections'),
        }}
        className="mt-3"
      />
    );
  }
  if (subscription?.status !== 'grace') return null;
  return (
    <Banner
      tone="warning"
      message={t('premium.banner.grace')}
      action={{ label: t('premium.banner.review'), onPress: () => router.push('/premium') }}
      className="mt-3"
    />
  );
}
