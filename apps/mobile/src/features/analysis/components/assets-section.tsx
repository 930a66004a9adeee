import { router } from 'expo-router';
import Link from 'lucide-react-native/icons/link';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAppSelector } from '@/ledger/hooks';
import { selectTotalAssets } from '@/ledger/selectors/accounts';
import { AppText } from '@/shared/components/app-text';
import { Banner } from '@/shared/components/banner';
import { SegmentedControl } from '@/shared/components/segmented-control';
import { formatDate } from '@/shared/i18n/date-format';
import { formatSignedYen } from '@/shared/lib/money';

import type { AssetRange } from '../lib/asset-series';
import { useAssetHistory, useScrubbedPoint } from '../lib/use-asset-history';
import { AnimatedAmount } from './animated-amount';
import { AssetsByType } from './assets-by-type';
import { ChangeBadge } from './change-badge';
import { TotalAssetsChart } from './total-assets-chart';

const FREE_RANGES: AssetRange[] = [1, 3, 6, 12];
const PREMIUM_RANGES: AssetRange[] = [...FREE_RANGES, 'all'];
const CHART_HEIGHT = 148;

export function AssetsSection({ isPremium }: { isPremium: boolean }) {
  const { t } = useTranslation();
  const [range, setRange] = useState<AssetRange>(6);
  const assets = useAssetHistory(range);
  const [point, setScrubIndex] = useScrubbedPoint(assets.points);
  const currentJpy = useAppSelector(selectTotalAssets);
  const totalJpy = point?.totalJpy ?? currentJpy;
  const changeJpy = totalJpy - (assets.points[0]?.totalJpy ?? 0);
  const options = (isPremium ? PREMIUM_RANGES : FREE_RANGES).map((value) => ({
    value,
    label: t(value === 'all' ? 'analysis.ranges.all' : `analysis.ranges.${value}m`),
  }));
  return (
    <View>
      <View className="min-h-6 flex-row items-center justify-between gap-2">
        <AppText variant="label" tone="secondary">
          {point ? formatDate(point.date, 'fullDay') : t('ledger.totalAssets')}
        </AppText>
        {assets.isLoaded && assets.hasAssets && (
          <ChangeBadge changeJpy={changeJpy} label={formatSignedYen(changeJpy)} />
        )}
      </View>
      <AnimatedAmount amountJpy={totalJpy} maxFontSize={32} />
      <View className="mb-3 mt-2">
        <TotalAssetsChart hasAxes assets={assets} height={CHART_HEIGHT} onScrub={setScrubIndex} />
      </View>
      <SegmentedControl options={options} value={range} onChange={setRange} />
      {assets.isLoaded && !assets.hasAssets && (
        <Banner
          tone="primary"
          icon={Link}
          className="mt-4"
          message={t('analysis.linkPrompt')}
          action={{ label: t('analysis.linkAccount'), onPress: () => router.push('/link') }}
        />
      )}
      {isPremium && assets.isLoaded && assets.hasAssets && <AssetsByType assets={assets} />}
    </View>
  );
}
