import { Redirect, useLocalSearchParams } from 'expo-router';
import MailCheck from 'lucide-react-native/icons/mail-check';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SubmitButton } from '@/ledger/components/submit-button';
import { FormTextField } from '@/shared/components/form-fields';
import { Screen } from '@/shared/components/screen';
import { ScreenHero } from '@/shared/components/screen-hero';

import { ResendCodeButton } from '../components/resend-code-button';
import { CODE_FIELD_PROPS, NEW_PASSWORD_FIELD_PROPS } from '../lib/field-props';
import { MIN_PASSWORD_LENGTH } from '../lib/field-schemas';
import { useResetPasswordForm, useSendResetCode } from '../lib/use-password-reset-forms';

export function ResetPasswordScreen() {
  const { t } = useTranslation();
  const { email = '' } = useLocalSearchParams<{ email?: string }>();
  const form = useResetPasswordForm(email);
  const sendResetCode = useSendResetCode();
  if (!email) return <Redirect href="/forgot-password" />;
  return (
    <Screen
      title={t('auth.resetTitle')}
      footer={<SubmitButton label={t('auth.resetPassword')} action={form} onPress={form.submit} />}
    >
      <ScreenHero icon={MailCheck} title={email} message={t('auth.resetCodeSent')} />
      <View className="gap-4">
        <FormTextField
          control={form.control}
          name="code"
          label={t('auth.code')}
          {...CODE_FIELD_PROPS}
          {...form.getNextFieldProps('newPassword')}
        />
        <FormTextField
          control={form.control}
          name="newPassword"
          label={t('auth.newPassword', { count: MIN_PASSWORD_LENGTH })}
          enterKeyHint="go"
          onSubmitEditing={form.submit}
          {...NEW_PASSWORD_FIELD_PROPS}
        />
        <ResendCodeButton sendCode={() => sendResetCode(email)} />
      </View>
    </Screen>
  );
}
