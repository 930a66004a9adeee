import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

import { statusChanged } from '../status-slice';
import type { AppThunk } from '../store';

const STORAGE_KEY = 'preferences';

/** Settings of this device. A missing or unreadable field takes its default. */
const preferencesSchema = z.object({
  theme: z.enum(['system', 'light', 'dark']).catch('system'),
  language: z.enum(['system', 'ja', 'en']).catch('system'),
  isAppLockEnabled: z.boolean().catch(false),
  groupId: z.string().nullable().catch(null),
  lastExpenseCategoryId: z.string().catch('food'),
  lastIncomeCategoryId: z.string().catch('salary'),
});

export type Preferences = z.infer<typeof preferencesSchema>;

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: preferencesSchema.parse({}),
  reducers: {
    preferencesChanged(state, { payload }: PayloadAction<Partial<Preferences>>) {
      Object.assign(state, payload);
    },
  },
  selectors: { selectPreferences: (state) => state },
});

const { preferencesChanged } = preferencesSlice.actions;
export const { selectPreferences } = preferencesSlice.selectors;

export function loadPreferences(): AppThunk {
  return async (dispatch, _getState, { storage }) => {
    try {
      const text = await storage.getItem(STORAGE_KEY);
      dispatch(preferencesChanged(preferencesSchema.parse(JSON.parse(text ?? '{}'))));
    } catch (error) {
      console.warn('Stored preferences are unreadable; using the defaults', error);
    }
  };
}

export function updatePreferences(changes: Partial<Preferences>): AppThunk {
  return async (dispatch, getState, { storage }) => {
    dispatch(preferencesChanged(changes));
    try {
      await storage.setItem(STORAGE_KEY, JSON.stringify(getState().preferences));
    } catch {
      dispatch(statusChanged({ hasCacheWriteFailed: true }));
    }
  };
}

/** Shows all accounts. A new account belongs to no group, so an active group would hide it. */
export function clearActiveGroup(): AppThunk {
  return updatePreferences({ groupId: null });
}
