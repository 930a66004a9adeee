import KeyRound from 'lucide-react-native/icons/key-round';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { NewPasswordField, PasswordField } from '@/features/auth/components/credential-fields';
import { SubmitButton } from '@/ledger/components/submit-button';
import { Screen } from '@/shared/components/screen';
import { ScreenHero } from '@/shared/components/screen-hero';

import { ForgottenPasswordLink } from '../components/forgotten-password-link';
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
      <ScreenHero
        icon={KeyRound}
        title={t('settings.password.heading')}
        message={t('settings.password.introduction')}
      />
      <View className="gap-4">
        <PasswordField
          control={form.control}
          name="currentPassword"
          label={t('settings.password.current')}
          {...form.getNextFieldProps('newPassword')}
        />
        <ForgottenPasswordLink />
        <NewPasswordField
          control={form.control}
          name="newPassword"
          hint={t('settings.password.hint')}
          onSubmitEditing={form.submit}
        />
      </View>
    </Screen>
  );
}
