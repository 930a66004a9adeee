import { useTranslation } from 'react-i18next';

import type { Account } from '@/ledger/types';
import { useServerAction } from '@/ledger/use-server-action';
import { useDeleteAccountMutation } from '@/shared/api/generated';
import { ConfirmSheet } from '@/shared/components/confirm-sheet';
import { showSuccessToast } from '@/shared/components/toast';
import { goBack } from '@/shared/lib/navigation';

export function DeleteAccountSheet({
  account,
  onClose,
}: {
  account: Account;
  onClose: () => void;
}) {
  const { t } = useTranslation();
  const [deleteAccount] = useDeleteAccountMutation();
  const action = useServerAction();
  const confirmDeletion = () =>
    action.run(async () => {
      await deleteAccount({ accountId: account.id }).unwrap();
      // Leave before the sync removes the account from the screen below this sheet.
      onClose();
      goBack();
      showSuccessToast(t('accounts.delete.done'));
    });
  return (
    <ConfirmSheet
      isDestructive
      title={t('accounts.delete.title', { name: account.name })}
      message={t('accounts.delete.message')}
      confirmLabel={t('common.delete')}
      isLoading={action.isPending}
      errorMessage={action.errorMessage}
      onConfirm={confirmDeletion}
      onClose={onClose}
    />
  );
}
