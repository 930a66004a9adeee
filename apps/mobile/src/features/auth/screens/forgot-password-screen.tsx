import { useLocalSearchParams } from 'expo-router';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useTranslation } from 'react-i18next';

import { SubmitButton } from '@/ledger/components/submit-button';
import { FormTextField } from '@/shared/components/form-fields';
import { Screen } from '@/shared/components/screen';
import { ScreenHero } from '@/shared/components/screen-hero';

import { EMAIL_FIELD_PROPS } from '../lib/field-props';
import { useForgotPasswordForm } from '../lib/use-password-reset-forms';

export function ForgotPasswordScreen() {
  const { t } = useTranslation();
  const { email = '' } = useLocalSearchParams<{ email?: string }>();
  const form = useForgotPasswordForm(email);
  return (
    <Screen
      title={t('auth.resetTitle')}
      footer={<SubmitButton label={t('auth.sendCode')} action={form} onPress={form.submit} />}
    >
      <ScreenHero icon={KeyRound} message={t('auth.resetIntroduction')} />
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
