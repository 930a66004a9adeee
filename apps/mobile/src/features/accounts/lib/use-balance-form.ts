import { useWatch } from 'react-hook-form';
import { z } from 'zod';

import { useAppDispatch, useAppSelector } from '@/ledger/hooks';
import { selectToday } from '@/ledger/status-slice';
import { syncLedger } from '@/ledger/sync/sync-ledger';
import type { Account } from '@/ledger/types';
import { useServerForm } from '@/ledger/use-server-form';
import { useSetAccountBalanceMutation } from '@/shared/api/generated';
import { i18n } from '@/shared/i18n/i18n';

import { toBalance } from './account-input';

const schema = z.object({
  amountJpy: z
    .number()
    .nullable()
    .pipe(z.number({ error: () => i18n.t('accounts.form.balanceRequired') })),
  isShortfallSpending: z.boolean(),
});

export function useBalanceForm(account: Account, onSaved: () => void) {
  const dispatch = useAppDispatch();
  const today = useAppSelector(selectToday);
  const [setAccountBalance] = useSetAccountBalanceMutation();
  const form = useServerForm({
    schema,
    defaultValues: { amountJpy: null, isShortfallSpending: true },
    send: async ({ amountJpy, isShortfallSpending }) => {
      const balanceJpy = toBalance(account.type, amountJpy);
      const balanceUpdate = { balanceJpy, isShortfallSpending, date: today };
      // The server computes the difference, so it needs the pending entries first.
      await dispatch(syncLedger());
      await setAccountBalance({ accountId: account.id, balanceUpdate }).unwrap();
    },
    onSuccess: onSaved,
  });
  const typedAmountJpy = useWatch({ control: form.control, name: 'amountJpy' });
  const differenceJpy =
    typedAmountJpy === null ? null : toBalance(account.type, typedAmountJpy) - account.balanceJpy;
  return { form, differenceJpy };
}
