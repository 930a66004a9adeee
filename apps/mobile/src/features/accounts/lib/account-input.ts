import { z } from 'zod';

import type { AccountType } from '@/shared/api/generated';
import { i18n } from '@/shared/i18n/i18n';

export const MAX_ACCOUNT_NAME_LENGTH = 30;

export const accountTypeSchema = z.enum([
  'cash',
  'deposit',
  'card',
  'emoney',
  'points',
  'securities',
]);

export const accountNameSchema = z
  .string()
  .trim()
  .min(1, { error: () => i18n.t('accounts.form.nameRequired') })
  .max(MAX_ACCOUNT_NAME_LENGTH, {
    error: () => i18n.t('accounts.form.nameTooLong', { max: MAX_ACCOUNT_NAME_LENGTH }),
  });

/** The keypad has no minus key, so a card's balance is typed as the amount owed. */
export function toBalance(type: AccountType, typedAmountJpy: number): number {
  return type === 'card' ? -typedAmountJpy : typedAmountJpy;
}

export function getBalanceLabel(type: AccountType): string {
  return i18n.t(type === 'card' ? 'accounts.form.unpaidAmount' : 'accounts.form.balance');
}
