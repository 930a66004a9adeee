import { router } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import List from 'lucide-react-native/icons/list';
import ListFilter from 'lucide-react-native/icons/list-filter';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Search from 'lucide-react-native/icons/search';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { GroupSwitcher } from '@/features/groups/components/group-switcher';
import { HistoryLimitBanner } from '@/ledger/components/history-limit-banner';
import { MonthSwitcher } from '@/ledger/components/month-switcher';
import { TransactionList } from '@/ledger/components/transaction-list';
import { useAppSelector } from '@/ledger/hooks';
import { UNCATEGORIZED } from '@/ledger/names';
import { isInPeriod } from '@/ledger/periods';
import { selectActiveGroup, selectCategoriesById, selectPeriod } from '@/ledger/selectors/snapshot';
import { selectPeriodRows } from '@/ledger/selectors/transactions';
import { selectToday } from '@/ledger/status-slice';
import { isInCategory, sumTotals } from '@/ledger/totals';
import { useMonthParam } from '@/ledger/use-month-param';
import { Chip, ChipRow } from '@/shared/components/chip';
import { EmptyState } from '@/shared/components/empty-state';
import { IconButton } from '@/shared/components/icon-button';
import { Screen } from '@/shared/components/screen';

import { CalendarView } from '../components/calendar-view';
import { FilterChips } from '../components/filter-chips';
import { TotalsSummary } from '../components/totals-summary';
import { filterRows, hasFilters, NO_FILTERS } from '../lib/filters';
import { useFilterParams } from '../lib/use-filter-params';

export function TransactionsScreen() {
  const { t } = useTranslation();
  const [month, setMonth] = useMonthParam();
  const [filters, setFilters] = useFilterParams();
  const [isCalendar, setIsCalendar] = useState(false);
  const activeGroup = useAppSelector(selectActiveGroup);
  const categories = useAppSelector(selectCategoriesById);
  const today = useAppSelector(selectToday);
  const period = useAppSelector((state) => selectPeriod(state, month));
  const monthRows = useAppSelector((state) => selectPeriodRows(state, month));
  const rows = useMemo(
    () => filterRows(monthRows, filters, categories),
    [monthRows, filters, categories],
  );
  const uncategorizedCount = monthRows.filter((row) =>
    isInCategory(row, UNCATEGORIZED, categories),
  ).length;

  const entryDate = isInPeriod(today, period) ? today : period.startDate;
  const emptyState = hasFilters(filters) ? (
    <EmptyState
      icon={ListFilter}
      title={t('transactions.emptyFilter')}
      action={{ label: t('transactions.clearFilters'), onPress: () => setFilters(NO_FILTERS) }}
    />
  ) : (
    <EmptyState
      icon={ReceiptText}
      title={t('transactions.emptyMonth')}
      action={{
        label: t('transactions.addEntry'),
        onPress: () => router.push({ pathname: '/quick-add', params: { date: entryDate } }),
      }}
    />
  );

  return (
    <Screen
      isScrollable={false}
      left={
        <IconButton
          icon={isCalendar ? List : CalendarDays}
          label={t(isCalendar ? 'transactions.showList' : 'transactions.showCalendar')}
          onPress={() => setIsCalendar(!isCalendar)}
        />
      }
      title={<MonthSwitcher month={month} onChange={setMonth} />}
      right={
        <IconButton
          icon={Search}
          label={t('transactions.search')}
          onPress={() => router.navigate('/search')}
        />
      }
    >
      <View className="px-5">
        <TotalsSummary totals={sumTotals(rows)} />
        <ChipRow>
          {activeGroup && <GroupSwitcher />}
          <FilterChips filters={filters} onChange={setFilters} />
          {uncategorizedCount > 0 && (
            <Chip
              label={t('transactions.uncategorizedCount', { count: uncategorizedCount })}
              onPress={() => router.push('/uncategorized')}
            />
          )}
        </ChipRow>
        <HistoryLimitBanner month={month} />
      </View>
      {isCalendar ? (
        <CalendarView month={month} rows={rows} />
      ) : (
        // A new key starts another month's list at its top.
        <TransactionList key={month} rows={rows} emptyState={emptyState} />
      )}
    </Screen>
  );
}
