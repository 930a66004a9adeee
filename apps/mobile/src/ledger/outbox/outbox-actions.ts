import type { AppThunk, RootState } from '../store';
import { syncLedger } from '../sync/sync-ledger';
import {
  isRefusedCreate,
  type NewEntry,
  type OutboxItem,
  type OutboxOperation,
  type TransactionChanges,
} from './outbox-item';
import { removeItems, saveItem } from './outbox-persistence';

// Each action resolves once its change is on disk and visible; the upload follows by itself.

function listItems(state: RootState, transactionId: string): OutboxItem[] {
  return state.outbox.filter((item) => item.transactionId === transactionId);
}

function requeueItem({ refusal: _refusal, ...item }: OutboxItem): AppThunk {
  return saveItem({ ...item, status: 'queued' });
}

function enqueueOperation(transactionId: string, operation: OutboxOperation): AppThunk {
  return async (dispatch, _getState, { outboxStorage }) => {
    const sequence = outboxStorage.allocateSequence();
    const createdAt = new Date().toISOString();
    await dispatch(saveItem({ sequence, transactionId, createdAt, operation, status: 'queued' }));
    void dispatch(syncLedger());
  };
}

/** Resolves to the new transaction's id. */
export function addEntry(entry: NewEntry): AppThunk<Promise<string>> {
  return async (dispatch, _getState, { generateId }) => {
    const transactionId = generateId();
    await dispatch(enqueueOperation(transactionId, { type: 'create', entry }));
    return transactionId;
  };
}

export function editTransaction(transactionId: string, changes: TransactionChanges): AppThunk {
  return async (dispatch, getState) => {
    // Editing a refused entry corrects it, and it is sent again.
    const refusedItem = listItems(getState(), transactionId).find(isRefusedCreate);
    if (refusedItem?.operation.type === 'create') {
      const entry = { ...refusedItem.operation.entry, ...changes };
      await dispatch(requeueItem({ ...refusedItem, operation: { type: 'create', entry } }));
    }
    await dispatch(enqueueOperation(transactionId, { type: 'update', changes }));
  };
}

export function deleteEntry(transactionId: string): AppThunk {
  return async (dispatch, getState) => {
    const isStored = !listItems(getState(), transactionId).some(isRefusedCreate);
    await dispatch(discardRefusedChanges(transactionId));
    if (isStored) await dispatch(enqueueOperation(transactionId, { type: 'delete' }));
  };
}

export function retryRefusedChanges(transactionId: string): AppThunk {
  return async (dispatch, getState) => {
    for (const item of listItems(getState(), transactionId)) {
      if (item.status === 'refused') await dispatch(requeueItem(item));
    }
    await dispatch(syncLedger());
  };
}

/** Discarding a refused entry also discards the edits that wait behind it. */
export function discardRefusedChanges(transactionId: string): AppThunk {
  return async (dispatch, getState) => {
    const items = listItems(getState(), transactionId);
    const refusedItems = items.filter((item) => item.status === 'refused');
    await dispatch(removeItems(items.some(isRefusedCreate) ? items : refusedItems));
  };
}
