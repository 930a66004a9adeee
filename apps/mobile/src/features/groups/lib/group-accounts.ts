import type { Account } from '@/ledger/types';
import { i18n } from '@/shared/i18n/i18n';
import { formatYen } from '@/shared/lib/money';

export function listGroupAccounts(accounts: readonly Account[], groupId: string): Account[] {
  return accounts.filter(({ groupIds }) => groupIds.includes(groupId));
}

export function sumBalances(accounts: readonly Account[]): number {
  return accounts.reduce((total, { balanceJpy }) => total + balanceJpy, 0);
}

/** The count and the net balance of `accounts`. */
export function describeAccounts(accounts: readonly Account[]): string {
  const total = formatYen(sumBalances(accounts));
  return i18n.t('groups.summary', { count: accounts.length, total });
}
