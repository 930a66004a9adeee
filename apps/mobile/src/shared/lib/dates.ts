import { addDays as addDaysToDate, format, parseISO } from 'date-fns';

// A calendar date is a `yyyy-MM-dd` string and a month a `yyyy-MM` string. Both sort as text.

/** Returns local midnight of `date`; `new Date(date)` would pass through UTC. */
export function parseDate(date: string): Date {
  return parseISO(date);
}

export function toDateString(date: Date): string {
  return format(date, 'yyyy-MM-dd');
}

export function getCalendarMonth(date: string): string {
  return date.slice(0, 7);
}

export function isSameYear(date: string, otherDate: string): boolean {
  return date.slice(0, 4) === otherDate.slice(0, 4);
}

export function addDays(date: string, dayCount: number): string {
  return toDateString(addDaysToDate(parseDate(date), dayCount));
}

export function addMonths(month: string, monthCount: number): string {
  const index = Number(month.slice(0, 4)) * 12 + Number(month.slice(5, 7)) - 1 + monthCount;
  return `${Math.floor(index / 12)}-${String((index % 12) + 1).padStart(2, '0')}`;
}
