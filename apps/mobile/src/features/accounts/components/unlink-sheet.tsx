import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DeleteSheet } from '@/ledger/components/delete-sheet';
import { type ConnectionResponse, useDeleteConnectionMutation } from '@/shared/api/generated';
import { CheckRow } from '@/shared/components/check-row';

import { showAccountsTab } from '../lib/account-navigation';

interface UnlinkSheetProps {
  connection: ConnectionResponse;
  onClose: () => void;
}

export function UnlinkSheet({ connection, onClose }: UnlinkSheetProps) {
  const { t } = useTranslation();
  const [deletesHistory, setDeletesHistory] = useState(false);
  const [deleteConnection] = useDeleteConnectionMutation();
  return (
    <DeleteSheet
      title={t('accounts.unlink.title')}
      message={t(`accounts.unlink.${deletesHistory ? 'messageWithHistory' : 'message'}`)}
      confirmLabel={t(`accounts.unlink.${deletesHistory ? 'confirmWithHistory' : 'confirm'}`)}
      successMessage={t('accounts.unlink.done')}
      sendRequest={() => deleteConnection({ connectionId: connection.id, deletesHistory }).unwrap()}
      onDeleted={showAccountsTab}
      onClose={onClose}
    >
      <CheckRow
        isLast
        title={t('accounts.unlink.deletesHistory')}
        subtitle={t('accounts.unlink.deletesHistoryHint')}
        isChecked={deletesHistory}
        onChange={setDeletesHistory}
      />
    </DeleteSheet>
  );
}
