import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { InstitutionHero } from '@/features/accounts/components/institution-hero';
import { showAccountsTab } from '@/features/accounts/lib/account-navigation';
import { SubmitButton } from '@/ledger/components/submit-button';
import { FormTextField } from '@/shared/components/form-fields';
import { Screen } from '@/shared/components/screen';
import { SecurityNote } from '@/shared/components/security-note';
import { TextButton } from '@/shared/components/text-button';

import { MAX_CREDENTIAL_LENGTH, useLoginForm } from '../lib/use-login-form';
import { LinkProgress } from './link-progress';

// Autofill would offer to save the institution's login on the phone, as this app's login.
const CREDENTIAL_INPUT_PROPS = {
  autoComplete: 'off',
  autoCapitalize: 'none',
  autoCorrect: false,
  importantForAutofill: 'no',
  maxLength: MAX_CREDENTIAL_LENGTH,
} as const;

interface LoginFlowProps {
  title: string;
  institutionId: string;
  institutionName: string;
  /** The connection to relink. Without it, the form creates one. */
  connectionId?: string;
  /** Shown below the form until it is submitted. */
  children?: ReactNode;
}

/** The credentials form, then the status of the sync that it starts. */
export function LoginFlow(props: LoginFlowProps) {
  const { title, institutionId, institutionName, connectionId, children } = props;
  const { t } = useTranslation();
  const { form, submittedConnection } = useLoginForm(institutionId, connectionId);
  const status = submittedConnection?.status;
  if (
    submittedConnection &&
    (status === 'syncing' || status === 'ok' || status === 'maintenance')
  ) {
    return <LinkProgress title={title} connection={submittedConnection} status={status} />;
  }

  const isRejected = status === 'login_error';
  const rejectionMessage = isRejected && !form.isPending ? t('linking.loginRejected') : null;
  return (
    <Screen
      title={title}
      footer={
        <SubmitButton
          label={t(connectionId || isRejected ? 'accounts.connection.relink' : 'linking.submit')}
          action={{ ...form, errorMessage: form.errorMessage ?? rejectionMessage }}
          onPress={form.submit}
        />
      }
    >
      <InstitutionHero
        institutionId={institutionId}
        name={institutionName}
        message={t('linking.formHint')}
      />
      <View className="gap-4">
        <FormTextField
          {...CREDENTIAL_INPUT_PROPS}
          control={form.control}
          name="loginId"
          label={t('linking.loginId')}
          keyboardType="ascii-capable"
          {...form.getNextFieldProps('password')}
        />
        <FormTextField
          {...CREDENTIAL_INPUT_PROPS}
          isPassword
          control={form.control}
          name="password"
          label={t('linking.password')}
          enterKeyHint="send"
          onSubmitEditing={form.submit}
        />
        <SecurityNote messages={[t('linking.securityNote'), t('linking.storageNote')]} />
        {isRejected && <TextButton label={t('linking.later')} onPress={showAccountsTab} />}
      </View>
      {!submittedConnection && children}
    </Screen>
  );
}
