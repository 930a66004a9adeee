import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { type InstitutionKind, useListInstitutionsQuery } from '@/shared/api/generated';
import { AppText } from '@/shared/components/app-text';
import { Card } from '@/shared/components/card';
import { EmptyState, ErrorState } from '@/shared/components/empty-state';
import { SCREEN_PADDING } from '@/shared/components/screen';
import { SectionHeader } from '@/shared/components/section-header';
import { ListSkeleton } from '@/shared/components/skeleton';
import { formatDigits } from '@/shared/lib/money';

import { type DirectoryItem, listBrowsingItems, listSearchItems } from '../lib/directory-items';
import { InstitutionRow } from './institution-row';

function DirectoryRow({ item, kind }: { item: DirectoryItem; kind: InstitutionKind }) {
  const { t } = useTranslation();
  if (item.type === 'heading') {
    return <SectionHeader title={t(`linking.${item.id}`, { kind: t(`linking.kinds.${kind}`) })} />;
  }
  const row = <InstitutionRow institution={item.institution} isLast={item.isLast} />;
  return item.type === 'partner' ? <Card className="mt-1 !py-1">{row}</Card> : row;
}

/** Lists the institutions of `kind`. A non-empty `query` searches every kind instead. */
export function InstitutionList({ kind, query }: { kind: InstitutionKind; query: string }) {
  const { t } = useTranslation();
  const isSearching = query !== '';
  const result = useListInstitutionsQuery(isSearching ? { query } : { kind });
  // `data` holds the previous query's matches until the next response arrives.
  const directory = isSearching ? result.data : result.currentData;
  if (result.error) return <ErrorState error={result.error} onRetry={result.refetch} />;
  if (!directory) {
    return (
      <View className="overflow-hidden px-5">
        <ListSkeleton />
      </View>
    );
  }

  return (
    <FlashList
      key={isSearching ? 'search' : kind}
      data={(isSearching ? listSearchItems : listBrowsingItems)(directory.institutions)}
      keyExtractor={(item) => item.id}
      getItemType={(item) => item.type}
      renderItem={({ item }) => <DirectoryRow item={item} kind={kind} />}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingHorizontal: SCREEN_PADDING }}
      ListEmptyComponent={
        <EmptyState
          icon={SearchX}
          title={t('linking.noMatchTitle')}
          message={t('linking.noMatchMessage')}
          action={{
            label: t('accounts.options.manual'),
            onPress: () => router.push({ pathname: '/accounts/new', params: { name: query } }),
          }}
        />
      }
      ListFooterComponent={
        <AppText variant="meta" tone="secondary" className="py-5 text-center">
          {t('linking.directorySize', { size: formatDigits(directory.directorySize) })}
        </AppText>
      }
    />
  );
}
