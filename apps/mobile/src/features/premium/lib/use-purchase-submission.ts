import { useAppDispatch } from '@/ledger/hooks';
import { syncLedger } from '@/ledger/sync/sync-ledger';
import { type SubscriptionResponse, useSubmitPurchaseMutation } from '@/shared/api/generated';
import type { StorePurchase } from '@/shared/gateways/billing';

/** Sends a purchase to the server for verification, then syncs the resulting plan. */
export function usePurchaseSubmission(): (
  purchase: StorePurchase,
) => Promise<SubscriptionResponse> {
  const dispatch = useAppDispatch();
  const [submitPurchase] = useSubmitPurchaseMutation();
  return async ({ token }) => {
    const purchaseSubmission = { purchaseToken: token };
    const subscription = await submitPurchase({ purchaseSubmission }).unwrap();
    await dispatch(syncLedger());
    return subscription;
  };
}
