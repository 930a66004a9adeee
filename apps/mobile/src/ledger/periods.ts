import { weakMapMemoize } from '@reduxjs/toolkit';
import { getDaysInMonth, isWeekend } from 'date-fns';
import { isHoliday } from 'japanese-holidays';

import type { BusinessDayShift } from '@/shared/api/generated';
import { addDays, addMonths, getCalendarMonth, parseDate } from '@/shared/lib/dates';

/** A period that starts on this day or later lies mostly in the next month and takes its name. */
const FIRST_START_DAY_OF_NEXT_MONTH = 16;
const BANK_HOLIDAYS = ['12-31', '01-01', '01-02', '01-03'];

/** One ledger month, named `month` (yyyy-MM). Both dates are inclusive. */
export interface Period {
  month: string;
  startDate: string;
  endDate: string;
}

function isBusinessDay(date: string): boolean {
  const day = parseDate(date);
  return !isWeekend(day) && !BANK_HOLIDAYS.includes(date.slice(5)) && !isHoliday(day);
}

function getStartDate(month: string, startDay: number, shift: BusinessDayShift): string {
  const startMonth = startDay >= FIRST_START_DAY_OF_NEXT_MONTH ? addMonths(month, -1) : month;
  const day = Math.min(startDay, getDaysInMonth(parseDate(startMonth)));
  let date = `${startMonth}-${String(day).padStart(2, '0')}`;
  while (shift !== 'none' && !isBusinessDay(date)) {
    date = addDays(date, shift === 'next' ? 1 : -1);
  }
  return date;
}

export const getPeriod = weakMapMemoize(
  (month: string, startDay: number, shift: BusinessDayShift): Period => ({
    month,
    startDate: getStartDate(month, startDay, shift),
    endDate: addDays(getStartDate(addMonths(month, 1), startDay, shift), -1),
  }),
);

export function isInPeriod(date: string, { startDate, endDate }: Period): boolean {
  return date >= startDate && date <= endDate;
}

export function getPeriodContaining(
  date: string,
  startDay: number,
  shift: BusinessDayShift,
): Period {
  let period = getPeriod(getCalendarMonth(date), startDay, shift);
  while (!isInPeriod(date, period)) {
    period = getPeriod(addMonths(period.month, date < period.startDate ? -1 : 1), startDay, shift);
  }
  return period;
}
