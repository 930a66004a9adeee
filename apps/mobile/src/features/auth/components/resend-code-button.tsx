import { useTranslation } from 'react-i18next';

import { useServerAction } from '@/ledger/use-server-action';
import { Button } from '@/shared/components/button';
import { showSuccessToast } from '@/shared/components/toast';

export function ResendCodeButton({ sendCode }: { sendCode: () => Promise<unknown> }) {
  const { t } = useTranslation();
  const action = useServerAction({ showsErrorToast: true });
  const resendCode = async () => {
    if (await action.run(sendCode)) showSuccessToast(t('auth.codeResent'));
  };
  return (
    <Button
      variant="plain"
      label={t('auth.resendCode')}
      isLoading={action.isPending}
      onPress={resendCode}
    />
  );
}
