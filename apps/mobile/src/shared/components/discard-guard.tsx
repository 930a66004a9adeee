import { useNavigation } from 'expo-router';
import { type NavigationAction, usePreventRemove } from 'expo-router/react-navigation';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from './confirm-sheet';

interface DiscardGuardProps {
  hasInput: boolean;
  /** Read when the screen is about to close, so a save that has just finished needs no render. */
  isSaved?: () => boolean;
}

/** Asks before back, swipe-back or close throws away what the user typed. */
export function DiscardGuard({ hasInput, isSaved }: DiscardGuardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasInput, ({ data }) => {
    if (isSaved?.()) {
      navigation.dispatch(data.action);
    } else {
      setBlockedAction(data.action);
    }
  });
  if (!blockedAction) return null;
  const discardInput = () => {
    setBlockedAction(null);
    navigation.dispatch(blockedAction);
  };
  return (
    <ConfirmSheet
      isDestructive
      title={t('common.discardTitle')}
      confirmLabel={t('common.discard')}
      onConfirm={discardInput}
      onClose={() => setBlockedAction(null)}
    />
  );
}
