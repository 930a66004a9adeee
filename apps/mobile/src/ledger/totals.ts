import { hasCategory } from './row-kinds';
import type { Category, Transaction } from './types';

export interface Totals {
  incomeJpy: number;
  /** Positive for an outflow. Refunds reduce it, so it can be negative. */
  spendingJpy: number;
  netJpy: number;
}

export type CategoriesById = ReadonlyMap<string, Category>;

/** The one rule for what counts in every total, list, chart and budget. */
export function isCounted(row: Transaction): boolean {
  return hasCategory(row) && !row.excluded && !row.isRejected;
}

export function sumTotals(rows: readonly Transaction[]): Totals {
  let incomeJpy = 0;
  let spendingJpy = 0;
  for (const row of rows) {
    if (!isCounted(row)) continue;
    if (row.kind === 'income') incomeJpy += row.amountJpy;
    else spendingJpy -= row.amountJpy;
  }
  return { incomeJpy, spendingJpy, netJpy: incomeJpy - spendingJpy };
}

export function getTopLevelId(categoryId: string, categories: CategoriesById): string {
  return categories.get(categoryId)?.parentId ?? categoryId;
}

/** True for a counted row of the category or of one of its subcategories. */
export function isInCategory(
  row: Transaction,
  categoryId: string,
  categories: CategoriesById,
): boolean {
  const isMatch =
    row.categoryId === categoryId || getTopLevelId(row.categoryId, categories) === categoryId;
  return isMatch && isCounted(row);
}

/** Spending by top-level category id. */
export function sumSpendingByCategory(
  rows: readonly Transaction[],
  categories: CategoriesById,
): Map<string, number> {
  const spending = new Map<string, number>();
  for (const row of rows) {
    if (!isCounted(row) || row.kind !== 'expense') continue;
    const categoryId = getTopLevelId(row.categoryId, categories);
    spending.set(categoryId, (spending.get(categoryId) ?? 0) - row.amountJpy);
  }
  return spending;
}
