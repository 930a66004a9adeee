import { Redirect } from 'expo-router';
import MailCheck from 'lucide-react-native/icons/mail-check';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SubmitButton } from '@/ledger/components/submit-button';
import { Screen } from '@/shared/components/screen';
import { ScreenHero } from '@/shared/components/screen-hero';

import { CodeDeliveryHelp } from '../components/code-delivery-help';
import { CodeField } from '../components/code-field';
import { NewPasswordField } from '../components/credential-fields';
import { useEmailParam } from '../lib/use-email-param';
import { useResetPasswordForm, useSendResetCode } from '../lib/use-password-reset-forms';

export function ResetPasswordScreen() {
  const { t } = useTranslation();
  const email = useEmailParam();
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
        <CodeField
          control={form.control}
          name="code"
          onComplete={() => form.setFocus('newPassword')}
        />
        <NewPasswordField control={form.control} name="newPassword" onSubmitEditing={form.submit} />
        <CodeDeliveryHelp
          sendCode={() => sendResetCode(email)}
          onResent={() => form.resetField('code')}
        />
      </View>
    </Screen>
  );
}
