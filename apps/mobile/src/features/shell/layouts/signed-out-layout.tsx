import { Stack } from 'expo-router';

import { useAppSelector } from '@/ledger/hooks';

import { useStackOptions } from '../lib/use-stack-options';

export function SignedOutLayout() {
  const isExpired = useAppSelector((state) => state.session.isExpired);
  // The first screen listed opens when the session ends.
  const screenNames = isExpired ? ['sign-in', 'welcome'] : ['welcome', 'sign-in'];
  return (
    <Stack screenOptions={useStackOptions()}>
      {screenNames.map((name) => (
        <Stack.Screen key={name} name={name} />
      ))}
    </Stack>
  );
}
