import { addMonths, getCalendarMonth } from '@/shared/lib/dates';

import { selectUserId } from '../session/session-slice';
import { statusChanged } from '../status-slice';
import type { AppThunk } from '../store';
import { cacheChanged, EMPTY_CACHE } from './cache-slice';
import { getRowsById } from './partitions';

/** A ledger month and the one before it span at most this many calendar months. */
const HOME_MONTH_COUNT = 3;
const MONTHS_PER_READ = 6;

function discardCache(error: unknown): AppThunk {
  return async (dispatch, _getState, { cacheStorage }) => {
    console.warn('The cache is unreadable and will be rebuilt', error);
    dispatch(cacheChanged(EMPTY_CACHE));
    await cacheStorage.erase();
  };
}

function loadMonths(months: readonly string[]): AppThunk {
  return async (dispatch, getState, { cacheStorage }) => {
    const partitions = await cacheStorage.loadMonths(months);
    // Building each id index here keeps that cost out of the first save.
    Object.values(partitions).forEach((rows) => getRowsById(rows));
    const { cache } = getState();
    // `unloadedMonths` is empty if the session ended during the read.
    if (cache.unloadedMonths.length === 0) return;
    dispatch(
      cacheChanged({
        months: { ...cache.months, ...partitions },
        unloadedMonths: cache.unloadedMonths.filter((month) => !(month in partitions)),
      }),
    );
  };
}

/** Reads the snapshot and the months that Home needs for the first paint. */
export function loadRecentCache(userId: string): AppThunk {
  return async (dispatch, getState, { cacheStorage }) => {
    try {
      const cache = await cacheStorage.loadIndex(userId);
      dispatch(cacheChanged(cache));
      const firstMonth = addMonths(getCalendarMonth(getState().status.today), 1 - HOME_MONTH_COUNT);
      const newestMonths = cache.unloadedMonths.slice(-HOME_MONTH_COUNT);
      const recentMonths = cache.unloadedMonths.filter(
        (month) => month >= firstMonth || newestMonths.includes(month),
      );
      await dispatch(loadMonths(recentMonths));
    } catch (error) {
      await dispatch(discardCache(error));
    }
  };
}

export function loadRemainingCache(): AppThunk {
  return async (dispatch, getState) => {
    try {
      while (getState().cache.unloadedMonths.length > 0) {
        await dispatch(loadMonths(getState().cache.unloadedMonths.slice(-MONTHS_PER_READ)));
      }
    } catch (error) {
      await dispatch(discardCache(error));
    }
  };
}

/** A failure is reported and retried by the next save; the ledger keeps working from memory. */
export function saveCache(): AppThunk {
  return async (dispatch, getState, { cacheStorage }) => {
    const userId = selectUserId(getState());
    if (!userId) return;
    try {
      await cacheStorage.save(userId, getState().cache);
      dispatch(statusChanged({ hasCacheWriteFailed: false }));
    } catch {
      dispatch(statusChanged({ hasCacheWriteFailed: true }));
    }
  };
}

export function cacheResponse(name: string, data: unknown): AppThunk {
  return async (dispatch, getState) => {
    const { responses } = getState().cache;
    if (!selectUserId(getState()) || responses[name] === data) return;
    dispatch(cacheChanged({ responses: { ...responses, [name]: data } }));
    await dispatch(saveCache());
  };
}
