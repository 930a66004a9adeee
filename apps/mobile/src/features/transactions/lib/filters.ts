import { involvesAccount } from '@/ledger/account-movements';
import { type CategoriesById, isInCategory } from '@/ledger/totals';
import type { Transaction } from '@/ledger/types';

export interface Filters {
  accountId: string | null;
  categoryId: string | null;
}

export const NO_FILTERS: Filters = { accountId: null, categoryId: null };

export function hasFilters({ accountId, categoryId }: Filters): boolean {
  return accountId !== null || categoryId !== null;
}

export function filterRows(
  rows: readonly Transaction[],
  { accountId, categoryId }: Filters,
  categories: CategoriesById,
): readonly Transaction[] {
  if (accountId !== null) {
    const accountIds = new Set([accountId]);
    rows = rows.filter((row) => involvesAccount(row, accountIds));
  }
  if (categoryId !== null) rows = rows.filter((row) => isInCategory(row, categoryId, categories));
  return rows;
}
