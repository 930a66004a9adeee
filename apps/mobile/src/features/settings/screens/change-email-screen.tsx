import Mail from 'lucide-react-native/icons/mail';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EMAIL_FIELD_PROPS, PASSWORD_FIELD_PROPS } from '@/features/auth/lib/field-props';
import { SubmitButton } from '@/ledger/components/submit-button';
import { useAppSelector } from '@/ledger/hooks';
import { selectUser } from '@/ledger/selectors/snapshot';
import { FormTextField } from '@/shared/components/form-fields';
import { Screen } from '@/shared/components/screen';
import { ScreenHero } from '@/shared/components/screen-hero';

import { EmailCodeStep } from '../components/email-code-step';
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
      <ScreenHero icon={Mail} title={email} message={t('settings.email.changeIntroduction')} />
      <View className="gap-4">
        <FormTextField
          control={form.control}
          name="newEmail"
          label={t('settings.email.newAddress')}
          {...EMAIL_FIELD_PROPS}
          {...form.getNextFieldProps('password')}
        />
        <FormTextField
          control={form.control}
          name="password"
          label={t('settings.password.current')}
          enterKeyHint="send"
          onSubmitEditing={form.submit}
          {...PASSWORD_FIELD_PROPS}
        />
      </View>
    </Screen>
  );
}
