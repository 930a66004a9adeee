import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CategoryChoiceField } from '@/features/categories/components/category-choice-field';
import { AccountField } from '@/ledger/components/account-field';
import { EntryDatePicker } from '@/ledger/components/entry-date-picker';
import { useAppSelector } from '@/ledger/hooks';
import { MAX_PAYEE_LENGTH } from '@/ledger/limits';
import { selectHistoryStartDate } from '@/ledger/selectors/snapshot';
import { selectToday } from '@/ledger/status-slice';
import { AppText } from '@/shared/components/app-text';
import { FieldRow } from '@/shared/components/field-row';
import { TextEditSheet } from '@/shared/components/text-edit-sheet';
import { formatDate } from '@/shared/i18n/date-format';

import type { ReceiptForm } from '../lib/use-receipt-form';

function HiddenDateNote({ date }: { date: string }) {
  const { t } = useTranslation();
  const historyStartDate = useAppSelector(selectHistoryStartDate);
  if (historyStartDate === null || date >= historyStartDate) return null;
  return (
    <AppText role="alert" variant="meta" tone="warning" className="pt-1.5 text-right">
      {t('receipts.outsideHistory')}
    </AppText>
  );
}

export function DetailFields({ form }: { form: ReceiptForm }) {
  const { t } = useTranslation();
  const { date, payee, categoryId, accountId } = form.values;
  const today = useAppSelector(selectToday);
  const [openField, setOpenField] = useState<'date' | 'payee' | null>(null);
  const closeSheet = () => setOpenField(null);
  return (
    <>
      <FieldRow
        label={t('ledger.date')}
        value={date ? formatDate(date, 'fullDay') : ''}
        placeholder={t('receipts.choose')}
        error={form.errors.date && t('receipts.dateRequired')}
        onPress={() => setOpenField('date')}
      />
      {date && <HiddenDateNote date={date} />}
      <FieldRow
        label={t('receipts.store')}
        value={payee}
        placeholder={t('receipts.enter')}
        onPress={() => setOpenField('payee')}
      />
      <CategoryChoiceField
        label={t('ledger.category')}
        scope="expense"
        categoryId={categoryId}
        placeholder={t('receipts.choose')}
        onChange={(id) => form.changeField('categoryId', id)}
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
    </>
  );
}
