import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import type { Category } from '@/ledger/types';
import { useServerAction } from '@/ledger/use-server-action';
import { useCreateCategoryMutation, useRenameCategoryMutation } from '@/shared/api/generated';
import { showSuccessToast } from '@/shared/components/toast';

const MAX_NAME_LENGTH = 30;

/** The category to rename, or the position of a new one. */
export type CategoryTarget = Category | Pick<Category, 'parentId' | 'isIncome'>;

export function useCategoryNameForm(target: CategoryTarget, onSaved: () => void) {
  const { t } = useTranslation();
  const [createCategory] = useCreateCategoryMutation();
  const [renameCategory] = useRenameCategoryMutation();
  const action = useServerAction();

  const nameError = t('categories.nameInvalid', { max: MAX_NAME_LENGTH });
  const schema = z.object({
    name: z.string().trim().min(1, nameError).max(MAX_NAME_LENGTH, nameError),
  });
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: { name: 'id' in target ? target.name : '' },
  });

  async function saveCategory({ name }: z.infer<typeof schema>): Promise<void> {
    const sendRequest = () =>
      'id' in target
        ? renameCategory({ categoryId: target.id, categoryUpdate: { name } }).unwrap()
        : createCategory({ categoryCreate: { ...target, name } }).unwrap();
    if (!(await action.run(sendRequest))) return;
    onSaved();
    showSuccessToast(t('categories.saved'));
  }

  return { form, action, submitForm: () => form.handleSubmit(saveCategory)() };
}
