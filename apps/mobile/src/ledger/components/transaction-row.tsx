import { clsx } from 'clsx';
import { router } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import Copy from 'lucide-react-native/icons/copy';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, type TextTone } from '@/shared/components/app-text';
import { Badge } from '@/shared/components/badge';
import { Touchable } from '@/shared/components/touchable';
import { formatSignedYen } from '@/shared/lib/money';

import { useAppSelector } from '../hooks';
import { getAccountLabel, getCategoryName, getRowTitle } from '../names';
import { hasCategory } from '../row-kinds';
import { selectAccount } from '../selectors/accounts';
import { selectCategoriesById } from '../selectors/snapshot';
import { getTopLevelId, isCounted } from '../totals';
import type { Transaction } from '../types';
import { TransactionIcon } from './category-icon';

export function getAmountTone(row: Transaction): TextTone {
  if (!isCounted(row)) return 'secondary';
  return row.amountJpy > 0 ? 'success' : 'text';
}

function StatusBadge({ row }: { row: Transaction }) {
  const { t } = useTranslation();
  if (row.refusal) return <Badge tone="danger" icon={CircleAlert} label={t('ledger.refused')} />;
  if (row.isPending) return <Badge tone="warning" icon={Clock} label={t('ledger.pending')} />;
  if (row.mergeCandidateId) {
    return <Badge tone="primary" icon={Copy} label={t('ledger.possibleDuplicate')} />;
  }
  return null;
}

interface TransactionRowProps {
  row: Transaction;
  /** Replaces the payee, in a list where every row has the same one. */
  title?: string;
  /** Shows the row from this account's side, which reverses a transfer into it. */
  viewedAccountId?: string;
  isLast?: boolean;
}

export const TransactionRow = memo(function TransactionRow(props: TransactionRowProps) {
  const { row, title, viewedAccountId = row.accountId, isLast } = props;
  const { t } = useTranslation();
  const categories = useAppSelector(selectCategoriesById);
  // Selecting the labels, not the accounts, keeps a balance change from rendering this row.
  const accountLabel = useAppSelector((state) => {
    const accountIds = [row.accountId, row.transferAccountId].filter((id) => id !== null);
    const labels = accountIds.map((id) => getAccountLabel(selectAccount(state, id)));
    return (row.amountJpy < 0 ? labels : labels.reverse()).join(' → ');
  });
  const rowTitle = title ?? getRowTitle(row, categories.get(row.categoryId));
  const categoryLabel = hasCategory(row)
    ? getCategoryName(categories.get(getTopLevelId(row.categoryId, categories)))
    : t(`ledger.kinds.${row.kind}`);
  const details = [
    categoryLabel !== rowTitle && categoryLabel,
    row.excluded && t('ledger.excluded'),
    accountLabel,
  ];
  return (
    <Touchable
      onPress={() => router.push(`/transactions/${row.id}`)}
      className="flex-row items-center gap-3"
    >
      <TransactionIcon row={row} />
      <View
        className={clsx(
          'min-h-16 flex-1 flex-row items-center gap-2 border-b py-2',
          isLast ? 'border-transparent' : 'border-divider',
        )}
      >
        <View className="flex-1 gap-0.5">
          <AppText variant="bodyStrong" numberOfLines={1}>
            {rowTitle}
          </AppText>
          <AppText variant="meta" tone="secondary" numberOfLines={1}>
            {details.filter(Boolean).join(t('common.separator'))}
          </AppText>
        </View>
        <View className="items-end gap-0.5">
          <AppText variant="bodyStrong" tone={getAmountTone(row)}>
            {formatSignedYen(viewedAccountId === row.accountId ? row.amountJpy : -row.amountJpy)}
          </AppText>
          <StatusBadge row={row} />
        </View>
      </View>
    </Touchable>
  );
});
