import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AccountField } from '@/ledger/components/account-field';
import { EntryDatePicker } from '@/ledger/components/entry-date-picker';
import { MAX_MEMO_LENGTH, MAX_PAYEE_LENGTH } from '@/ledger/limits';
import { hasCategory, isManualEntry } from '@/ledger/row-kinds';
import type { Transaction } from '@/ledger/types';
import { AmountEditSheet } from '@/shared/components/amount-edit-sheet';
import { FieldRow } from '@/shared/components/field-row';
import { SwitchRow } from '@/shared/components/switch-row';
import { TextEditSheet } from '@/shared/components/text-edit-sheet';
import { formatDate } from '@/shared/i18n/date-format';
import { formatYen } from '@/shared/lib/money';

import { useTransactionEditor } from '../lib/use-transaction-editor';
import { CategoryField } from './category-field';
import { TransferField } from './transfer-field';

type Field = 'amount' | 'date' | 'payee' | 'memo';

export function TransactionFields({ row }: { row: Transaction }) {
  const { t } = useTranslation();
  const saveChanges = useTransactionEditor(row.id);
  const [openField, setOpenField] = useState<Field | null>(null);
  const closeField = () => setOpenField(null);
  const isEditable = isManualEntry(row) && row.kind !== 'adjustment';
  const isOutflow = row.amountJpy < 0;

  return (
    <View className="mt-5 border-t border-divider">
      {isEditable && (
        <FieldRow
          label={t('ledger.amount')}
          value={formatYen(Math.abs(row.amountJpy))}
          onPress={() => setOpenField('amount')}
        />
      )}
      <FieldRow
        label={t('ledger.date')}
        value={formatDate(row.date, 'fullDay')}
        onPress={isEditable ? () => setOpenField('date') : undefined}
      />
      <AccountField
        label={t('ledger.account')}
        accountId={row.accountId}
        excludedAccountId={row.transferAccountId}
        onChange={isEditable ? (accountId) => saveChanges({ accountId }) : undefined}
      />
      {row.kind === 'transfer' && (
        <AccountField
          label={t(isOutflow ? 'ledger.toAccount' : 'ledger.fromAccount')}
          accountId={row.transferAccountId}
          excludedAccountId={row.accountId}
          onChange={(transferAccountId) => saveChanges({ transferAccountId })}
        />
      )}
      {hasCategory(row) && <CategoryField row={row} />}
      {isEditable && (
        <FieldRow
          label={t('ledger.payee')}
          value={row.payee}
          placeholder={t('common.add')}
          onPress={() => setOpenField('payee')}
        />
      )}
      <FieldRow
        label={t('ledger.memo')}
        value={row.memo}
        placeholder={t('common.add')}
        onPress={() => setOpenField('memo')}
      />
      {hasCategory(row) && (
        <SwitchRow
          title={t('transactions.includeInTotals')}
          subtitle={t('transactions.includeInTotalsHint')}
          isOn={!row.excluded}
          onChange={(isIncluded) => saveChanges({ excluded: !isIncluded })}
        />
      )}
      {row.kind !== 'adjustment' && row.source !== 'derived' && <TransferField row={row} />}

      {openField === 'amount' && (
        <AmountEditSheet
          title={t('transactions.edit.amount')}
          label={t('ledger.amount')}
          value={Math.abs(row.amountJpy)}
          onSave={(amountJpy) => saveChanges({ amountJpy: isOutflow ? -amountJpy : amountJpy })}
          onClose={closeField}
        />
      )}
      {openField === 'date' && (
        <EntryDatePicker
          value={row.date}
          onSelect={(date) => saveChanges({ date })}
          onClose={closeField}
        />
      )}
      {(openField === 'payee' || openField === 'memo') && (
        <TextEditSheet
          title={t(`transactions.edit.${openField}`)}
          label={t(`ledger.${openField}`)}
          value={row[openField]}
          maxLength={openField === 'memo' ? MAX_MEMO_LENGTH : MAX_PAYEE_LENGTH}
          multiline={openField === 'memo'}
          onSave={(text) => saveChanges({ [openField]: text })}
          onClose={closeField}
        />
      )}
    </View>
  );
}
