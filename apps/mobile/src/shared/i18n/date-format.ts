import { format, isToday, parseISO } from 'date-fns';
import { enUS } from 'date-fns/locale/en-US';
import { ja } from 'date-fns/locale/ja';

import { getLanguage } from './i18n';

const LOCALES = { ja, en: enUS };

const PATTERNS = {
  day: { ja: 'M月d日(E)', en: 'E, MMM d' },
  shortDay: { ja: 'M月d日', en: 'MMM d' },
  fullDay: { ja: 'y年M月d日(E)', en: 'E, MMM d, y' },
  date: { ja: 'y年M月d日', en: 'MMM d, y' },
  month: { ja: 'y年M月', en: 'MMMM y' },
  monthTitle: { ja: 'y年M月', en: 'MMM y' },
  shortMonth: { ja: 'M月', en: 'MMM' },
  weekday: { ja: 'E', en: 'E' },
  time: { ja: 'H:mm', en: 'h:mm a' },
  dayAndTime: { ja: 'M月d日 H:mm', en: 'MMM d, h:mm a' },
};

/** Formats a month, a calendar date or an ISO timestamp in the current language. */
export function formatDate(value: string, style: keyof typeof PATTERNS): string {
  const language = getLanguage();
  return format(parseISO(value), PATTERNS[style][language], { locale: LOCALES[language] });
}

/** The time for today's timestamps, and the day and time for others. */
export function formatTimestamp(timestamp: string): string {
  return formatDate(timestamp, isToday(parseISO(timestamp)) ? 'time' : 'dayAndTime');
}
