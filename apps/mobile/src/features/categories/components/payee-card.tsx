import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getAmountTone } from '@/ledger/components/transaction-row';
import { useAppSelector } from '@/ledger/hooks';
import { getAccountLabel } from '@/ledger/names';
import { selectAccount } from '@/ledger/selectors/accounts';
import type { Transaction } from '@/ledger/types';
import { AppText } from '@/shared/components/app-text';
import { Card } from '@/shared/components/card';
import { formatDate } from '@/shared/i18n/date-format';
import { formatSignedYen } from '@/shared/lib/money';

import type { PayeeGroup } from '../lib/payee-groups';

const SAMPLE_ROW_COUNT = 3;

function SampleRow({ row }: { row: Transaction }) {
  const { t } = useTranslation();
  const account = useAppSelector((state) => selectAccount(state, row.accountId));
  const details = [formatDate(row.date, 'date'), getAccountLabel(account), row.memo];
  return (
    <View className="flex-row gap-3">
      <AppText variant="label" tone="secondary" numberOfLines={1} className="flex-1">
        {details.filter(Boolean).join(t('common.separator'))}
      </AppText>
      <AppText variant="labelStrong">{formatSignedYen(row.amountJpy)}</AppText>
    </View>
  );
}

export function PayeeCard({ group: { rows, totalJpy } }: { group: PayeeGroup }) {
  const { t } = useTranslation();
  const [newestRow] = rows;
  return (
    // The minimum height keeps the tiles below in place from one payee to the next.
    <Card className="min-h-[182px] gap-1.5">
      <AppText role="heading" aria-live="polite" variant="header" numberOfLines={2}>
        {newestRow.merchantName || newestRow.payee || t('categories.triage.noPayee')}
      </AppText>
      <View className="mb-1.5 flex-row flex-wrap items-baseline gap-x-2 border-b border-divider pb-2.5">
        <AppText variant="amount" tone={getAmountTone(newestRow)}>
          {formatSignedYen(totalJpy)}
        </AppText>
        <AppText variant="label" tone="secondary">
          {t('categories.rowCount', { count: rows.length })}
        </AppText>
      </View>
      {rows.slice(0, SAMPLE_ROW_COUNT).map((row) => (
        <SampleRow key={row.id} row={row} />
      ))}
    </Card>
  );
}
