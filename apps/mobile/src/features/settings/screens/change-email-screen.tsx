import Mail from 'lucide-react-native/icons/mail';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmailField, PasswordField } from '@/features/auth/components/credential-fields';
import { SubmitButton } from '@/ledger/components/submit-button';
import { useAppSelector } from '@/ledger/hooks';
import { selectUser } from '@/ledger/selectors/snapshot';
import { Screen } from '@/shared/components/screen';
import { ScreenHero } from '@/shared/components/screen-hero';

import { EmailCodeStep } from '../components/email-code-step';
import { ForgottenPasswordLink } from '../components/forgotten-password-link';
import { useChangeEmailForm } from '../lib/use-email-forms';

export function ChangeEmailScreen() {
  const { t } = useTranslation();
  const { email } = useAppSelector(selectUser);
  const { form, sentRequest, sendRequest } = useChangeEmailForm();
  const title = t('settings.email.changeTitle');
  if (sentRequest) {
    return (
      <EmailCodeStep
        title={title}
        email={sentRequest.newEmail}
        successMessage={t('settings.email.changed')}
        sendCode={() => sendRequest(sentRequest)}
      />
    );
  }
  return (
    <Screen
      title={title}
      footer={<SubmitButton label={t('auth.sendCode')} action={form} onPress={form.submit} />}
    >
      <ScreenHero icon={Mail} title={email} message={t('settings.email.currentAddress')} />
      <View className="gap-4">
        <EmailField
          control={form.control}
          name="newEmail"
          label={t('settings.email.newAddress')}
          hint={t('settings.email.newAddressHint')}
          {...form.getNextFieldProps('password')}
        />
        <PasswordField
          control={form.control}
          name="password"
          label={t('settings.password.current')}
          enterKeyHint="send"
          onSubmitEditing={form.submit}
        />
        <ForgottenPasswordLink />
      </View>
    </Screen>
  );
}
