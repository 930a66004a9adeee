import Copy from 'lucide-react-native/icons/copy';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SubmitButton } from '@/ledger/components/submit-button';
import { FormTextField } from '@/shared/components/form-fields';
import { Screen } from '@/shared/components/screen';
import { ScreenHero } from '@/shared/components/screen-hero';
import { SecurityNote } from '@/shared/components/security-note';

import { type GeneralLedgerSession, useSignInForm } from '../lib/use-sign-in-form';

interface SignInStepProps {
  onSignedIn: (session: GeneralLedgerSession) => void;
}

export function SignInStep({ onSignedIn }: SignInStepProps) {
  const { t } = useTranslation();
  const form = useSignInForm(onSignedIn);
  return (
    <Screen
      title={t('copyLinks.title')}
      footer={<SubmitButton label={t('copyLinks.signIn')} action={form} onPress={form.submit} />}
    >
      <ScreenHero
        icon={Copy}
        title={t('copyLinks.signInTitle')}
        message={t('copyLinks.signInMessage')}
      />
      <View className="gap-4">
        <FormTextField
          control={form.control}
          name="email"
          label={t('copyLinks.email')}
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          {...form.getNextFieldProps('password')}
        />
        <FormTextField
          isPassword
          control={form.control}
          name="password"
          label={t('copyLinks.password')}
          autoComplete="off"
          enterKeyHint="send"
          onSubmitEditing={form.submit}
        />
        <SecurityNote messages={[t('copyLinks.passwordNote')]} />
      </View>
    </Screen>
  );
}
