import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppDispatch } from '@/ledger/hooks';
import { deleteEntry } from '@/ledger/outbox/outbox-actions';
import { ConfirmSheet } from '@/shared/components/confirm-sheet';
import { IconButton } from '@/shared/components/icon-button';
import { showErrorToast, showSuccessToast } from '@/shared/components/toast';
import { goBack } from '@/shared/lib/navigation';

export function DeleteButton({ transactionId }: { transactionId: string }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [isConfirming, setIsConfirming] = useState(false);
  const confirmDeletion = () => {
    setIsConfirming(false);
    goBack();
    dispatch(deleteEntry(transactionId)).then(
      () => showSuccessToast(t('transactions.deleted')),
      showErrorToast,
    );
  };
  return (
    <>
      <IconButton
        icon={Trash2}
        size={22}
        label={t('common.delete')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          isDestructive
          title={t('transactions.deleteTitle')}
          message={t('transactions.deleteMessage')}
          confirmLabel={t('common.delete')}
          onConfirm={confirmDeletion}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
