import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SubmitButton } from '@/ledger/components/submit-button';
import { useAppSelector } from '@/ledger/hooks';
import { Banner } from '@/shared/components/banner';
import { BackButton } from '@/shared/components/header';
import { Screen } from '@/shared/components/screen';
import { TextButton } from '@/shared/components/text-button';

import { BrandHeading } from '../components/brand-heading';
import { EmailField, PasswordField } from '../components/credential-fields';
import { PromptLink } from '../components/prompt-link';
import { useEmailParam } from '../lib/use-email-param';
import { useSignInForm } from '../lib/use-sign-in-form';

export function SignInScreen() {
  const { t } = useTranslation();
  const form = useSignInForm(useEmailParam());
  const isExpired = useAppSelector((state) => state.session.isExpired);
  const getEmailParams = () => ({ email: form.getValues('email') });
  const openForgotPassword = () =>
    router.push({ pathname: '/forgot-password', params: getEmailParams() });
  return (
    <Screen left={<BackButton onPress={() => router.dismissTo('/welcome')} />}>
      <BrandHeading />
      <View className="mt-7 grow gap-4">
        {isExpired && <Banner tone="warning" message={t('auth.sessionExpired')} />}
        <EmailField control={form.control} name="email" {...form.getNextFieldProps('password')} />
        <PasswordField
          control={form.control}
          name="password"
          enterKeyHint="go"
          onSubmitEditing={form.submit}
        />
        <View className="-my-3 items-end">
          <TextButton label={t('auth.forgotPassword')} onPress={openForgotPassword} />
        </View>
        <SubmitButton label={t('auth.signIn')} action={form} onPress={form.submit} />
      </View>
      <View className="mt-2">
        <PromptLink
          prompt={t('auth.hasNoAccount')}
          label={t('auth.register')}
          onPress={() => router.replace({ pathname: '/sign-up', params: getEmailParams() })}
        />
      </View>
    </Screen>
  );
}
