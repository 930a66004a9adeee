import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/shared/components/app-text';
import { Skeleton } from '@/shared/components/skeleton';
import { TextButton } from '@/shared/components/text-button';

import type { AssetHistoryResult } from '../lib/use-asset-history';

/** Takes a chart's place while the history loads, or if it fails with nothing cached. */
export function HistoryPlaceholder({
  assets,
  height,
}: {
  assets: AssetHistoryResult;
  height: number;
}) {
  const { t } = useTranslation();
  if (!assets.error) {
    return (
      <Skeleton>
        <View className="rounded-input bg-divider" style={{ height }} />
      </Skeleton>
    );
  }
  return (
    <View
      className="items-center justify-center rounded-input bg-muted px-4 pt-3"
      style={{ minHeight: height }}
    >
      <AppText variant="label" tone="secondary" className="text-center">
        {t('analysis.historyFailed')}
      </AppText>
      <TextButton label={t('common.retry')} onPress={assets.refetch} />
    </View>
  );
}
