import type { ConnectionResponse } from '@/shared/api/generated';
import { formatTimestamp } from '@/shared/i18n/date-format';
import { i18n } from '@/shared/i18n/i18n';

/** The line under an institution's name: what is happening, or when it last synced. */
export function getSyncSummary({ status, lastSyncAt, nextSyncAt }: ConnectionResponse): string {
  if (status === 'syncing') return i18n.t('accounts.fetching');
  if (status === 'maintenance' && nextSyncAt) {
    return i18n.t('accounts.resumesAt', { time: formatTimestamp(nextSyncAt) });
  }
  return lastSyncAt
    ? i18n.t('accounts.updatedAt', { time: formatTimestamp(lastSyncAt) })
    : i18n.t('accounts.neverUpdated');
}
