import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';

import type { TransactionChanges } from '@/ledger/outbox/outbox-item';
import { Banner } from '@/shared/components/banner';
import { showSuccessToast } from '@/shared/components/toast';

import { useTransactionEditor } from '../lib/use-transaction-editor';

interface PayeeOfferProps {
  transactionId: string;
  changes: TransactionChanges;
  /** The name of the category or kind that `changes` sets. */
  name: string;
  /** The number of other rows that would change. Nothing is shown for 0. */
  count: number;
  onApplied: () => void;
}

/** Offers to repeat `changes` on the payee's other rows. */
export function PayeeOffer({ transactionId, changes, name, count, onApplied }: PayeeOfferProps) {
  const { t } = useTranslation();
  const saveChanges = useTransactionEditor(transactionId);
  if (count === 0) return null;

  async function applyToPayee(): Promise<void> {
    if (!(await saveChanges({ ...changes, applyToPayee: true }))) return;
    onApplied();
    showSuccessToast(t('transactions.applied', { count }));
  }

  return (
    <Banner
      tone="primary"
      icon={Sparkles}
      className="mt-3"
      message={t('transactions.applyToPayee', { count, name })}
      action={{ label: t('transactions.apply'), onPress: applyToPayee }}
    />
  );
}
