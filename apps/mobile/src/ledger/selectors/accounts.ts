import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { isBefore, parseISO } from 'date-fns';
import { shallowEqual } from 'react-redux';

import { addDays } from '@/shared/lib/dates';

import { listMovements } from '../account-movements';
import type { PendingChange } from '../outbox/pending-rows';
import type { RootState } from '../store';
import type { Account, Transaction } from '../types';
import { selectPendingChanges } from './pending';
import { selectActiveGroup, selectSnapshot } from './snapshot';

const selectStoredAccounts = (state: RootState) => selectSnapshot(state).accounts;

/** A balance that the user entered also includes the rows of its day that existed by then. */
function isInDatedBalance({ balanceDate, reconciledAt }: Account, row: Transaction): boolean {
  if (row.date <= balanceDate) return true;
  return (
    reconciledAt !== null &&
    row.date === addDays(balanceDate, 1) &&
    isBefore(parseISO(row.createdAt), parseISO(reconciledAt))
  );
}

function getBalanceEffect(account: Account, row: Transaction | undefined): number {
  // A linked account's balance is what its institution reports.
  if (!row || account.connectionId !== null || isInDatedBalance(account, row)) return 0;
  return listMovements(row).find(([accountId]) => accountId === account.id)?.[1] ?? 0;
}

function addPendingChanges(account: Account, changes: Iterable<PendingChange>): Account {
  let { balanceJpy } = account;
  for (const { storedRow, row } of changes) {
    balanceJpy += getBalanceEffect(account, row) - getBalanceEffect(account, storedRow);
  }
  return balanceJpy === account.balanceJpy ? account : { ...account, balanceJpy };
}

/** Every account, with pending entries in its balance. */
export const selectAccounts = createSelector(
  [selectStoredAccounts, selectPendingChanges],
  (accounts, changes) => accounts.map((account) => addPendingChanges(account, changes.values())),
  { memoize: lruMemoize, memoizeOptions: { resultEqualityCheck: shallowEqual } },
);

export function selectAccount(state: RootState, accountId: string | null): Account | undefined {
  return selectAccounts(state).find(({ id }) => id === accountId);
}

export function selectWallet(state: RootState): Account {
  const wallet = selectAccounts(state).find(({ isWallet }) => isWallet);
  if (!wallet) throw new Error('The snapshot has no account with isWallet set');
  return wallet;
}

/** The ids of the active group's accounts, or null for all accounts. */
export const selectGroupAccountIds = createSelector(
  [selectStoredAccounts, selectActiveGroup],
  (accounts, group): ReadonlySet<string> | null =>
    group &&
    new Set(accounts.filter(({ groupIds }) => groupIds.includes(group.id)).map(({ id }) => id)),
);

export const selectGroupAccounts = createSelector(
  [selectAccounts, selectGroupAccountIds],
  (accounts, accountIds) => accounts.filter(({ id }) => accountIds?.has(id) ?? true),
);

/** The net assets of the active group. */
export function selectTotalAssets(state: RootState): number {
  return selectGroupAccounts(state).reduce((total, { balanceJpy }) => total + balanceJpy, 0);
}
