import { copyWithStructuralSharing } from '@reduxjs/toolkit/query';

import type { SyncResponse } from '@/shared/api/generated';

import { saveCache } from '../cache/cache-actions';
import { cacheChanged, type CacheState } from '../cache/cache-slice';
import { applyChanges } from '../cache/partitions';
import { statusChanged } from '../status-slice';
import type { AppThunk } from '../store';

function applyPage(cache: CacheState, page: SyncResponse): Partial<CacheState> {
  const months = page.isReset ? {} : cache.months;
  return {
    cursor: page.cursor,
    historyStartDate: page.historyStartDate,
    months: applyChanges(months, page.transactions, page.deletedTransactionIds),
    ...(page.isReset && { responses: {} }),
    ...(page.remainingCount === 0 && { lastSyncedAt: new Date().toISOString() }),
    // Unchanged records keep their identity, so their components do not render again.
    ...(page.snapshot && { snapshot: copyWithStructuralSharing(cache.snapshot, page.snapshot) }),
  };
}

/** Saves each page as it arrives, so an interrupted sync resumes where it stopped. */
export function downloadChanges(signal: AbortSignal): AppThunk {
  return async (dispatch, getState, { http }) => {
    let receivedCount = 0;
    let remainingCount: number;
    do {
      const params = { since: getState().cache.cursor };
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
