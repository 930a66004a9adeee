import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CategoryIcon } from '@/ledger/components/category-icon';
import { CategoryPicker } from '@/ledger/components/category-picker';
import { CategoryTile, TILE_ICON_SIZE } from '@/ledger/components/category-tile';
import { useAppSelector } from '@/ledger/hooks';
import { getCategoryName } from '@/ledger/names';
import { selectCategoriesById } from '@/ledger/selectors/snapshot';
import { type CategoriesById, getTopLevelId } from '@/ledger/totals';
import { IconTile } from '@/shared/components/icon-tile';
import { playSelectionHaptic } from '@/shared/lib/haptics';
import { NEUTRAL_COLOR } from '@/shared/theme/category-styles';

const TILE_COUNT = 7;

type Scope = 'expense' | 'income';

/** The selected category always has a tile: its own, its parent's, or else the last one. */
function listTileIds(categories: CategoriesById, scope: Scope, selectedId: string): string[] {
  const ids = [...categories.values()]
    .filter(({ isIncome, parentId }) => (scope === 'income' ? isIncome : !isIncome && !parentId))
    .slice(0, TILE_COUNT)
    .map(({ id }) => id);
  if (ids.includes(selectedId)) return ids;
  const parentIndex = ids.indexOf(getTopLevelId(selectedId, categories));
  ids[parentIndex < 0 ? ids.length - 1 : parentIndex] = selectedId;
  return ids;
}

interface CategoryGridProps {
  scope: Scope;
  categoryId: string;
  onChange: (categoryId: string) => void;
}

export function CategoryGrid({ scope, categoryId, onChange }: CategoryGridProps) {
  const { t } = useTranslation();
  const categories = useAppSelector(selectCategoriesById);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const selectCategory = (id: string) => {
    playSelectionHaptic();
    onChange(id);
  };
  return (
    <View className="flex-row flex-wrap">
      {listTileIds(categories, scope, categoryId).map((id) => (
        <CategoryTile
          key={id}
          label={getCategoryName(categories.get(id))}
          icon={<CategoryIcon categoryId={id} size={TILE_ICON_SIZE} />}
          isSelected={id === categoryId}
          onPress={() => selectCategory(id)}
        />
      ))}
      <CategoryTile
        label={t('quickAdd.allCategories')}
        icon={<IconTile icon={Ellipsis} color={NEUTRAL_COLOR} size={TILE_ICON_SIZE} />}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <CategoryPicker
          scope={scope}
          categoryId={categoryId}
          onSelect={({ id }) => onChange(id)}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
}
