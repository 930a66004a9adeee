import { z } from 'zod';

import { useServerForm } from '@/ledger/use-server-form';
import { useCreateSavingsGoalMutation, useUpdateSavingsGoalMutation } from '@/shared/api/generated';
import { showSuccessToast } from '@/shared/components/toast';
import { i18n } from '@/shared/i18n/i18n';
import { isValidManualAmount } from '@/shared/lib/money';
import { goBack } from '@/shared/lib/navigation';

import type { Goal } from './goal-progress';

export const MAX_NAME_LENGTH = 30;

const getAmountError = () => i18n.t('errors.amount_out_of_range');
const amountSchema = z
  .number()
  .nullable()
  .pipe(z.number({ error: getAmountError }).refine(isValidManualAmount, { error: getAmountError }));

const goalSchema = z.object({
  name: z
    .string()
    .trim()
    .min(1, { error: () => i18n.t('goals.nameRequired') }),
  targetJpy: amountSchema,
  monthlyJpy: amountSchema,
  accountId: z.string().nullable(),
});

/** Edits `goal`, or creates one if it is undefined. */
export function useGoalForm(goal: Goal | undefined) {
  const [createGoal] = useCreateSavingsGoalMutation();
  const [updateGoal] = useUpdateSavingsGoalMutation();
  return useServerForm({
    schema: goalSchema,
    defaultValues: {
      name: goal?.name ?? '',
      targetJpy: goal?.targetJpy ?? null,
      monthlyJpy: goal?.monthlyJpy ?? null,
      accountId: goal?.accountId ?? null,
    },
    send: (savingsGoalInput) =>
      goal
        ? updateGoal({ goalId: goal.id, savingsGoalInput }).unwrap()
        : createGoal({ savingsGoalInput }).unwrap(),
    onSuccess: () => {
      showSuccessToast(i18n.t('goals.saved'));
      goBack();
    },
  });
}
