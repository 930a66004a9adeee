import type { Transaction } from './types';

/** Transfers and adjustments store a `categoryId`, but it is unused. */
export function hasCategory(row: Transaction): boolean {
  return row.kind === 'expense' || row.kind === 'income';
}

/** Only what the user entered can be deleted, or changed in amount, date, account and payee. */
export function isManualEntry(row: Transaction): boolean {
  return row.source === 'manual' || row.source === 'receipt';
}
