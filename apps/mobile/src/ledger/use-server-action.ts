import { useRef, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { toApiError } from '@/shared/api/api-error';
import { getErrorMessage } from '@/shared/api/error-message';
import { showErrorToast } from '@/shared/components/toast';
import { playWarningHaptic } from '@/shared/lib/haptics';

import { useAppDispatch } from './hooks';
import { syncLedger } from './sync/sync-ledger';

interface ServerAction {
  /** Resolves to null if `request` failed or another call is still running. */
  run<Value>(request: () => Promise<Value>): Promise<{ value: Value } | null>;
  isPending: boolean;
  errorMessage: string | null;
}

/**
 * Runs a write on the server and then syncs, so every list shows the change when `run` resolves.
 * A failure sets `errorMessage` or shows a toast; a plan limit opens the premium prompt instead.
 */
export function useServerAction({ showsErrorToast = false } = {}): ServerAction {
  const dispatch = useAppDispatch();
  const isRunning = useRef(false);
  const [isPending, setIsPending] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  function reportError(error: unknown): void {
    if (toApiError(error).code === 'plan_limit') return;
    if (showsErrorToast) return showErrorToast(error);
    playWarningHaptic();
    const message = getErrorMessage(error);
    // A phone's screen reader does not announce the `alert` role by itself.
    AccessibilityInfo.announceForAccessibility(message);
    setErrorMessage(message);
  }

  async function run<Value>(request: () => Promise<Value>): Promise<{ value: Value } | null> {
    if (isRunning.current) return null;
    isRunning.current = true;
    setIsPending(true);
    setErrorMessage(null);
    try {
      const value = await request();
      await dispatch(syncLedger());
      return { value };
    } catch (error) {
      reportError(error);
      return null;
    } finally {
      isRunning.current = false;
      setIsPending(false);
    }
  }

  return { run, isPending, errorMessage };
}
