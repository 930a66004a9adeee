import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AccountField } from '@/ledger/components/account-field';
import { CategoryIcon } from '@/ledger/components/category-icon';
import { CategoryPicker } from '@/ledger/components/category-picker';
import { EntryDatePicker } from '@/ledger/components/entry-date-picker';
import { useAppSelector } from '@/ledger/hooks';
import { MAX_PAYEE_LENGTH } from '@/ledger/limits';
import { getCategoryPath } from '@/ledger/names';
import { selectCategoriesById, selectHistoryStartDate } from '@/ledger/selectors/snapshot';
import { selectToday } from '@/ledger/status-slice';
import { AppText } from '@/shared/components/app-text';
import { FieldRow } from '@/shared/components/field-row';
import { TextEditSheet } from '@/shared/components/text-edit-sheet';
import { formatDate } from '@/shared/i18n/date-format';

import type { ReceiptForm, ReceiptValues } from '../lib/use-receipt-form';

function DateNote({ form }: { form: ReceiptForm }) {
  const { t } = useTranslation();
  const historyStartDate = useAppSelector(selectHistoryStartDate);
  const { date } = form.values;
  const isHidden = date !== null && historyStartDate !== null && date < historyStartDate;
  if (!isHidden && !form.errors.date) return null;
  return (
    <AppText
      role="alert"
      variant="meta"
      tone={isHidden ? 'warning' : 'danger'}
      className="pt-1.5 text-right"
    >
      {t(isHidden ? 'receipts.outsideHistory' : 'receipts.dateRequired')}
    </AppText>
  );
}

export function DetailFields({ form }: { form: ReceiptForm }) {
  const { t } = useTranslation();
  const { date, payee, categoryId, accountId } = form.values;
  const today = useAppSelector(selectToday);
  const categoriesById = useAppSelector(selectCategoriesById);
  const [openField, setOpenField] = useState<keyof ReceiptValues | null>(null);
  const closeSheet = () => setOpenField(null);
  return (
    <>
      <FieldRow
        label={t('ledger.date')}
        value={date ? formatDate(date, 'fullDay') : ''}
        placeholder={t('receipts.choose')}
        onPress={() => setOpenField('date')}
      />
      <DateNote form={form} />
      <FieldRow
        label={t('receipts.store')}
        value={payee}
        placeholder={t('receipts.enter')}
        onPress={() => setOpenField('payee')}
      />
      <FieldRow
        label={t('ledger.category')}
        value={categoryId ? getCategoryPath(categoryId, categoriesById) : ''}
        valueIcon={categoryId && <CategoryIcon categoryId={categoryId} size={28} />}
        placeholder={t('receipts.choose')}
        onPress={() => setOpenField('categoryId')}
      />
      <AccountField
        label={t('receipts.payment')}
        accountId={accountId}
        onChange={(id) => form.changeField('accountId', id)}
      />
      {openField === 'date' && (
        <EntryDatePicker
          value={date ?? today}
          onSelect={(value) => form.changeField('date', value)}
          onClose={closeSheet}
        />
      )}
      {openField === 'payee' && (
        <TextEditSheet
          title={t('receipts.store')}
          label={t('receipts.storeName')}
          value={payee}
          maxLength={MAX_PAYEE_LENGTH}
          onSave={(text) => form.changeField('payee', text)}
          onClose={closeSheet}
        />
      )}
      {openField === 'categoryId' && (
        <CategoryPicker
          scope="expense"
          categoryId={categoryId}
          onSelect={({ id }) => form.changeField('categoryId', id)}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
