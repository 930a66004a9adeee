import { clsx } from 'clsx';
import { eachDayOfInterval, endOfWeek, startOfWeek } from 'date-fns';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { partitionRowsByDate } from '@/ledger/day-groups';
import { isInPeriod, type Period } from '@/ledger/periods';
import { sumTotals } from '@/ledger/totals';
import type { Transaction } from '@/ledger/types';
import { AppText } from '@/shared/components/app-text';
import { Touchable } from '@/shared/components/touchable';
import { formatDate } from '@/shared/i18n/date-format';
import { i18n } from '@/shared/i18n/i18n';
import { getCalendarMonth, parseDate, toDateString } from '@/shared/lib/dates';
import { playSelectionHaptic } from '@/shared/lib/haptics';
import { formatDigits, formatYen, MINUS_SIGN } from '@/shared/lib/money';

const DAYS_PER_WEEK = 7;
const MIN_COMPACT_AMOUNT_JPY = 100_000;

/** Shortens an amount to fit a cell: `31.2万` or `312k`. */
function formatCellAmount(amountJpy: number): string {
  const size = Math.abs(amountJpy);
  const compactText = i18n.t('transactions.compactAmount', {
    tenThousands: Number((size / 10_000).toFixed(size < 1_000_000 ? 1 : 0)),
    thousands: Math.round(size / 1_000),
  });
  const text = size < MIN_COMPACT_AMOUNT_JPY ? formatDigits(size) : compactText;
  return amountJpy < 0 ? `${MINUS_SIGN}${text}` : text;
}

function listWeeks({ startDate, endDate }: Period): string[][] {
  const interval = { start: startOfWeek(parseDate(startDate)), end: endOfWeek(parseDate(endDate)) };
  const dates = eachDayOfInterval(interval).map(toDateString);
  return Array.from({ length: dates.length / DAYS_PER_WEEK }, (_, index) =>
    dates.slice(index * DAYS_PER_WEEK, (index + 1) * DAYS_PER_WEEK),
  );
}

/** The day's number. In a period that spans two months, the first day of each has its month: `2/1`. */
function formatCellDate(date: string, { startDate, endDate }: Period): string {
  const day = Number(date.slice(8));
  const spansMonths = getCalendarMonth(startDate) !== getCalendarMonth(endDate);
  const hasMonth = spansMonths && (date === startDate || day === 1);
  return hasMonth ? `${Number(date.slice(5, 7))}/${day}` : String(day);
}

interface DayCellProps {
  date: string;
  period: Period;
  rows: readonly Transaction[];
  isSelected: boolean;
  onSelect: (date: string) => void;
}

function DayCell({ date, period, rows, isSelected, onSelect }: DayCellProps) {
  const { t } = useTranslation();
  const { incomeJpy, spendingJpy } = sumTotals(rows);
  const label = [
    formatDate(date, 'day'),
    spendingJpy !== 0 && `${t('ledger.kinds.expense')} ${formatYen(spendingJpy)}`,
    incomeJpy !== 0 && `${t('ledger.kinds.income')} ${formatYen(incomeJpy)}`,
  ];
  const unselectedTone = rows.length > 0 ? 'text' : 'secondary';
  const tone = isSelected ? 'onPrimary' : unselectedTone;
  const unselectedClass = rows.length > 0 ? 'bg-muted' : 'bg-transparent';
  const amountProps = { variant: 'caption', numberOfLines: 1, allowFontScaling: false } as const;
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={label.filter(Boolean).join(' ')}
      onPress={() => onSelect(date)}
      className={clsx(
        'min-h-[54px] flex-1 items-center rounded-chip py-1',
        isSelected ? 'bg-primary' : unselectedClass,
      )}
    >
      <AppText adjustsFontSizeToFit numberOfLines={1} variant="labelStrong" tone={tone}>
        {formatCellDate(date, period)}
      </AppText>
      {spendingJpy !== 0 && (
        <AppText {...amountProps} tone={tone}>
          {formatCellAmount(spendingJpy)}
        </AppText>
      )}
      {incomeJpy !== 0 && (
        <AppText {...amountProps} tone={isSelected ? 'onPrimary' : 'success'}>
          +{formatCellAmount(incomeJpy)}
        </AppText>
      )}
    </Touchable>
  );
}

interface MonthCalendarProps {
  period: Period;
  rows: readonly Transaction[];
  selectedDate: string;
  onSelect: (date: string) => void;
}

export function MonthCalendar({ period, rows, selectedDate, onSelect }: MonthCalendarProps) {
  const weeks = useMemo(() => listWeeks(period), [period]);
  const rowsByDate = useMemo(() => partitionRowsByDate(rows), [rows]);
  const selectDate = (date: string) => {
    playSelectionHaptic();
    onSelect(date);
  };
  return (
    <View className="-mx-2 gap-[3px] pt-2">
      <View aria-hidden className="flex-row gap-[3px] pb-1">
        {weeks[0]?.map((date) => (
          <AppText key={date} variant="meta" tone="secondary" className="flex-1 text-center">
            {formatDate(date, 'weekday')}
          </AppText>
        ))}
      </View>
      {weeks.map((dates) => (
        <View key={dates[0]} className="flex-row gap-[3px]">
          {dates.map((date) =>
            !isInPeriod(date, period) ? (
              <View key={date} className="flex-1" />
            ) : (
              <DayCell
                key={date}
                date={date}
                period={period}
                rows={rowsByDate.get(date) ?? []}
                isSelected={date === selectedDate}
                onSelect={selectDate}
              />
            ),
          )}
        </View>
      ))}
    </View>
  );
}
