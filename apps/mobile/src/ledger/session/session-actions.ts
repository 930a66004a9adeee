import { baseApi } from '@/shared/api/base-api';

import { loadRecentCache } from '../cache/cache-actions';
import { outboxLoaded } from '../outbox/outbox-slice';
import { loadPreferences } from '../preferences/preferences-slice';
import type { AppThunk } from '../store';
import { sessionEnded, sessionStarted } from './session-slice';
import { getTokenUserId } from './token';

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
  return async (dispatch, _getState, { tokenStorage, cacheStorage }) => {
    await dispatch(loadPreferences());
    try {
      const token = await tokenStorage.load();
      if (token) return await dispatch(openLedger(token));
      // The app can be terminated during sign-out, after the token was erased.
      await cacheStorage.erase();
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
    await Promise.all([tokenStorage.clear(), syncStopped.then(cacheStorage.erase)]);
  };
}

export function signOut(): AppThunk {
  return async (dispatch, _getState, { http }) => {
    // The request reads the token synchronously. The session ends before the response, so another
    // request's 401 is not reported as an expiry. Offline, the token expires without revocation.
    const revocation = http.post('/auth/logout').catch(() => null);
    await Promise.all([dispatch(endSession({ isExpired: false })), revocation]);
  };
}

/** After account deletion: ends the session and also erases the user's outbox. */
export function eraseUserData(): AppThunk {
  return async (dispatch, getState, { outboxStorage }) => {
    const { session, outbox } = getState();
    await dispatch(endSession({ isExpired: false }));
    if (session.credentials) await outboxStorage.remove(session.credentials.userId, outbox);
  };
}
