import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { useRef } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';

import { useAppDispatch, useAppSelector } from '@/ledger/hooks';
import { UNCATEGORIZED } from '@/ledger/names';
import { addEntry } from '@/ledger/outbox/outbox-actions';
import { showSavedEntryToast } from '@/ledger/saved-entry-toast';
import { selectWallet } from '@/ledger/selectors/accounts';
import type { ReceiptResponse } from '@/shared/api/generated';
import { showErrorToast } from '@/shared/components/toast';
import { playWarningHaptic } from '@/shared/lib/haptics';

const receiptSchema = z.object({
  totalJpy: z.number().nullable().pipe(z.number()),
  date: z.string().nullable().pipe(z.string()),
  payee: z.string(),
  categoryId: z.string().nullable(),
  accountId: z.string(),
});

type ReceiptValues = z.input<typeof receiptSchema>;
export type ReceiptForm = ReturnType<typeof useReceiptForm>;

export function useReceiptForm(receipt: ReceiptResponse) {
  const dispatch = useAppDispatch();
  const walletId = useAppSelector((state) => selectWallet(state).id);
  // Set before the write, so that a second tap cannot save a second entry.
  const isSaved = useRef(false);
  const { control, formState, handleSubmit, setValue } = useForm({
    resolver: zodResolver(receiptSchema),
    defaultValues: {
      totalJpy: receipt.totalJpy,
      date: receipt.date,
      payee: receipt.merchantName ?? '',
      categoryId: receipt.suggestedCategoryId,
      accountId: walletId,
    },
  });
  const values = useWatch({ control }) as ReceiptValues;

  async function saveEntry({ totalJpy, categoryId, ...fields }: z.output<typeof receiptSchema>) {
    if (isSaved.current) return;
    isSaved.current = true;
    try {
      const transactionId = await dispatch(
        addEntry({
          ...fields,
          amountJpy: -totalJpy,
          categoryId: categoryId ?? UNCATEGORIZED,
          kind: 'expense',
          source: 'receipt',
        }),
      );
      dispatch(showSavedEntryToast(transactionId));
    } catch (error) {
      isSaved.current = false;
      showErrorToast(error);
      return;
    }
    // Quick Add may refuse to close over typed input, which must not keep this screen open.
    router.dismissTo('/quick-add');
    router.dismissAll();
  }

  return {
    values,
    errors: formState.errors,
    isDirty: formState.isDirty,
    isSubmitting: formState.isSubmitting,
    // Entering the total confirms it, also when the amount stays the same.
    isTotalUnconfirmed: receipt.isLowConfidence && !formState.touchedFields.totalJpy,
    isSaved: () => isSaved.current,
    changeField: (name: keyof ReceiptValues, value: string | number) =>
      setValue(name, value, { shouldDirty: true, shouldTouch: true, shouldValidate: true }),
    submit: () => handleSubmit(saveEntry, playWarningHaptic)(),
  };
}
