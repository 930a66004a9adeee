import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAppSelector } from '@/ledger/hooks';
import { selectTotalAssets } from '@/ledger/selectors/accounts';
import { selectCurrentPeriod } from '@/ledger/selectors/snapshot';
import { AppText } from '@/shared/components/app-text';
import { Badge } from '@/shared/components/badge';
import { formatDate } from '@/shared/i18n/date-format';
import { addDays } from '@/shared/lib/dates';
import { formatSignedYen } from '@/shared/lib/money';

import { getSnapshotOn } from '../lib/asset-series';
import { useAssetHistory, useScrubbedPoint } from '../lib/use-asset-history';
import { AnimatedAmount } from './animated-amount';
import { ChangeBadge } from './change-badge';
import { TotalAssetsChart } from './total-assets-chart';

const RANGE_MONTHS = 6;
const CHART_HEIGHT = 104;

export function HomeAssets() {
  const { t } = useTranslation();
  const totalJpy = useAppSelector(selectTotalAssets);
  const { startDate } = useAppSelector(selectCurrentPeriod);
  const assets = useAssetHistory(RANGE_MONTHS);
  const [point, setScrubIndex] = useScrubbedPoint(assets.points);
  const changeJpy = totalJpy - getSnapshotOn(assets.history, addDays(startDate, -1)).totalJpy;
  return (
    <View>
      <View className="items-center">
        <AppText variant="label" tone="secondary">
          {t('ledger.totalAssets')}
        </AppText>
        <AnimatedAmount amountJpy={point?.totalJpy ?? totalJpy} />
      </View>
      {assets.hasAssets && (
        <>
          <View className="my-1 min-h-6 items-center">
            {point && <Badge tone="secondary" label={formatDate(point.date, 'fullDay')} />}
            {!point && assets.isLoaded && (
              <ChangeBadge
                changeJpy={changeJpy}
                label={t('analysis.sinceLastMonth', { amount: formatSignedYen(changeJpy) })}
              />
            )}
          </View>
          <TotalAssetsChart assets={assets} height={CHART_HEIGHT} onScrub={setScrubIndex} />
        </>
      )}
    </View>
  );
}
