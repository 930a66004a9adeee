import Sparkles from 'lucide-react-native/icons/sparkles';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CategoryPicker } from '@/ledger/components/category-picker';
import { useAppSelector } from '@/ledger/hooks';
import { getCategoryName, UNCATEGORIZED } from '@/ledger/names';
import { selectCategoriesById } from '@/ledger/selectors/snapshot';
import type { Category, Transaction } from '@/ledger/types';
import { Banner } from '@/shared/components/banner';
import { FieldRow } from '@/shared/components/field-row';
import { showSuccessToast } from '@/shared/components/toast';

import { countRecategorizableRows, selectPayeeRows } from '../lib/payee-rows';
import { useTransactionEditor } from '../lib/use-transaction-editor';

/** Changing the category teaches the payee's rule, and offers it for the payee's other rows. */
export function CategoryField({ row }: { row: Transaction }) {
  const { t } = useTranslation();
  const saveChanges = useTransactionEditor(row.id);
  const categories = useAppSelector(selectCategoriesById);
  const payeeRows = useAppSelector((state) => selectPayeeRows(state, row.payeeKey));
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [isOfferVisible, setIsOfferVisible] = useState(false);
  const category = categories.get(row.categoryId);
  const parent = categories.get(category?.parentId ?? '');
  const categoryName = getCategoryName(category);
  const count = countRecategorizableRows(payeeRows, row);

  async function changeCategory(newCategory: Category): Promise<void> {
    const kind = newCategory.isIncome ? 'income' : 'expense';
    const isUncategorized = newCategory.id === UNCATEGORIZED;
    const changesKind = kind !== row.kind && !isUncategorized;
    const isSaved = await saveChanges({ categoryId: newCategory.id, ...(changesKind && { kind }) });
    const isRuleLearned = isSaved && row.payee !== '' && !isUncategorized;
    setIsOfferVisible(isRuleLearned);
    if (isRuleLearned) {
      showSuccessToast(t('transactions.ruleLearned', { category: getCategoryName(newCategory) }));
    }
  }

  async function applyToPayee(): Promise<void> {
    if (!(await saveChanges({ categoryId: row.categoryId, applyToPayee: true }))) return;
    setIsOfferVisible(false);
    showSuccessToast(t('transactions.applied', { count }));
  }

  return (
    <>
      <FieldRow
        label={t('ledger.category')}
        value={parent ? `${getCategoryName(parent)} › ${categoryName}` : categoryName}
        onPress={() => setIsPickerOpen(true)}
      />
      {isOfferVisible && count > 0 && (
        <Banner
          tone="primary"
          icon={Sparkles}
          className="mt-3"
          message={t('transactions.applyToPayee', { count, category: categoryName })}
          action={{ label: t('transactions.apply'), onPress: applyToPayee }}
        />
      )}
      {isPickerOpen && (
        <CategoryPicker
          scope={row.amountJpy > 0 ? 'all' : 'expense'}
          categoryId={row.categoryId}
          onSelect={changeCategory}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
