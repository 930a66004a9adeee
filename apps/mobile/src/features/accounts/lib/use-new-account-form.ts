import { zodResolver } from '@hookform/resolvers/zod';
import { useRef } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useAppSelector } from '@/ledger/hooks';
import { selectToday } from '@/ledger/status-slice';
import { useServerAction } from '@/ledger/use-server-action';
import { useCreateAccountMutation } from '@/shared/api/generated';
import { showSuccessToast } from '@/shared/components/toast';

import { accountNameSchema, MAX_ACCOUNT_NAME_LENGTH, toBalance } from './account-input';
import { showAccountsTab } from './account-navigation';

export const accountTypeSchema = z.enum([
  'cash',
  'deposit',
  'card',
  'emoney',
  'points',
  'securities',
]);

const schema = z.object({
  name: accountNameSchema,
  type: accountTypeSchema,
  amountJpy: z.number().nullable(),
});

/** Route parameters that prefill the form for an institution. */
export type NewAccountParams = { institutionId?: string; name?: string; type?: string };

export function useNewAccountForm({ institutionId, ...defaults }: NewAccountParams) {
  const { t } = useTranslation();
  const [createAccount] = useCreateAccountMutation();
  const today = useAppSelector(selectToday);
  const action = useServerAction();
  const isSaved = useRef(false);
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: {
      name: defaults.name?.slice(0, MAX_ACCOUNT_NAME_LENGTH) ?? '',
      type: accountTypeSchema.catch('cash').parse(defaults.type),
      amountJpy: null,
    },
  });

  async function saveAccount({ name, type, amountJpy }: z.output<typeof schema>): Promise<void> {
    const balanceJpy = amountJpy === null ? null : toBalance(type, amountJpy);
    const accountCreate = { name, type, balanceJpy, institutionId, date: today };
    if (!(await action.run(() => createAccount({ accountCreate }).unwrap()))) return;
    isSaved.current = true;
    showSuccessToast(t('accounts.form.created'));
    showAccountsTab();
  }

  return {
    form,
    action,
    isSaved: () => isSaved.current,
    submitForm: () => form.handleSubmit(saveAccount)(),
  };
}
