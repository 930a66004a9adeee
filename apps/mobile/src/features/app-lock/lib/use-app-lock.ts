import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState, type AppStateStatus, Keyboard } from 'react-native';

import { useAppSelector } from '@/ledger/hooks';
import { useGateways } from '@/shared/gateways/gateways';

interface AppLockState {
  /** Also true while `AppState` is `inactive`, as it is in the iOS app switcher. */
  isCovered: boolean;
  isLocked: boolean;
  unlockApp: () => Promise<void>;
}

/** Locks at launch and whenever the app goes to the background, and prompts once on return. */
export function useAppLock(): AppLockState {
  const { t } = useTranslation();
  const { biometrics } = useGateways();
  const isEnabled = useAppSelector((state) => state.preferences.isAppLockEnabled);
  const [isLocked, setIsLocked] = useState(isEnabled);
  const [isActive, setIsActive] = useState(true);
  const isPromptDue = useRef(isEnabled);
  const isPromptOpen = useRef(false);

  async function unlockApp(): Promise<void> {
    if (isPromptOpen.current) return;
    isPromptDue.current = false;
    isPromptOpen.current = true;
    try {
      // Unlocks without a prompt if the device passcode was removed, which itself required it.
      const isAvailable = await biometrics.isAvailable();
      if (!isAvailable || (await biometrics.authenticate(t('appLock.prompt')))) setIsLocked(false);
    } finally {
      isPromptOpen.current = false;
    }
  }

  const promptIfDue = useEffectEvent(() => {
    if (isPromptDue.current) void unlockApp();
  });

  const handleAppStateChange = useEffectEvent((state: AppStateStatus) => {
    setIsActive(state === 'active');
    if (state === 'active') promptIfDue();
    // Android's passcode prompt is another activity, so it sends the app to the background.
    if (state === 'background' && isEnabled && !isPromptOpen.current) {
      Keyboard.dismiss();
      setIsLocked(true);
      isPromptDue.current = true;
    }
  });

  useEffect(() => {
    promptIfDue();
    const subscription = AppState.addEventListener('change', (state) =>
      handleAppStateChange(state),
    );
    return () => subscription.remove();
  }, []);

  useEffect(() => {
    if (!isEnabled) return;
    void biometrics.setAppSwitcherProtection(true);
    return () => void biometrics.setAppSwitcherProtection(false);
  }, [biometrics, isEnabled]);

  return { isCovered: isEnabled && (isLocked || !isActive), isLocked, unlockApp };
}
