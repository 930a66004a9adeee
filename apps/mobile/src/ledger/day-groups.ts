import { sumTotals } from './totals';
import type { Transaction } from './types';

/** The rows per page of a list, which bounds the cost of rendering any number of results. */
export const LIST_PAGE_SIZE = 200;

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

/** Each day's heading, then its rows. Stops at the first day boundary past `minRowCount`. */
export function groupRowsByDay(rows: readonly Transaction[], minRowCount: number): ListItem[] {
  let endIndex = minRowCount;
  while (endIndex < rows.length && rows[endIndex]?.date === rows[minRowCount - 1]?.date) endIndex++;

  const items: ListItem[] = [];
  for (const [date, dayRows] of partitionRowsByDate(rows.slice(0, endIndex))) {
    items.push({ type: 'day', date, netJpy: sumTotals(dayRows).netJpy });
    const lastRow = dayRows.at(-1);
    for (const row of dayRows) items.push({ type: 'row', row, isLast: row === lastRow });
  }
  return items;
}
