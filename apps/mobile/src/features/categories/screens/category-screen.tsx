import { useLocalSearchParams } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CategoryIcon } from '@/ledger/components/category-icon';
import { useAppSelector } from '@/ledger/hooks';
import { getCategoryName } from '@/ledger/names';
import { selectCategories, selectCategoriesById } from '@/ledger/selectors/snapshot';
import { selectIsOffline } from '@/ledger/status-slice';
import type { Category } from '@/ledger/types';
import { AppText } from '@/shared/components/app-text';
import { Button } from '@/shared/components/button';
import { EmptyState } from '@/shared/components/empty-state';
import { ListRow } from '@/shared/components/list-row';
import { Screen } from '@/shared/components/screen';
import { SectionHeader } from '@/shared/components/section-header';
import { goBack } from '@/shared/lib/navigation';

import { CategoryNameSheet } from '../components/category-name-sheet';
import { DeleteCategorySheet } from '../components/delete-category-sheet';
import { SubcategoryRow } from '../components/subcategory-row';
import { listSubcategories } from '../lib/category-tree';
import type { CategoryTarget } from '../lib/use-category-name-form';

function CategoryDetails({ category }: { category: Category }) {
  const { t } = useTranslation();
  const isOffline = useAppSelector(selectIsOffline);
  const subcategories = listSubcategories(useAppSelector(selectCategories), category.id);
  const [nameTarget, setNameTarget] = useState<CategoryTarget | null>(null);
  const [deletedCategory, setDeletedCategory] = useState<Category | null>(null);

  function finishDeletion(): void {
    setDeletedCategory(null);
    if (deletedCategory?.id === category.id) goBack();
  }

  return (
    <Screen
      title={t('ledger.category')}
      footer={
        <Button
          icon={Plus}
          label={t('categories.addSubcategory')}
          isDisabled={isOffline}
          onPress={() => setNameTarget({ parentId: category.id, isIncome: category.isIncome })}
        />
      }
    >
      <View className="items-center gap-2 py-2">
        <CategoryIcon categoryId={category.id} size={58} />
        <AppText variant="title" className="text-center">
          {getCategoryName(category)}
        </AppText>
      </View>
      {category.userDefined && (
        <>
          <ListRow
            icon={Pencil}
            title={t('categories.rename')}
            isDisabled={isOffline}
            onPress={() => setNameTarget(category)}
          />
          <ListRow
            isLast
            isDestructive
            icon={Trash}
            title={t('categories.deleteCategory')}
            hasChevron={false}
            isDisabled={isOffline}
            onPress={() => setDeletedCategory(category)}
          />
        </>
      )}
      <SectionHeader title={t('categories.subcategories')} />
      {subcategories.map((subcategory) => (
        <SubcategoryRow
          key={subcategory.id}
          category={subcategory}
          onRename={() => setNameTarget(subcategory)}
          onDelete={() => setDeletedCategory(subcategory)}
        />
      ))}
      {subcategories.length === 0 && (
        <AppText variant="label" tone="secondary">
          {t('categories.noSubcategories')}
        </AppText>
      )}
      {nameTarget && <CategoryNameSheet target={nameTarget} onClose={() => setNameTarget(null)} />}
      {deletedCategory && (
        <DeleteCategorySheet
          category={deletedCategory}
          onDeleted={finishDeletion}
          onClose={() => setDeletedCategory(null)}
        />
      )}
    </Screen>
  );
}

export function CategoryScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const category = useAppSelector(selectCategoriesById).get(id);
  if (category) return <CategoryDetails category={category} />;
  return (
    <Screen title={t('ledger.category')}>
      <EmptyState
        icon={SearchX}
        title={t('categories.missing')}
        action={{ label: t('common.back'), onPress: goBack }}
      />
    </Screen>
  );
}
