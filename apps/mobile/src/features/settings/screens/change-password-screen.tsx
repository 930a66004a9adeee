import KeyRound from 'lucide-react-native/icons/key-round';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FormIntroduction } from '@/features/auth/components/form-introduction';
import { SubmitButton } from '@/features/auth/components/submit-button';
import { NEW_PASSWORD_FIELD_PROPS, PASSWORD_FIELD_PROPS } from '@/features/auth/lib/field-props';
import { MIN_PASSWORD_LENGTH } from '@/features/auth/lib/field-schemas';
import { FormTextField } from '@/shared/components/form-fields';
import { Screen } from '@/shared/components/screen';

import { useChangePasswordForm } from '../lib/use-change-password-form';

export function ChangePasswordScreen() {
  const { t } = useTranslation();
  const form = useChangePasswordForm();
  return (
    <Screen
      title={t('settings.password.title')}
      footer={<SubmitButton form={form} label={t('settings.password.submit')} />}
    >
      <FormIntroduction icon={KeyRound} text={t('settings.password.introduction')} />
      <View className="gap-3">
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
