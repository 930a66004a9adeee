import { router } from 'expo-router';
import { useCallback, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppSelector } from '@/ledger/hooks';
import { useGateways } from '@/shared/gateways/gateways';
import { useAppForeground } from '@/shared/lib/use-app-foreground';

import { listReminderDates } from './reminder-dates';
import { selectHasEnteredToday, selectNotificationPreferences } from './selectors';

export function useReminders(): void {
  const { t } = useTranslation();
  const { reminders } = useGateways();
  const time = useAppSelector((state) => selectNotificationPreferences(state).reminderTime);
  const hasEnteredToday = useAppSelector((state) => time !== null && selectHasEnteredToday(state));
  const title = t('notifications.reminder.title');
  const body = t('notifications.reminder.body');

  const scheduleReminders = useCallback(() => {
    const dates = time ? listReminderDates({ time, now: new Date(), hasEnteredToday }) : [];
    reminders
      .replaceAll(dates.map((date) => ({ date, title, body })))
      .catch((error: unknown) => console.warn('Scheduling the reminders failed', error));
  }, [reminders, time, hasEnteredToday, title, body]);

  useEffect(scheduleReminders, [scheduleReminders]);
  // Extends the schedule, and applies a new time zone or a permission granted meanwhile.
  useAppForeground(scheduleReminders);
  useEffect(() => reminders.onOpen(() => router.navigate('/quick-add')), [reminders]);
}
