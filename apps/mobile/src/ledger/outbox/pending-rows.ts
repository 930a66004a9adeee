import { findRow } from '../cache/partitions';
import type { MonthPartitions, Transaction } from '../types';
import { applyEdit, type NewEntry, type OutboxItem } from './outbox-item';

/** A row as the cache holds it and as the outbox will leave it. Undefined means "no row". */
export interface PendingChange {
  storedRow: Transaction | undefined;
  row: Transaction | undefined;
}

function buildRow({ transactionId, createdAt }: OutboxItem, entry: NewEntry): Transaction {
  return {
    id: transactionId,
    createdAt,
    payee: '',
    payeeKey: '',
    merchantName: null,
    memo: '',
    source: 'manual',
    excluded: false,
    transferAccountId: null,
    transferPeerId: null,
    mergeCandidateId: null,
    ...entry,
  };
}

function applyItem(row: Transaction | undefined, item: OutboxItem): Transaction | undefined {
  const { operation, status, refusal } = item;
  if (operation.type === 'create') {
    // The row is cached already if the upload succeeded and only its response was lost.
    const newRow = row ?? buildRow(item, operation.entry);
    if (status === 'refused') return { ...newRow, refusal, isRejected: true };
    return { ...newRow, isPending: status === 'queued' };
  }
  if (!row) return undefined;
  if (status === 'refused') return { ...row, refusal };
  if (operation.type === 'delete') return undefined;
  const merchantName = operation.changes.payee === undefined ? row.merchantName : null;
  return { ...applyEdit(row, operation.changes), merchantName, isPending: status === 'queued' };
}

export function listPendingChanges(
  partitions: MonthPartitions,
  items: readonly OutboxItem[],
): ReadonlyMap<string, PendingChange> {
  const changes = new Map<string, PendingChange>();
  for (const item of items) {
    const earlierChange = changes.get(item.transactionId);
    const storedRow = earlierChange?.storedRow ?? findRow(partitions, item.transactionId);
    const row = applyItem(earlierChange ? earlierChange.row : storedRow, item);
    changes.set(item.transactionId, { storedRow, row });
  }
  return changes;
}
