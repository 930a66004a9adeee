import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppSelector } from '@/ledger/hooks';
import { isManualEntry } from '@/ledger/row-kinds';
import type { Transaction } from '@/ledger/types';
import { SwitchRow } from '@/shared/components/switch-row';

import { countTransferableRows, selectPayeeRows } from '../lib/payee-rows';
import { useTransactionEditor } from '../lib/use-transaction-editor';
import { PayeeOffer } from './payee-offer';

/**
 * Marking a statement row offers to mark the payee's other rows. No message announces a rule,
 * because the server learns none for a purchase at a known shop.
 */
export function TransferField({ row }: { row: Transaction }) {
  const { t } = useTranslation();
  const saveChanges = useTransactionEditor(row.id);
  const payeeRows = useAppSelector((state) => selectPayeeRows(state, row.payeeKey));
  const [isOfferVisible, setIsOfferVisible] = useState(false);

  async function changeKind(isTransfer: boolean): Promise<void> {
    const countedKind = row.amountJpy < 0 ? 'expense' : 'income';
    const isSaved = await saveChanges({ kind: isTransfer ? 'transfer' : countedKind });
    setIsOfferVisible(isSaved && isTransfer && !isManualEntry(row));
  }

  return (
    <>
      <SwitchRow
        title={t('transactions.markAsTransfer')}
        subtitle={t('transactions.markAsTransferHint')}
        isOn={row.kind === 'transfer'}
        onChange={changeKind}
      />
      {isOfferVisible && (
        <PayeeOffer
          transactionId={row.id}
          changes={{ kind: 'transfer' }}
          name={t('ledger.kinds.transfer')}
          count={countTransferableRows(payeeRows, row)}
          onApplied={() => setIsOfferVisible(false)}
        />
      )}
    </>
  );
}
