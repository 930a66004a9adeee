import { useEffect } from 'react';

import { useAppStore } from '@/ledger/hooks';
import { selectUserId } from '@/ledger/session/session-slice';
import { useGateways } from '@/shared/gateways/gateways';

/** Stops pushes and reminders when the session ends. An unmount with a live session keeps both. */
export function useSignOutCleanup(): void {
  const store = useAppStore();
  const { push, reminders } = useGateways();
  useEffect(
    () => () => {
      if (selectUserId(store.getState()) !== null) return;
      Promise.all([push.unregister(), reminders.replaceAll([])]).catch((error: unknown) =>
        console.warn('Stopping notifications at sign-out failed', error),
      );
    },
    [store, push, reminders],
  );
}
