import { Stack } from 'expo-router';

import { AppLock } from '@/features/app-lock/components/app-lock';
import { NotificationEffects } from '@/features/notifications/components/notification-effects';
import { OfferEffects } from '@/features/offers/components/offer-effects';
import { PremiumPrompt } from '@/features/premium/components/premium-prompt';
import { usePurchaseRecovery } from '@/features/premium/lib/use-purchase-recovery';
import { ProfileEffects } from '@/features/settings/components/profile-effects';
import { useAppSelector } from '@/ledger/hooks';
import { ScreenNoticeContext } from '@/shared/components/screen';

import { SyncNotice } from '../components/sync-notice';
import { useAutomaticSync } from '../lib/use-automatic-sync';
import { useStackOptions } from '../lib/use-stack-options';
import { FirstSyncScreen } from '../screens/first-sync-screen';

const SYNC_NOTICE = <SyncNotice />;

function LedgerStack() {
  usePurchaseRecovery();
  return (
    <>
      <Stack screenOptions={useStackOptions()}>
        <Stack.Screen name="(tabs)" />
        <Stack.Screen name="menu" options={{ animation: 'slide_from_left' }} />
        <Stack.Screen name="quick-add" options={{ animation: 'slide_from_bottom' }} />
        <Stack.Screen name="premium" options={{ animation: 'slide_from_bottom' }} />
      </Stack>
      <PremiumPrompt />
      <NotificationEffects />
      <OfferEffects />
      <ProfileEffects />
    </>
  );
}

export function SignedInLayout() {
  const hasSnapshot = useAppSelector((state) => state.cache.snapshot !== null);
  useAutomaticSync();
  return (
    <AppLock>
      <ScreenNoticeContext value={SYNC_NOTICE}>
        {hasSnapshot ? <LedgerStack /> : <FirstSyncScreen />}
      </ScreenNoticeContext>
    </AppLock>
  );
}
