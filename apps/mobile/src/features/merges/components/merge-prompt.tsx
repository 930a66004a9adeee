import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAppSelector } from '@/ledger/hooks';
import { getAccountLabel, getRowTitle } from '@/ledger/names';
import { selectAccount } from '@/ledger/selectors/accounts';
import { selectCategoriesById } from '@/ledger/selectors/snapshot';
import { selectIsOffline } from '@/ledger/status-slice';
import type { Transaction } from '@/ledger/types';
import { AppText } from '@/shared/components/app-text';
import { Button } from '@/shared/components/button';
import { Card } from '@/shared/components/card';
import { ListRow } from '@/shared/components/list-row';
import { formatDate } from '@/shared/i18n/date-format';
import { formatSignedYen } from '@/shared/lib/money';

import { type MergePair, selectMergePair } from '../lib/merge-pair';
import { useMergeDecision } from '../lib/use-merge-decision';

function ComparedRow({ row, isLast }: { row: Transaction; isLast?: boolean }) {
  const { t } = useTranslation();
  const category = useAppSelector(selectCategoriesById).get(row.categoryId);
  const account = useAppSelector((state) => selectAccount(state, row.accountId));
  const source = row.source === 'manual' || row.source === 'receipt' ? row.source : 'statement';
  const details = [
    formatDate(row.date, 'shortDay'),
    t(`merges.sources.${source}`),
    getAccountLabel(account),
  ];
  return (
    <ListRow
      title={getRowTitle(row, category)}
      subtitle={details.join(t('common.separator'))}
      trailing={<AppText variant="bodyStrong">{formatSignedYen(row.amountJpy)}</AppText>}
      isLast={isLast}
    />
  );
}

function MergeCard({ pair, viewedRowId }: { pair: MergePair; viewedRowId: string }) {
  const { t } = useTranslation();
  const isOffline = useAppSelector(selectIsOffline);
  const { acceptMerge, dismissMerge, isAccepting, isDismissing } = useMergeDecision(
    pair,
    viewedRowId,
  );
  // An edit that is still queued would be lost with the merged entry.
  const isBlocked = isOffline || Boolean(pair.entry.isPending);
  return (
    <Card className="mb-1 mt-4 gap-1 pb-1">
      <AppText role="heading" variant="section">
        {t('merges.title')}
      </AppText>
      <AppText variant="label" tone="secondary">
        {t(isOffline ? 'merges.needsConnection' : 'merges.message')}
      </AppText>
      <View>
        <ComparedRow row={pair.entry} />
        <ComparedRow isLast row={pair.statementRow} />
      </View>
      <View>
        <Button
          label={t('merges.accept')}
          isLoading={isAccepting}
          isDisabled={isBlocked || isDismissing}
          onPress={acceptMerge}
        />
        <Button
          variant="plain"
          label={t('merges.dismiss')}
          isLoading={isDismissing}
          isDisabled={isBlocked || isAccepting}
          onPress={dismissMerge}
        />
      </View>
    </Card>
  );
}

export function MergePrompt({ row }: { row: Transaction }) {
  const pair = useAppSelector((state) => selectMergePair(state, row));
  return pair && <MergeCard pair={pair} viewedRowId={row.id} />;
}
