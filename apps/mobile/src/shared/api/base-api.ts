import { type BaseQueryFn, createApi } from '@reduxjs/toolkit/query/react';
import type { AxiosInstance } from 'axios';

import { type ApiError, toApiError } from './api-error';

interface RequestOptions {
  url: string;
  method?: string;
  body?: unknown;
  params?: Record<string, unknown>;
}

const sendRequest: BaseQueryFn<RequestOptions, unknown, ApiError> = async (
  { body, ...options },
  { extra, signal },
) => {
  const { http } = extra as { http: AxiosInstance };
  try {
    return { data: (await http.request({ ...options, data: body, signal })).data };
  } catch (error) {
    return { error: toApiError(error) };
  }
};

/** `generated.ts` adds an endpoint and a hook for each operation in the server's OpenAPI file. */
export const baseApi = createApi({
  baseQuery: sendRequest,
  refetchOnMountOrArgChange: true,
  refetchOnReconnect: true,
  endpoints: () => ({}),
});

/** With `refetchOnReconnect`, this action refetches every query that a screen is showing. */
export const refetchActiveQueries = baseApi.internalActions.onOnline;
