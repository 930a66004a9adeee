import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { ApiError } from '@/shared/api/api-error';
import { toDateString } from '@/shared/lib/dates';

import { sessionEnded } from './session/session-slice';

interface StatusState {
  /** The phone's local date. */
  today: string;
  isOffline: boolean;
  /** The error of the last sync, or null if it succeeded. */
  syncError: ApiError | null;
  /** From 0 to 1 while a sync spans several pages. */
  syncProgress: number | null;
  hasCacheWriteFailed: boolean;
  /** The plan limit that the premium prompt explains, while it is open. */
  premiumPromptLimit: string | null;
}

function createInitialState(): StatusState {
  return {
    today: toDateString(new Date()),
    isOffline: false,
    syncError: null,
    syncProgress: null,
    hasCacheWriteFailed: false,
    premiumPromptLimit: null,
  };
}

export const statusSlice = createSlice({
  name: 'status',
  initialState: createInitialState,
  reducers: {
    statusChanged(state, { payload }: PayloadAction<Partial<StatusState>>) {
      Object.assign(state, payload);
    },
    premiumPromptOpened(state, { payload }: PayloadAction<string>) {
      state.premiumPromptLimit = payload;
    },
    premiumPromptClosed(state) {
      state.premiumPromptLimit = null;
    },
  },
  extraReducers: (builder) => builder.addCase(sessionEnded, createInitialState),
  selectors: {
    selectToday: (state) => state.today,
    selectIsOffline: (state) => state.isOffline,
  },
});

export const { statusChanged, premiumPromptOpened, premiumPromptClosed } = statusSlice.actions;
export const { selectToday, selectIsOffline } = statusSlice.selectors;
