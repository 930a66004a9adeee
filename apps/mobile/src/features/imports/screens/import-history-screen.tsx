import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import { useRefreshControl } from '@/ledger/components/use-refresh-control';
import { EmptyState } from '@/shared/components/empty-state';
import { IconButton } from '@/shared/components/icon-button';
import { QueryFallback } from '@/shared/components/query-fallback';
import { Screen, useListContentStyle } from '@/shared/components/screen';

import { HistoryRow } from '../components/history-row';
import { useImportHistory } from '../lib/use-import-history';

function openNewImport(): void {
  router.push('/imports/new');
}

export function ImportHistoryScreen() {
  const { t } = useTranslation();
  const { data: records, error, refetch } = useImportHistory();
  const refreshControl = useRefreshControl(refetch);
  const contentStyle = useListContentStyle();
  const header = {
    title: t('imports.historyTitle'),
    right: <IconButton icon={Plus} label={t('imports.title')} onPress={openNewImport} />,
  };
  if (!records) {
    return (
      <Screen {...header}>
        <QueryFallback error={error} onRetry={refetch} />
      </Screen>
    );
  }
  if (records.length === 0) {
    return (
      <Screen {...header} refreshControl={refreshControl}>
        <EmptyState
          icon={FileSpreadsheet}
          title={t('imports.emptyTitle')}
          message={t('imports.emptyMessage')}
          action={{ label: t('imports.title'), onPress: openNewImport }}
        />
      </Screen>
    );
  }
  return (
    <Screen {...header} isScrollable={false}>
      <FlashList
        data={records}
        keyExtractor={({ id }) => id}
        renderItem={({ item, index }) => (
          <HistoryRow record={item} isLast={index === records.length - 1} />
        )}
        refreshControl={refreshControl}
        contentContainerStyle={contentStyle}
      />
    </Screen>
  );
}
