import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';

import { useAppDispatch, useAppSelector } from '@/ledger/hooks';
import { selectToday } from '@/ledger/status-slice';
import { syncLedger } from '@/ledger/sync/sync-ledger';
import type { Account } from '@/ledger/types';
import { useServerAction } from '@/ledger/use-server-action';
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
  const action = useServerAction();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { amountJpy: null, isShortfallSpending: true },
  });
  const typedAmountJpy = useWatch({ control, name: 'amountJpy' });

  const submitForm = handleSubmit(async ({ amountJpy, isShortfallSpending }) => {
    const balanceJpy = toBalance(account.type, amountJpy);
    const balanceUpdate = { balanceJpy, isShortfallSpending, date: today };
    const result = await action.run(async () => {
      // The server computes the difference, so it needs the pending entries first.
      await dispatch(syncLedger());
      await setAccountBalance({ accountId: account.id, balanceUpdate }).unwrap();
    });
    if (result) onSaved();
  });

  const differenceJpy =
    typedAmountJpy === null ? null : toBalance(account.type, typedAmountJpy) - account.balanceJpy;
  return { control, action, differenceJpy, submitForm };
}
