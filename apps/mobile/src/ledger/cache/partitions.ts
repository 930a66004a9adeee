import { weakMapMemoize } from '@reduxjs/toolkit';

import { getCalendarMonth } from '@/shared/lib/dates';

import type { MonthPartitions, Transaction } from '../types';

function compareNewestFirst(left: Transaction, right: Transaction): number {
  if (left.date !== right.date) return left.date < right.date ? 1 : -1;
  if (left.createdAt !== right.createdAt) return left.createdAt < right.createdAt ? 1 : -1;
  return left.id < right.id ? 1 : -1;
}

/** Memoized for the lifetime of `rows`. */
export const getRowsById = weakMapMemoize(
  (rows: readonly Transaction[]) => new Map(rows.map((row) => [row.id, row])),
);

export const listMonthsNewestFirst = weakMapMemoize((partitions: MonthPartitions) =>
  Object.keys(partitions).sort().reverse(),
);

export function findRow(partitions: MonthPartitions, id: string): Transaction | undefined {
  for (const month of listMonthsNewestFirst(partitions)) {
    const row = getRowsById(partitions[month] ?? []).get(id);
    if (row) return row;
  }
  return undefined;
}

/** Iterates the smaller of `rows` and `ids`, whose sizes can differ widely. */
function containsAny(rows: readonly Transaction[], ids: ReadonlySet<string>): boolean {
  if (rows.length < ids.size) return rows.some((row) => ids.has(row.id));
  const rowsById = getRowsById(rows);
  for (const id of ids) {
    if (rowsById.has(id)) return true;
  }
  return false;
}

/** Returns new partitions in which every untouched month and row keeps its identity. */
export function applyChanges(
  partitions: MonthPartitions,
  changedRows: readonly Transaction[],
  deletedIds: readonly string[],
): MonthPartitions {
  const replacedIds = new Set([...deletedIds, ...changedRows.map((row) => row.id)]);
  if (replacedIds.size === 0) return partitions;

  const changedMonths = new Map<string, Transaction[]>();
  for (const [month, rows] of Object.entries(partitions)) {
    if (containsAny(rows, replacedIds)) {
      changedMonths.set(
        month,
        rows.filter((row) => !replacedIds.has(row.id)),
      );
    }
  }
  for (const row of changedRows) {
    const month = getCalendarMonth(row.date);
    const rows = changedMonths.get(month) ?? [...(partitions[month] ?? [])];
    rows.push(row);
    changedMonths.set(month, rows);
  }

  const result = { ...partitions };
  for (const [month, rows] of changedMonths) {
    result[month] = rows.sort(compareNewestFirst);
    if (rows.length === 0) delete result[month];
  }
  return result;
}
