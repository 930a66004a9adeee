import { createSelector } from '@reduxjs/toolkit';

import { listPendingChanges } from '../outbox/pending-rows';
import type { RootState } from '../store';

export const selectStoredMonths = (state: RootState) => state.cache.months;

export const selectPendingChanges = createSelector(
  [selectStoredMonths, (state: RootState) => state.outbox],
  listPendingChanges,
);

export const selectRefusedRows = createSelector(selectPendingChanges, (changes) =>
  [...changes.values()].flatMap(({ row }) => (row?.refusal ? [row] : [])),
);
