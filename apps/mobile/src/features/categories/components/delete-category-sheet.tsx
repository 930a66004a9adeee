import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DeleteSheet } from '@/ledger/components/delete-sheet';
import { useAppSelector } from '@/ledger/hooks';
import { UNCATEGORIZED } from '@/ledger/names';
import { selectCategories } from '@/ledger/selectors/snapshot';
import type { Category } from '@/ledger/types';
import { useDeleteCategoryMutation } from '@/shared/api/generated';
import { AppText } from '@/shared/components/app-text';
import { toCountOptions } from '@/shared/i18n/count-options';

import { listSubcategories } from '../lib/category-tree';
import { selectRowCount } from '../lib/category-usage';
import { CategoryChoiceField } from './category-choice-field';

interface DeleteCategorySheetProps {
  category: Category;
  /** Called before the sync that removes `category` from the store. */
  onDeleted?: () => void;
  onClose: () => void;
}

export function DeleteCategorySheet({ category, onDeleted, onClose }: DeleteCategorySheetProps) {
  const { t } = useTranslation();
  const [deleteCategory] = useDeleteCategoryMutation();
  const subcategories = listSubcategories(useAppSelector(selectCategories), category.id);
  const rowCount = useAppSelector((state) => selectRowCount(state, [category, ...subcategories]));
  const [destinationId, setDestinationId] = useState(
    category.parentId ?? (category.isIncome ? 'other_income' : 'other_expense'),
  );

  return (
    <DeleteSheet
      title={t('categories.deleteTitle', { name: category.name })}
      message={
        destinationId === UNCATEGORIZED
          ? t('categories.deleteMessageUncategorized', toCountOptions(rowCount))
          : t('categories.deleteMessage', toCountOptions(rowCount))
      }
      successMessage={t('categories.deleted')}
      sendRequest={() => deleteCategory({ categoryId: category.id, destinationId }).unwrap()}
      onDeleted={onDeleted}
      onClose={onClose}
    >
      {subcategories.length > 0 && (
        <AppText tone="secondary">{t('categories.deletesSubcategories')}</AppText>
      )}
      <CategoryChoiceField
        label={t('categories.destination')}
        scope={category.isIncome ? 'income' : 'expense'}
        categoryId={destinationId}
        excludedCategoryId={category.id}
        onChange={setDestinationId}
      />
    </DeleteSheet>
  );
}
