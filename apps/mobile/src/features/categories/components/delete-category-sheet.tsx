import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppSelector } from '@/ledger/hooks';
import { UNCATEGORIZED } from '@/ledger/names';
import { selectCategories } from '@/ledger/selectors/snapshot';
import { findRows, selectMonths } from '@/ledger/selectors/transactions';
import type { Category } from '@/ledger/types';
import { useServerAction } from '@/ledger/use-server-action';
import { useDeleteCategoryMutation } from '@/shared/api/generated';
import { AppText } from '@/shared/components/app-text';
import { Banner } from '@/shared/components/banner';
import { Button } from '@/shared/components/button';
import { Sheet } from '@/shared/components/sheet';
import { showSuccessToast } from '@/shared/components/toast';

import { listSubcategories } from '../lib/category-tree';
import { CategoryChoiceField } from './category-choice-field';

interface DeleteCategorySheetProps {
  category: Category;
  /** Called before the sync that removes `category` from the store. */
  onDeleted: () => void;
  onClose: () => void;
}

export function DeleteCategorySheet({ category, onDeleted, onClose }: DeleteCategorySheetProps) {
  const { t } = useTranslation();
  const [deleteCategory] = useDeleteCategoryMutation();
  const action = useServerAction();
  const subcategories = listSubcategories(useAppSelector(selectCategories), category.id);
  const categoryIds = new Set([category, ...subcategories].map(({ id }) => id));
  const count = findRows(useAppSelector(selectMonths), (row) =>
    categoryIds.has(row.categoryId),
  ).length;
  const [destinationId, setDestinationId] = useState(
    category.parentId ?? (category.isIncome ? 'other_income' : 'other_expense'),
  );

  async function sendDeletion(): Promise<void> {
    await deleteCategory({ categoryId: category.id, destinationId }).unwrap();
    onDeleted();
  }

  async function confirmDeletion(): Promise<void> {
    if (await action.run(sendDeletion)) showSuccessToast(t('categories.deleted'));
  }

  return (
    <Sheet
      title={t('categories.deleteTitle', { name: category.name })}
      onClose={onClose}
      footer={
        <>
          {action.errorMessage && <Banner tone="danger" message={action.errorMessage} />}
          <Button
            variant="danger"
            label={t('common.delete')}
            isLoading={action.isPending}
            onPress={confirmDeletion}
          />
          <Button variant="plain" label={t('common.cancel')} onPress={onClose} />
        </>
      }
    >
      <AppText tone="secondary">
        {destinationId === UNCATEGORIZED
          ? t('categories.deleteMessageUncategorized', { count })
          : t('categories.deleteMessage', { count })}
      </AppText>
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
    </Sheet>
  );
}
