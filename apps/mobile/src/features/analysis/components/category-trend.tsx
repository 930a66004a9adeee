import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';

import { useAppSelector } from '@/ledger/hooks';
import { selectCurrentPeriod } from '@/ledger/selectors/snapshot';
import { selectPeriodSpendingByCategory } from '@/ledger/selectors/transactions';
import { BarChart } from '@/shared/components/charts/bar-chart';
import { formatDate } from '@/shared/i18n/date-format';
import { formatYen } from '@/shared/lib/money';
import { getCategoryStyle } from '@/shared/theme/category-styles';

import { listTrendMonths } from '../lib/spending';

const CHART_HEIGHT = 112;

interface CategoryTrendProps {
  categoryId: string;
  month: string;
  onSelectMonth: (month: string) => void;
}

/** A category's last six months, or the six that end with `month` if it is not among them. */
export function CategoryTrend({ categoryId, month, onSelectMonth }: CategoryTrendProps) {
  const { t } = useTranslation();
  const currentMonth = useAppSelector(selectCurrentPeriod).month;
  const lastMonth = listTrendMonths(currentMonth).includes(month) ? currentMonth : month;
  const months = listTrendMonths(lastMonth);
  const values = useAppSelector(
    (state) =>
      months.map((item) => selectPeriodSpendingByCategory(state, item).get(categoryId) ?? 0),
    shallowEqual,
  );
  const series = useMemo(
    () => [{ key: 'spending', color: getCategoryStyle(categoryId).color, values }],
    [categoryId, values],
  );
  return (
    <BarChart
      title={t('analysis.categoryTrend')}
      columns={months.map((item, index) => ({
        label: formatDate(item, 'shortMonth'),
        summary: `${formatDate(item, 'month')} ${formatYen(values[index] ?? 0)}`,
      }))}
      series={series}
      height={CHART_HEIGHT}
      animationKey={lastMonth}
      selectedIndex={months.indexOf(month)}
      onSelect={(index) => onSelectMonth(months[index] ?? month)}
    />
  );
}
