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
import { selectRecentRows } from '@/ledger/recent-rows';
import { IconTile } from '@/shared/components/icon-tile';
import { playSelectionHaptic } from '@/shared/lib/haptics';
import { NEUTRAL_COLOR } from '@/shared/theme/category-styles';

import { listTileIds, type TileScope } from '../lib/category-tiles';

interface CategoryGridProps {
  scope: TileScope;
  categoryId: string;
  onChange: (categoryId: string) => void;
}

export function CategoryGrid({ scope, categoryId, onChange }: CategoryGridProps) {
  const { t } = useTranslation();
  const categories = useAppSelector(selectCategoriesById);
  const recentRows = useAppSelector(selectRecentRows);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const selectCategory = (id: string) => {
    playSelectionHaptic();
    onChange(id);
  };
  return (
    <View className="flex-row flex-wrap">
      {listTileIds({ categories, recentRows, scope, selectedId: categoryId }).map((id) => (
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
