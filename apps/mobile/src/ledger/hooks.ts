import type { AxiosInstance } from 'axios';
import { useDispatch, useSelector, useStore } from 'react-redux';

import type { AppStore, AppThunk, RootState } from './store';

export const useAppDispatch = useDispatch.withTypes<AppStore['dispatch']>();
export const useAppSelector = useSelector.withTypes<RootState>();
export const useAppStore = useStore.withTypes<AppStore>();

const getHttpClient: AppThunk<AxiosInstance> = (_dispatch, _getState, { http }) => http;

/** The authenticated client, for uploads and downloads that the generated hooks cannot express. */
export function useHttpClient(): AxiosInstance {
  return useAppDispatch()(getHttpClient);
}
