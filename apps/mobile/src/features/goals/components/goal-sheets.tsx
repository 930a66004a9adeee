import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AmountRequestSheet } from '@/ledger/components/amount-request-sheet';
import { DeleteSheet } from '@/ledger/components/delete-sheet';
import { useAppSelector } from '@/ledger/hooks';
import { selectToday } from '@/ledger/status-slice';
import {
  useCreateGoalContributionMutation,
  useDeleteSavingsGoalMutation,
} from '@/shared/api/generated';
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
  return (
    <DeleteSheet
      title={t('goals.deleteTitle', { name: goal.name })}
      message={t('goals.deleteMessage')}
      successMessage={t('goals.deleted')}
      sendRequest={() => deleteGoal({ goalId: goal.id }).unwrap()}
      onDeleted={goBack}
      onClose={onClose}
    />
  );
}
