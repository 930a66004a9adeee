import type { Transaction } from './types';

/** The account that receives a transfer which has no row of its own there. */
function getImpliedAccountId(row: Transaction): string | null {
  return row.transferPeerId === null ? row.transferAccountId : null;
}

/** The change in each account's balance that `row` causes. */
export function listMovements(row: Transaction): [accountId: string, amountJpy: number][] {
  if (row.isRejected) return [];
  const impliedAccountId = getImpliedAccountId(row);
  const ownMovement: [string, number] = [row.accountId, row.amountJpy];
  return impliedAccountId ? [ownMovement, [impliedAccountId, -row.amountJpy]] : [ownMovement];
}

export function involvesAccount(row: Transaction, accountIds: ReadonlySet<string>): boolean {
  return accountIds.has(row.accountId) || accountIds.has(getImpliedAccountId(row) ?? '');
}
