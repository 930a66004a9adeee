import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useLegalDocuments } from '@/features/legal/lib/use-legal-documents';
import { SubmitButton } from '@/ledger/components/submit-button';
import { FormTextField } from '@/shared/components/form-fields';
import { Screen } from '@/shared/components/screen';
import { TextButton } from '@/shared/components/text-button';

import { BrandHeading } from '../components/brand-heading';
import { ConsentList } from '../components/consent-list';
import { PromptLink } from '../components/prompt-link';
import { EMAIL_FIELD_PROPS, NEW_PASSWORD_FIELD_PROPS } from '../lib/field-props';
import { MIN_PASSWORD_LENGTH } from '../lib/field-schemas';
import { useSignUpForm } from '../lib/use-sign-up-form';

export function SignUpScreen() {
  const { t } = useTranslation();
  const form = useSignUpForm();
  const { privacy } = useLegalDocuments();
  return (
    <Screen>
      <BrandHeading />
      <View className="mt-7 grow gap-4">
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
          label={t('auth.firstPassword', { count: MIN_PASSWORD_LENGTH })}
          enterKeyHint="done"
          {...NEW_PASSWORD_FIELD_PROPS}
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
        <PromptLink
          prompt={t('auth.hasAccount')}
          label={t('auth.signIn')}
          onPress={() => router.replace('/sign-in')}
        />
      </View>
    </Screen>
  );
}
