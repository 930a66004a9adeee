import { startOfTomorrow } from 'date-fns';
import { useCallback, useEffect, useRef } from 'react';

import { useAppDispatch } from '@/ledger/hooks';
import { statusChanged } from '@/ledger/status-slice';
import { toDateString } from '@/shared/lib/dates';
import { useAppForeground } from '@/shared/lib/use-app-foreground';

/** Keeps `status.today` equal to the phone's local date. */
export function useDateRollover(): void {
  const dispatch = useAppDispatch();
  const midnightTimer = useRef<ReturnType<typeof setTimeout>>(undefined);

  const refreshDate = useCallback(
    function updateToday() {
      dispatch(statusChanged({ today: toDateString(new Date()) }));
      clearTimeout(midnightTimer.current);
      midnightTimer.current = setTimeout(updateToday, startOfTomorrow().getTime() - Date.now());
    },
    [dispatch],
  );

  // An Android timer does not count the time that the phone sleeps, so each return restarts it.
  useAppForeground(refreshDate);
  useEffect(() => {
    refreshDate();
    return () => clearTimeout(midnightTimer.current);
  }, [refreshDate]);
}
