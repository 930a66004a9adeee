import { createSelector } from '@reduxjs/toolkit';

import type { Snapshot } from '@/shared/api/generated';

import { getPeriod, getPeriodContaining, type Period } from '../periods';
import type { RootState } from '../store';
import type { CategoriesById } from '../totals';

/** Signed-in screens mount only after the first snapshot has arrived. */
export function selectSnapshot(state: RootState): Snapshot {
  const { snapshot } = state.cache;
  if (!snapshot) throw new Error('selectSnapshot was called before the first sync');
  return snapshot;
}

export const selectUser = (state: RootState) => selectSnapshot(state).user;
export const selectIsPremium = (state: RootState) => selectUser(state).plan === 'premium';
export const selectConnections = (state: RootState) => selectSnapshot(state).connections;
export const selectCategories = (state: RootState) => selectSnapshot(state).categories;
export const selectHistoryStartDate = (state: RootState) => state.cache.historyStartDate;

export const selectCategoriesById = createSelector(
  selectCategories,
  (categories): CategoriesById => new Map(categories.map((category) => [category.id, category])),
);

/** The group that filters the tabs, or null for all accounts. */
export function selectActiveGroup(state: RootState): Snapshot['groups'][number] | null {
  const group = selectSnapshot(state).groups.find(({ id }) => id === state.preferences.groupId);
  return group && !group.isLocked ? group : null;
}

export function selectPeriod(state: RootState, month: string): Period {
  const { monthStartDay, monthStartShift } = selectUser(state);
  return getPeriod(month, monthStartDay, monthStartShift);
}

export function selectPeriodContaining(state: RootState, date: string): Period {
  const { monthStartDay, monthStartShift } = selectUser(state);
  return getPeriodContaining(date, monthStartDay, monthStartShift);
}

export function selectCurrentPeriod(state: RootState): Period {
  return selectPeriodContaining(state, state.status.today);
}
