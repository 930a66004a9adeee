import { router } from 'expo-router';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { TransactionList } from '@/ledger/components/transaction-list';
import { useAppSelector } from '@/ledger/hooks';
import { isInPeriod } from '@/ledger/periods';
import { selectPeriod } from '@/ledger/selectors/snapshot';
import { selectToday } from '@/ledger/status-slice';
import type { Transaction } from '@/ledger/types';
import { AppText } from '@/shared/components/app-text';
import { TextButton } from '@/shared/components/text-button';

import { MonthCalendar } from './month-calendar';

/** The month's daily totals above the selected day's rows. */
export function CalendarView({ month, rows }: { month: string; rows: readonly Transaction[] }) {
  const { t } = useTranslation();
  const period = useAppSelector((state) => selectPeriod(state, month));
  const today = useAppSelector(selectToday);
  const [pickedDate, setPickedDate] = useState(today);
  const selectedDate =
    [pickedDate, today].find((date) => isInPeriod(date, period)) ??
    rows[0]?.date ??
    period.startDate;
  const dayRows = useMemo(
    () => rows.filter(({ date }) => date === selectedDate),
    [rows, selectedDate],
  );
  return (
    <TransactionList
      rows={dayRows}
      header={
        <MonthCalendar
          period={period}
          rows={rows}
          selectedDate={selectedDate}
          onSelect={setPickedDate}
        />
      }
      footer={
        <TextButton
          label={t('transactions.addEntryOnDay')}
          onPress={() => router.push({ pathname: '/quick-add', params: { date: selectedDate } })}
        />
      }
      emptyState={
        <AppText variant="label" tone="secondary" className="pt-6 text-center">
          {t('transactions.emptyDay')}
        </AppText>
      }
    />
  );
}
