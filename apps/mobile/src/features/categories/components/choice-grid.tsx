import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CategoryIcon } from '@/ledger/components/category-icon';
import { CategoryPicker } from '@/ledger/components/category-picker';
import { CategoryTile, TILE_ICON_SIZE } from '@/ledger/components/category-tile';
import { useAppSelector } from '@/ledger/hooks';
import { getCategoryName, UNCATEGORIZED } from '@/ledger/names';
import { selectCategories } from '@/ledger/selectors/snapshot';
import { IconTile } from '@/shared/components/icon-tile';
import { NEUTRAL_COLOR } from '@/shared/theme/category-styles';

import { listTopLevelCategories } from '../lib/category-tree';
import type { Choice } from '../lib/payee-groups';

/** With the transfer tile and the picker tile, 18 categories fill five rows of four. */
const MAX_CATEGORY_COUNT = 18;

interface ChoiceGridProps {
  isInflow: boolean;
  choice: Choice | undefined;
  onChoose: (choice: Choice) => void;
}

export function ChoiceGrid({ isInflow, choice, onChoose }: ChoiceGridProps) {
  const { t } = useTranslation();
  const allCategories = useAppSelector(selectCategories);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const categories = isInflow
    ? allCategories.filter(({ isIncome }) => isIncome)
    : listTopLevelCategories(allCategories, false);
  const chosenCategory = choice === 'transfer' ? undefined : choice;
  return (
    <View className="-mx-2 flex-row flex-wrap">
      {categories.slice(0, MAX_CATEGORY_COUNT).map((category) => (
        <CategoryTile
          key={category.id}
          label={getCategoryName(category)}
          icon={<CategoryIcon categoryId={category.id} size={TILE_ICON_SIZE} />}
          isSelected={category.id === chosenCategory?.id}
          onPress={() => onChoose(category)}
        />
      ))}
      <CategoryTile
        label={t('ledger.kinds.transfer')}
        icon={<IconTile icon={ArrowLeftRight} color={NEUTRAL_COLOR} size={TILE_ICON_SIZE} />}
        isSelected={choice === 'transfer'}
        onPress={() => onChoose('transfer')}
      />
      <CategoryTile
        label={t('categories.queue.more')}
        icon={<IconTile icon={Ellipsis} color={NEUTRAL_COLOR} size={TILE_ICON_SIZE} />}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <CategoryPicker
          scope={isInflow ? 'all' : 'expense'}
          categoryId={chosenCategory?.id ?? null}
          excludedCategoryId={UNCATEGORIZED}
          onSelect={onChoose}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
}
