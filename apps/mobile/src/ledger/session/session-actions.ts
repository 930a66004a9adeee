import { baseApi } from '@/shared/api/base-api';

import { loadRecentCache } from '../cache/cache-actions';
import { outboxLoaded } from '../outbox/outbox-slice';
import { loadPreferences } from '../preferences/preferences-slice';
import type { AppThunk } from '../store';
import { sessionEnded, sessionStarted } from './session-slice';
import { getTokenUserId } from './token';

const SIGN_OUT_TIMEOUT_MS = 3_000;

function openLedger(token: string): AppThunk {
  return async (dispatch, _getState, { outboxStorage }) => {
    const userId = getTokenUserId(token);
    dispatch(outboxLoaded(await outboxStorage.load(userId)));
    await dispatch(loadRecentCache(userId));
    dispatch(sessionStarted({ token, userId }));
  };
}

/** At launch. An expired token still opens the cache; only the server's 401 ends the session. */
export function restoreSession(): AppThunk {
  return async (dispatch, _getState, { tokenStorage }) => {
    await dispatch(loadPreferences());
    try {
      const token = await tokenStorage.load();
      if (token) return await dispatch(openLedger(token));
    } catch (error) {
      console.warn('The stored session is unreadable', error);
    }
    dispatch(sessionEnded({ isExpired: false }));
  };
}

/** After sign-up or sign-in. */
export function startSession(token: string): AppThunk {
  return async (dispatch, _getState, { tokenStorage }) => {
    await tokenStorage.save(token);
    await dispatch(openLedger(token));
  };
}

/** Erases the token and the cache. The outbox stays for the user's next sign-in. */
export function endSession({ isExpired }: { isExpired: boolean }): AppThunk {
  return async (dispatch, _getState, { syncTask, tokenStorage, cacheStorage }) => {
    const syncStopped = syncTask.abort();
    dispatch(sessionEnded({ isExpired }));
    dispatch(baseApi.util.resetApiState());
    await tokenStorage.clear();
    await syncStopped;
    await cacheStorage.erase();
  };
}

export function signOut(): AppThunk {
  return async (dispatch, _getState, { http }) => {
    // Signing out must work offline too; the server's session then lapses on its own.
    await http.post('/auth/logout', undefined, { timeout: SIGN_OUT_TIMEOUT_MS }).catch(() => null);
    await dispatch(endSession({ isExpired: false }));
  };
}

/** After account deletion, when there is no ledger left for the outbox to reach. */
export function eraseUserData(): AppThunk {
  return async (dispatch, getState, { outboxStorage }) => {
    const { session, outbox } = getState();
    await dispatch(endSession({ isExpired: false }));
    if (session.credentials) await outboxStorage.remove(session.credentials.userId, outbox);
  };
}
