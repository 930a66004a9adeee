import { useEffect, useState } from 'react';

import { useAppSelector } from '@/ledger/hooks';
import { selectSnapshot } from '@/ledger/selectors/snapshot';
import type { BillingStatus } from '@/shared/gateways/billing';
import { useGateways } from '@/shared/gateways/gateways';

export type StoreStatus = BillingStatus | 'loading' | 'unreachable';

export function useStoreStatus(): { status: StoreStatus; reloadStatus: () => void } {
  const { billing } = useGateways();
  const { canVerifyPurchases } = useAppSelector(selectSnapshot).capabilities;
  const [status, setStatus] = useState<StoreStatus>('loading');
  const isLoading = status === 'loading';
  useEffect(() => {
    if (isLoading) billing.status().then(setStatus, () => setStatus('unreachable'));
  }, [billing, isLoading]);
  return {
    // Without `canVerifyPurchases`, a payment would not activate the plan.
    status: canVerifyPurchases ? status : { isAvailable: false },
    reloadStatus: () => setStatus('loading'),
  };
}
