import Mail from 'lucide-react-native/icons/mail';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FormIntroduction } from '@/features/auth/components/form-introduction';
import { SubmitButton } from '@/features/auth/components/submit-button';
import { EMAIL_FIELD_PROPS, PASSWORD_FIELD_PROPS } from '@/features/auth/lib/field-props';
import { useAppSelector } from '@/ledger/hooks';
import { selectUser } from '@/ledger/selectors/snapshot';
import { FormTextField } from '@/shared/components/form-fields';
import { Screen } from '@/shared/components/screen';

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
    <Screen title={title} footer={<SubmitButton form={form} label={t('auth.sendCode')} />}>
      <FormIntroduction icon={Mail} email={email} text={t('settings.email.changeIntroduction')} />
      <View className="gap-3">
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
