import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useLegalDocuments } from '@/features/legal/lib/use-legal-documents';
import { SubmitButton } from '@/ledger/components/submit-button';
import { Screen } from '@/shared/components/screen';
import { TextButton } from '@/shared/components/text-button';

import { BrandHeading } from '../components/brand-heading';
import { ConsentList } from '../components/consent-list';
import { EmailField, NewPasswordField } from '../components/credential-fields';
import { PromptLink } from '../components/prompt-link';
import { MIN_PASSWORD_LENGTH } from '../lib/field-schemas';
import { useEmailParam } from '../lib/use-email-param';
import { useSignUpForm } from '../lib/use-sign-up-form';

export function SignUpScreen() {
  const { t } = useTranslation();
  const form = useSignUpForm(useEmailParam());
  const { privacy } = useLegalDocuments();
  const openSignIn = () =>
    router.replace({ pathname: '/sign-in', params: { email: form.getValues('email') } });
  return (
    <Screen>
      <BrandHeading />
      <View className="mt-7 grow gap-4">
        <EmailField control={form.control} name="email" {...form.getNextFieldProps('password')} />
        <NewPasswordField
          control={form.control}
          name="password"
          label={t('auth.firstPassword', { count: MIN_PASSWORD_LENGTH })}
        />
        <ConsentList control={form.control} />
      </View>
      <View className="mt-2 gap-2">
        <TextButton
          tone="secondary"
          label={privacy.title}
          onPress={() => router.push('/legal/privacy')}
        />
        <SubmitButton label={t('auth.signUp')} action={form} onPress={form.submit} />
        <PromptLink prompt={t('auth.hasAccount')} label={t('auth.signIn')} onPress={openSignIn} />
      </View>
    </Screen>
  );
}
