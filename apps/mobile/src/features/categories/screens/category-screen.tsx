import { useLocalSearchParams } from 'expo-router';
import ListTree from 'lucide-react-native/icons/list-tree';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppSelector } from '@/ledger/hooks';
import { selectCategories, selectCategoriesById } from '@/ledger/selectors/snapshot';
import { selectIsOffline } from '@/ledger/status-slice';
import type { Category } from '@/ledger/types';
import { Banner } from '@/shared/components/banner';
import { Button } from '@/shared/components/button';
import { EmptyState } from '@/shared/components/empty-state';
import { IconButton } from '@/shared/components/icon-button';
import { Screen } from '@/shared/components/screen';
import { SectionHeader } from '@/shared/components/section-header';
import { goBack } from '@/shared/lib/navigation';

import { CategoryHero } from '../components/category-hero';
import { CategoryNameSheet, type CategoryTarget } from '../components/category-name-sheet';
import { DeleteCategorySheet } from '../components/delete-category-sheet';
import { SubcategoryRow } from '../components/subcategory-row';
import { listSubcategories } from '../lib/category-tree';

function CategoryDetails({ category }: { category: Category }) {
  const { t } = useTranslation();
  const isOffline = useAppSelector(selectIsOffline);
  const subcategories = listSubcategories(useAppSelector(selectCategories), category.id);
  const [nameTarget, setNameTarget] = useState<CategoryTarget | null>(null);
  const [deletedCategory, setDeletedCategory] = useState<Category | null>(null);

  const deleteButton = (
    <IconButton
      icon={Trash}
      size={22}
      label={t('categories.deleteCategory')}
      isDisabled={isOffline}
      onPress={() => setDeletedCategory(category)}
    />
  );

  return (
    <Screen
      title={t('ledger.category')}
      right={category.userDefined && deleteButton}
      footer={
        <Button
          icon={Plus}
          label={t('categories.addSubcategory')}
          isDisabled={isOffline}
          onPress={() => setNameTarget({ parentId: category.id, isIncome: category.isIncome })}
        />
      }
    >
      <CategoryHero
        category={category}
        subcategories={subcategories}
        onRename={() => setNameTarget(category)}
      />
      {subcategories.length > 0 && <SectionHeader title={t('categories.subcategories')} />}
      {subcategories.map((subcategory, index) => (
        <SubcategoryRow
          key={subcategory.id}
          category={subcategory}
          isLast={index === subcategories.length - 1}
          onRename={() => setNameTarget(subcategory)}
          onDelete={() => setDeletedCategory(subcategory)}
        />
      ))}
      {subcategories.length === 0 && (
        <Banner tone="secondary" icon={ListTree} message={t('categories.noSubcategories')} />
      )}
      {nameTarget && <CategoryNameSheet target={nameTarget} onClose={() => setNameTarget(null)} />}
      {deletedCategory && (
        <DeleteCategorySheet
          category={deletedCategory}
          onDeleted={deletedCategory.id === category.id ? goBack : undefined}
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
