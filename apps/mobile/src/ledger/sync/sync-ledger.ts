import { toApiError } from '@/shared/api/api-error';
import type { TokenResponse } from '@/shared/api/generated';

import { loadRemainingCache } from '../cache/cache-actions';
import { removeItems } from '../outbox/outbox-persistence';
import { sessionStarted } from '../session/session-slice';
import { isTokenRenewalDue } from '../session/token';
import { statusChanged } from '../status-slice';
import type { AppThunk } from '../store';
import { downloadChanges } from './download-changes';
import { uploadOutbox } from './upload-outbox';

function renewToken(signal: AbortSignal): AppThunk {
  return async (dispatch, getState, { http, tokenStorage }) => {
    const { credentials } = getState().session;
    if (!credentials || !isTokenRenewalDue(credentials.token)) return;
    const { data } = await http.post<TokenResponse>('/auth/renew', undefined, { signal });
    // Sign-out can abort the sync after the response has arrived.
    if (signal.aborted) return;
    dispatch(sessionStarted({ ...credentials, token: data.token }));
    await tokenStorage.save(data.token);
  };
}

function runSync(signal: AbortSignal): AppThunk {
  return async (dispatch, getState) => {
    if (!getState().session.credentials) return;
    try {
      // A changed row can have moved from any month, so every month must be in memory first.
      await dispatch(loadRemainingCache());
      await dispatch(uploadOutbox(signal));
      await dispatch(downloadChanges(signal));
      await dispatch(removeItems(getState().outbox.filter((item) => item.status === 'uploaded')));
      await dispatch(renewToken(signal));
      dispatch(statusChanged({ syncError: null, syncProgress: null }));
    } catch (error) {
      if (signal.aborted) return;
      dispatch(statusChanged({ syncError: toApiError(error), syncProgress: null }));
    }
  };
}

/** Uploads the outbox and downloads changes. Never rejects: a failure sets `syncError`. */
export function syncLedger(): AppThunk {
  return (dispatch, _getState, { syncTask }) =>
    syncTask.request((signal) => dispatch(runSync(signal)));
}
