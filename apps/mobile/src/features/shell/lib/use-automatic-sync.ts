import { addNetworkStateListener } from 'expo-network';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useAppDispatch, useAppSelector } from '@/ledger/hooks';
import { statusChanged } from '@/ledger/status-slice';
import type { RootState } from '@/ledger/store';
import { syncLedger } from '@/ledger/sync/sync-ledger';
import { useAppForeground } from '@/shared/lib/use-app-foreground';

const SYNC_INTERVALS_MS = { connectionSyncing: 1_500, retrying: 10_000, idle: 60_000 };

function selectSyncInterval({ cache, status }: RootState): number {
  if (status.isOffline || status.syncError) return SYNC_INTERVALS_MS.retrying;
  const isSyncing = cache.snapshot?.connections.some((item) => item.status === 'syncing');
  return isSyncing ? SYNC_INTERVALS_MS.connectionSyncing : SYNC_INTERVALS_MS.idle;
}

/** Syncs at launch, on return to the app, on reconnection and periodically while in front. */
export function useAutomaticSync(): void {
  const dispatch = useAppDispatch();
  const intervalMs = useAppSelector(selectSyncInterval);

  useAppForeground(() => void dispatch(syncLedger()));

  useEffect(() => {
    void dispatch(syncLedger());
    const subscription = addNetworkStateListener(({ isConnected }) => {
      if (isConnected) void dispatch(syncLedger());
      else dispatch(statusChanged({ isOffline: true }));
    });
    return () => subscription.remove();
  }, [dispatch]);

  useEffect(() => {
    const timer = setInterval(() => {
      if (AppState.currentState !== 'background') void dispatch(syncLedger());
    }, intervalMs);
    return () => clearInterval(timer);
  }, [dispatch, intervalMs]);
}
