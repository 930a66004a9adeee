import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAppDispatch, useAppSelector } from '@/ledger/hooks';
import { signOut } from '@/ledger/session/session-actions';
import { syncLedger } from '@/ledger/sync/sync-ledger';
import { Button } from '@/shared/components/button';
import { ErrorState } from '@/shared/components/empty-state';
import { Screen } from '@/shared/components/screen';
import { ListSkeleton, Skeleton } from '@/shared/components/skeleton';

/** Replaces every signed-in screen until the cache has a snapshot. */
export function FirstSyncScreen() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { syncError, syncProgress } = useAppSelector((state) => state.status);
  if (syncError && syncProgress === null) {
    const signOutButton = (
      <Button variant="plain" label={t('shell.signOut')} onPress={() => dispatch(signOut())} />
    );
    return (
      <Screen left={null} footer={signOutButton}>
        <ErrorState error={syncError} onRetry={() => dispatch(syncLedger())} />
      </Screen>
    );
  }
  return (
    <Screen left={null}>
      <Skeleton>
        <View className="items-center gap-3 pb-6 pt-2">
          <View className="h-3 w-14 rounded-full bg-divider" />
          <View className="h-10 w-56 rounded-chip bg-divider" />
          <View className="mt-3 h-28 w-full rounded-card bg-divider" />
        </View>
      </Skeleton>
      <ListSkeleton />
    </Screen>
  );
}
