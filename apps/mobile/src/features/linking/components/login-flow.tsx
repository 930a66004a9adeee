import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { InstitutionHero } from '@/features/accounts/components/institution-hero';
import { showAccountsTab } from '@/features/accounts/lib/account-navigation';
import { useAppSelector } from '@/ledger/hooks';
import { selectIsOffline } from '@/ledger/status-slice';
import { AppText } from '@/shared/components/app-text';
import { Banner } from '@/shared/components/banner';
import { Button } from '@/shared/components/button';
import { FormTextField } from '@/shared/components/form-fields';
import { Screen } from '@/shared/components/screen';
import { TextButton } from '@/shared/components/text-button';

import { MAX_CREDENTIAL_LENGTH, useLoginForm } from '../lib/use-login-form';
import { LinkProgress } from './link-progress';
import { SecurityNote } from './security-note';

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
  const isOffline = useAppSelector(selectIsOffline);
  const { form, action, submitForm, submittedConnection } = useLoginForm(
    institutionId,
    connectionId,
  );
  const status = submittedConnection?.status;
  if (
    submittedConnection &&
    (status === 'syncing' || status === 'ok' || status === 'maintenance')
  ) {
    return <LinkProgress title={title} connection={submittedConnection} status={status} />;
  }

  const isRejected = status === 'login_error';
  const errorMessage = action.errorMessage ?? (isRejected ? t('linking.loginRejected') : null);
  return (
    <Screen
      title={title}
      footer={
        <>
          {errorMessage && !action.isPending && <Banner tone="danger" message={errorMessage} />}
          <Button
            label={t(connectionId || isRejected ? 'accounts.connection.relink' : 'linking.submit')}
            isDisabled={isOffline}
            isLoading={action.isPending}
            onPress={submitForm}
          />
        </>
      }
    >
      <InstitutionHero institutionId={institutionId} name={institutionName}>
        <AppText variant="label" tone="secondary" className="text-center">
          {t('linking.formHint')}
        </AppText>
      </InstitutionHero>
      <View className="gap-4">
        <FormTextField
          {...CREDENTIAL_INPUT_PROPS}
          control={form.control}
          name="loginId"
          label={t('linking.loginId')}
          keyboardType="ascii-capable"
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('password')}
        />
        <FormTextField
          {...CREDENTIAL_INPUT_PROPS}
          isPassword
          control={form.control}
          name="password"
          label={t('linking.password')}
          enterKeyHint="send"
          onSubmitEditing={() => submitForm()}
        />
        <SecurityNote messages={[t('linking.securityNote'), t('linking.storageNote')]} />
        {isRejected && <TextButton label={t('linking.later')} onPress={showAccountsTab} />}
      </View>
      {!submittedConnection && children}
    </Screen>
  );
}
