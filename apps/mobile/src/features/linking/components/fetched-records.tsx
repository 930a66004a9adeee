import { useTranslation } from 'react-i18next';

import { AccountList } from '@/features/accounts/components/account-list';
import { selectConnectionAccounts } from '@/features/accounts/lib/account-selectors';
import { TransactionRow } from '@/ledger/components/transaction-row';
import { useAppSelector } from '@/ledger/hooks';
import { findRows, selectMonths } from '@/ledger/selectors/transactions';
import { Card } from '@/shared/components/card';
import { SectionHeader } from '@/shared/components/section-header';

const LATEST_ROW_COUNT = 3;

/** The accounts and the latest rows of a connection that has synced. */
export function FetchedRecords({ connectionId }: { connectionId: string }) {
  const { t } = useTranslation();
  const accounts = useAppSelector((state) => selectConnectionAccounts(state, connectionId));
  const rows = findRows(
    useAppSelector(selectMonths),
    ({ accountId }) => accounts.some(({ id }) => id === accountId),
    LATEST_ROW_COUNT,
  );
  return (
    <>
      {accounts.length > 0 && (
        <Card className="!py-1">
          <AccountList accounts={accounts} />
        </Card>
      )}
      {rows.length > 0 && <SectionHeader title={t('linking.latestRows')} />}
      {rows.map((row, index) => (
        <TransactionRow key={row.id} row={row} isLast={index === rows.length - 1} />
      ))}
    </>
  );
}
