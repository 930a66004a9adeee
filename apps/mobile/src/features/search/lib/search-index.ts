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

type Matcher = (row: Transaction, rowText: string) => boolean;

/** Accepts a row whose text contains `word` or whose amount it spells, and that `next` accepts. */
function chainMatcher(next: Matcher, word: string): Matcher {
  const text = foldSearchText(word);
  const digits = /^[ー+]?¥?([\d,]+)円?$/.exec(text)?.[1];
  const amountJpy = digits ? Number(digits.replaceAll(',', '')) : null;
  return (row, rowText) =>
    (rowText.includes(text) || (amountJpy !== null && Math.abs(row.amountJpy) === amountJpy)) &&
    next(row, rowText);
}

/** Returns the visible rows that match every word of `query`, newest first. */
export function searchRows(
  index: readonly IndexedMonth[],
  query: string,
  isVisible: RowPredicate,
): Transaction[] {
  const isMatch = query.trim().split(/\s+/).reduce<Matcher>(chainMatcher, isVisible);
  const matches: Transaction[] = [];
  for (const { rows, texts } of index) {
    matches.push(...rows.filter((row, rowIndex) => isMatch(row, texts[rowIndex] ?? '')));
  }
  return matches;
}
