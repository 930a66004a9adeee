import Check from 'lucide-react-native/icons/check';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip } from '@/shared/components/chip';
import { EmptyState } from '@/shared/components/empty-state';
import { ListRow } from '@/shared/components/list-row';
import { SearchField } from '@/shared/components/search-field';
import { Sheet } from '@/shared/components/sheet';
import { foldSearchText } from '@/shared/lib/search-text';
import { useTheme } from '@/shared/theme/theme';

import { useAppSelector } from '../hooks';
import { getCategoryName } from '../names';
import { selectCategories } from '../selectors/snapshot';
import type { Category } from '../types';
import { CategoryIcon } from './category-icon';

interface CategoryPickerProps {
  /** `all` lists income first, as an inflow needs: an expense category makes it a refund. */
  scope: 'expense' | 'income' | 'all';
  categoryId: string | null;
  title?: string;
  /** Hides this category and its subcategories. */
  excludedCategoryId?: string;
  onSelect: (category: Category) => void;
  /** Also called after a selection. */
  onClose: () => void;
}

function listGroups(categories: Category[], scope: CategoryPickerProps['scope'], query: string) {
  const isMatch = (category: Category) => foldSearchText(getCategoryName(category)).includes(query);
  const parents = categories.filter(({ parentId }) => parentId === null);
  return [
    ...parents.filter(({ isIncome }) => isIncome && scope !== 'expense'),
    ...parents.filter(({ isIncome }) => !isIncome && scope !== 'income'),
  ].flatMap((parent) => {
    const children = categories.filter(
      (category) => category.parentId === parent.id && (isMatch(parent) || isMatch(category)),
    );
    return isMatch(parent) || children.length > 0 ? [{ parent, children }] : [];
  });
}

export function CategoryPicker(props: CategoryPickerProps) {
  const { scope, categoryId, title, excludedCategoryId, onSelect, onClose } = props;
  const { t } = useTranslation();
  const { colors } = useTheme();
  const categories = useAppSelector(selectCategories).filter(({ id }) => id !== excludedCategoryId);
  const [query, setQuery] = useState('');
  const groups = listGroups(categories, scope, foldSearchText(query));
  const selectCategory = (category: Category) => {
    onClose();
    onSelect(category);
  };
  return (
    <Sheet
      isFullHeight
      title={title ?? t('ledger.category')}
      onClose={onClose}
      toolbar={
        <SearchField
          placeholder={t('ledger.searchCategories')}
          value={query}
          onChangeText={setQuery}
        />
      }
    >
      {groups.map(({ parent, children }) => (
        <View key={parent.id} className="border-b border-divider">
          <ListRow
            isLast
            role="radio"
            aria-checked={parent.id === categoryId}
            title={getCategoryName(parent)}
            leading={<CategoryIcon categoryId={parent.id} size={36} />}
            trailing={parent.id === categoryId && <Check size={20} color={colors.primary} />}
            hasChevron={false}
            onPress={() => selectCategory(parent)}
          />
          {children.length > 0 && (
            <View className="-mt-1.5 flex-row flex-wrap gap-x-2 pb-2 pl-12">
              {children.map((child) => (
                <Chip
                  key={child.id}
                  role="radio"
                  label={getCategoryName(child)}
                  isSelected={child.id === categoryId}
                  onPress={() => selectCategory(child)}
                />
              ))}
            </View>
          )}
        </View>
      ))}
      {groups.length === 0 && <EmptyState icon={SearchX} title={t('ledger.noCategoryFound')} />}
    </Sheet>
  );
}
