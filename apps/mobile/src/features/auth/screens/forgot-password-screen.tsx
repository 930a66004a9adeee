import { useLocalSearchParams } from 'expo-router';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/shared/components/form-fields';
import { Screen } from '@/shared/components/screen';

import { FormIntroduction } from '../components/form-introduction';
import { SubmitButton } from '../components/submit-button';
import { EMAIL_FIELD_PROPS } from '../lib/field-props';
import { useForgotPasswordForm } from '../lib/use-password-reset-forms';

export function ForgotPasswordScreen() {
  const { t } = useTranslation();
  const { email = '' } = useLocalSearchParams<{ email?: string }>();
  const form = useForgotPasswordForm(email);
  return (
    <Screen
      title={t('auth.resetTitle')}
      footer={<SubmitButton form={form} label={t('auth.sendCode')} />}
    >
      <FormIntroduction icon={KeyRound} text={t('auth.resetIntroduction')} />
      <FormTextField
        control={form.control}
        name="email"
        label={t('auth.email')}
        enterKeyHint="send"
        onSubmitEditing={form.submit}
        {...EMAIL_FIELD_PROPS}
      />
    </Screen>
  );
}
