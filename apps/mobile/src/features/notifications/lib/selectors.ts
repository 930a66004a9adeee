import { weakMapMemoize } from '@reduxjs/toolkit';

import { selectSnapshot } from '@/ledger/selectors/snapshot';
import { selectMonths } from '@/ledger/selectors/transactions';
import { selectToday } from '@/ledger/status-slice';
import type { RootState } from '@/ledger/store';
import type { Transaction } from '@/ledger/types';
import { parseDate } from '@/shared/lib/dates';

export const selectNotifications = (state: RootState) => selectSnapshot(state).notifications;

export const selectNotificationPreferences = (state: RootState) =>
  selectSnapshot(state).notificationPreferences;

export function selectUnreadCount(state: RootState): number {
  return selectNotifications(state).filter(({ readAt }) => readAt === null).length;
}

function isManualEntry({ source }: Transaction): boolean {
  return source === 'manual' || source === 'receipt';
}

/** Memoized per month, so that saving an entry rereads only that entry's month. */
const hasEntryCreatedSince = weakMapMemoize((rows: readonly Transaction[], date: string) => {
  // Timestamps are ISO strings in UTC, which compare as text.
  const dayStart = parseDate(date).toISOString();
  return rows.some((row) => isManualEntry(row) && row.createdAt >= dayStart);
});

/** Whether a manual or receipt entry has a `createdAt` of today, regardless of its `date`. */
export function selectHasEnteredToday(state: RootState): boolean {
  const today = selectToday(state);
  return Object.values(selectMonths(state)).some((rows) => hasEntryCreatedSince(rows, today));
}
