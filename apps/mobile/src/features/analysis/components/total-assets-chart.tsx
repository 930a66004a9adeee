import { useMemo } from 'react';

import { LineChart } from '@/shared/components/charts/line-chart';

import { listTimeLabels, summarizeTotalAssets } from '../lib/asset-labels';
import type { AssetHistoryResult } from '../lib/use-asset-history';
import { HistoryPlaceholder } from './history-placeholder';

interface TotalAssetsChartProps {
  assets: AssetHistoryResult;
  height: number;
  hasAxes?: boolean;
  onScrub: (index: number | null) => void;
}

export function TotalAssetsChart({ assets, height, hasAxes, onScrub }: TotalAssetsChartProps) {
  const { points } = assets;
  const values = useMemo(() => points.map(({ totalJpy }) => totalJpy), [points]);
  if (!assets.isLoaded) return <HistoryPlaceholder assets={assets} height={height} />;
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
