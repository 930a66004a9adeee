import { useTranslation } from 'react-i18next';

import { TransactionRow } from '@/ledger/components/transaction-row';
import { useAppSelector } from '@/ledger/hooks';
import { isInPeriod } from '@/ledger/periods';
import { selectPeriodContaining } from '@/ledger/selectors/snapshot';
import { isCounted, sumTotals } from '@/ledger/totals';
import type { Transaction } from '@/ledger/types';
import { AppText } from '@/shared/components/app-text';
import { SectionHeader } from '@/shared/components/section-header';
import { formatDate } from '@/shared/i18n/date-format';
import { formatSignedYen } from '@/shared/lib/money';

import { selectPayeeRows } from '../lib/payee-rows';

const ROW_COUNT = 5;

export function PayeeHistory({ row }: { row: Transaction }) {
  const { t } = useTranslation();
  const payeeRows = useAppSelector((state) => selectPayeeRows(state, row.payeeKey));
  const period = useAppSelector((state) => selectPeriodContaining(state, row.date));
  const otherRows = payeeRows.filter(({ id }) => id !== row.id).slice(0, ROW_COUNT);
  if (otherRows.length === 0) return null;

  const periodRows = payeeRows.filter(
    (other) => isInPeriod(other.date, period) && isCounted(other),
  );
  const summary = t('transactions.samePayeeTotal', {
    month: formatDate(period.month, 'shortMonth'),
    count: periodRows.length,
    amount: formatSignedYen(sumTotals(periodRows).netJpy),
  });
  return (
    <>
      <SectionHeader
        title={t('transactions.samePayee')}
        right={
          <AppText variant="labelStrong" tone="secondary" className="shrink text-right">
            {summary}
          </AppText>
        }
      />
      {otherRows.map((other, index) => (
        <TransactionRow
          key={other.id}
          row={other}
          title={formatDate(other.date, 'fullDay')}
          isLast={index === otherRows.length - 1}
        />
      ))}
    </>
  );
}
