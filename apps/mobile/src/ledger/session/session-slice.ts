import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface Credentials {
  token: string;
  userId: string;
}

interface SessionState {
  /** False until the stored session and Home's data have been read at launch. */
  isRestored: boolean;
  credentials: Credentials | null;
  /** The server ended the last session, not the user. */
  isExpired: boolean;
}

const initialState: SessionState = { isRestored: false, credentials: null, isExpired: false };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionStarted: (_state, { payload }: PayloadAction<Credentials>): SessionState => ({
      isRestored: true,
      credentials: payload,
      isExpired: false,
    }),
    sessionEnded: (_state, { payload }: PayloadAction<{ isExpired: boolean }>): SessionState => ({
      isRestored: true,
      credentials: null,
      isExpired: payload.isExpired,
    }),
  },
  selectors: {
    selectUserId: (state) => state.credentials?.userId ?? null,
  },
});

export const { sessionStarted, sessionEnded } = sessionSlice.actions;
export const { selectUserId } = sessionSlice.selectors;
