import { clsx } from 'clsx';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CategoryIcon } from '@/ledger/components/category-icon';
import { CategoryPicker } from '@/ledger/components/category-picker';
import { useAppSelector } from '@/ledger/hooks';
import { getCategoryName } from '@/ledger/names';
import { selectCategoriesById } from '@/ledger/selectors/snapshot';
import { type CategoriesById, getTopLevelId } from '@/ledger/totals';
import { AppText } from '@/shared/components/app-text';
import { IconTile } from '@/shared/components/icon-tile';
import { Touchable } from '@/shared/components/touchable';
import { playSelectionHaptic } from '@/shared/lib/haptics';
import { NEUTRAL_COLOR } from '@/shared/theme/category-styles';

const TILE_COUNT = 7;
const ICON_SIZE = 38;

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

interface TileProps {
  label: string;
  icon: ReactNode;
  /** Undefined for the tile that opens the picker. */
  isSelected?: boolean;
  onPress: () => void;
}

function Tile({ label, icon, isSelected, onPress }: TileProps) {
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      onPress={onPress}
      className={clsx(
        'w-1/4 items-center gap-1 rounded-input border-[1.5px] px-0.5 py-2',
        isSelected ? 'border-primary bg-primaryTint' : 'border-transparent bg-transparent',
      )}
    >
      {icon}
      <AppText
        variant="metaStrong"
        tone={isSelected ? 'primary' : 'text'}
        numberOfLines={1}
        className="max-w-full"
      >
        {label}
      </AppText>
    </Touchable>
  );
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
        <Tile
          key={id}
          label={getCategoryName(categories.get(id))}
          icon={<CategoryIcon categoryId={id} size={ICON_SIZE} />}
          isSelected={id === categoryId}
          onPress={() => selectCategory(id)}
        />
      ))}
      <Tile
        label={t('quickAdd.allCategories')}
        icon={<IconTile icon={Ellipsis} color={NEUTRAL_COLOR} size={ICON_SIZE} />}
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
