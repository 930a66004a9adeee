import { createHandlerSet } from './push';

export function createFakeReminders() {
  const taps = createHandlerSet();
  const reminders = {
    scheduled: [],
    replaceAll: async (newReminders) => void (reminders.scheduled = newReminders),
    onOpen: taps.subscribe,
    tapReminder: taps.emit,
  };
  return reminders;
}
