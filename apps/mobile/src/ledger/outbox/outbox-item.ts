import type { ApiError } from '@/shared/api/api-error';
import type { TransactionCreate, TransactionUpdate } from '@/shared/api/generated';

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
  /** An uploaded item stays until a sync has brought its result, so the row never flickers. */
  status: 'queued' | 'uploaded' | 'refused';
  refusal?: ApiError;
}

export function isRefusedCreate(item: OutboxItem): boolean {
  return item.status === 'refused' && item.operation.type === 'create';
}
