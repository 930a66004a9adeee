import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CategoryIcon } from '@/ledger/components/category-icon';
import { useAppSelector } from '@/ledger/hooks';
import { getCategoryName } from '@/ledger/names';
import { selectCategories } from '@/ledger/selectors/snapshot';
import { selectIsOffline } from '@/ledger/status-slice';
import type { Category } from '@/ledger/types';
import { AppText } from '@/shared/components/app-text';
import { Badge } from '@/shared/components/badge';
import { IconButton } from '@/shared/components/icon-button';
import { ListRow } from '@/shared/components/list-row';
import { Screen } from '@/shared/components/screen';
import { SegmentedControl } from '@/shared/components/segmented-control';

import { CategoryNameSheet } from '../components/category-name-sheet';
import { UncategorizedRow } from '../components/uncategorized-row';
import { listSubcategories, listTopLevelCategories } from '../lib/category-tree';

const KINDS = ['expense', 'income'] as const;

function CategoryRow({ category, isLast }: { category: Category; isLast: boolean }) {
  const { t } = useTranslation();
  const subcategories = listSubcategories(useAppSelector(selectCategories), category.id);
  return (
    <ListRow
      title={getCategoryName(category)}
      subtitle={
        subcategories.length > 0 && (
          <AppText variant="meta" tone="secondary" numberOfLines={1}>
            {subcategories.map(getCategoryName).join(t('categories.nameSeparator'))}
          </AppText>
        )
      }
      leading={<CategoryIcon categoryId={category.id} />}
      trailing={category.userDefined && <Badge tone="primary" label={t('categories.own')} />}
      isLast={isLast}
      onPress={() => router.push(`/categories/${category.id}`)}
    />
  );
}

export function CategoriesScreen() {
  const { t } = useTranslation();
  const isOffline = useAppSelector(selectIsOffline);
  const [kind, setKind] = useState<(typeof KINDS)[number]>('expense');
  const [isAdding, setIsAdding] = useState(false);
  const isIncome = kind === 'income';
  const categories = listTopLevelCategories(useAppSelector(selectCategories), isIncome);
  return (
    <Screen
      title={t('categories.title')}
      right={
        <IconButton
          icon={Plus}
          label={t('categories.add')}
          isDisabled={isOffline}
          onPress={() => setIsAdding(true)}
        />
      }
    >
      <UncategorizedRow />
      <ListRow
        isLast
        icon={WandSparkles}
        title={t('categories.rules.title')}
        onPress={() => router.push('/rules')}
      />
      <View className="my-2">
        <SegmentedControl
          options={KINDS.map((value) => ({ value, label: t(`ledger.kinds.${value}`) }))}
          value={kind}
          onChange={setKind}
        />
      </View>
      {categories.map((category, index) => (
        <CategoryRow
          key={category.id}
          category={category}
          isLast={index === categories.length - 1}
        />
      ))}
      {isAdding && (
        <CategoryNameSheet
          target={{ parentId: null, isIncome }}
          onClose={() => setIsAdding(false)}
        />
      )}
    </Screen>
  );
}
