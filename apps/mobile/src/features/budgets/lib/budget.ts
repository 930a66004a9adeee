import { createSelector } from '@reduxjs/toolkit';
import { differenceInCalendarDays } from 'date-fns';

import { isInPeriod, type Period } from '@/ledger/periods';
import { selectCategoriesById, selectPeriod, selectSnapshot } from '@/ledger/selectors/snapshot';
import { listPeriodRows, selectIsViewable, selectMonths } from '@/ledger/selectors/transactions';
import type { RootState } from '@/ledger/store';
import { sumSpendingByCategory } from '@/ledger/totals';
import type { BudgetResponse } from '@/shared/api/generated';
import { parseDate } from '@/shared/lib/dates';

export interface Spending {
  spentJpy: number;
  /** Zero if there is no limit. */
  limitJpy: number;
}

export interface CategoryBudget extends Spending {
  categoryId: string;
}

/** `spentJpy` covers only the categories that have a limit, so that it compares with `limitJpy`. */
export interface MonthBudget extends Spending {
  unbudgetedJpy: number;
  limitedCategories: CategoryBudget[];
  /** Largest spending first. */
  otherCategories: CategoryBudget[];
}

export interface Pace {
  /** Today included. */
  remainingDays: number;
  /** The part of the month that has passed by the end of today. */
  elapsedRatio: number;
}

/** A limit applies from its month until the category's next one. `budgets` is in month order. */
function getLimits(budgets: readonly BudgetResponse[], month: string): Map<string, number> {
  const earlierBudgets = budgets.filter((budget) => budget.month <= month);
  return new Map(earlierBudgets.map(({ categoryId, limitJpy }) => [categoryId, limitJpy]));
}

function sumField(items: readonly Spending[], field: keyof Spending): number {
  return items.reduce((total, item) => total + item[field], 0);
}

// A budget belongs to the whole ledger, so the active group does not filter its rows.
const selectLedgerRows = createSelector(
  [selectMonths, selectPeriod, selectIsViewable],
  listPeriodRows,
);

/** `(state, month)` */
export const selectMonthBudget = createSelector(
  [
    selectLedgerRows,
    selectCategoriesById,
    (state: RootState) => selectSnapshot(state).budgets,
    (_state: RootState, month: string) => month,
  ],
  (rows, categories, budgets, month): MonthBudget => {
    const spending = sumSpendingByCategory(rows, categories);
    const limits = getLimits(budgets, month);
    const items = [...categories.values()]
      .filter(({ parentId, isIncome }) => parentId === null && !isIncome)
      .map(({ id }) => ({
        categoryId: id,
        spentJpy: spending.get(id) ?? 0,
        limitJpy: limits.get(id) ?? 0,
      }));
    const limitedCategories = items.filter(({ limitJpy }) => limitJpy > 0);
    const otherCategories = items
      .filter(({ limitJpy }) => limitJpy === 0)
      .sort((first, second) => second.spentJpy - first.spentJpy);
    return {
      spentJpy: sumField(limitedCategories, 'spentJpy'),
      limitJpy: sumField(limitedCategories, 'limitJpy'),
      unbudgetedJpy: sumField(otherCategories, 'spentJpy'),
      limitedCategories,
      otherCategories,
    };
  },
);

/** Returns null unless `today` lies in the period. */
export function getPace(period: Period, today: string): Pace | null {
  if (!isInPeriod(today, period)) return null;
  const { startDate, endDate } = period;
  const elapsedDays = differenceInCalendarDays(parseDate(today), parseDate(startDate)) + 1;
  const remainingDays = differenceInCalendarDays(parseDate(endDate), parseDate(today)) + 1;
  return { remainingDays, elapsedRatio: elapsedDays / (elapsedDays + remainingDays - 1) };
}

/** Rounds down, so that spending the allowance every day stays within the limit. */
export function getDailyAllowance({ spentJpy, limitJpy }: Spending, pace: Pace): number {
  return Math.floor(Math.max(limitJpy - spentJpy, 0) / pace.remainingDays);
}
