import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CategoryPicker } from '@/ledger/components/category-picker';
import { useAppSelector } from '@/ledger/hooks';
import { getCategoryName, getCategoryPath, UNCATEGORIZED } from '@/ledger/names';
import { selectCategoriesById } from '@/ledger/selectors/snapshot';
import type { Category, Transaction } from '@/ledger/types';
import { FieldRow } from '@/shared/components/field-row';
import { showSuccessToast } from '@/shared/components/toast';

import { countRecategorizableRows, selectPayeeRows } from '../lib/payee-rows';
import { useTransactionEditor } from '../lib/use-transaction-editor';
import { PayeeOffer } from './payee-offer';

/** Changing the category teaches the payee's rule, and offers it for the payee's other rows. */
export function CategoryField({ row }: { row: Transaction }) {
  const { t } = useTranslation();
  const saveChanges = useTransactionEditor(row.id);
  const categories = useAppSelector(selectCategoriesById);
  const payeeRows = useAppSelector((state) => selectPayeeRows(state, row.payeeKey));
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [isOfferVisible, setIsOfferVisible] = useState(false);

  async function changeCategory(newCategory: Category): Promise<void> {
    const kind = newCategory.isIncome ? 'income' : 'expense';
    const isUncategorized = newCategory.id === UNCATEGORIZED;
    const changesKind = kind !== row.kind && !isUncategorized;
    const isSaved = await saveChanges({ categoryId: newCategory.id, ...(changesKind && { kind }) });
    const isRuleLearned = isSaved && row.payee !== '' && !isUncategorized;
    setIsOfferVisible(isRuleLearned);
    if (isRuleLearned) {
      showSuccessToast(t('transactions.ruleLearned', { name: getCategoryName(newCategory) }));
    }
  }

  return (
    <>
      <FieldRow
        label={t('ledger.category')}
        value={getCategoryPath(row.categoryId, categories)}
        onPress={() => setIsPickerOpen(true)}
      />
      {isOfferVisible && (
        <PayeeOffer
          transactionId={row.id}
          changes={{ categoryId: row.categoryId }}
          name={getCategoryName(categories.get(row.categoryId))}
          count={countRecategorizableRows(payeeRows, row)}
          onApplied={() => setIsOfferVisible(false)}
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
