import { startOfTomorrow } from 'date-fns';
import { useEffect } from 'react';

import { useAppDispatch, useAppSelector } from '@/ledger/hooks';
import { selectToday, statusChanged } from '@/ledger/status-slice';
import { toDateString } from '@/shared/lib/dates';
import { useAppForeground } from '@/shared/lib/use-app-foreground';

/** Timers can fire slightly early. */
const TIMER_MARGIN_MS = 500;

const createTodayAction = () => statusChanged({ today: toDateString(new Date()) });

/** Keeps `today` current at midnight and after time in the background, where timers pause. */
export function useDateRollover(): void {
  const dispatch = useAppDispatch();
  const today = useAppSelector(selectToday);
  useAppForeground(() => dispatch(createTodayAction()));
  useEffect(() => {
    const delayMs = startOfTomorrow().getTime() - Date.now() + TIMER_MARGIN_MS;
    const timer = setTimeout(() => dispatch(createTodayAction()), delayMs);
    return () => clearTimeout(timer);
  }, [dispatch, today]);
}
