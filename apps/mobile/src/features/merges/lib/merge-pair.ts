import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';

import { listMonthsNewestFirst } from '@/ledger/cache/partitions';
import { isManualEntry } from '@/ledger/row-kinds';
import { listPeriodRows, selectIsViewable, selectMonths } from '@/ledger/selectors/transactions';
import type { RootState } from '@/ledger/store';
import type { Transaction } from '@/ledger/types';
import { addDays } from '@/shared/lib/dates';

/** Exceeds the largest date difference at which the server suggests a merge. */
const SEARCH_DAY_COUNT = 7;

export interface MergePair {
  statementRow: Transaction;
  entry: Transaction;
}

/** `(state, row)`: the suggestion that `row` is either side of, or null. */
export const selectMergePair = createSelector(
  [selectMonths, (_state: RootState, row: Transaction) => row],
  (months, row): MergePair | null => {
    const period = {
      startDate: addDays(row.date, -SEARCH_DAY_COUNT),
      endDate: addDays(row.date, SEARCH_DAY_COUNT),
    };
    const [otherRow] = listPeriodRows(
      months,
      period,
      ({ id, mergeCandidateId }) => id === row.mergeCandidateId || mergeCandidateId === row.id,
    );
    if (!otherRow) return null;
    return isManualEntry(row)
      ? { statementRow: otherRow, entry: row }
      : { statementRow: row, entry: otherRow };
  },
);

// Memoized by partition, so that a change scans only its own month.
const listSuggestedRows = weakMapMemoize((rows: readonly Transaction[] = []) =>
  rows.filter(({ mergeCandidateId }) => mergeCandidateId !== null),
);

/** The viewable statement rows that have a merge suggestion, newest first. */
export const selectSuggestedRows = createSelector(
  [selectMonths, selectIsViewable],
  (months, isViewable) =>
    listMonthsNewestFirst(months)
      .flatMap((month) => listSuggestedRows(months[month]))
      .filter(isViewable),
);
