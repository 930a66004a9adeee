import { createSelector } from '@reduxjs/toolkit';
import { differenceInCalendarDays } from 'date-fns';

import {
  selectCategoriesById,
  selectHistoryStartDate,
  selectPeriod,
} from '@/ledger/selectors/snapshot';
import { selectPeriodRows, selectPeriodSpendingByCategory } from '@/ledger/selectors/transactions';
import { selectToday } from '@/ledger/status-slice';
import type { RootState } from '@/ledger/store';
import { isInCategory, sumTotals } from '@/ledger/totals';
import type { Transaction } from '@/ledger/types';
import { addDays, addMonths, parseDate } from '@/shared/lib/dates';

import { formatShare, sumPositiveAmounts } from './shares';

const TREND_MONTH_COUNT = 6;

export interface CategoryShare {
  categoryId: string;
  amountJpy: number;
  /** The formatted percentage among the categories with net spending. */
  share: string;
}

export interface SpendingChange {
  changeJpy: number;
  /** The month is under way, so it is compared with as many days of the previous month. */
  isPartial: boolean;
}

/** `(state, month)`: spending by top-level category, largest first. */
export const selectCategoryShares = createSelector(
  selectPeriodSpendingByCategory,
  (spending): CategoryShare[] => {
    const total = sumPositiveAmounts([...spending.values()]);
    return [...spending]
      .map(([categoryId, amountJpy]) => ({
        categoryId,
        amountJpy,
        share: formatShare(amountJpy, total),
      }))
      .sort((first, second) => second.amountJpy - first.amountJpy);
  },
);

/** `(state, month, categoryId)`: the rows whose sum is the category's spending. */
export const selectCategoryRows = createSelector(
  [
    (state: RootState, month: string) => selectPeriodRows(state, month),
    selectCategoriesById,
    (_state: RootState, _month: string, categoryId: string) => categoryId,
  ],
  (rows, categories, categoryId) =>
    rows.filter((row) => row.kind === 'expense' && isInCategory(row, categoryId, categories)),
);

function selectRows(state: RootState, month: string, categoryId?: string): readonly Transaction[] {
  return categoryId ? selectCategoryRows(state, month, categoryId) : selectPeriodRows(state, month);
}

/** Null unless `month` has begun and the previous month has rows and is viewable in full. */
export function selectSpendingChange(
  state: RootState,
  month: string,
  categoryId?: string,
): SpendingChange | null {
  const today = selectToday(state);
  const period = selectPeriod(state, month);
  const previousPeriod = selectPeriod(state, addMonths(month, -1));
  const isComparable =
    period.startDate <= today &&
    previousPeriod.startDate >= (selectHistoryStartDate(state) ?? '') &&
    selectPeriodRows(state, previousPeriod.month).length > 0;
  if (!isComparable) return null;

  const isPartial = today < period.endDate;
  const elapsedDays = differenceInCalendarDays(parseDate(today), parseDate(period.startDate));
  const lastDate = isPartial
    ? addDays(previousPeriod.startDate, elapsedDays)
    : previousPeriod.endDate;
  const previousRows = selectRows(state, previousPeriod.month, categoryId);
  const previousJpy = sumTotals(previousRows.filter(({ date }) => date <= lastDate)).spendingJpy;
  const spendingJpy = sumTotals(selectRows(state, month, categoryId)).spendingJpy;
  return { changeJpy: spendingJpy - previousJpy, isPartial };
}

/** Returns the six months that end with `lastMonth`, oldest first. */
export function listTrendMonths(lastMonth: string): string[] {
  return Array.from({ length: TREND_MONTH_COUNT }, (_, index) =>
    addMonths(lastMonth, index + 1 - TREND_MONTH_COUNT),
  );
}

/** Returns spending by the rows' own category id, largest first. */
export function sumBySubcategory(rows: readonly Transaction[]): [string, number][] {
  const amounts = new Map<string, number>();
  for (const { categoryId, amountJpy } of rows) {
    amounts.set(categoryId, (amounts.get(categoryId) ?? 0) - amountJpy);
  }
  return [...amounts].sort(([, first], [, second]) => second - first);
}
