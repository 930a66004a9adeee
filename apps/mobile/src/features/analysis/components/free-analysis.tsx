import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { HistoryLimitBanner } from '@/ledger/components/history-limit-banner';
import { MonthSwitcher } from '@/ledger/components/month-switcher';
import { useAppSelector } from '@/ledger/hooks';
import { selectPeriodTotals } from '@/ledger/selectors/transactions';
import { useMonthParam } from '@/ledger/use-month-param';
import { AppText } from '@/shared/components/app-text';
import { SectionHeader } from '@/shared/components/section-header';
import { formatYen } from '@/shared/lib/money';

import { AnalysisFrame } from './analysis-frame';
import { AssetsSection } from './assets-section';
import { CategoryList } from './category-list';
import { LockedCharts } from './locked-charts';
import { SpendingChangeText } from './spending-change-text';

export function FreeAnalysis() {
  const { t } = useTranslation();
  const [month, setMonth] = useMonthParam();
  const { spendingJpy } = useAppSelector((state) => selectPeriodTotals(state, month));
  return (
    <AnalysisFrame>
      <AssetsSection isPremium={false} />
      <LockedCharts />
      <SectionHeader
        title={t('analysis.spendingByCategory')}
        right={<AppText variant="section">{formatYen(spendingJpy)}</AppText>}
      />
      <View className="-ml-3 -mt-2 flex-row flex-wrap items-center justify-between">
        <MonthSwitcher month={month} onChange={setMonth} />
        <View className="ml-auto">
          <SpendingChangeText month={month} />
        </View>
      </View>
      <HistoryLimitBanner month={month} />
      <CategoryList month={month} />
    </AnalysisFrame>
  );
}
