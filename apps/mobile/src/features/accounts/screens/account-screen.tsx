import { useLocalSearchParams } from 'expo-router';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { TransactionList } from '@/ledger/components/transaction-list';
import { useAppSelector } from '@/ledger/hooks';
import { selectAccount } from '@/ledger/selectors/accounts';
import { selectIsOffline } from '@/ledger/status-slice';
import { EmptyState } from '@/shared/components/empty-state';
import { IconButton } from '@/shared/components/icon-button';
import { Screen } from '@/shared/components/screen';

import { AccountHero } from '../components/account-hero';
import { BalanceSheet } from '../components/balance-sheet';
import { DeleteAccountSheet } from '../components/delete-account-sheet';
import { HiddenHistoryBanner } from '../components/hidden-history-banner';
import { MissingRecordScreen } from '../components/missing-record-screen';
import { RenameSheet } from '../components/rename-sheet';
import { selectAccountRows } from '../lib/account-selectors';

export function AccountScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const account = useAppSelector((state) => selectAccount(state, id));
  const rows = useAppSelector((state) => selectAccountRows(state, id));
  const isOffline = useAppSelector(selectIsOffline);
  const [openSheet, setOpenSheet] = useState<'balance' | 'rename' | 'delete' | null>(null);
  if (!account) return <MissingRecordScreen message={t('accounts.detail.missing')} />;

  // The card below shows the account's name, so the title does not repeat it.
  const { institutionName, name, type } = account;
  const title =
    institutionName && institutionName !== name ? institutionName : t(`accounts.types.${type}`);
  const oldestRow = rows.at(-1);
  const isManual = account.connectionId === null;
  const sheetProps = { account, onClose: () => setOpenSheet(null) };
  const deleteButton = (
    <IconButton
      icon={Trash}
      label={t('accounts.delete.action')}
      size={22}
      isDisabled={isOffline}
      onPress={() => setOpenSheet('delete')}
    />
  );
  return (
    <Screen
      title={title}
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
        footer={oldestRow && <HiddenHistoryBanner oldestDate={oldestRow.date} />}
        emptyState={
          <EmptyState
            icon={ReceiptText}
            title={t('accounts.detail.emptyTitle')}
            message={t(`accounts.detail.${isManual ? 'emptyManualMessage' : 'emptyLinkedMessage'}`)}
          />
        }
      />
      {openSheet === 'balance' && <BalanceSheet {...sheetProps} />}
      {openSheet === 'rename' && <RenameSheet {...sheetProps} />}
      {openSheet === 'delete' && <DeleteAccountSheet {...sheetProps} />}
    </Screen>
  );
}
