import { router } from 'expo-router';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Target from 'lucide-react-native/icons/target';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { GoalList } from '@/features/goals/components/goal-list';
import { MonthSwitcher } from '@/ledger/components/month-switcher';
import { useRefreshControl } from '@/ledger/components/use-refresh-control';
import { useAppSelector } from '@/ledger/hooks';
import { useMonthParam } from '@/ledger/use-month-param';
import { AppText } from '@/shared/components/app-text';
import { Button } from '@/shared/components/button';
import { Card } from '@/shared/components/card';
import { IconTile } from '@/shared/components/icon-tile';
import { Screen } from '@/shared/components/screen';
import { SectionHeader } from '@/shared/components/section-header';
import { TextButton } from '@/shared/components/text-button';
import { useTheme } from '@/shared/theme/theme';

import { BudgetSummary } from '../components/budget-summary';
import { CategoryBudgets } from '../components/category-budgets';
import { selectMonthBudget } from '../lib/budget';

function EmptyBudget({ onSuggest }: { onSuggest: () => void }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View className="gap-4">
      <View className="flex-row items-center gap-3">
        <IconTile icon={Target} color={colors.primary} size={48} />
        <View className="flex-1 gap-0.5">
          <AppText variant="bodyStrong">{t('budgets.emptyTitle')}</AppText>
          <AppText variant="label" tone="secondary">
            {t('budgets.emptyMessage')}
          </AppText>
        </View>
      </View>
      <Button icon={Sparkles} label={t('budgets.useSuggestions')} onPress={onSuggest} />
    </View>
  );
}

export function BudgetScreen() {
  const { t } = useTranslation();
  const [month, setMonth] = useMonthParam();
  const budget = useAppSelector((state) => selectMonthBudget(state, month));
  const hasLimit = budget.limitJpy > 0;
  const openSuggestions = () => router.push({ pathname: '/budget/suggestions', params: { month } });
  return (
    <Screen title={t('budgets.title')} refreshControl={useRefreshControl()}>
      <Card className="gap-1 pt-1">
        <View className="items-center">
          <MonthSwitcher month={month} onChange={setMonth} />
        </View>
        {hasLimit ? (
          <BudgetSummary month={month} spending={budget} />
        ) : (
          <EmptyBudget onSuggest={openSuggestions} />
        )}
      </Card>
      <SectionHeader
        title={t('budgets.byCategory')}
        right={
          hasLimit && <TextButton label={t('budgets.useSuggestions')} onPress={openSuggestions} />
        }
      />
      <CategoryBudgets month={month} budget={budget} />
      <GoalList />
    </Screen>
  );
}
