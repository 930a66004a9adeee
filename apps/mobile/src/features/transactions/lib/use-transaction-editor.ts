import { useAppDispatch } from '@/ledger/hooks';
import { editTransaction } from '@/ledger/outbox/outbox-actions';
import type { TransactionChanges } from '@/ledger/outbox/outbox-item';
import { showErrorToast } from '@/shared/components/toast';

/** Returns a function that saves `changes` and resolves to whether they were stored. */
export function useTransactionEditor(transactionId: string) {
  const dispatch = useAppDispatch();
  return async (changes: TransactionChanges): Promise<boolean> => {
    try {
      await dispatch(editTransaction(transactionId, changes));
      return true;
    } catch (error) {
      showErrorToast(error);
      return false;
    }
  };
}
