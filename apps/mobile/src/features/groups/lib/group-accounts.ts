import { getAccountLabel } from '@/ledger/names';
import type { Account } from '@/ledger/types';
import { i18n } from '@/shared/i18n/i18n';
import { formatYen } from '@/shared/lib/money';

export function listGroupAccounts(accounts: readonly Account[], groupId: string): Account[] {
  return accounts.filter(({ groupIds }) => groupIds.includes(groupId));
}

export function sumBalances(accounts: readonly Account[]): number {
  return accounts.reduce((total, { balanceJpy }) => total + balanceJpy, 0);
}

/** The balance, after the account's name if `getAccountLabel` does not already show it. */
export function describeAccount(account: Account): string {
  const balance = formatYen(account.balanceJpy);
  if (getAccountLabel(account) === account.name) return balance;
  return `${account.name}${i18n.t('common.separator')}${balance}`;
}

/** The count and the net balance of `accounts`. */
export function describeAccounts(accounts: readonly Account[]): string {
  const total = formatYen(sumBalances(accounts));
  return i18n.t('groups.summary', { count: accounts.length, total });
}
