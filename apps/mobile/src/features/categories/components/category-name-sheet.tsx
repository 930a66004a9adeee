import { useState } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/shared/components/banner';
import { Button } from '@/shared/components/button';
import { ConfirmSheet } from '@/shared/components/confirm-sheet';
import { FormTextField } from '@/shared/components/form-fields';
import { Sheet } from '@/shared/components/sheet';

import { type CategoryTarget, useCategoryNameForm } from '../lib/use-category-name-form';

interface CategoryNameSheetProps {
  target: CategoryTarget;
  onClose: () => void;
}

export function CategoryNameSheet({ target, onClose }: CategoryNameSheetProps) {
  const { t } = useTranslation();
  const { form, action, submitForm } = useCategoryNameForm(target, onClose);
  const { isDirty } = useFormState({ control: form.control });
  const [isDiscarding, setIsDiscarding] = useState(false);
  const creationTitle = t(target.parentId ? 'categories.addSubcategory' : 'categories.add');
  return (
    <Sheet
      title={'id' in target ? t('categories.rename') : creationTitle}
      onClose={isDirty ? () => setIsDiscarding(true) : onClose}
      footer={
        <>
          {action.errorMessage && <Banner tone="danger" message={action.errorMessage} />}
          <Button label={t('common.save')} isLoading={action.isPending} onPress={submitForm} />
        </>
      }
    >
      <FormTextField
        autoFocus
        control={form.control}
        name="name"
        label={t('categories.name')}
        enterKeyHint="done"
        onSubmitEditing={submitForm}
      />
      {isDiscarding && (
        <ConfirmSheet
          isDestructive
          title={t('common.discardTitle')}
          confirmLabel={t('common.discard')}
          onConfirm={onClose}
          onClose={() => setIsDiscarding(false)}
        />
      )}
    </Sheet>
  );
}
