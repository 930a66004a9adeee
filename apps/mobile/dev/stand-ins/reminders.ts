import type { ReminderGateway } from '@/shared/gateways/reminders';

import { createEmitter, showBanner } from './browser-notifications';

/** `setTimeout` fires at once for a longer delay, which is about 25 days. */
const MAX_TIMEOUT_MS = 2 ** 31 - 1;

const taps = createEmitter();
let schedule: { date: Date; timer: ReturnType<typeof setTimeout> }[] = [];

export const browserReminders: ReminderGateway = {
  async replaceAll(reminders) {
    const now = Date.now();
    // A phone has already delivered a reminder that is due, even if JavaScript was suspended.
    schedule.filter(({ date }) => date.getTime() > now).forEach(({ timer }) => clearTimeout(timer));
    schedule = reminders
      .filter(({ date }) => date.getTime() - now <= MAX_TIMEOUT_MS)
      .map(({ date, ...text }) => ({
        date,
        timer: setTimeout(() => showBanner({ ...text, data: {} }, taps.emit), date.getTime() - now),
      }));
  },
  onOpen: taps.subscribe,
};
