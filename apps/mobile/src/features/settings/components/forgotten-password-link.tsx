import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAppDispatch, useAppSelector } from '@/ledger/hooks';
import { selectUser } from '@/ledger/selectors/snapshot';
import { signOut } from '@/ledger/session/session-actions';
import { selectIsOffline } from '@/ledger/status-slice';
import { ConfirmSheet } from '@/shared/components/confirm-sheet';
import { TextButton } from '@/shared/components/text-button';

/** Leads a signed-in user to the password reset, which requires a verified address. */
export function ForgottenPasswordLink() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { email, isEmailVerified } = useAppSelector(selectUser);
  const [isOpen, setIsOpen] = useState(false);
  const isOffline = useAppSelector(selectIsOffline);
  // Signing out erases the cache, and an offline user could neither reset nor sign in again.
  if (isOffline) return null;
  const step = isEmailVerified ? 'reset' : 'verify';

  async function startStep(): Promise<void> {
    setIsOpen(false);
    if (step === 'verify') return router.push('/settings/verify-email');
    await dispatch(signOut());
    router.push({ pathname: '/forgot-password', params: { email } });
  }

  return (
    <View className="-my-3 items-end">
      <TextButton label={t('auth.forgotPassword')} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <ConfirmSheet
          title={t('auth.resetTitle')}
          message={t(`settings.password.forgotten.${step}.message`)}
          confirmLabel={t(`settings.password.forgotten.${step}.confirm`)}
          onConfirm={startStep}
          onClose={() => setIsOpen(false)}
        />
      )}
    </View>
  );
}
