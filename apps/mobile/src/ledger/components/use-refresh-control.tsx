import { type ReactElement, useState } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { useTheme } from '@/shared/theme/theme';

import { useAppDispatch } from '../hooks';
import { syncLedger } from '../sync/sync-ledger';

/** Pull-to-refresh that syncs the ledger and also awaits `onRefresh`. */
export function useRefreshControl(onRefresh?: () => unknown): ReactElement<RefreshControlProps> {
  const dispatch = useAppDispatch();
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const refreshData = async () => {
    setIsRefreshing(true);
    await Promise.allSettled([dispatch(syncLedger()), onRefresh?.()]);
    setIsRefreshing(false);
  };
  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={refreshData}
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.raised}
    />
  );
}
