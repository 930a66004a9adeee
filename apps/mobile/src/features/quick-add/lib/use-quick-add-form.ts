import { zodResolver } from '@hookform/resolvers/zod';
import { useLocalSearchParams } from 'expo-router';
import { useRef } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';

import { useAppDispatch, useAppStore } from '@/ledger/hooks';
import { UNCATEGORIZED } from '@/ledger/names';
import { addEntry } from '@/ledger/outbox/outbox-actions';
import type { NewEntry } from '@/ledger/outbox/outbox-item';
import { updatePreferences } from '@/ledger/preferences/preferences-slice';
import { showSavedEntryToast } from '@/ledger/saved-entry-toast';
import { selectAccount, selectWallet } from '@/ledger/selectors/accounts';
import { selectCategoriesById } from '@/ledger/selectors/snapshot';
import type { RootState } from '@/ledger/store';
import { showErrorToast } from '@/shared/components/toast';
import { playWarningHaptic } from '@/shared/lib/haptics';
import { isValidManualAmount } from '@/shared/lib/money';
import { goBack } from '@/shared/lib/navigation';

import { evaluateExpression } from './calculator';

const schema = z
  .object({
    kind: z.enum(['expense', 'income', 'transfer']),
    expression: z.string().refine((text) => isValidManualAmount(evaluateExpression(text))),
    categoryId: z.string(),
    date: z.string(),
    accountId: z.string(),
    toAccountId: z.string().nullable(),
    payee: z.string(),
    memo: z.string(),
  })
  .refine((values) => values.kind !== 'transfer' || values.toAccountId !== null, {
    path: ['toAccountId'],
  });

export type QuickAddValues = z.infer<typeof schema>;
type EntryKind = QuickAddValues['kind'];

const LAST_CATEGORY_KEYS = {
  expense: 'lastExpenseCategoryId',
  income: 'lastIncomeCategoryId',
} as const;

function selectLastCategoryId(state: RootState, kind: EntryKind): string {
  if (kind === 'transfer') return UNCATEGORIZED;
  const categoryId = state.preferences[LAST_CATEGORY_KEYS[kind]];
  return selectCategoriesById(state).has(categoryId) ? categoryId : UNCATEGORIZED;
}

type RouteParams = { date?: string; accountId?: string };

function selectDefaultValues(state: RootState, params: RouteParams): QuickAddValues {
  return {
    kind: 'expense',
    expression: '',
    categoryId: selectLastCategoryId(state, 'expense'),
    date: z.iso.date().catch(state.status.today).parse(params.date),
    accountId: (selectAccount(state, params.accountId ?? null) ?? selectWallet(state)).id,
    toAccountId: null,
    payee: '',
    memo: '',
  };
}

function toEntry({ expression, toAccountId, ...values }: QuickAddValues): NewEntry {
  const amountJpy = evaluateExpression(expression);
  return {
    ...values,
    payee: values.payee.trim(),
    memo: values.memo.trim(),
    amountJpy: values.kind === 'income' ? amountJpy : -amountJpy,
    transferAccountId: values.kind === 'transfer' ? toAccountId : null,
  };
}

/** The route's `date` and `accountId` parameters replace today and the wallet. */
export function useQuickAddForm() {
  const store = useAppStore();
  const dispatch = useAppDispatch();
  const params = useLocalSearchParams<RouteParams>();
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: selectDefaultValues(store.getState(), params),
  });
  const values = useWatch({ control: form.control }) as QuickAddValues;
  // Set before the first `await`, and kept after success, so that a double tap saves once.
  const isSubmitted = useRef(false);

  function changeValues(changes: Partial<QuickAddValues>): void {
    form.reset({ ...form.getValues(), ...changes }, { keepDefaultValues: true });
  }

  function changeKind(kind: EntryKind): void {
    changeValues({ kind, categoryId: selectLastCategoryId(store.getState(), kind) });
  }

  async function saveEntry(validValues: QuickAddValues): Promise<void> {
    if (isSubmitted.current) return;
    isSubmitted.current = true;
    const entry = toEntry(validValues);
    try {
      const transactionId = await dispatch(addEntry(entry));
      dispatch(showSavedEntryToast(transactionId));
    } catch (error) {
      isSubmitted.current = false;
      showErrorToast(error);
      return;
    }
    if (entry.kind !== 'transfer') {
      void dispatch(updatePreferences({ [LAST_CATEGORY_KEYS[entry.kind]]: entry.categoryId }));
    }
    goBack();
  }

  return {
    values,
    errors: form.formState.errors,
    getValues: form.getValues,
    changeValues,
    changeKind,
    isSaved: () => isSubmitted.current,
    submitForm: () => form.handleSubmit(saveEntry, playWarningHaptic)(),
  };
}
