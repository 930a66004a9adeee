import type { ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';
import { type AxiosError, type AxiosInstance, isCancel } from 'axios';

import { toApiError } from '@/shared/api/api-error';
import { refetchActiveQueries } from '@/shared/api/base-api';

import { premiumPromptOpened, statusChanged } from '../status-slice';
import type { RootState, Services } from '../store';
import { endSession } from './session-actions';

const UNREACHABLE_STATUSES = [null, 502, 503, 504];

interface Store {
  dispatch: ThunkDispatch<RootState, Services, UnknownAction>;
  getState: () => RootState;
}

/** Adds the token to every request, and reacts to a 401, a plan limit and lost connectivity. */
export function installInterceptors(http: AxiosInstance, { dispatch, getState }: Store): void {
  function getAuthorization(): string | null {
    const { credentials } = getState().session;
    return credentials && `Bearer ${credentials.token}`;
  }

  function setOffline(isOffline: boolean): void {
    if (getState().status.isOffline === isOffline) return;
    dispatch(statusChanged({ isOffline }));
    if (!isOffline) dispatch(refetchActiveQueries());
  }

  function handleError(error: AxiosError): void {
    const { status, code, details } = toApiError(error);
    setOffline(UNREACHABLE_STATUSES.includes(status));
    if (code === 'plan_limit') dispatch(premiumPromptOpened(String(details.limit)));
    // A late response to an earlier session's request must not end the current one.
    const authorization = getAuthorization();
    if (status === 401 && authorization && error.config?.headers.Authorization === authorization) {
      void dispatch(endSession({ isExpired: true }));
    }
  }

  http.interceptors.request.use(
    (config) => {
      config.headers.Authorization = getAuthorization();
      return config;
    },
    undefined,
    { synchronous: true },
  );
  http.interceptors.response.use(
    (response) => {
      setOffline(false);
      return response;
    },
    (error: AxiosError) => {
      if (!isCancel(error)) handleError(error);
      throw error;
    },
  );
}
