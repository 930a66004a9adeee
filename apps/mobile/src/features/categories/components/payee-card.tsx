import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { CategoryIcon } from '@/ledger/components/category-icon';
import { getAmountTone } from '@/ledger/components/transaction-row';
import { useAppSelector } from '@/ledger/hooks';
import { getAccountLabel, UNCATEGORIZED } from '@/ledger/names';
import { selectAccount } from '@/ledger/selectors/accounts';
import { selectToday } from '@/ledger/status-slice';
import type { Transaction } from '@/ledger/types';
import { AppText } from '@/shared/components/app-text';
import { Card } from '@/shared/components/card';
import { toCountOptions } from '@/shared/i18n/count-options';
import { formatDate } from '@/shared/i18n/date-format';
import { isSameYear } from '@/shared/lib/dates';
import { formatSignedYen } from '@/shared/lib/money';

import type { PayeeGroup } from '../lib/payee-groups';

const MAX_SAMPLE_COUNT = 3;
/** Below this window height, the card has no icon and one sample row. */
const COMPACT_HEIGHT = 760;

function SampleRow({ row, hasAmount }: { row: Transaction; hasAmount: boolean }) {
  const { t } = useTranslation();
  const account = useAppSelector((state) => selectAccount(state, row.accountId));
  const isThisYear = isSameYear(row.date, useAppSelector(selectToday));
  const details = [
    formatDate(row.date, isThisYear ? 'shortDay' : 'date'),
    getAccountLabel(account),
    row.memo,
  ];
  return (
    <View className="flex-row justify-center gap-3">
      <AppText
        variant="label"
        tone="secondary"
        numberOfLines={1}
        className={hasAmount ? 'flex-1' : 'shrink'}
      >
        {details.filter(Boolean).join(t('common.separator'))}
      </AppText>
      {hasAmount && <AppText variant="labelStrong">{formatSignedYen(row.amountJpy)}</AppText>}
    </View>
  );
}

/** Fills the height that its parent gives it. */
export function PayeeCard({ group: { rows, totalJpy } }: { group: PayeeGroup }) {
  const { t } = useTranslation();
  const isCompact = useWindowDimensions().height < COMPACT_HEIGHT;
  const [newestRow] = rows;
  const hasSeveralRows = rows.length > 1;
  return (
    <Card className="grow">
      <View className="grow items-center justify-center gap-1 pb-2.5">
        {!isCompact && (
          <View className="mb-1">
            <CategoryIcon categoryId={UNCATEGORIZED} size={48} />
          </View>
        )}
        <AppText
          role="heading"
          aria-live="polite"
          variant="header"
          numberOfLines={2}
          className="max-w-full text-center"
        >
          {newestRow.merchantName || newestRow.payee || t('categories.queue.noPayee')}
        </AppText>
        <View className="flex-row flex-wrap items-baseline justify-center gap-x-2">
          <AppText variant="title" tone={getAmountTone(newestRow)}>
            {formatSignedYen(totalJpy)}
          </AppText>
          {hasSeveralRows && (
            <AppText variant="label" tone="secondary">
              {t('categories.rowCount', toCountOptions(rows.length))}
            </AppText>
          )}
        </View>
      </View>
      <View className="gap-1.5 border-t border-divider pt-2.5">
        {rows.slice(0, isCompact ? 1 : MAX_SAMPLE_COUNT).map((row) => (
          <SampleRow key={row.id} row={row} hasAmount={hasSeveralRows} />
        ))}
      </View>
    </Card>
  );
}
