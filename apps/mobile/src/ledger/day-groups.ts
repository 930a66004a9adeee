import { sumTotals } from './totals';
import type { Transaction } from './types';

export type ListItem =
  | { type: 'day'; date: string; netJpy: number }
  | { type: 'row'; row: Transaction; isLast: boolean };

/** Keeps the order of `rows`. */
export function partitionRowsByDate(rows: readonly Transaction[]): Map<string, Transaction[]> {
  const rowsByDate = new Map<string, Transaction[]>();
  for (const row of rows) {
    const dayRows = rowsByDate.get(row.date);
    if (dayRows) dayRows.push(row);
    else rowsByDate.set(row.date, [row]);
  }
  return rowsByDate;
}

/** Flattens `rows` into list items: each day's heading, then its rows. */
export function groupRowsByDay(rows: readonly Transaction[]): ListItem[] {
  const items: ListItem[] = [];
  for (const [date, dayRows] of partitionRowsByDate(rows)) {
    items.push({ type: 'day', date, netJpy: sumTotals(dayRows).netJpy });
    const lastRow = dayRows.at(-1);
    for (const row of dayRows) items.push({ type: 'row', row, isLast: row === lastRow });
  }
  return items;
}
