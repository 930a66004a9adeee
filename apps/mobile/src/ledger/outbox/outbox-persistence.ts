import type { ApiError } from '@/shared/api/api-error';

import { selectUserId } from '../session/session-slice';
import type { AppThunk } from '../store';
import type { OutboxItem } from './outbox-item';
import { itemSaved, itemsRemoved } from './outbox-slice';

const STORAGE_ERROR: ApiError = { status: null, code: 'storage_failed', details: {} };
const SIGNED_OUT_ERROR: ApiError = { status: null, code: 'unauthorized', details: {} };

/** Writes `item` to disk before the app shows it, and rejects if the write fails. */
export function saveItem(item: OutboxItem): AppThunk {
  return async (dispatch, getState, { outboxStorage }) => {
    const userId = selectUserId(getState());
    if (!userId) throw SIGNED_OUT_ERROR;
    await outboxStorage.save(userId, item).catch(() => Promise.reject(STORAGE_ERROR));
    if (selectUserId(getState()) === userId) dispatch(itemSaved(item));
  };
}

/** Ignores a failed write, which causes at most a repeated upload: full storage must not block. */
export function saveUploadResult(item: OutboxItem): AppThunk {
  return async (dispatch, getState, { outboxStorage }) => {
    const userId = selectUserId(getState());
    if (!userId) throw SIGNED_OUT_ERROR;
    dispatch(itemSaved(item));
    await outboxStorage.save(userId, item).catch(() => null);
  };
}

export function removeItems(items: readonly OutboxItem[]): AppThunk {
  return async (dispatch, getState, { outboxStorage }) => {
    const userId = selectUserId(getState());
    if (!userId || items.length === 0) return;
    dispatch(itemsRemoved(items));
    await outboxStorage.remove(userId, items);
  };
}
