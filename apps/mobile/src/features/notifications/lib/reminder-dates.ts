import { addDays, parse } from 'date-fns';

/** iOS keeps at most 64 pending notifications. */
const SCHEDULED_DAY_COUNT = 60;

/**
 * Returns the coming occurrences of the local `time` (`HH:mm`). Each day gets its own date because
 * a repeating trigger cannot skip a day on which the user has already made an entry.
 */
export function listReminderDates(options: {
  time: string;
  now: Date;
  hasEnteredToday: boolean;
}): Date[] {
  const { time, now, hasEnteredToday } = options;
  const todayOccurrence = parse(time, 'HH:mm', now);
  const firstOffset = hasEnteredToday || todayOccurrence <= now ? 1 : 0;
  return Array.from({ length: SCHEDULED_DAY_COUNT }, (_item, index) =>
    addDays(todayOccurrence, firstOffset + index),
  );
}
