import { createSelector } from '@reduxjs/toolkit';

import { FREE_CONNECTION_LIMIT } from '@/features/premium/lib/plan-limits';
import { involvesAccount } from '@/ledger/account-movements';
import { selectAccounts, selectGroupAccounts } from '@/ledger/selectors/accounts';
import {
  selectActiveGroup,
  selectConnections,
  selectIsPremium,
  selectSnapshot,
} from '@/ledger/selectors/snapshot';
import { findRows, selectIsViewable, selectMonths } from '@/ledger/selectors/transactions';
import type { RootState } from '@/ledger/store';
import type { Account } from '@/ledger/types';
import type { ConnectionResponse } from '@/shared/api/generated';

export function selectConnection(
  state: RootState,
  connectionId: string | null,
): ConnectionResponse | undefined {
  return selectConnections(state).find(({ id }) => id === connectionId);
}

export function selectCanLinkInstitutions(state: RootState): boolean {
  return selectSnapshot(state).capabilities.canLinkInstitutions;
}

export function selectIsAtConnectionLimit(state: RootState): boolean {
  const activeConnections = selectConnections(state).filter(({ status }) => status !== 'disabled');
  return !selectIsPremium(state) && activeConnections.length >= FREE_CONNECTION_LIMIT;
}

export function listConnectionAccounts(accounts: Account[], connectionId: string | null) {
  return accounts.filter((account) => account.connectionId === connectionId);
}

/** Each connection with its accounts. An active group hides connections that have none in it. */
export const selectConnectionSections = createSelector(
  [selectConnections, selectGroupAccounts, selectActiveGroup],
  (connections, accounts, group) =>
    connections
      .map((connection) => ({
        connection,
        accounts: listConnectionAccounts(accounts, connection.id),
      }))
      .filter((section) => group === null || section.accounts.length > 0),
);

/** `(state, connectionId)`: the connection's accounts, whatever the active group. */
export const selectConnectionAccounts = createSelector(
  [selectAccounts, (_state: RootState, connectionId: string) => connectionId],
  listConnectionAccounts,
);

export const selectManualAccounts = createSelector(selectGroupAccounts, (accounts) =>
  listConnectionAccounts(accounts, null),
);

/** The active group's accounts in the order of the Accounts tab. */
export const selectOrderedAccounts = createSelector(
  [selectConnectionSections, selectManualAccounts],
  (sections, manualAccounts) => [
    ...sections.flatMap(({ accounts }) => accounts),
    ...manualAccounts,
  ],
);

export const selectBalanceTotals = createSelector(selectGroupAccounts, (accounts) => ({
  assetsJpy: accounts.reduce((total, { balanceJpy }) => total + Math.max(balanceJpy, 0), 0),
  liabilitiesJpy: accounts.reduce((total, { balanceJpy }) => total + Math.min(balanceJpy, 0), 0),
}));

/** `(state, accountId)`: the rows that move the account's balance, newest first. */
export const selectAccountRows = createSelector(
  [selectMonths, selectIsViewable, (_state: RootState, accountId: string) => accountId],
  (months, isViewable, accountId) => {
    const accountIds = new Set([accountId]);
    return findRows(months, (row) => isViewable(row) && involvesAccount(row, accountIds));
  },
);
