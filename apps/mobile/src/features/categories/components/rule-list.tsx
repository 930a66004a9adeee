import { FlashList } from '@shopify/flash-list';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useRefreshControl } from '@/ledger/components/use-refresh-control';
import { useAppSelector } from '@/ledger/hooks';
import { selectIsOffline } from '@/ledger/status-slice';
import type { RuleResponse } from '@/shared/api/generated';
import { AppText } from '@/shared/components/app-text';
import { EmptyState } from '@/shared/components/empty-state';
import { useListContentStyle } from '@/shared/components/screen';
import { SearchField } from '@/shared/components/search-field';
import { foldSearchText } from '@/shared/lib/search-text';

import { RuleRow } from './rule-row';
import { RuleSheet } from './rule-sheet';

export function RuleList({ rules }: { rules: RuleResponse[] }) {
  const { t } = useTranslation();
  const isOffline = useAppSelector(selectIsOffline);
  const [query, setQuery] = useState('');
  const [editedRule, setEditedRule] = useState<RuleResponse | null>(null);
  const foldedQuery = foldSearchText(query);
  const matches = rules.filter(({ payee }) => foldSearchText(payee).includes(foldedQuery));
  return (
    <>
      <View className="px-5 pb-2">
        <SearchField
          placeholder={t('categories.rules.search')}
          value={query}
          onChangeText={setQuery}
        />
      </View>
      <FlashList
        data={matches}
        keyExtractor={({ id }) => id}
        renderItem={({ item, index }) => (
          <RuleRow
            rule={item}
            isLast={index === matches.length - 1}
            onPress={isOffline ? undefined : () => setEditedRule(item)}
          />
        )}
        ListFooterComponent={
          matches.length > 0 ? (
            <AppText variant="meta" tone="secondary" className="py-4 text-center">
              {t('categories.rules.hint')}
            </AppText>
          ) : null
        }
        ListEmptyComponent={<EmptyState icon={SearchX} title={t('categories.rules.noMatch')} />}
        maintainVisibleContentPosition={{ disabled: true }}
        refreshControl={useRefreshControl()}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        showsVerticalScrollIndicator={false}
        contentContainerStyle={useListContentStyle()}
      />
      {editedRule && <RuleSheet rule={editedRule} onClose={() => setEditedRule(null)} />}
    </>
  );
}
