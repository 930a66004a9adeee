import { router } from 'expo-router';
import PiggyBank from 'lucide-react-native/icons/piggy-bank';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAppSelector } from '@/ledger/hooks';
import { AppText } from '@/shared/components/app-text';
import { IconTile } from '@/shared/components/icon-tile';
import { ListRow } from '@/shared/components/list-row';
import { ProgressRow } from '@/shared/components/progress-row';
import { SectionHeader } from '@/shared/components/section-header';
import { TextButton } from '@/shared/components/text-button';
import { formatYen } from '@/shared/lib/money';
import { useTheme } from '@/shared/theme/theme';

import { formatForecast, type Goal, selectGoals } from '../lib/goal-progress';
import { GoalIcon, useGoalColor } from './goal-icon';

function GoalRow({ goal, isLast }: { goal: Goal; isLast: boolean }) {
  const { t } = useTranslation();
  return (
    <ProgressRow
      title={goal.name}
      leading={<GoalIcon goal={goal} />}
      value={
        <AppText variant="bodyStrong">
          {formatYen(goal.savedJpy)}
          <AppText variant="meta" tone="secondary" className="font-normal">
            {` / ${formatYen(goal.targetJpy)}`}
          </AppText>
        </AppText>
      }
      progress={goal.savedJpy / goal.targetJpy}
      color={useGoalColor(goal)}
      notes={[
        t('goals.perMonth', { amount: formatYen(goal.monthlyJpy) }),
        formatForecast(goal.forecast),
      ]}
      isLast={isLast}
      onPress={() => router.push(`/goals/${goal.id}`)}
    />
  );
}

export function GoalList() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const goals = useAppSelector(selectGoals);
  const openForm = () => router.push('/goals/edit');
  return (
    <View>
      <SectionHeader
        title={t('goals.title')}
        right={
          goals.length > 0 && (
            <TextButton
              label={t('common.add')}
              accessibilityLabel={t('goals.addGoal')}
              onPress={openForm}
            />
          )
        }
      />
      {goals.map((goal, index) => (
        <GoalRow key={goal.id} goal={goal} isLast={index === goals.length - 1} />
      ))}
      {goals.length === 0 && (
        <ListRow
          isLast
          title={t('goals.addGoal')}
          subtitle={t('goals.emptyMessage')}
          leading={<IconTile icon={PiggyBank} color={colors.primary} />}
          onPress={openForm}
        />
      )}
    </View>
  );
}
