import KeyRound from 'lucide-react-native/icons/key-round';
import { useTranslation } from 'react-i18next';

import { SubmitButton } from '@/ledger/components/submit-button';
import { Screen } from '@/shared/components/screen';
import { ScreenHero } from '@/shared/components/screen-hero';

import { EmailField } from '../components/credential-fields';
import { useEmailParam } from '../lib/use-email-param';
import { useForgotPasswordForm } from '../lib/use-password-reset-forms';

export function ForgotPasswordScreen() {
  const { t } = useTranslation();
  const form = useForgotPasswordForm(useEmailParam());
  return (
    <Screen
      title={t('auth.resetTitle')}
      footer={<SubmitButton label={t('auth.sendCode')} action={form} onPress={form.submit} />}
    >
      <ScreenHero
        icon={KeyRound}
        title={t('auth.resetHeading')}
        message={t('auth.resetIntroduction')}
      />
      <EmailField
        autoFocus
        control={form.control}
        name="email"
        hint={t('auth.resetRequirement')}
        enterKeyHint="send"
        onSubmitEditing={form.submit}
      />
    </Screen>
  );
}
