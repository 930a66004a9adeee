import { Stack } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect } from 'react';

import { useAppSelector } from '@/ledger/hooks';
import { selectUserId } from '@/ledger/session/session-slice';
import { ToastHost } from '@/shared/components/toast';

import { useDateRollover } from '../lib/use-date-rollover';
import { useStackOptions } from '../lib/use-stack-options';

export function RootLayout() {
  const isRestored = useAppSelector((state) => state.session.isRestored);
  const isSignedIn = useAppSelector(selectUserId) !== null;
  const stackOptions = useStackOptions();
  useDateRollover();
  useEffect(() => {
    if (isRestored) hideSplashScreen();
  }, [isRestored]);

  if (!isRestored) return null;
  return (
    <>
      <Stack screenOptions={stackOptions}>
        <Stack.Protected guard={isSignedIn}>
          <Stack.Screen name="(signed-in)" options={{ animation: 'fade' }} />
        </Stack.Protected>
        <Stack.Protected guard={!isSignedIn}>
          <Stack.Screen name="(signed-out)" options={{ animation: 'fade' }} />
        </Stack.Protected>
      </Stack>
      <ToastHost />
    </>
  );
}
