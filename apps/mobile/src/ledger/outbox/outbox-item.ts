import type { ApiError } from '@/shared/api/api-error';
import type { TransactionCreate, TransactionUpdate } from '@/shared/api/generated';

import type { Transaction } from '../types';

export type NewEntry = Omit<TransactionCreate, 'id'>;

/** The changed fields only, so that edits of other fields on another phone survive. */
export type TransactionChanges = {
  [Field in keyof TransactionUpdate]: NonNullable<TransactionUpdate[Field]>;
};

export type OutboxOperation =
  | { type: 'create'; entry: NewEntry }
  | { type: 'update'; changes: TransactionChanges }
  | { type: 'delete' };

export interface OutboxItem {
  sequence: number;
  transactionId: string;
  createdAt: string;
  operation: OutboxOperation;
  /** An uploaded item stays until a download includes its result, so the row never reverts. */
  status: 'queued' | 'uploaded' | 'refused';
  refusal?: ApiError;
}

/** Applies `changes` to a row or to a new entry, as the server does. */
export function applyEdit<Row extends NewEntry | Transaction>(
  row: Row,
  { applyToPayee: _applyToPayee, ...fields }: TransactionChanges,
): Row {
  const editedRow = { ...row, ...fields };
  return editedRow.kind === 'transfer' ? editedRow : { ...editedRow, transferAccountId: null };
}

/** Empty unless `item` is an edit. */
export function getChanges({ operation }: OutboxItem): TransactionChanges {
  return operation.type === 'update' ? operation.changes : {};
}

export function isRefusedCreate(item: OutboxItem): boolean {
  return item.status === 'refused' && item.operation.type === 'create';
}
