import { copyWithStructuralSharing } from '@reduxjs/toolkit/query';

import type { SyncResponse } from '@/shared/api/generated';

import { saveCache } from '../cache/cache-actions';
import { cacheChanged, type CacheState } from '../cache/cache-slice';
import { applyChanges } from '../cache/partitions';
import { statusChanged } from '../status-slice';
import type { AppThunk } from '../store';

function applyPage(cache: CacheState, page: SyncResponse): Partial<CacheState> {
  const { cursor, historyStartDate, transactions, deletedTransactionIds } = page;
  const isRebuilding = page.isReset || cache.rebuild !== null;
  const isLastPage = page.remainingCount === 0;
  const previousMonths = page.isReset ? {} : (cache.rebuild ?? cache).months;
  const months = applyChanges(previousMonths, transactions, deletedTransactionIds);
  // With a snapshot the screens are open, and the rows of a partial reset would give wrong totals.
  if (isRebuilding && !isLastPage && cache.snapshot) return { rebuild: { cursor, months } };
  return {
    cursor,
    historyStartDate,
    months,
    rebuild: null,
    ...(isRebuilding && { responses: {} }),
    ...(isLastPage && { lastSyncedAt: new Date().toISOString() }),
    // Unchanged records keep their identity, so their components do not render again.
    ...(page.snapshot && { snapshot: copyWithStructuralSharing(cache.snapshot, page.snapshot) }),
  };
}

/** Keeps each page as it arrives, so an interrupted sync resumes from the last cursor. */
export function downloadChanges(signal: AbortSignal): AppThunk {
  return async (dispatch, getState, { http }) => {
    let receivedCount = 0;
    let remainingCount: number;
    do {
      const { cache } = getState();
      const params = { since: (cache.rebuild ?? cache).cursor };
      const { data: page } = await http.get<SyncResponse>('/sync', { params, signal });
      // Sign-out can abort the sync after the response has arrived.
      if (signal.aborted) return;
      dispatch(cacheChanged(applyPage(getState().cache, page)));
      await dispatch(saveCache());
      receivedCount += page.transactions.length;
      remainingCount = page.remainingCount;
      if (remainingCount > 0) {
        dispatch(statusChanged({ syncProgress: receivedCount / (receivedCount + remainingCount) }));
      }
    } while (remainingCount > 0);
  };
}
