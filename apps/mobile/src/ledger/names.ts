import { getLanguage, i18n } from '@/shared/i18n/i18n';

import { hasCategory } from './row-kinds';
import type { CategoriesById } from './totals';
import type { Account, Category, Transaction } from './types';

export const UNCATEGORIZED = 'uncategorized';

/** The name in the current language. A deleted category reads as Uncategorized. */
export function getCategoryName(category: Category | undefined): string {
  if (!category) return i18n.t('ledger.uncategorized');
  return (getLanguage() === 'en' && category.nameEn) || category.name;
}

/** `食費 › カフェ`, or the name alone for a top-level category. */
export function getCategoryPath(categoryId: string, categories: CategoriesById): string {
  const category = categories.get(categoryId);
  const parent = categories.get(category?.parentId ?? '');
  return [...(parent ? [parent] : []), category].map(getCategoryName).join(' › ');
}

/** The short name that rows and chips show: the institution, or a manual account's own name. */
export function getAccountLabel(account: Account | undefined): string {
  if (!account) return i18n.t('ledger.deletedAccount');
  return account.connectionId && account.institutionName ? account.institutionName : account.name;
}

/** The institution and the account's name, which stay distinct after an account is unlinked. */
export function getAccountFullName(account: Account | undefined): string {
  if (!account) return i18n.t('ledger.deletedAccount');
  const { institutionName, name } = account;
  return institutionName && !name.includes(institutionName) ? `${institutionName} ${name}` : name;
}

export function getRowTitle(row: Transaction, category: Category | undefined): string {
  if (row.source === 'derived') return i18n.t('ledger.missingPurchases');
  const text = row.merchantName || row.payee || row.memo;
  if (text) return text;
  return hasCategory(row) ? getCategoryName(category) : i18n.t(`ledger.kinds.${row.kind}`);
}
