import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { toAccountOption } from '@/ledger/components/account-sheet';
import { CategoryIcon } from '@/ledger/components/category-icon';
import { useAppSelector } from '@/ledger/hooks';
import { getCategoryName } from '@/ledger/names';
import { selectGroupAccounts } from '@/ledger/selectors/accounts';
import { selectCategories } from '@/ledger/selectors/snapshot';
import { Chip } from '@/shared/components/chip';
import { type Option, OptionSheet } from '@/shared/components/option-sheet';

import type { Filters } from '../lib/filters';

interface FilterChipProps {
  title: string;
  allLabel: string;
  options: Option<string>[];
  value: string | null;
  onChange: (value: string | null) => void;
}

function FilterChip({ title, allLabel, options, value, onChange }: FilterChipProps) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Chip
        hasChevron
        label={options.find((option) => option.value === value)?.label ?? title}
        isSelected={value !== null}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={title}
          options={[{ value: null, label: allLabel }, ...options]}
          value={value}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

interface FilterChipsProps {
  filters: Filters;
  onChange: (filters: Filters) => void;
}

export function FilterChips({ filters, onChange }: FilterChipsProps) {
  const { t } = useTranslation();
  const accounts = useAppSelector(selectGroupAccounts);
  const categoryOptions = useAppSelector(selectCategories)
    .filter(({ parentId }) => parentId === null)
    .map((category) => ({
      value: category.id,
      label: getCategoryName(category),
      leading: <CategoryIcon categoryId={category.id} size={36} />,
    }));
  return (
    <>
      <FilterChip
        title={t('ledger.account')}
        allLabel={t('transactions.allAccounts')}
        options={accounts.map(toAccountOption)}
        value={filters.accountId}
        onChange={(accountId) => onChange({ ...filters, accountId })}
      />
      <FilterChip
        title={t('ledger.category')}
        allLabel={t('transactions.allCategories')}
        options={categoryOptions}
        value={filters.categoryId}
        onChange={(categoryId) => onChange({ ...filters, categoryId })}
      />
    </>
  );
}
