import { router } from 'expo-router';
import Mail from 'lucide-react-native/icons/mail';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SubmitButton } from '@/ledger/components/submit-button';
import { useAppSelector } from '@/ledger/hooks';
import { selectUser } from '@/ledger/selectors/snapshot';
import { useServerAction } from '@/ledger/use-server-action';
import { useRequestEmailVerificationMutation } from '@/shared/api/generated';
import { Screen } from '@/shared/components/screen';
import { ScreenHero } from '@/shared/components/screen-hero';
import { TextButton } from '@/shared/components/text-button';

import { EmailCodeStep } from '../components/email-code-step';

export function VerifyEmailScreen() {
  const { t } = useTranslation();
  const { email } = useAppSelector(selectUser);
  const action = useServerAction();
  const [requestEmailVerification] = useRequestEmailVerificationMutation();
  const [isCodeSent, setIsCodeSent] = useState(false);
  const sendCode = () => requestEmailVerification().unwrap();
  const requestCode = async () => {
    if (await action.run(sendCode)) setIsCodeSent(true);
  };
  const title = t('settings.email.verifyTitle');
  if (isCodeSent) {
    const successMessage = t('settings.email.verified');
    return (
      <EmailCodeStep
        title={title}
        email={email}
        successMessage={successMessage}
        sendCode={sendCode}
      />
    );
  }
  return (
    <Screen
      title={title}
      footer={<SubmitButton label={t('auth.sendCode')} action={action} onPress={requestCode} />}
    >
      <ScreenHero icon={Mail} title={email} message={t('settings.email.verifyIntroduction')} />
      <TextButton
        label={t('settings.email.wrongAddress')}
        onPress={() => router.replace('/settings/email')}
      />
    </Screen>
  );
}
