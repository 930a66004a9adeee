import * as Notifications from 'expo-notifications';

import type { Reminder, ReminderGateway } from '../reminders';
import { createChannel, REMINDER_KIND, subscribeToTaps } from './notification-center';

let lastReplacement: Promise<void> = Promise.resolve();

function scheduleReminder({ date, title, body }: Reminder): Promise<string> {
  return Notifications.scheduleNotificationAsync({
    content: { title, body, sound: true, data: { kind: REMINDER_KIND } },
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date,
      channelId: 'reminders',
    },
  });
}

async function replaceScheduled(reminders: readonly Reminder[]): Promise<void> {
  await Notifications.cancelAllScheduledNotificationsAsync();
  if (reminders.length === 0) return;
  await createChannel('reminders');
  await Promise.all(reminders.map(scheduleReminder));
}

export const nativeReminders: ReminderGateway = {
  replaceAll(reminders) {
    // Overlapping calls would both schedule after both had cancelled, doubling every reminder.
    const startReplacement = () => replaceScheduled(reminders);
    lastReplacement = lastReplacement.then(startReplacement, startReplacement);
    return lastReplacement;
  },
  onOpen: (handler) => subscribeToTaps('reminders', handler),
};
