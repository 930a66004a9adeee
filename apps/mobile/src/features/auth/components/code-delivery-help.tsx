import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useServerAction } from '@/ledger/use-server-action';
import { AppText } from '@/shared/components/app-text';
import { TextButton } from '@/shared/components/text-button';
import { showSuccessToast } from '@/shared/components/toast';

interface CodeDeliveryHelpProps {
  sendCode: () => Promise<unknown>;
  /** Called after `sendCode` succeeds, which invalidates the previous code. */
  onResent: () => void;
}

export function CodeDeliveryHelp({ sendCode, onResent }: CodeDeliveryHelpProps) {
  const { t } = useTranslation();
  const action = useServerAction({ showsErrorToast: true });
  const resendCode = async () => {
    if (!(await action.run(sendCode))) return;
    onResent();
    showSuccessToast(t('auth.codeResent'));
  };
  return (
    <View className="mt-2 items-start gap-1 border-t border-divider pt-4">
      <AppText variant="labelStrong">{t('auth.missingEmail')}</AppText>
      <AppText variant="meta" tone="secondary">
        {t('auth.missingEmailAdvice')}
      </AppText>
      <TextButton
        label={t(action.isPending ? 'auth.resendingCode' : 'auth.resendCode')}
        onPress={resendCode}
      />
    </View>
  );
}
