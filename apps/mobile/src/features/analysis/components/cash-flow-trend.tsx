import { router } from 'expo-router';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { shallowEqual } from 'react-redux';

import { useAppSelector } from '@/ledger/hooks';
import { selectPeriodTotals } from '@/ledger/selectors/transactions';
import { AppText, type TextTone } from '@/shared/components/app-text';
import { Card } from '@/shared/components/card';
import { BarChart } from '@/shared/components/charts/bar-chart';
import { LegendItem } from '@/shared/components/charts/legend-item';
import { SectionHeader } from '@/shared/components/section-header';
import { Touchable } from '@/shared/components/touchable';
import { formatDate } from '@/shared/i18n/date-format';
import { formatSignedYen, formatYen } from '@/shared/lib/money';
import { useTheme } from '@/shared/theme/theme';

import { listTrendMonths } from '../lib/spending';

const INCOME_COLOR = '#12a57a';
const CHART_HEIGHT = 148;

function Figure({ label, value, tone }: { label: string; value: string; tone?: TextTone }) {
  return (
    <View className="grow">
      <AppText variant="meta" tone="secondary">
        {label}
      </AppText>
      <AppText variant="bodyStrong" tone={tone}>
        {value}
      </AppText>
    </View>
  );
}

function MonthTotals({ month }: { month: string }) {
  const { t } = useTranslation();
  const totals = useAppSelector((state) => selectPeriodTotals(state, month));
  return (
    <Touchable
      className="mt-3"
      onPress={() => router.navigate({ pathname: '/transactions', params: { month } })}
    >
      <Card className="gap-2">
        <View className="flex-row justify-between gap-3">
          <AppText variant="labelStrong">{formatDate(month, 'month')}</AppText>
          <AppText variant="labelStrong" tone="primary">
            {t('analysis.showTransactions')}
          </AppText>
        </View>
        <View className="flex-row flex-wrap gap-x-3 gap-y-1">
          <Figure
            label={t('ledger.kinds.income')}
            value={formatYen(totals.incomeJpy)}
            tone="success"
          />
          <Figure label={t('analysis.spending')} value={formatYen(totals.spendingJpy)} />
          <Figure label={t('ledger.net')} value={formatSignedYen(totals.netJpy)} />
        </View>
      </Card>
    </Touchable>
  );
}

/** Income and spending in the six months that end with `lastMonth`. */
export function CashFlowTrend({ lastMonth }: { lastMonth: string }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const months = listTrendMonths(lastMonth);
  const [selectedIndex, setSelectedIndex] = useState(months.length - 1);
  const totals = useAppSelector(
    (state) => months.map((month) => selectPeriodTotals(state, month)),
    shallowEqual,
  );
  const series = useMemo(
    () => [
      { key: 'income', color: INCOME_COLOR, values: totals.map((item) => item.incomeJpy) },
      { key: 'spending', color: colors.primary, values: totals.map((item) => item.spendingJpy) },
    ],
    [colors.primary, totals],
  );
  const columns = months.map((month, index) => ({
    label: formatDate(month, 'shortMonth'),
    summary: t('analysis.monthSummary', {
      month: formatDate(month, 'month'),
      income: formatYen(totals[index]?.incomeJpy ?? 0),
      spending: formatYen(totals[index]?.spendingJpy ?? 0),
    }),
  }));
  return (
    <View>
      <SectionHeader
        title={t('analysis.sixMonths')}
        right={
          <View className="flex-row gap-3">
            <LegendItem label={t('ledger.kinds.income')} color={INCOME_COLOR} />
            <LegendItem label={t('analysis.spending')} color={colors.primary} />
          </View>
        }
      />
      <BarChart
        title={t('analysis.sixMonths')}
        columns={columns}
        series={series}
        height={CHART_HEIGHT}
        animationKey={lastMonth}
        selectedIndex={selectedIndex}
        onSelect={setSelectedIndex}
      />
      <MonthTotals month={months[selectedIndex] ?? lastMonth} />
    </View>
  );
}
