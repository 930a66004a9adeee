import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MonthSwitcher } from '@/ledger/components/month-switcher';
import { useMonthParam } from '@/ledger/use-month-param';
import { SegmentedControl } from '@/shared/components/segmented-control';

import { AnalysisFrame } from './analysis-frame';
import { AssetsSection } from './assets-section';
import { CashFlowTrend } from './cash-flow-trend';
import { CategoryList } from './category-list';
import { SpendingDonut } from './spending-donut';

const VIEWS = ['cashFlow', 'assets'] as const;
const COLLAPSED_CATEGORY_COUNT = 3;

export function PremiumAnalysis() {
  const { t } = useTranslation();
  const [view, setView] = useState<(typeof VIEWS)[number]>('cashFlow');
  const [month, setMonth] = useMonthParam();
  const isCashFlow = view === 'cashFlow';
  return (
    <AnalysisFrame
      title={isCashFlow ? <MonthSwitcher month={month} onChange={setMonth} /> : undefined}
    >
      <SegmentedControl
        options={VIEWS.map((value) => ({ value, label: t(`analysis.views.${value}`) }))}
        value={view}
        onChange={setView}
      />
      <View className="mt-4">
        {isCashFlow ? (
          <>
            <SpendingDonut month={month} />
            <View className="mt-2">
              <CategoryList month={month} collapsedCount={COLLAPSED_CATEGORY_COUNT} />
            </View>
            <CashFlowTrend key={month} lastMonth={month} />
          </>
        ) : (
          <AssetsSection isPremium />
        )}
      </View>
    </AnalysisFrame>
  );
}
