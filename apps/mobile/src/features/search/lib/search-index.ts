import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';

import { listMonthsNewestFirst } from '@/ledger/cache/partitions';
import { type RowPredicate, selectMonths } from '@/ledger/selectors/transactions';
import type { Transaction } from '@/ledger/types';
import { foldSearchText } from '@/shared/lib/search-text';

interface IndexedMonth {
  rows: readonly Transaction[];
  /** The folded text of each row, at the row's index. */
  texts: string[];
}

// Payees repeat, and folding costs far more than a lookup.
const foldField = weakMapMemoize(foldSearchText);

const indexMonth = weakMapMemoize((rows: readonly Transaction[]): IndexedMonth => ({
  rows,
  texts: rows.map(
    (row) => `${foldField(row.payee)} ${foldField(row.merchantName ?? '')} ${foldField(row.memo)}`,
  ),
}));

/** A change indexes only its own month again. */
export const selectSearchIndex = createSelector(selectMonths, (months) =>
  listMonthsNewestFirst(months).map((month) => indexMonth(months[month] ?? [])),
);

function parseTerm(word: string): { text: string; amountJpy: number } {
  const text = foldSearchText(word);
  const digits = /^[ー+]?¥?([\d,]+)円?$/.exec(text)?.[1];
  return { text, amountJpy: digits ? Number(digits.replaceAll(',', '')) : NaN };
}

/** Returns the rows, newest first, in which every word of `query` is in the text or is the amount. */
export function searchRows(
  index: readonly IndexedMonth[],
  query: string,
  isVisible: RowPredicate,
): Transaction[] {
  const terms = query.trim().split(/\s+/).map(parseTerm);
  const matches: Transaction[] = [];
  for (const { rows, texts } of index) {
    let candidates: Iterable<number> = rows.keys();
    for (const { text, amountJpy } of terms) {
      const remainingIndexes: number[] = [];
      for (const rowIndex of candidates) {
        if (
          texts[rowIndex]?.includes(text) ||
          Math.abs(rows[rowIndex]?.amountJpy ?? 0) === amountJpy
        ) {
          remainingIndexes.push(rowIndex);
        }
      }
      candidates = remainingIndexes;
    }
    for (const rowIndex of candidates) {
      const row = rows[rowIndex];
      if (row && isVisible(row)) matches.push(row);
    }
  }
  return matches;
}
