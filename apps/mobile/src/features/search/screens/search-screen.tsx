import SearchX from 'lucide-react-native/icons/search-x';
import { useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { GroupSwitcher } from '@/features/groups/components/group-switcher';
import { FilterChips } from '@/features/transactions/components/filter-chips';
import { TotalsSummary } from '@/features/transactions/components/totals-summary';
import { filterRows, hasFilters, NO_FILTERS } from '@/features/transactions/lib/filters';
import { TransactionList } from '@/ledger/components/transaction-list';
import { useAppSelector } from '@/ledger/hooks';
import { selectActiveGroup, selectCategoriesById } from '@/ledger/selectors/snapshot';
import { selectIsVisible } from '@/ledger/selectors/transactions';
import { sumTotals } from '@/ledger/totals';
import { AppText } from '@/shared/components/app-text';
import { ChipRow } from '@/shared/components/chip';
import { EmptyState } from '@/shared/components/empty-state';
import { Screen } from '@/shared/components/screen';
import { SearchField } from '@/shared/components/search-field';

import { SearchPrompt } from '../components/search-prompt';
import { searchRows, selectSearchIndex } from '../lib/search-index';

export function SearchScreen() {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const [filters, setFilters] = useState(NO_FILTERS);
  const query = useDeferredValue(text.trim());
  const index = useAppSelector(selectSearchIndex);
  const isVisible = useAppSelector(selectIsVisible);
  const categories = useAppSelector(selectCategoriesById);
  const activeGroup = useAppSelector(selectActiveGroup);
  const isSearching = query !== '' || hasFilters(filters);
  const { rows, totals } = useMemo(() => {
    const matches = isSearching ? searchRows(index, query, isVisible) : [];
    const filteredRows = filterRows(matches, filters, categories);
    return { rows: filteredRows, totals: sumTotals(filteredRows) };
  }, [isSearching, index, query, isVisible, filters, categories]);

  const summary = (
    <View className="mt-1 gap-2 border-b border-divider pb-1">
      <AppText aria-live="polite" variant="labelStrong" tone="secondary">
        {t('search.resultCount', { count: rows.length })}
      </AppText>
      <TotalsSummary totals={totals} />
    </View>
  );
  const emptyState = isSearching ? (
    <EmptyState
      icon={SearchX}
      title={t('search.noResults')}
      message={t('search.noResultsMessage')}
    />
  ) : (
    <SearchPrompt onSelect={setText} />
  );
  return (
    <Screen title={t('search.title')} isScrollable={false}>
      <View className="gap-1 px-5">
        <SearchField
          autoFocus
          placeholder={t('search.placeholder')}
          value={text}
          onChangeText={setText}
        />
        <ChipRow>
          {activeGroup && <GroupSwitcher />}
          <FilterChips filters={filters} onChange={setFilters} />
        </ChipRow>
      </View>
      <TransactionList
        rows={rows}
        header={rows.length > 0 ? summary : null}
        emptyState={emptyState}
      />
    </Screen>
  );
}
