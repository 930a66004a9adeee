import { useTranslation } from 'react-i18next';

import { DeleteSheet } from '@/ledger/components/delete-sheet';
import type { Account } from '@/ledger/types';
import { useDeleteAccountMutation } from '@/shared/api/generated';
import { goBack } from '@/shared/lib/navigation';

interface DeleteAccountSheetProps {
  account: Account;
  onClose: () => void;
}

export function DeleteAccountSheet({ account, onClose }: DeleteAccountSheetProps) {
  const { t } = useTranslation();
  const [deleteAccount] = useDeleteAccountMutation();
  return (
    <DeleteSheet
      title={t('accounts.delete.title', { name: account.name })}
      message={t('accounts.delete.message')}
      successMessage={t('accounts.delete.done')}
      sendRequest={() => deleteAccount({ accountId: account.id }).unwrap()}
      onDeleted={goBack}
      onClose={onClose}
    />
  );
}
