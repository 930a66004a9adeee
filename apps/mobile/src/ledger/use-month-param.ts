import { router, useLocalSearchParams } from 'expo-router';

import { useAppSelector } from './hooks';
import { selectCurrentPeriod } from './selectors/snapshot';

const MONTH_PATTERN = /^(199|20\d)\d-(0[1-9]|1[0-2])$/;

/** The route's `month` parameter. Without one it follows the current month, also past midnight. */
export function useMonthParam(): [month: string, setMonth: (month: string) => void] {
  const { month = '' } = useLocalSearchParams<{ month?: string }>();
  const currentMonth = useAppSelector(selectCurrentPeriod).month;
  return [
    MONTH_PATTERN.test(month) ? month : currentMonth,
    (value) => router.setParams({ month: value === currentMonth ? '' : value }),
  ];
}
