import Search from 'lucide-react-native/icons/search';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CategoryIcon } from '@/ledger/components/category-icon';
import { useAppSelector } from '@/ledger/hooks';
import { listPayees, selectRecentRows } from '@/ledger/recent-rows';
import { EmptyState } from '@/shared/components/empty-state';
import { ListRow } from '@/shared/components/list-row';
import { SectionHeader } from '@/shared/components/section-header';

const PAYEE_COUNT = 8;

/** Shown before a query is typed: the most frequent recent payees, or a hint without any. */
export function SearchPrompt({ onSelect }: { onSelect: (query: string) => void }) {
  const { t } = useTranslation();
  const payees = listPayees(useAppSelector(selectRecentRows))
    .sort((first, second) => second.rowCount - first.rowCount)
    .slice(0, PAYEE_COUNT);
  if (payees.length === 0) {
    return (
      <EmptyState
        icon={Search}
        title={t('search.promptTitle')}
        message={t('search.promptMessage')}
      />
    );
  }
  return (
    <View>
      <SectionHeader title={t('search.frequentPayees')} />
      {payees.map(({ name, categoryId }, index) => (
        <ListRow
          key={name}
          title={name}
          leading={<CategoryIcon categoryId={categoryId} size={36} />}
          isLast={index === payees.length - 1}
          onPress={() => onSelect(name)}
        />
      ))}
    </View>
  );
}
