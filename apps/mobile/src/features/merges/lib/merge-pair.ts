import { createSelector } from '@reduxjs/toolkit';

import { isManualEntry } from '@/ledger/row-kinds';
import { listPeriodRows, selectMonths } from '@/ledger/selectors/transactions';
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
