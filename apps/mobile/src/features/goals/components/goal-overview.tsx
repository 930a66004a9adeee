import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAppSelector } from '@/ledger/hooks';
import { getAccountFullName } from '@/ledger/names';
import { selectAccount } from '@/ledger/selectors/accounts';
import { AppText } from '@/shared/components/app-text';
import { Badge } from '@/shared/components/badge';
import { FieldRow } from '@/shared/components/field-row';
import { HeroAmount } from '@/shared/components/hero-amount';
import { ProgressBar } from '@/shared/components/progress-bar';
import { formatYen } from '@/shared/lib/money';

import { formatForecast, type Goal } from '../lib/goal-progress';
import { GoalIcon, useGoalColor } from './goal-icon';

export function GoalOverview({ goal }: { goal: Goal }) {
  const { t } = useTranslation();
  const account = useAppSelector((state) => selectAccount(state, goal.accountId));
  const { savedJpy, targetJpy, forecast } = goal;
  return (
    <View>
      <View className="items-center gap-1">
        <GoalIcon goal={goal} size={64} />
        <AppText role="heading" variant="section" className="mt-2 text-center">
          {goal.name}
        </AppText>
        <HeroAmount amountJpy={savedJpy} />
        <Badge
          tone={forecast === 'achieved' ? 'success' : 'primary'}
          label={formatForecast(forecast)}
        />
      </View>
      <View className="mb-2 mt-5 gap-2">
        <ProgressBar
          label={t('goals.progress')}
          progress={savedJpy / targetJpy}
          color={useGoalColor(goal)}
        />
        <View className="flex-row justify-between">
          <AppText variant="labelStrong">{`${Math.floor((savedJpy * 100) / targetJpy)}%`}</AppText>
          {savedJpy < targetJpy && (
            <AppText variant="label" tone="secondary">
              {t('goals.remaining', { amount: formatYen(targetJpy - savedJpy) })}
            </AppText>
          )}
        </View>
      </View>
      <FieldRow label={t('goals.target')} value={formatYen(targetJpy)} />
      <FieldRow label={t('goals.monthly')} value={formatYen(goal.monthlyJpy)} />
      {account && (
        <FieldRow
          label={t('ledger.account')}
          value={getAccountFullName(account)}
          onPress={() => router.push(`/accounts/${account.id}`)}
        />
      )}
    </View>
  );
}
