import { router } from 'expo-router';
import Crown from 'lucide-react-native/icons/crown';
import Download from 'lucide-react-native/icons/download';
import KeyRound from 'lucide-react-native/icons/key-round';
import Trash from 'lucide-react-native/icons/trash';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { PASSWORD_FIELD_PROPS } from '@/features/auth/lib/field-props';
import { SubmitButton } from '@/ledger/components/submit-button';
import { AppText } from '@/shared/components/app-text';
import { Button } from '@/shared/components/button';
import { Card } from '@/shared/components/card';
import { ConfirmSheet } from '@/shared/components/confirm-sheet';
import { FormTextField } from '@/shared/components/form-fields';
import { Screen } from '@/shared/components/screen';
import { ScreenHero } from '@/shared/components/screen-hero';
import { useTheme } from '@/shared/theme/theme';

import { useDeletionForm } from '../lib/use-deletion-form';

const CONSEQUENCES = [
  { name: 'credentials', icon: KeyRound },
  { name: 'records', icon: Trash },
  { name: 'subscription', icon: Crown },
] as const;

export function DeleteAccountScreen() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const form = useDeletionForm();
  const [isConfirming, setIsConfirming] = useState(false);
  const askForConfirmation = form.handleSubmit(() => {
    Keyboard.dismiss();
    setIsConfirming(true);
  });
  const confirmDeletion = () => {
    setIsConfirming(false);
    void form.submit();
  };
  const footer = (
    <SubmitButton
      variant="danger"
      label={t('settings.deletion.submit')}
      action={form}
      onPress={askForConfirmation}
    />
  );
  return (
    <Screen title={t('settings.deletion.title')} footer={footer}>
      <ScreenHero icon={TriangleAlert} tone="danger" message={t('settings.deletion.warning')} />
      <View className="gap-4">
        <Card className="gap-3">
          {CONSEQUENCES.map(({ name, icon: Icon }) => (
            <View key={name} className="flex-row gap-3">
              <Icon size={18} color={colors.secondary} />
              <AppText variant="label" className="flex-1">
                {t(`settings.deletion.${name}`)}
              </AppText>
            </View>
          ))}
        </Card>
        <Button
          variant="secondary"
          icon={Download}
          label={t('settings.deletion.exportFirst')}
          onPress={() => router.push('/settings/export')}
        />
        <FormTextField
          control={form.control}
          name="password"
          label={t('settings.deletion.password')}
          enterKeyHint="done"
          {...PASSWORD_FIELD_PROPS}
        />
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
