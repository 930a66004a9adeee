import { useEffect, useEffectEvent } from 'react';

import { useAppSelector } from '@/ledger/hooks';
import { selectSnapshot } from '@/ledger/selectors/snapshot';
import { useGateways } from '@/shared/gateways/gateways';
import { useAppForeground } from '@/shared/lib/use-app-foreground';

import { usePurchaseSubmission } from './use-purchase-submission';

/** Submits a payment that the server lacks, such as one made just before the app was closed. */
export function usePurchaseRecovery(): void {
  const { billing } = useGateways();
  const submitPurchase = usePurchaseSubmission();
  const isRecoverable = useAppSelector((state) => {
    const { capabilities, subscription } = selectSnapshot(state);
    return capabilities.canVerifyPurchases && (!subscription || subscription.status === 'expired');
  });

  async function recoverPurchase(): Promise<void> {
    if (!isRecoverable) return;
    try {
      const status = await billing.status();
      const purchase = status.isAvailable ? status.purchase : null;
      if (purchase && purchase.status !== 'expired') await submitPurchase(purchase);
    } catch {
      // The next launch retries, and "Restore purchase" shows the user the reason.
    }
  }

  const recoverAtLaunch = useEffectEvent(recoverPurchase);
  useEffect(() => void recoverAtLaunch(), []);
  useAppForeground(recoverPurchase);
}
