import { differenceInCalendarDays } from 'date-fns';

import type { AssetSnapshot } from '@/shared/api/generated';
import { formatDate } from '@/shared/i18n/date-format';
import { i18n } from '@/shared/i18n/i18n';
import { parseDate } from '@/shared/lib/dates';
import { formatYen } from '@/shared/lib/money';

const MAX_DAYS_WITH_DAY_LABELS = 120;
const MAX_DAYS_WITHOUT_YEAR = 366;

/** Returns the labels at the start, the thirds and the end of the time axis. */
export function listTimeLabels(points: readonly AssetSnapshot[]): string[] {
  const dates = [0, 1, 2, 3].map(
    (third) => points[Math.round(((points.length - 1) * third) / 3)]?.date ?? '',
  );
  const spanDays = differenceInCalendarDays(parseDate(dates[3] ?? ''), parseDate(dates[0] ?? ''));
  const monthStyle = spanDays > MAX_DAYS_WITHOUT_YEAR ? 'monthTitle' : 'shortMonth';
  const style = spanDays > MAX_DAYS_WITH_DAY_LABELS ? monthStyle : 'shortDay';
  return [...dates.slice(0, -1).map((date) => formatDate(date, style)), i18n.t('common.today')];
}

export function summarizeTotalAssets(points: readonly AssetSnapshot[]): string {
  const [first] = points;
  return i18n.t('analysis.totalAssetsSummary', {
    startDate: first && formatDate(first.date, 'date'),
    startAmount: formatYen(first?.totalJpy ?? 0),
    endAmount: formatYen(points.at(-1)?.totalJpy ?? 0),
  });
}
