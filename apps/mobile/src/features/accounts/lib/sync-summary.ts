import { differenceInHours, differenceInMinutes, isSameYear, parseISO } from 'date-fns';

import type { AccountType, ConnectionResponse } from '@/shared/api/generated';
import { formatDate, formatTimestamp } from '@/shared/i18n/date-format';
import { i18n } from '@/shared/i18n/i18n';

function formatLastSync(lastSyncAt: string, now: Date): string {
  const syncedAt = parseISO(lastSyncAt);
  const minuteCount = differenceInMinutes(now, syncedAt);
  const hourCount = differenceInHours(now, syncedAt);
  if (minuteCount < 1) return i18n.t('accounts.updated.justNow');
  if (hourCount < 1) return i18n.t('accounts.updated.minutesAgo', { count: minuteCount });
  if (hourCount < 24) return i18n.t('accounts.updated.hoursAgo', { count: hourCount });
  const date = formatDate(lastSyncAt, isSameYear(now, syncedAt) ? 'shortDay' : 'date');
  return i18n.t('accounts.updated.onDate', { date });
}

/** What the connection is doing, or how long before `now` it last synced. */
export function getSyncSummary(connection: ConnectionResponse, now: Date): string {
  const { status, lastSyncAt, nextSyncAt } = connection;
  if (status === 'syncing') return i18n.t('accounts.fetching');
  if (status === 'maintenance' && nextSyncAt) {
    return i18n.t('accounts.resumesAt', { time: formatTimestamp(nextSyncAt) });
  }
  return lastSyncAt ? formatLastSync(lastSyncAt, now) : i18n.t('accounts.neverUpdated');
}

/** How an account without a connection is kept current. Only cash has no statement to import. */
export function getUnlinkedSummary(type: AccountType): string {
  return i18n.t(type === 'cash' ? 'accounts.manual' : 'accounts.updatedManually');
}
