import { addNetworkStateListener } from 'expo-network';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useAppSelector, useAppStore } from '@/ledger/hooks';
import { selectIsOffline, statusChanged } from '@/ledger/status-slice';
import type { RootState } from '@/ledger/store';
import { syncLedger } from '@/ledger/sync/sync-ledger';
import { useAppForeground } from '@/shared/lib/use-app-foreground';

const SYNC_INTERVALS_MS = { connectionSyncing: 1_500, retrying: 10_000, idle: 60_000 };

function selectSyncInterval({ cache, status }: RootState): number {
  if (status.isOffline || status.syncError) return SYNC_INTERVALS_MS.retrying;
  const isSyncing = cache.snapshot?.connections.some((item) => item.status === 'syncing');
  return isSyncing ? SYNC_INTERVALS_MS.connectionSyncing : SYNC_INTERVALS_MS.idle;
}

/** Syncs at launch, on return to the app, on reconnection and periodically in the foreground. */
export function useAutomaticSync(): void {
  const { dispatch, getState } = useAppStore();
  const intervalMs = useAppSelector(selectSyncInterval);

  useAppForeground(() => void dispatch(syncLedger()));

  useEffect(() => {
    void dispatch(syncLedger());
    const subscription = addNetworkStateListener(({ isConnected }) => {
      if (!isConnected) dispatch(statusChanged({ isOffline: true }));
      // Android repeats the event whenever the signal strength changes, also in the background.
      else if (selectIsOffline(getState())) void dispatch(syncLedger());
    });
    return () => subscription.remove();
  }, [dispatch, getState]);

  useEffect(() => {
    const timer = setInterval(() => {
      if (AppState.currentState !== 'background') void dispatch(syncLedger());
    }, intervalMs);
    return () => clearInterval(timer);
  }, [dispatch, intervalMs]);
}
