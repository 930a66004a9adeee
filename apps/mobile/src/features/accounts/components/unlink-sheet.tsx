import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServerAction } from '@/ledger/use-server-action';
import { type ConnectionResponse, useDeleteConnectionMutation } from '@/shared/api/generated';
import { AppText } from '@/shared/components/app-text';
import { Banner } from '@/shared/components/banner';
import { Button } from '@/shared/components/button';
import { CheckRow } from '@/shared/components/check-row';
import { Sheet } from '@/shared/components/sheet';
import { showSuccessToast } from '@/shared/components/toast';

import { showAccountsTab } from '../lib/account-navigation';

interface UnlinkSheetProps {
  connection: ConnectionResponse;
  onClose: () => void;
}

export function UnlinkSheet({ connection, onClose }: UnlinkSheetProps) {
  const { t } = useTranslation();
  const [deletesHistory, setDeletesHistory] = useState(false);
  const [deleteConnection] = useDeleteConnectionMutation();
  const action = useServerAction();
  const confirmUnlink = () =>
    action.run(async () => {
      await deleteConnection({ connectionId: connection.id, deletesHistory }).unwrap();
      // Leave before the sync removes the connection from the screen below this sheet.
      onClose();
      showAccountsTab();
      showSuccessToast(t('accounts.unlink.done'));
    });
  return (
    <Sheet
      title={t('accounts.unlink.title', { name: connection.institutionName })}
      onClose={onClose}
      footer={
        <>
          {action.errorMessage && <Banner tone="danger" message={action.errorMessage} />}
          <Button
            variant="danger"
            label={t(`accounts.unlink.${deletesHistory ? 'confirmWithHistory' : 'confirm'}`)}
            isLoading={action.isPending}
            onPress={confirmUnlink}
          />
          <Button variant="plain" label={t('common.cancel')} onPress={onClose} />
        </>
      }
    >
      <AppText tone="secondary" className="mb-2">
        {t('accounts.unlink.message')}
      </AppText>
      <CheckRow
        isLast
        title={t('accounts.unlink.deletesHistory')}
        subtitle={t('accounts.unlink.deletesHistoryHint')}
        isChecked={deletesHistory}
        onChange={setDeletesHistory}
      />
    </Sheet>
  );
}
