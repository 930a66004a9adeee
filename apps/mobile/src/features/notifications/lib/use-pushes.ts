import { useEffect } from 'react';

import { useAppDispatch, useAppSelector } from '@/ledger/hooks';
import { selectIsOffline } from '@/ledger/status-slice';
import { syncLedger } from '@/ledger/sync/sync-ledger';
import { useGateways } from '@/shared/gateways/gateways';
import type { PushData, PushGateway } from '@/shared/gateways/push';
import { useAppForeground } from '@/shared/lib/use-app-foreground';

import { openNotification } from './open-notification';
import { selectNotificationPreferences } from './selectors';

async function registerIfPermitted(push: PushGateway, token: string | undefined): Promise<void> {
  try {
    if (token && (await push.permissionState()) === 'granted') await push.register(token);
  } catch (error) {
    console.warn('Push registration failed and will be retried', error);
  }
}

/** Registers again on every return to the app, since the device's token can change. */
export function usePushRegistration(): void {
  const { push } = useGateways();
  const token = useAppSelector((state) => state.session.credentials?.token);
  const isOffline = useAppSelector(selectIsOffline);
  // Enabling either preference requests the permission, so both are effect dependencies.
  const isPushOn = useAppSelector((state) => selectNotificationPreferences(state).pushNewTx);
  const isReminderOn = useAppSelector(
    (state) => selectNotificationPreferences(state).reminderTime !== null,
  );

  useEffect(() => {
    if (!isOffline) void registerIfPermitted(push, token);
  }, [push, token, isOffline, isPushOn, isReminderOn]);
  useAppForeground(() => void registerIfPermitted(push, token));
}

export function usePushHandlers(): void {
  const { push } = useGateways();
  const dispatch = useAppDispatch();

  useEffect(() => push.onReceive(() => void dispatch(syncLedger())), [push, dispatch]);
  useEffect(() => {
    async function openPush(data: PushData): Promise<void> {
      const sync = dispatch(syncLedger());
      // The push arrives before the transaction that it announces is in the cache.
      if (typeof data.transactionId === 'string') await sync;
      dispatch(openNotification(data));
    }
    return push.onOpen((data) => void openPush(data));
  }, [push, dispatch]);
}
