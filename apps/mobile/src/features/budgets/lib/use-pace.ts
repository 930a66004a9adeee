import { useAppSelector } from '@/ledger/hooks';
import { selectPeriod } from '@/ledger/selectors/snapshot';
import { selectToday } from '@/ledger/status-slice';

import { getPace, type Pace } from './budget';

export function usePace(month: string): Pace | null {
  const period = useAppSelector((state) => selectPeriod(state, month));
  return getPace(period, useAppSelector(selectToday));
}
