import { hasCategory } from './row-kinds';
import { selectLatestRows } from './selectors/transactions';
import type { RootState } from './store';
import type { Transaction } from './types';

const RECENT_ROW_COUNT = 200;

export interface Payee {
  name: string;
  /** That of the payee's newest row. */
  categoryId: string;
  rowCount: number;
}

/** The rows from which payees and categories are suggested, newest first. */
export function selectRecentRows(state: RootState): Transaction[] {
  return selectLatestRows(state, RECENT_ROW_COUNT);
}

/** Returns the payees of the expenses and income in `rows`, in order of their first row. */
export function listPayees(rows: readonly Transaction[]): Payee[] {
  const payees = new Map<string, Payee>();
  for (const { merchantName, payee, categoryId } of rows.filter(hasCategory)) {
    const name = merchantName ?? payee;
    const entry = payees.get(name) ?? { name, categoryId, rowCount: 0 };
    payees.set(name, { ...entry, rowCount: entry.rowCount + 1 });
  }
  return [...payees.values()].filter(({ name }) => name !== '');
}
