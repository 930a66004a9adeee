import { createSelector } from '@reduxjs/toolkit';

import { hasCategory } from '@/ledger/row-kinds';
import { findRows, selectIsViewable, selectMonths } from '@/ledger/selectors/transactions';
import type { RootState } from '@/ledger/store';
import type { Transaction } from '@/ledger/types';

/** `(state, payeeKey)`: the payee's expense and income rows, newest first. */
export const selectPayeeRows = createSelector(
  [selectMonths, selectIsViewable, (_state: RootState, payeeKey: string) => payeeKey],
  (months, isViewable, payeeKey) =>
    payeeKey === ''
      ? []
      : findRows(months, (row) => row.payeeKey === payeeKey && hasCategory(row) && isViewable(row)),
);

/** The rows that applying the category of `row` to its payee would change. */
export function countRecategorizableRows(payeeRows: Transaction[], row: Transaction): number {
  const isAffected = (other: Transaction) =>
    row.amountJpy > 0 ? other.amountJpy > 0 : other.kind === 'expense';
  return payeeRows.filter((other) => other.categoryId !== row.categoryId && isAffected(other))
    .length;
}

/** The rows that marking the payee of `row` as a transfer would change. */
export function countTransferableRows(payeeRows: Transaction[], row: Transaction): number {
  return payeeRows.filter(
    (other) =>
      other.accountId === row.accountId && Math.sign(other.amountJpy) === Math.sign(row.amountJpy),
  ).length;
}
