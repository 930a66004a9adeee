import { router } from 'expo-router';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/shared/components/app-text';
import { StackedAreaChart } from '@/shared/components/charts/stacked-area-chart';
import { IconTile } from '@/shared/components/icon-tile';
import { SectionHeader } from '@/shared/components/section-header';
import { formatDate } from '@/shared/i18n/date-format';
import { formatYen } from '@/shared/lib/money';
import { ACCOUNT_TYPE_STYLES } from '@/shared/theme/account-styles';

import { listTimeLabels } from '../lib/asset-labels';
import { listTypeSeries } from '../lib/asset-series';
import { formatShare, sumPositiveAmounts } from '../lib/shares';
import { type AssetHistoryResult, useScrubbedPoint } from '../lib/use-asset-history';
import { ShareRow } from './share-row';

const CHART_HEIGHT = 148;

export function AssetsByType({ assets }: { assets: AssetHistoryResult }) {
  const { t } = useTranslation();
  const { points } = assets;
  const [point, setScrubIndex] = useScrubbedPoint(points);
  const series = useMemo(
    () =>
      listTypeSeries(points).map(({ type, values }) => ({
        key: type,
        color: ACCOUNT_TYPE_STYLES[type].color,
        values,
      })),
    [points],
  );
  const byType = (point ?? points.at(-1))?.byType;
  const rows = series.map(({ key }) => ({
    type: key,
    name: t(`analysis.assetTypes.${key}`),
    amountJpy: byType?.[key] ?? 0,
  }));
  const grossJpy = sumPositiveAmounts(rows.map(({ amountJpy }) => amountJpy));
  const details = rows.map(({ name, amountJpy }) => `${name} ${formatYen(amountJpy)}`).join(', ');
  return (
    <View className="mt-2">
      <SectionHeader
        title={t('analysis.assetsByType')}
        right={
          <AppText variant="label" tone="secondary">
            {point ? formatDate(point.date, 'date') : t('common.today')}
          </AppText>
        }
      />
      <StackedAreaChart
        series={series}
        height={CHART_HEIGHT}
        labels={listTimeLabels(points)}
        summary={t('analysis.assetsByTypeSummary', { details })}
        animationKey={assets.key}
        onScrub={setScrubIndex}
      />
      <View className="mt-2">
        {rows.map(({ type, name, amountJpy }, index) => (
          <ShareRow
            key={type}
            title={name}
            icon={<IconTile {...ACCOUNT_TYPE_STYLES[type]} />}
            share={amountJpy < 0 ? t('analysis.debt') : formatShare(amountJpy, grossJpy)}
            amountJpy={amountJpy}
            isLast={index === rows.length - 1}
            onPress={() => router.navigate('/accounts')}
          />
        ))}
      </View>
    </View>
  );
}
