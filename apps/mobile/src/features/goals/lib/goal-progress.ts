import { createSelector } from '@reduxjs/toolkit';

import { selectAccounts } from '@/ledger/selectors/accounts';
import { selectCurrentPeriod, selectSnapshot } from '@/ledger/selectors/snapshot';
import type { RootState } from '@/ledger/store';
import type { Account } from '@/ledger/types';
import type { SavingsGoalResponse } from '@/shared/api/generated';
import { formatDate } from '@/shared/i18n/date-format';
import { i18n } from '@/shared/i18n/i18n';
import { addMonths } from '@/shared/lib/dates';

const MAX_FORECAST_MONTHS = 1_200;

export interface Goal extends SavingsGoalResponse {
  savedJpy: number;
  forecast: Forecast;
}

/** The month of completion, or why there is none. */
export type Forecast = { month: string } | 'achieved' | 'distant';

/** Assumes that `monthlyJpy` is added in each month after `currentMonth`. */
export function getForecast(
  remainingJpy: number,
  monthlyJpy: number,
  currentMonth: string,
): Forecast {
  if (remainingJpy <= 0) return 'achieved';
  const monthCount = Math.ceil(remainingJpy / monthlyJpy);
  return monthCount > MAX_FORECAST_MONTHS
    ? 'distant'
    : { month: addMonths(currentMonth, monthCount) };
}

export function formatForecast(forecast: Forecast): string {
  if (typeof forecast === 'string') return i18n.t(`goals.${forecast}`);
  return i18n.t('goals.completion', { month: formatDate(forecast.month, 'monthTitle') });
}

export function getSavedAmount(
  { accountId, contributedJpy }: Pick<SavingsGoalResponse, 'accountId' | 'contributedJpy'>,
  accounts: readonly Account[],
): number {
  const account = accounts.find(({ id }) => id === accountId);
  return account ? Math.max(account.balanceJpy, 0) : contributedJpy;
}

export const selectGoals = createSelector(
  [(state: RootState) => selectSnapshot(state).savingsGoals, selectAccounts, selectCurrentPeriod],
  (goals, accounts, { month }): Goal[] =>
    goals.map((goal) => {
      const savedJpy = getSavedAmount(goal, accounts);
      return {
        ...goal,
        savedJpy,
        forecast: getForecast(goal.targetJpy - savedJpy, goal.monthlyJpy, month),
      };
    }),
);

export function selectGoal(state: RootState, goalId: string | undefined): Goal | undefined {
  return selectGoals(state).find(({ id }) => id === goalId);
}
