import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CategoryIcon } from '@/ledger/components/category-icon';
import { useAppSelector } from '@/ledger/hooks';
import { getCategoryName } from '@/ledger/names';
import { selectIsOffline } from '@/ledger/status-slice';
import type { Category } from '@/ledger/types';
import { Chip } from '@/shared/components/chip';
import { HERO_ICON_SIZE, ScreenHero } from '@/shared/components/screen-hero';
import { toCountOptions } from '@/shared/i18n/count-options';

import { selectRowCount } from '../lib/category-usage';

interface CategoryHeroProps {
  category: Category;
  subcategories: Category[];
  onRename: () => void;
}

export function CategoryHero({ category, subcategories, onRename }: CategoryHeroProps) {
  const { t } = useTranslation();
  const isOffline = useAppSelector(selectIsOffline);
  const rowCount = useAppSelector((state) => selectRowCount(state, [category, ...subcategories]));
  const details = [
    t(`ledger.kinds.${category.isIncome ? 'income' : 'expense'}`),
    t('categories.rowCount', toCountOptions(rowCount)),
  ];
  return (
    <ScreenHero
      image={<CategoryIcon categoryId={category.id} size={HERO_ICON_SIZE} />}
      title={getCategoryName(category)}
      message={details.join(t('common.separator'))}
    >
      <View className="-mb-3 flex-row flex-wrap justify-center gap-x-2">
        {!category.isIncome && rowCount > 0 && (
          <Chip
            icon={ReceiptText}
            label={t('categories.viewSpending')}
            onPress={() => router.push(`/spending/${category.id}`)}
          />
        )}
        {category.userDefined && !isOffline && (
          <Chip icon={Pencil} label={t('categories.rename')} onPress={onRename} />
        )}
      </View>
    </ScreenHero>
  );
}
