import { type ComponentProps, useState } from 'react';

import { CategoryIcon } from '@/ledger/components/category-icon';
import { CategoryPicker } from '@/ledger/components/category-picker';
import { useAppSelector } from '@/ledger/hooks';
import { getCategoryPath } from '@/ledger/names';
import { selectCategoriesById } from '@/ledger/selectors/snapshot';
import { FieldRow } from '@/shared/components/field-row';

interface CategoryChoiceFieldProps extends Pick<
  ComponentProps<typeof CategoryPicker>,
  'scope' | 'excludedCategoryId'
> {
  label: string;
  categoryId: string | null;
  /** Shown while `categoryId` is null. */
  placeholder?: string;
  onChange: (categoryId: string) => void;
}

export function CategoryChoiceField(props: CategoryChoiceFieldProps) {
  const { label, placeholder, onChange, ...pickerProps } = props;
  const { categoryId } = pickerProps;
  const categories = useAppSelector(selectCategoriesById);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <>
      <FieldRow
        label={label}
        value={categoryId ? getCategoryPath(categoryId, categories) : ''}
        placeholder={placeholder}
        valueIcon={categoryId && <CategoryIcon categoryId={categoryId} size={28} />}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <CategoryPicker
          {...pickerProps}
          title={label}
          onSelect={({ id }) => onChange(id)}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
