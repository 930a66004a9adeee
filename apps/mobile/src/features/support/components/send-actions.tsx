import { useTranslation } from 'react-i18next';

import { useAppSelector } from '@/ledger/hooks';
import { selectIsOffline } from '@/ledger/status-slice';
import { Banner } from '@/shared/components/banner';
import { Button } from '@/shared/components/button';

interface SendActionsProps {
  isPending: boolean;
  errorMessage: string | null;
  onSend: () => void;
}

export function SendActions({ isPending, errorMessage, onSend }: SendActionsProps) {
  const { t } = useTranslation();
  const isOffline = useAppSelector(selectIsOffline);
  return (
    <>
      {errorMessage && <Banner tone="danger" message={errorMessage} />}
      <Button
        label={t('support.send')}
        isLoading={isPending}
        isDisabled={isOffline}
        onPress={onSend}
      />
    </>
  );
}
