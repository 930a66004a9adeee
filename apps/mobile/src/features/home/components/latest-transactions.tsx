import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { TransactionRow } from '@/ledger/components/transaction-row';
import { useAppSelector } from '@/ledger/hooks';
import { selectLatestRows } from '@/ledger/selectors/transactions';
import { AppText } from '@/shared/components/app-text';
import { SectionHeader } from '@/shared/components/section-header';
import { TextButton } from '@/shared/components/text-button';

const ROW_COUNT = 5;

export function LatestTransactions() {
  const { t } = useTranslation();
  const rows = useAppSelector((state) => selectLatestRows(state, ROW_COUNT));
  return (
    <>
      <SectionHeader
        title={t('home.latest')}
        right={
          <TextButton label={t('common.seeAll')} onPress={() => router.navigate('/transactions')} />
        }
      />
      {rows.map((row, index) => (
        <TransactionRow key={row.id} row={row} isLast={index === rows.length - 1} />
      ))}
      {rows.length === 0 && (
        <AppText variant="label" tone="secondary" className="py-6 text-center">
          {t('home.noTransactions')}
        </AppText>
      )}
    </>
  );
}
