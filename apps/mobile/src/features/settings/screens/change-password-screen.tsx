import KeyRound from 'lucide-react-native/icons/key-round';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { NEW_PASSWORD_FIELD_PROPS, PASSWORD_FIELD_PROPS } from '@/features/auth/lib/field-props';
import { MIN_PASSWORD_LENGTH } from '@/features/auth/lib/field-schemas';
import { SubmitButton } from '@/ledger/components/submit-button';
import { FormTextField } from '@/shared/components/form-fields';
import { Screen } from '@/shared/components/screen';
import { ScreenHero } from '@/shared/components/screen-hero';

import { useChangePasswordForm } from '../lib/use-change-password-form';

export function ChangePasswordScreen() {
  const { t } = useTranslation();
  const form = useChangePasswordForm();
  return (
    <Screen
      title={t('settings.password.title')}
      footer={
        <SubmitButton label={t('settings.password.submit')} action={form} onPress={form.submit} />
      }
    >
      <ScreenHero icon={KeyRound} message={t('settings.password.introduction')} />
      <View className="gap-4">
        <FormTextField
          control={form.control}
          name="currentPassword"
          label={t('settings.password.current')}
          {...PASSWORD_FIELD_PROPS}
          {...form.getNextFieldProps('newPassword')}
        />
        <FormTextField
          control={form.control}
          name="newPassword"
          label={t('auth.newPassword', { count: MIN_PASSWORD_LENGTH })}
          enterKeyHint="done"
          onSubmitEditing={form.submit}
          {...NEW_PASSWORD_FIELD_PROPS}
        />
      </View>
    </Screen>
  );
}
