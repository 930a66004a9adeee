import { useEffect, useEffectEvent, useRef } from 'react';

import { cacheResponse } from './cache/cache-actions';
import { useAppDispatch, useAppSelector } from './hooks';

interface Query<Data> {
  currentData?: Data;
  error?: unknown;
  isUninitialized: boolean;
  refetch: () => unknown;
}

interface CachedQuery<Data> {
  data: Data | undefined;
  /** Set only while there is no data to show instead. */
  error: unknown;
  refetch: () => unknown;
}

/**
 * Keeps the last response of a generated query hook on disk under `name`, for offline use.
 * `name` must differ for each set of arguments.
 */
export function useCachedQuery<Data>(
  name: string,
  query: Query<Data>,
  { refetchesOnLedgerChange = false } = {},
): CachedQuery<Data> {
  const dispatch = useAppDispatch();
  const { currentData, error, refetch } = query;
  const cachedData = useAppSelector((state) => state.cache.responses[name] as Data | undefined);
  useEffect(() => {
    if (currentData !== undefined) void dispatch(cacheResponse(name, currentData));
  }, [cachedData, currentData, dispatch, name]);

  const cursor = useAppSelector((state) => (refetchesOnLedgerChange ? state.cache.cursor : null));
  const fetchedCursor = useRef(cursor);
  const refetchQuery = useEffectEvent(() => query.isUninitialized || refetch());
  useEffect(() => {
    if (fetchedCursor.current === cursor) return;
    fetchedCursor.current = cursor;
    refetchQuery();
  }, [cursor]);

  const data = currentData ?? cachedData;
  return { data, error: data === undefined ? error : undefined, refetch };
}
