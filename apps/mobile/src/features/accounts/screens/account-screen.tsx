import { router, useLocalSearchParams } from 'expo-router';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { TransactionList } from '@/ledger/components/transaction-list';
import { useAppSelector } from '@/ledger/hooks';
import { selectAccount } from '@/ledger/selectors/accounts';
import { EmptyState } from '@/shared/components/empty-state';
import { IconButton } from '@/shared/components/icon-button';
import { Screen } from '@/shared/components/screen';

import { AccountHero } from '../components/account-hero';
import { BalanceSheet } from '../components/balance-sheet';
import { DeleteAccountSheet } from '../components/delete-account-sheet';
import { MissingRecordScreen } from '../components/missing-record-screen';
import { RenameSheet } from '../components/rename-sheet';
import { selectAccountRows } from '../lib/account-selectors';

export function AccountScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const account = useAppSelector((state) => selectAccount(state, id));
  const rows = useAppSelector((state) => selectAccountRows(state, id));
  const [openSheet, setOpenSheet] = useState<'balance' | 'rename' | 'delete' | null>(null);
  if (!account) return <MissingRecordScreen message={t('accounts.detail.missing')} />;

  const isManual = account.connectionId === null;
  const sheetProps = { account, onClose: () => setOpenSheet(null) };
  const addEntryAction = {
    label: t('accounts.detail.addEntry'),
    onPress: () => router.push('/quick-add'),
  };
  const deleteButton = (
    <IconButton
      icon={Trash}
      label={t('accounts.delete.action')}
      size={22}
      onPress={() => setOpenSheet('delete')}
    />
  );
  return (
    <Screen
      title={account.name}
      right={isManual && !account.isWallet && deleteButton}
      isScrollable={false}
    >
      <TransactionList
        rows={rows}
        viewedAccountId={id}
        header={
          <AccountHero
            account={account}
            onRename={() => setOpenSheet('rename')}
            onSetBalance={() => setOpenSheet('balance')}
          />
        }
        emptyState={
          <EmptyState
            icon={ReceiptText}
            title={t('accounts.detail.emptyTitle')}
            message={t(`accounts.detail.${isManual ? 'emptyManualMessage' : 'emptyLinkedMessage'}`)}
            action={account.isWallet ? addEntryAction : undefined}
          />
        }
      />
      {openSheet === 'balance' && <BalanceSheet {...sheetProps} />}
      {openSheet === 'rename' && <RenameSheet {...sheetProps} />}
      {openSheet === 'delete' && <DeleteAccountSheet {...sheetProps} />}
    </Screen>
  );
}
