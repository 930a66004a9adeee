import { usePushHandlers, usePushRegistration } from '../lib/use-pushes';
import { useReminders } from '../lib/use-reminders';
import { useSignOutCleanup } from '../lib/use-sign-out-cleanup';

export function NotificationEffects() {
  usePushRegistration();
  usePushHandlers();
  useReminders();
  useSignOutCleanup();
  return null;
}
