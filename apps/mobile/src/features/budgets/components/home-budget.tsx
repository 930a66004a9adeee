import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAppSelector } from '@/ledger/hooks';
import { selectActiveGroup, selectCurrentPeriod } from '@/ledger/selectors/snapshot';
import { selectPeriodTotals } from '@/ledger/selectors/transactions';
import { AppText } from '@/shared/components/app-text';
import { SectionHeader } from '@/shared/components/section-header';
import { TextButton } from '@/shared/components/text-button';
import { formatYen } from '@/shared/lib/money';

import { selectMonthBudget } from '../lib/budget';
import { BudgetSummary } from './budget-summary';

export function HomeBudget() {
  const { t } = useTranslation();
  const { month } = useAppSelector(selectCurrentPeriod);
  const budget = useAppSelector((state) => selectMonthBudget(state, month));
  const { spendingJpy } = useAppSelector((state) => selectPeriodTotals(state, month));
  const group = useAppSelector(selectActiveGroup);
  const hasLimit = budget.limitJpy > 0;
  const showsBudget = hasLimit && !group;
  // The summary's amount omits categories without a limit, so the title carries the month's total.
  const hasTotalInTitle = showsBudget && budget.unbudgetedJpy !== 0;
  return (
    <View>
      <SectionHeader
        title={t(hasTotalInTitle ? 'budgets.thisMonthTotal' : 'budgets.thisMonthSpending', {
          amount: formatYen(spendingJpy),
        })}
        right={
          <TextButton
            label={t(hasLimit ? 'budgets.title' : 'budgets.setBudget')}
            onPress={() => router.push('/budget')}
          />
        }
      />
      {showsBudget ? (
        <BudgetSummary month={month} spending={budget} />
      ) : (
        <AppText variant="amount">{formatYen(spendingJpy)}</AppText>
      )}
      {hasLimit && group && (
        <AppText variant="meta" tone="secondary">
          {t('budgets.groupOnly', { name: group.name })}
        </AppText>
      )}
    </View>
  );
}
