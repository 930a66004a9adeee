import { router } from 'expo-router';
import BellRing from 'lucide-react-native/icons/bell-ring';
import KeyRound from 'lucide-react-native/icons/key-round';
import Mail from 'lucide-react-native/icons/mail';
import MailCheck from 'lucide-react-native/icons/mail-check';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SubmitButton } from '@/ledger/components/submit-button';
import { useAppSelector } from '@/ledger/hooks';
import { selectUser } from '@/ledger/selectors/snapshot';
import { useServerAction } from '@/ledger/use-server-action';
import { useRequestEmailVerificationMutation } from '@/shared/api/generated';
import { PointList } from '@/shared/components/point-list';
import { Screen } from '@/shared/components/screen';
import { ScreenHero } from '@/shared/components/screen-hero';
import { TextButton } from '@/shared/components/text-button';

import { EmailCodeStep } from '../components/email-code-step';

const BENEFITS = [
  { name: 'reset', icon: KeyRound },
  { name: 'security', icon: ShieldCheck },
  { name: 'alerts', icon: BellRing },
] as const;

export function VerifyEmailScreen() {
  const { t } = useTranslation();
  const { email, isEmailVerified } = useAppSelector(selectUser);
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
  const points = BENEFITS.map(({ name, icon }) => ({
    icon,
    ...t(`settings.email.benefits.${name}`, { returnObjects: true }),
  }));
  if (isEmailVerified) {
    return (
      <Screen title={title}>
        <ScreenHero
          icon={MailCheck}
          tone="success"
          title={email}
          message={t('settings.email.alreadyVerified')}
        />
        <PointList points={points} />
      </Screen>
    );
  }
  return (
    <Screen
      title={title}
      footer={<SubmitButton label={t('auth.sendCode')} action={action} onPress={requestCode} />}
    >
      <ScreenHero icon={Mail} title={email} message={t('settings.email.verifyIntroduction')} />
      <View className="gap-2">
        <PointList points={points} />
        <TextButton
          label={t('settings.email.wrongAddress')}
          onPress={() => router.replace('/settings/email')}
        />
      </View>
    </Screen>
  );
}
