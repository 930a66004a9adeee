import { createSelector } from '@reduxjs/toolkit';

import { UNCATEGORIZED } from '@/ledger/names';
import type { TransactionChanges } from '@/ledger/outbox/outbox-item';
import { hasCategory } from '@/ledger/row-kinds';
import { findRows, selectIsVisible, selectMonths } from '@/ledger/selectors/transactions';
import { isCounted } from '@/ledger/totals';
import type { Category, Transaction } from '@/ledger/types';

/** One payee's uncategorized rows in one direction. */
export interface PayeeGroup {
  /** Newest first. */
  rows: [Transaction, ...Transaction[]];
  totalJpy: number;
  /** The payee has no other row that `applyToPayee` would overwrite. */
  isWholePayee: boolean;
}

export type Choice = Category | 'transfer';

const selectUncategorizedRows = createSelector(
  [selectMonths, selectIsVisible],
  (months, isVisible) =>
    findRows(months, (row) => row.categoryId === UNCATEGORIZED && isCounted(row) && isVisible(row)),
);

export const selectUncategorizedCount = createSelector(
  selectUncategorizedRows,
  (rows) => rows.length,
);

function groupRows(rows: Transaction[]): PayeeGroup['rows'][] {
  const rowsByKey = new Map<string, PayeeGroup['rows']>();
  for (const row of rows) {
    const key = row.payeeKey === '' ? row.id : `${row.amountJpy > 0}:${row.payeeKey}`;
    const groupedRows = rowsByKey.get(key);
    if (groupedRows) groupedRows.push(row);
    else rowsByKey.set(key, [row]);
  }
  return [...rowsByKey.values()];
}

/** Ordered by row count and then by absolute total, both descending. */
export const selectPayeeGroups = createSelector(
  [selectUncategorizedRows, selectMonths],
  (uncategorizedRows, months): PayeeGroup[] => {
    const rowCounts = new Map<string, number>();
    for (const { payeeKey } of findRows(months, hasCategory)) {
      rowCounts.set(payeeKey, (rowCounts.get(payeeKey) ?? 0) + 1);
    }
    return groupRows(uncategorizedRows)
      .map((rows) => ({
        rows,
        totalJpy: rows.reduce((total, { amountJpy }) => total + amountJpy, 0),
        isWholePayee: rowCounts.get(rows[0].payeeKey) === rows.length,
      }))
      .sort(
        (first, second) =>
          second.rows.length - first.rows.length ||
          Math.abs(second.totalJpy) - Math.abs(first.totalJpy),
      );
  },
);

/** Returns the edits that apply `choice` to `group`, as few as possible. */
export function listEdits(
  { rows, isWholePayee }: PayeeGroup,
  choice: Choice,
  { previousChoice, isOffline }: { previousChoice?: Choice; isOffline: boolean },
): [transactionId: string, changes: TransactionChanges][] {
  if (choice === 'transfer') return rows.map(({ id }) => [id, { kind: 'transfer' }]);
  const categoryId = choice.id;
  // A category alone does not turn a transfer back into spending or income.
  if (previousChoice === 'transfer') {
    const kind = choice.isIncome ? 'income' : 'expense';
    return rows.map(({ id }) => [id, { categoryId, kind }]);
  }
  // Only the server applies `applyToPayee`, so offline the other rows would stay uncategorized.
  if (isWholePayee && !isOffline) return [[rows[0].id, { categoryId, applyToPayee: true }]];
  return rows.map(({ id }) => [id, { categoryId }]);
}
