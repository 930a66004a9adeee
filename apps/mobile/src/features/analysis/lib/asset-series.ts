import { differenceInCalendarDays, subMonths } from 'date-fns';

import type { Account } from '@/ledger/types';
import type { AccountType, AssetSnapshot } from '@/shared/api/generated';
import { addDays, parseDate, toDateString } from '@/shared/lib/dates';

const MAX_POINT_COUNT = 93;
const MIN_SPAN_DAYS = 6;
const ASSET_TYPES: AccountType[] = ['deposit', 'securities', 'cash', 'emoney', 'points', 'card'];

/** A number of months up to today, or the whole history. */
export type AssetRange = 1 | 3 | 6 | 12 | 'all';

/** In date order, and never empty. */
export type AssetHistory = readonly [AssetSnapshot, ...AssetSnapshot[]];

/** Ends `snapshots` with the balances on this phone, which include pending entries. */
export function createAssetHistory(
  snapshots: readonly AssetSnapshot[],
  accounts: readonly Account[],
  today: string,
): AssetHistory {
  const byType: Record<string, number> = {};
  let totalJpy = 0;
  for (const { type, balanceJpy } of accounts) {
    byType[type] = (byType[type] ?? 0) + balanceJpy;
    totalJpy += balanceJpy;
  }
  const current = { date: today, totalJpy, byType };
  const [first, ...others] = snapshots.filter(({ date }) => date < today);
  return first ? [first, ...others, current] : [current];
}

/** Returns the balances at the end of `date`. Earlier dates than the first take the first's. */
export function getSnapshotOn(history: AssetHistory, date: string): AssetSnapshot {
  const snapshot = history.findLast((candidate) => candidate.date <= date) ?? history[0];
  return { ...snapshot, date };
}

/** Returns two or more evenly spaced snapshots, from the start of `range` to the last one. */
export function sampleHistory(history: AssetHistory, range: AssetRange): AssetSnapshot[] {
  const endDate = parseDate((history.at(-1) ?? history[0]).date);
  const historyDays = differenceInCalendarDays(endDate, parseDate(history[0].date));
  const rangeDays =
    range === 'all' ? historyDays : differenceInCalendarDays(endDate, subMonths(endDate, range));
  const spanDays = Math.max(Math.min(historyDays, rangeDays), MIN_SPAN_DAYS);
  const stepCount = Math.min(spanDays, MAX_POINT_COUNT - 1);
  return Array.from({ length: stepCount + 1 }, (_, index) => {
    const daysAgo = Math.round(spanDays * (1 - index / stepCount));
    return getSnapshotOn(history, addDays(toDateString(endDate), -daysAgo));
  });
}

/** Returns the values of each account type that is not ¥0 throughout `points`. */
export function listTypeSeries(points: readonly AssetSnapshot[]) {
  return ASSET_TYPES.map((type) => ({
    type,
    values: points.map(({ byType }) => byType?.[type] ?? 0),
  })).filter(({ values }) => values.some((value) => value !== 0));
}
