import { createSelector } from '@reduxjs/toolkit';

import { addMonths, getCalendarMonth } from '@/shared/lib/dates';

import { involvesAccount } from '../account-movements';
import { applyChanges, findRow, listMonthsNewestFirst } from '../cache/partitions';
import type { Period } from '../periods';
import type { RootState } from '../store';
import { sumSpendingByCategory, sumTotals } from '../totals';
import type { MonthPartitions, Transaction } from '../types';
import { selectGroupAccountIds } from './accounts';
import { selectPendingChanges, selectStoredMonths } from './pending';
import { selectCategoriesById, selectHistoryStartDate, selectPeriod } from './snapshot';

export type RowPredicate = (row: Transaction) => boolean;

/** The cached partitions with the outbox applied. */
export const selectMonths = createSelector(
  [selectStoredMonths, selectPendingChanges],
  (months, changes): MonthPartitions => {
    const rows = [...changes.values()].flatMap(({ row }) => row ?? []);
    return applyChanges(months, rows, [...changes.keys()]);
  },
);

export function selectTransaction(state: RootState, id: string | null): Transaction | undefined {
  return id === null ? undefined : findRow(selectMonths(state), id);
}

/** Accepts the rows of the viewable period, in any group. */
export const selectIsViewable = createSelector(
  selectHistoryStartDate,
  (startDate): RowPredicate =>
    (row) =>
      startDate === null || row.date >= startDate,
);

/** Accepts the rows of the active group, of any date. */
export const selectIsInGroup = createSelector(
  selectGroupAccountIds,
  (accountIds): RowPredicate =>
    (row) =>
      accountIds === null || involvesAccount(row, accountIds),
);

/** Accepts the rows of the viewable period that belong to the active group. */
export const selectIsVisible = createSelector(
  [selectIsViewable, selectIsInGroup],
  (isViewable, isInGroup): RowPredicate =>
    (row) =>
      isViewable(row) && isInGroup(row),
);

/** Returns up to `limit` matching rows, newest first, and stops reading at `limit`. */
export function findRows(
  months: MonthPartitions,
  predicate: RowPredicate,
  limit = Infinity,
): Transaction[] {
  const matches: Transaction[] = [];
  for (const month of listMonthsNewestFirst(months)) {
    for (const row of months[month] ?? []) {
      if (predicate(row)) matches.push(row);
      if (matches.length >= limit) return matches;
    }
  }
  return matches;
}

export function listPeriodRows(
  months: MonthPartitions,
  { startDate, endDate }: Pick<Period, 'startDate' | 'endDate'>,
  predicate: RowPredicate,
): Transaction[] {
  const rows: Transaction[] = [];
  const firstMonth = getCalendarMonth(startDate);
  for (let month = getCalendarMonth(endDate); month >= firstMonth; month = addMonths(month, -1)) {
    for (const row of months[month] ?? []) {
      if (row.date >= startDate && row.date <= endDate && predicate(row)) rows.push(row);
    }
  }
  return rows;
}

/** `(state, month)`: the visible rows of a ledger month, newest first. */
export const selectPeriodRows = createSelector(
  [selectMonths, selectPeriod, selectIsVisible],
  listPeriodRows,
);

export const selectPeriodTotals = createSelector(selectPeriodRows, sumTotals);

export const selectPeriodSpendingByCategory = createSelector(
  [selectPeriodRows, selectCategoriesById],
  sumSpendingByCategory,
);

/** `(state, limit)`: the newest `limit` visible rows. */
export const selectLatestRows = createSelector(
  [selectMonths, selectIsVisible, (_state: RootState, limit: number) => limit],
  findRows,
);

/** Every visible row, newest first. Its cost grows with the ledger. */
export const selectAllRows = createSelector([selectMonths, selectIsVisible], (months, isVisible) =>
  findRows(months, isVisible),
);
