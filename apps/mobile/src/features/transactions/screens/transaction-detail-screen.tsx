import { router, useLocalSearchParams } from 'expo-router';
import Clock from 'lucide-react-native/icons/clock';
import Info from 'lucide-react-native/icons/info';
import SearchX from 'lucide-react-native/icons/search-x';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MergePrompt } from '@/features/merges/components/merge-prompt';
import { TransactionIcon } from '@/ledger/components/category-icon';
import { getAmountTone } from '@/ledger/components/transaction-row';
import { useAppSelector } from '@/ledger/hooks';
import { getRowTitle } from '@/ledger/names';
import { isManualEntry } from '@/ledger/row-kinds';
import { selectCategoriesById } from '@/ledger/selectors/snapshot';
import { selectIsViewable, selectTransaction } from '@/ledger/selectors/transactions';
import type { Transaction } from '@/ledger/types';
import { AppText } from '@/shared/components/app-text';
import { Badge } from '@/shared/components/badge';
import { Banner } from '@/shared/components/banner';
import { EmptyState } from '@/shared/components/empty-state';
import { HeroAmount } from '@/shared/components/hero-amount';
import { Screen } from '@/shared/components/screen';
import { ListSkeleton } from '@/shared/components/skeleton';
import { goBack } from '@/shared/lib/navigation';

import { DeleteButton } from '../components/delete-button';
import { PayeeHistory } from '../components/payee-history';
import { RefusalNotice } from '../components/refusal-notice';
import { TransactionFields } from '../components/transaction-fields';

function TransactionSummary({ row }: { row: Transaction }) {
  const { t } = useTranslation();
  const title = getRowTitle(row, useAppSelector(selectCategoriesById).get(row.categoryId));
  return (
    <View className="items-center gap-1 pt-2">
      <TransactionIcon row={row} size={58} />
      <AppText variant="section" className="mt-1 text-center">
        {title}
      </AppText>
      <HeroAmount hasPlusSign amountJpy={row.amountJpy} tone={getAmountTone(row)} />
      {row.payee !== '' && row.payee !== title && (
        <AppText selectable variant="meta" tone="secondary" className="text-center">
          {row.payee}
        </AppText>
      )}
      {row.kind === 'expense' && row.amountJpy > 0 && (
        <Badge tone="success" icon={Undo2} label={t('transactions.refund')} />
      )}
      {row.isPending && <Badge tone="warning" icon={Clock} label={t('ledger.pending')} />}
    </View>
  );
}

function MissingTransaction() {
  const { t } = useTranslation();
  const isLoading = useAppSelector((state) => state.cache.unloadedMonths.length > 0);
  if (isLoading) return <ListSkeleton />;
  return (
    <EmptyState
      icon={SearchX}
      title={t('transactions.missing')}
      message={t('transactions.missingMessage')}
      action={{ label: t('common.back'), onPress: goBack }}
    />
  );
}

export function TransactionDetailScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const row = useAppSelector((state) => selectTransaction(state, id));
  const isViewable = useAppSelector(selectIsViewable);
  if (!row || !isViewable(row)) {
    return (
      <Screen title={t('transactions.detail')}>
        <MissingTransaction />
      </Screen>
    );
  }
  return (
    <Screen
      title={t('transactions.detail')}
      right={isManualEntry(row) && <DeleteButton transactionId={row.id} />}
    >
      <TransactionSummary row={row} />
      <RefusalNotice row={row} />
      {row.source === 'derived' && (
        <Banner
          tone="primary"
          icon={Info}
          className="mt-4"
          message={t('transactions.missingPurchases')}
          action={{
            label: t('transactions.importStatement'),
            onPress: () =>
              router.push({ pathname: '/imports/new', params: { accountId: row.accountId } }),
          }}
        />
      )}
      <MergePrompt row={row} />
      <TransactionFields row={row} />
      <PayeeHistory row={row} />
    </Screen>
  );
}
