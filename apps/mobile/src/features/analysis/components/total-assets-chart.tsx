import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LineChart } from '@/shared/components/charts/line-chart';
import { InlineError } from '@/shared/components/inline-error';
import { Skeleton } from '@/shared/components/skeleton';

import { listTimeLabels, summarizeTotalAssets } from '../lib/asset-labels';
import type { AssetHistoryResult } from '../lib/use-asset-history';

interface TotalAssetsChartProps {
  assets: AssetHistoryResult;
  height: number;
  hasAxes?: boolean;
  onScrub: (index: number | null) => void;
}

export function TotalAssetsChart({ assets, height, hasAxes, onScrub }: TotalAssetsChartProps) {
  const { t } = useTranslation();
  const { points } = assets;
  const values = useMemo(() => points.map(({ totalJpy }) => totalJpy), [points]);
  if (assets.isLoaded) {
    return (
      <LineChart
        values={values}
        height={height}
        labels={hasAxes ? listTimeLabels(points) : undefined}
        summary={summarizeTotalAssets(points)}
        animationKey={assets.key}
        onScrub={onScrub}
      />
    );
  }
  if (assets.error) {
    return (
      <InlineError
        message={t('analysis.historyFailed')}
        minHeight={height}
        onRetry={assets.refetch}
      />
    );
  }
  return (
    <Skeleton>
      <View className="rounded-input bg-divider" style={{ height }} />
    </Skeleton>
  );
}
