import type { AppThunk, RootState } from '../store';
import { syncLedger } from '../sync/sync-ledger';
import {
  applyEdit,
  getChanges,
  isRefusedCreate,
  type NewEntry,
  type OutboxItem,
  type OutboxOperation,
  type TransactionChanges,
} from './outbox-item';
import { removeItems, saveItem } from './outbox-persistence';

// Each action resolves once its change is on disk and visible; it does not await the upload.

function listItems(state: RootState, transactionId: string): OutboxItem[] {
  return state.outbox.filter((item) => item.transactionId === transactionId);
}

/** A refused entry is sent again with its queued edits applied, since they may correct it. */
function requeueItem({ refusal: _refusal, operation, ...item }: OutboxItem): AppThunk {
  return (dispatch, getState) => {
    if (operation.type === 'create') {
      const edits = listItems(getState(), item.transactionId).map(getChanges);
      operation = { type: 'create', entry: edits.reduce(applyEdit, operation.entry) };
    }
    return dispatch(saveItem({ ...item, operation, status: 'queued' }));
  };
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
    await dispatch(enqueueOperation(transactionId, { type: 'update', changes }));
    const refusedItem = listItems(getState(), transactionId).find(isRefusedCreate);
    if (!refusedItem) return;
    await dispatch(requeueItem(refusedItem));
    void dispatch(syncLedger());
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

/** Discarding a refused entry also discards the edits queued after it. */
export function discardRefusedChanges(transactionId: string): AppThunk {
  return async (dispatch, getState) => {
    const items = listItems(getState(), transactionId);
    const refusedItems = items.filter((item) => item.status === 'refused');
    await dispatch(removeItems(items.some(isRefusedCreate) ? items : refusedItems));
  };
}
