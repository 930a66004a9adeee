import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { sessionEnded } from '../session/session-slice';
import type { OutboxItem } from './outbox-item';

export const outboxSlice = createSlice({
  name: 'outbox',
  initialState: [] as OutboxItem[],
  reducers: {
    outboxLoaded: (_items, { payload }: PayloadAction<OutboxItem[]>) => payload,
    itemSaved(items, { payload }: PayloadAction<OutboxItem>) {
      const index = items.findIndex((item) => item.sequence === payload.sequence);
      items[index < 0 ? items.length : index] = payload;
    },
    itemsRemoved(items, { payload }: PayloadAction<readonly OutboxItem[]>) {
      const sequences = new Set(payload.map((item) => item.sequence));
      return items.filter((item) => !sequences.has(item.sequence));
    },
  },
  extraReducers: (builder) => builder.addCase(sessionEnded, () => []),
  selectors: {
    selectUnsentCount: (items) => items.filter((item) => item.status !== 'uploaded').length,
  },
});

export const { outboxLoaded, itemSaved, itemsRemoved } = outboxSlice.actions;
export const { selectUnsentCount } = outboxSlice.selectors;
