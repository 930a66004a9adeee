import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/shared/components/app-text';
import { ProgressBar } from '@/shared/components/progress-bar';
import { formatYen } from '@/shared/lib/money';
import { useTheme } from '@/shared/theme/theme';

import { getDailyAllowance, type Spending } from '../lib/budget';
import { usePace } from '../lib/use-pace';
import { RemainingAmount } from './remaining-amount';

interface BudgetSummaryProps {
  month: string;
  spending: Spending & { unbudgetedJpy?: number };
  color?: string;
}

/** Spending against a limit, with the pace marker and the daily allowance during the month. */
export function BudgetSummary({ month, spending, color }: BudgetSummaryProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const pace = usePace(month);
  const { spentJpy, limitJpy, unbudgetedJpy = 0 } = spending;
  const isOver = spentJpy > limitJpy;
  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        <AppText variant="amount">
          {formatYen(spentJpy)}
          <AppText variant="label" tone="secondary" className="font-normal">
            {` / ${formatYen(limitJpy)}`}
          </AppText>
        </AppText>
        <RemainingAmount spending={spending} variant="labelStrong" />
      </View>
      <ProgressBar
        label={t('budgets.used')}
        progress={spentJpy / limitJpy}
        marker={pace?.elapsedRatio}
        color={isOver ? colors.danger : color}
      />
      <View className="gap-0.5">
        {pace && (
          <AppText variant="meta" tone="secondary">
            {t(isOver ? 'budgets.daysLeft' : 'budgets.allowance', {
              count: pace.remainingDays,
              amount: formatYen(getDailyAllowance(spending, pace)),
            })}
          </AppText>
        )}
        {unbudgetedJpy !== 0 && (
          <AppText variant="meta" tone="secondary">
            {t('budgets.unbudgeted', { amount: formatYen(unbudgetedJpy) })}
          </AppText>
        )}
      </View>
    </View>
  );
}
