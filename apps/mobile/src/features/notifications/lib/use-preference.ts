import { useState } from 'react';

import { useAppDispatch, useAppSelector } from '@/ledger/hooks';
import { syncLedger } from '@/ledger/sync/sync-ledger';
import {
  type NotificationPreferencesResponse as Preferences,
  useUpdateNotificationPreferencesMutation,
} from '@/shared/api/generated';
import { showErrorToast } from '@/shared/components/toast';

import { selectNotificationPreferences } from './selectors';

/** Shows a new value at once, and returns to the stored one if the server does not accept it. */
export function usePreference<Name extends keyof Preferences>(
  name: Name,
): [Preferences[Name], (value: Preferences[Name]) => Promise<void>] {
  const dispatch = useAppDispatch();
  const storedValue = useAppSelector((state) => selectNotificationPreferences(state)[name]);
  const [pendingChange, setPendingChange] = useState<{ value: Preferences[Name] } | null>(null);
  const [updatePreferences] = useUpdateNotificationPreferencesMutation();

  async function saveValue(value: Preferences[Name]): Promise<void> {
    const change = { value };
    setPendingChange(change);
    const { error } = await updatePreferences({ notificationPreferencesUpdate: { [name]: value } });
    if (error) showErrorToast(error);
    else await dispatch(syncLedger());
    setPendingChange((latestChange) => (latestChange === change ? null : latestChange));
  }

  return [pendingChange ? pendingChange.value : storedValue, saveValue];
}
