import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AmountRequestSheet } from '@/ledger/components/amount-request-sheet';
import { useAppSelector } from '@/ledger/hooks';
import { selectToday } from '@/ledger/status-slice';
import { useServerAction } from '@/ledger/use-server-action';
import {
  useCreateGoalContributionMutation,
  useDeleteSavingsGoalMutation,
} from '@/shared/api/generated';
import { ConfirmSheet } from '@/shared/components/confirm-sheet';
import { goBack } from '@/shared/lib/navigation';

import type { Goal } from '../lib/goal-progress';

interface GoalSheetProps {
  goal: Goal;
  onClose: () => void;
}

export function ContributionSheet({ goal, onClose }: GoalSheetProps) {
  const { t } = useTranslation();
  const date = useAppSelector(selectToday);
  const [amountJpy, setAmountJpy] = useState<number | null>(goal.monthlyJpy);
  const [createContribution] = useCreateGoalContributionMutation();
  return (
    <AmountRequestSheet
      title={t('goals.addContribution')}
      label={t('ledger.amount')}
      hint={t('goals.contributionHint')}
      amountJpy={amountJpy}
      onChange={setAmountJpy}
      onSave={(value) =>
        createContribution({
          goalId: goal.id,
          contributionCreate: { date, amountJpy: value },
        }).unwrap()
      }
      onClose={onClose}
    />
  );
}

export function GoalDeletionSheet({ goal, onClose }: GoalSheetProps) {
  const { t } = useTranslation();
  const [deleteGoal] = useDeleteSavingsGoalMutation();
  const action = useServerAction();
  // Leaving before the sync keeps the screen from showing its not-found state.
  const deleteAndLeave = async () => {
    await deleteGoal({ goalId: goal.id }).unwrap();
    onClose();
    goBack();
  };
  return (
    <ConfirmSheet
      isDestructive
      title={t('goals.deleteTitle', { name: goal.name })}
      message={t('goals.deleteMessage')}
      confirmLabel={t('common.delete')}
      isLoading={action.isPending}
      errorMessage={action.errorMessage}
      onConfirm={() => action.run(deleteAndLeave)}
      onClose={onClose}
    />
  );
}
