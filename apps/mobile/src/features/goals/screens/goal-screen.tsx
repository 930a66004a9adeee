import { router, useLocalSearchParams } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import PiggyBank from 'lucide-react-native/icons/piggy-bank';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useRefreshControl } from '@/ledger/components/use-refresh-control';
import { useAppSelector } from '@/ledger/hooks';
import { Button } from '@/shared/components/button';
import { EmptyState } from '@/shared/components/empty-state';
import { IconButton } from '@/shared/components/icon-button';
import { Screen } from '@/shared/components/screen';
import { goBack } from '@/shared/lib/navigation';

import { ContributionList } from '../components/contribution-list';
import { GoalOverview } from '../components/goal-overview';
import { ContributionSheet, GoalDeletionSheet } from '../components/goal-sheets';
import { selectGoal } from '../lib/goal-progress';

export function GoalScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const goal = useAppSelector((state) => selectGoal(state, id));
  const [sheet, setSheet] = useState<'contribution' | 'deletion' | null>(null);
  const refreshControl = useRefreshControl();
  if (!goal) {
    return (
      <Screen title={t('goals.detailTitle')}>
        <EmptyState
          icon={PiggyBank}
          title={t('goals.notFound')}
          action={{ label: t('common.back'), onPress: goBack }}
        />
      </Screen>
    );
  }
  const hasContributions = goal.accountId === null;
  const closeSheet = () => setSheet(null);
  return (
    <Screen
      title={t('goals.detailTitle')}
      right={
        <>
          <IconButton
            icon={Pencil}
            size={22}
            label={t('goals.editGoal')}
            onPress={() => router.push({ pathname: '/goals/edit', params: { id } })}
          />
          <IconButton
            icon={Trash}
            size={22}
            label={t('goals.deleteGoal')}
            onPress={() => setSheet('deletion')}
          />
        </>
      }
      footer={
        hasContributions && (
          <Button
            icon={Plus}
            label={t('goals.addContribution')}
            onPress={() => setSheet('contribution')}
          />
        )
      }
      refreshControl={refreshControl}
    >
      <GoalOverview goal={goal} />
      {hasContributions && <ContributionList goalId={id} />}
      {sheet === 'contribution' && <ContributionSheet goal={goal} onClose={closeSheet} />}
      {sheet === 'deletion' && <GoalDeletionSheet goal={goal} onClose={closeSheet} />}
    </Screen>
  );
}
