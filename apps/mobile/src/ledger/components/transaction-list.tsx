import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/shared/components/app-text';
import { useListContentStyle } from '@/shared/components/screen';
import { formatDate } from '@/shared/i18n/date-format';
import { isSameYear } from '@/shared/lib/dates';
import { formatSignedYen } from '@/shared/lib/money';

import { groupRowsByDay, LIST_PAGE_SIZE, type ListItem } from '../day-groups';
import { useAppSelector } from '../hooks';
import { selectToday } from '../status-slice';
import type { Transaction } from '../types';
import { TransactionRow } from './transaction-row';
import { useRefreshControl } from './use-refresh-control';

function DayHeader({ date, netJpy }: { date: string; netJpy: number }) {
  const { t } = useTranslation();
  const today = useAppSelector(selectToday);
  const label = formatDate(date, isSameYear(date, today) ? 'day' : 'fullDay');
  return (
    <View className="flex-row justify-between gap-3 pb-0.5 pt-4">
      <AppText role="heading" variant="metaStrong" tone="secondary">
        {date === today ? [t('common.today'), label].join(t('common.separator')) : label}
      </AppText>
      {netJpy !== 0 && (
        <AppText variant="metaStrong" tone="secondary">
          {formatSignedYen(netJpy)}
        </AppText>
      )}
    </View>
  );
}

interface TransactionListProps {
  /** Newest first. */
  rows: readonly Transaction[];
  viewedAccountId?: string;
  header?: FlashListProps<ListItem>['ListHeaderComponent'];
  footer?: FlashListProps<ListItem>['ListFooterComponent'];
  emptyState?: FlashListProps<ListItem>['ListEmptyComponent'];
}

/** A virtualized list grouped by day, for a `Screen` with `isScrollable={false}`. */
export function TransactionList(props: TransactionListProps) {
  const { rows, viewedAccountId } = props;
  const [rowCount, setRowCount] = useState(LIST_PAGE_SIZE);
  const items = useMemo(() => groupRowsByDay(rows, rowCount), [rows, rowCount]);
  return (
    <FlashList
      data={items}
      keyExtractor={(item) => (item.type === 'day' ? item.date : item.row.id)}
      getItemType={(item) => item.type}
      renderItem={({ item }) =>
        item.type === 'day' ? (
          <DayHeader date={item.date} netJpy={item.netJpy} />
        ) : (
          <TransactionRow row={item.row} isLast={item.isLast} viewedAccountId={viewedAccountId} />
        )
      }
      // A new entry must appear at the top, not above the rows that were visible.
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReached={() => rowCount < rows.length && setRowCount(rowCount + LIST_PAGE_SIZE)}
      onEndReachedThreshold={2}
      ListHeaderComponent={props.header}
      ListFooterComponent={props.footer}
      ListEmptyComponent={props.emptyState}
      refreshControl={useRefreshControl()}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
      contentContainerStyle={useListContentStyle()}
    />
  );
}
