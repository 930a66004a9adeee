import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Snapshot } from '@/shared/api/generated';

import { sessionEnded } from '../session/session-slice';
import type { MonthPartitions } from '../types';

/** The server's records as of `cursor`. */
export interface CacheState {
  cursor: string | null;
  lastSyncedAt: string | null;
  /** The first viewable date, or null if all history is viewable. */
  historyStartDate: string | null;
  snapshot: Snapshot | null;
  months: MonthPartitions;
  /** Months that are on disk and not in `months` yet. */
  unloadedMonths: readonly string[];
  /** The last response of each query that must work offline. */
  responses: Readonly<Record<string, unknown>>;
  /** The pages received of a reset that will replace `months`. It is never saved. */
  rebuild: { cursor: string; months: MonthPartitions } | null;
}

export const EMPTY_CACHE: CacheState = {
  cursor: null,
  lastSyncedAt: null,
  historyStartDate: null,
  snapshot: null,
  months: {},
  unloadedMonths: [],
  responses: {},
  rebuild: null,
};

export const cacheSlice = createSlice({
  name: 'cache',
  initialState: EMPTY_CACHE,
  reducers: {
    cacheChanged(state, { payload }: PayloadAction<Partial<CacheState>>) {
      // Immer deep-freezes new values, which visits every row, unless they are frozen already.
      Object.values(payload).forEach((value) => Object.freeze(value));
      Object.assign(state, payload);
    },
  },
  extraReducers: (builder) => builder.addCase(sessionEnded, () => EMPTY_CACHE),
});

export const { cacheChanged } = cacheSlice.actions;
