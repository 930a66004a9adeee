import { useEffect } from 'react';

import { useAppDispatch, useAppSelector } from '@/ledger/hooks';
import { selectIsOffline } from '@/ledger/status-slice';
import { syncLedger } from '@/ledger/sync/sync-ledger';
import { useMarkNotificationsReadMutation } from '@/shared/api/generated';

import { selectNotifications } from './selectors';

/** Marks the inbox as read while the caller is mounted. Offline, it waits for the connection. */
export function useMarkRead(): void {
  const dispatch = useAppDispatch();
  const isOffline = useAppSelector(selectIsOffline);
  const newestId = useAppSelector(
    (state) => selectNotifications(state).find(({ readAt }) => readAt === null)?.id,
  );
  const [markRead] = useMarkNotificationsReadMutation();

  useEffect(() => {
    if (!newestId || isOffline) return;
    void markRead({ markReadRequest: { newestId } }).then(() => dispatch(syncLedger()));
  }, [newestId, isOffline, markRead, dispatch]);
}
