import { router } from 'expo-router';
import Crown from 'lucide-react-native/icons/crown';
import Download from 'lucide-react-native/icons/download';
import KeyRound from 'lucide-react-native/icons/key-round';
import Trash from 'lucide-react-native/icons/trash';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { PasswordField } from '@/features/auth/components/credential-fields';
import { SubmitButton } from '@/ledger/components/submit-button';
import { Button } from '@/shared/components/button';
import { ConfirmSheet } from '@/shared/components/confirm-sheet';
import { PointList } from '@/shared/components/point-list';
import { Screen } from '@/shared/components/screen';
import { ScreenHero } from '@/shared/components/screen-hero';

import { ForgottenPasswordLink } from '../components/forgotten-password-link';
import { useDeletionForm } from '../lib/use-deletion-form';

const CONSEQUENCES = [
  { name: 'credentials', icon: KeyRound },
  { name: 'records', icon: Trash },
  { name: 'subscription', icon: Crown },
] as const;

export function DeleteAccountScreen() {
  const { t } = useTranslation();
  const form = useDeletionForm();
  const [isConfirming, setIsConfirming] = useState(false);
  const openConfirmation = form.handleSubmit(() => {
    Keyboard.dismiss();
    setIsConfirming(true);
  });
  const confirmDeletion = () => {
    setIsConfirming(false);
    void form.submit();
  };
  const points = CONSEQUENCES.map(({ name, icon }) => ({
    icon,
    ...t(`settings.deletion.${name}`, { returnObjects: true }),
  }));
  const footer = (
    <SubmitButton
      variant="danger"
      label={t('settings.deletion.submit')}
      action={form}
      onPress={openConfirmation}
    />
  );
  return (
    <Screen title={t('settings.deletion.title')} footer={footer}>
      <ScreenHero icon={TriangleAlert} tone="danger" title={t('settings.deletion.heading')} />
      <View className="gap-4">
        <PointList points={points} />
        <Button
          variant="secondary"
          icon={Download}
          label={t('settings.deletion.exportFirst')}
          onPress={() => router.push('/settings/export')}
        />
        <PasswordField
          control={form.control}
          name="password"
          label={t('settings.deletion.password')}
          enterKeyHint="done"
        />
        <ForgottenPasswordLink />
      </View>
      {isConfirming && (
        <ConfirmSheet
          isDestructive
          title={t('settings.deletion.confirmTitle')}
          message={t('settings.deletion.warning')}
          confirmLabel={t('settings.deletion.confirm')}
          onConfirm={confirmDeletion}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Screen>
  );
}
