import { isAxiosError } from 'axios';

/** `status` is null when no response arrived. */
export interface ApiError {
  status: number | null;
  code: string;
  details: Record<string, string | number>;
}

function isApiError(error: unknown): error is ApiError {
  return typeof error === 'object' && error !== null && 'code' in error && 'details' in error;
}

export function toApiError(error: unknown): ApiError {
  if (!isAxiosError<Partial<ApiError> | undefined>(error)) {
    return isApiError(error) ? error : { status: null, code: 'unknown', details: {} };
  }
  if (!error.response) {
    return { status: null, code: 'offline', details: {} };
  }
  const { status, data } = error.response;
  return { status, code: data?.code ?? 'unknown', details: data?.details ?? {} };
}
