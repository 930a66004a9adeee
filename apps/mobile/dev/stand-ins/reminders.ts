import type { ReminderGateway } from '@/shared/gateways/reminders';

import { createEmitter, showBanner } from './browser-notifications';

/** `setTimeout` fires at once for a longer delay, which is about 25 days. */
const MAX_TIMEOUT_MS = 2 ** 31 - 1;

const taps = createEmitter();
let timers: ReturnType<typeof setTimeout>[] = [];

export const browserReminders: ReminderGateway = {
  async replaceAll(reminders) {
    timers.forEach(clearTimeout);
    timers = reminders
      .map(({ date, ...text }) => ({ text, delayMs: date.getTime() - Date.now() }))
      .filter(({ delayMs }) => delayMs <= MAX_TIMEOUT_MS)
      .map(({ text, delayMs }) =>
        setTimeout(() => showBanner({ ...text, data: {} }, taps.emit), delayMs),
      );
  },
  onOpen: taps.subscribe,
};
