import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useAppDispatch, useAppSelector } from '@/ledger/hooks';
import { clearActiveGroup } from '@/ledger/preferences/preferences-slice';
import { selectToday } from '@/ledger/status-slice';
import { useServerForm } from '@/ledger/use-server-form';
import { useCreateAccountMutation } from '@/shared/api/generated';
import { showSuccessToast } from '@/shared/components/toast';

import {
  accountNameSchema,
  accountTypeSchema,
  MAX_ACCOUNT_NAME_LENGTH,
  toBalance,
} from './account-input';
import { showAccountsTab } from './account-navigation';

const schema = z.object({
  name: accountNameSchema,
  type: accountTypeSchema,
  amountJpy: z.number().nullable(),
});

/** Route parameters that prefill the form for an institution. */
export type NewAccountParams = { institutionId?: string; name?: string; type?: string };

export function useNewAccountForm({ institutionId, ...defaults }: NewAccountParams) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [createAccount] = useCreateAccountMutation();
  const today = useAppSelector(selectToday);
  return useServerForm({
    schema,
    defaultValues: {
      name: defaults.name?.slice(0, MAX_ACCOUNT_NAME_LENGTH) ?? '',
      type: accountTypeSchema.catch('cash').parse(defaults.type),
      amountJpy: null,
    },
    send: ({ name, type, amountJpy }) => {
      const balanceJpy = amountJpy === null ? null : toBalance(type, amountJpy);
      const accountCreate = { name, type, balanceJpy, institutionId, date: today };
      return createAccount({ accountCreate }).unwrap();
    },
    onSuccess: () => {
      showSuccessToast(t('accounts.form.created'));
      void dispatch(clearActiveGroup());
      showAccountsTab();
    },
  });
}
