import type { ApiError } from '@/shared/api/api-error';
import type {
  AccountResponse,
  CategoryResponse,
  TransactionResponse,
} from '@/shared/api/generated';

export type Account = AccountResponse;
export type Category = CategoryResponse;

/** A stored transaction with the outbox's changes applied. */
export interface Transaction extends TransactionResponse {
  /** A change to this row has not reached the server yet. */
  isPending?: boolean;
  /** Why the server refused a change to this row. */
  refusal?: ApiError;
  /** The server refused the entry itself, so it counts in no total or balance. */
  isRejected?: boolean;
}

/** Transactions by calendar month, each list newest first. */
export type MonthPartitions = Readonly<Record<string, readonly Transaction[]>>;

/** The part of AsyncStorage that the ledger uses. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: string[]): Promise<readonly (readonly [string, string | null])[]>;
  multiSet(entries: [string, string][]): Promise<void>;
  multiRemove(keys: string[]): Promise<void>;
}
