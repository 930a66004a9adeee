import { useEffect, useRef } from 'react';

import { useAppDispatch, useAppSelector } from '@/ledger/hooks';
import { syncLedger } from '@/ledger/sync/sync-ledger';
import { useGetImportQuery } from '@/shared/api/generated';
import { playSuccessHaptic } from '@/shared/lib/haptics';

import { selectCachedImport } from './use-import-history';

const POLLING_INTERVAL_MS = 700;

/** Polls an import while it is running, and syncs its rows once it has completed. */
export function useImport(importId: string) {
  const dispatch = useAppDispatch();
  const { currentData, error, refetch } = useGetImportQuery({ importId });
  const status = currentData?.status;
  useGetImportQuery(
    { importId },
    { skip: status !== 'running', pollingInterval: POLLING_INTERVAL_MS },
  );

  const previousStatus = useRef(status);
  useEffect(() => {
    if (status === 'completed') {
      void dispatch(syncLedger());
      if (previousStatus.current === 'running') playSuccessHaptic();
    }
    previousStatus.current = status;
  }, [dispatch, status]);

  const cachedImport = useAppSelector((state) => selectCachedImport(state, importId));
  return { record: currentData ?? cachedImport, error, refetch };
}
