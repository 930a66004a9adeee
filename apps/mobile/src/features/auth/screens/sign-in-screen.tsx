import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SubmitButton } from '@/ledger/components/submit-button';
import { useAppSelector } from '@/ledger/hooks';
import { Banner } from '@/shared/components/banner';
import { FormTextField } from '@/shared/components/form-fields';
import { BackButton } from '@/shared/components/header';
import { Screen } from '@/shared/components/screen';
import { TextButton } from '@/shared/components/text-button';

import { BrandHeading } from '../components/brand-heading';
import { PromptLink } from '../components/prompt-link';
import { EMAIL_FIELD_PROPS, PASSWORD_FIELD_PROPS } from '../lib/field-props';
import { useSignInForm } from '../lib/use-sign-in-form';

export function SignInScreen() {
  const { t } = useTranslation();
  const form = useSignInForm();
  const isExpired = useAppSelector((state) => state.session.isExpired);
  const openForgotPassword = () =>
    router.push({ pathname: '/forgot-password', params: { email: form.getValues('email') } });
  return (
    <Screen left={<BackButton onPress={() => router.dismissTo('/welcome')} />}>
      <BrandHeading />
      <View className="mt-7 grow gap-4">
        {isExpired && <Banner tone="warning" message={t('auth.sessionExpired')} />}
        <FormTextField
          control={form.control}
          name="email"
          label={t('auth.email')}
          {...EMAIL_FIELD_PROPS}
          {...form.getNextFieldProps('password')}
        />
        <FormTextField
          control={form.control}
          name="password"
          label={t('auth.password')}
          enterKeyHint="go"
          onSubmitEditing={form.submit}
          {...PASSWORD_FIELD_PROPS}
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
          onPress={() => router.replace('/sign-up')}
        />
      </View>
    </Screen>
  );
}
