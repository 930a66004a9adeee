import { useEffect, useState } from 'react';

import { useAppForeground } from '@/shared/lib/use-app-foreground';

const UPDATE_INTERVAL_MS = 30_000;

/** Keeps a relative time such as "5 min ago" current while its screen stays mounted. */
export function useCurrentTime(): Date {
  const [now, setNow] = useState(() => new Date());
  useAppForeground(() => setNow(new Date()));
  useEffect(() => {
    const timer = setInterval(() => setNow(new Date()), UPDATE_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  return now;
}
