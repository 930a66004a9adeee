import { createSelector } from '@reduxjs/toolkit';

import { hasCategory } from '@/ledger/row-kinds';
import { findRows, selectMonths } from '@/ledger/selectors/transactions';
import type { RootState } from '@/ledger/store';
import type { Category } from '@/ledger/types';

const selectRowCountsByCategory = createSelector(selectMonths, (months) => {
  const rowCounts = new Map<string, number>();
  for (const { categoryId } of findRows(months, hasCategory)) {
    rowCounts.set(categoryId, (rowCounts.get(categoryId) ?? 0) + 1);
  }
  return rowCounts;
});

/** The number of cached rows in `categories`, whatever the active group. */
export function selectRowCount(state: RootState, categories: Category[]): number {
  const rowCounts = selectRowCountsByCategory(state);
  return categories.reduce((total, { id }) => total + (rowCounts.get(id) ?? 0), 0);
}
