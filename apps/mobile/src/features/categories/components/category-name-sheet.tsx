import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { NameSheet } from '@/ledger/components/name-sheet';
import type { Category } from '@/ledger/types';
import { useCreateCategoryMutation, useRenameCategoryMutation } from '@/shared/api/generated';

const MAX_NAME_LENGTH = 30;

/** The category to rename, or the position of a new one. */
export type CategoryTarget = Category | Pick<Category, 'parentId' | 'isIncome'>;

interface CategoryNameSheetProps {
  target: CategoryTarget;
  onClose: () => void;
}

export function CategoryNameSheet({ target, onClose }: CategoryNameSheetProps) {
  const { t } = useTranslation();
  const [createCategory] = useCreateCategoryMutation();
  const [renameCategory] = useRenameCategoryMutation();
  const isRenaming = 'id' in target;
  const creationTitle = t(target.parentId ? 'categories.addSubcategory' : 'categories.add');
  const nameError = t('categories.nameInvalid', { max: MAX_NAME_LENGTH });
  const sendName = (name: string) =>
    isRenaming
      ? renameCategory({ categoryId: target.id, categoryUpdate: { name } }).unwrap()
      : createCategory({ categoryCreate: { ...target, name } }).unwrap();
  return (
    <NameSheet
      title={isRenaming ? t('categories.rename') : creationTitle}
      label={t('categories.name')}
      name={isRenaming ? target.name : ''}
      schema={z.string().trim().min(1, nameError).max(MAX_NAME_LENGTH, nameError)}
      successMessage={t('categories.saved')}
      sendName={sendName}
      onClose={onClose}
    />
  );
}
