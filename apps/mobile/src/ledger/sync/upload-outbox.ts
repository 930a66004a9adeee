import type { AxiosInstance } from 'axios';

import { type ApiError, toApiError } from '@/shared/api/api-error';
import type { TransactionCreate } from '@/shared/api/generated';

import { getChanges, isRefusedCreate, type OutboxItem } from '../outbox/outbox-item';
import { removeItems, saveUploadResult } from '../outbox/outbox-persistence';
import type { AppThunk } from '../store';

/** 4xx statuses that the item's content does not cause. */
const RETRYABLE_CLIENT_STATUSES = [401, 408, 429];

function sendItem(http: AxiosInstance, item: OutboxItem, signal: AbortSignal): Promise<unknown> {
  const { transactionId, operation } = item;
  switch (operation.type) {
    case 'create': {
      const body: TransactionCreate = { ...operation.entry, id: transactionId };
      return http.post('/transactions', body, { signal });
    }
    case 'update':
      return http.patch(`/transactions/${transactionId}`, operation.changes, { signal });
    case 'delete':
      return http.delete(`/transactions/${transactionId}`, { signal });
  }
}

function isRefusal({ status }: ApiError): boolean {
  return status !== null && status < 500 && !RETRYABLE_CLIENT_STATUSES.includes(status);
}

/** Returns `item` with its new status. Throws on a failure that would affect every item. */
async function uploadItem(
  http: AxiosInstance,
  item: OutboxItem,
  signal: AbortSignal,
): Promise<OutboxItem> {
  try {
    await sendItem(http, item, signal);
    return { ...item, status: 'uploaded' };
  } catch (error) {
    const apiError = toApiError(error);
    // A deletion, on this phone or another, overrides any other change to the row.
    if (apiError.code === 'transaction_deleted') return { ...item, status: 'uploaded' };
    if (isRefusal(apiError)) return { ...item, status: 'refused', refusal: apiError };
    if (apiError.status === 500) return item;
    throw error;
  }
}

/** The items of entries that the server refused and the user deleted. No row shows them. */
function listAbandonedItems(items: readonly OutboxItem[]): OutboxItem[] {
  const refusedIds = new Set(items.filter(isRefusedCreate).map((item) => item.transactionId));
  const abandonedIds = items
    .filter((item) => item.operation.type === 'delete' && refusedIds.has(item.transactionId))
    .map((item) => item.transactionId);
  return items.filter((item) => abandonedIds.includes(item.transactionId));
}

/** The refused edits of a field for which the server has accepted a later value. */
function listSupersededItems(items: readonly OutboxItem[]): OutboxItem[] {
  const isSupersededBy = (item: OutboxItem, laterItem: OutboxItem) =>
    laterItem.status === 'uploaded' &&
    laterItem.sequence > item.sequence &&
    laterItem.transactionId === item.transactionId &&
    Object.keys(getChanges(item)).some((field) => field in getChanges(laterItem));
  return items.filter(
    (item) => item.status === 'refused' && items.some((other) => isSupersededBy(item, other)),
  );
}

/** Sends queued items in order. A failed item blocks only its own transaction's items. */
export function uploadOutbox(signal: AbortSignal): AppThunk {
  return async (dispatch, getState, { http }) => {
    const blockedTransactionIds = new Set<string>();
    for (let item of getState().outbox) {
      if (item.status === 'queued' && !blockedTransactionIds.has(item.transactionId)) {
        item = await uploadItem(http, item, signal);
        await dispatch(saveUploadResult(item));
      }
      if (item.status === 'queued' || isRefusedCreate(item)) {
        blockedTransactionIds.add(item.transactionId);
      }
    }
    const { outbox } = getState();
    await dispatch(removeItems([...listAbandonedItems(outbox), ...listSupersededItems(outbox)]));
  };
}
