import MailCheck from 'lucide-react-native/icons/mail-check';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CodeDeliveryHelp } from '@/features/auth/components/code-delivery-help';
import { CodeField } from '@/features/auth/components/code-field';
import { SubmitButton } from '@/ledger/components/submit-button';
import { Screen } from '@/shared/components/screen';
import { ScreenHero } from '@/shared/components/screen-hero';

import { useEmailCodeForm } from '../lib/use-email-forms';

interface EmailCodeStepProps {
  title: string;
  email: string;
  successMessage: string;
  sendCode: () => Promise<unknown>;
}

/** The second step of both verifying and changing the address. */
export function EmailCodeStep({ title, email, successMessage, sendCode }: EmailCodeStepProps) {
  const { t } = useTranslation();
  const form = useEmailCodeForm(successMessage);
  return (
    <Screen
      title={title}
      footer={
        <SubmitButton label={t('settings.email.confirm')} action={form} onPress={form.submit} />
      }
    >
      <ScreenHero icon={MailCheck} title={email} message={t('settings.email.codeSent')} />
      <View className="gap-4">
        <CodeField control={form.control} name="code" onComplete={form.submit} />
        <CodeDeliveryHelp sendCode={sendCode} onResent={() => form.resetField('code')} />
      </View>
    </Screen>
  );
}
