import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { toApiError } from '@/shared/api/api-error';
import { getErrorMessage } from '@/shared/api/error-message';
import type { StatusTone } from '@/shared/components/badge';
import { showSuccessToast } from '@/shared/components/toast';
import type { StorePurchase } from '@/shared/gateways/billing';
import { useGateways } from '@/shared/gateways/gateways';

import { usePurchaseSubmission } from './use-purchase-submission';

type Flow = 'purchase' | 'restore';

interface Notice {
  tone: StatusTone;
  message: string;
}

export function useCheckout() {
  const { t } = useTranslation();
  const { billing } = useGateways();
  const submitPurchase = usePurchaseSubmission();
  const [activeFlow, setActiveFlow] = useState<Flow | null>(null);
  const [notice, setNotice] = useState<Notice | null>(null);

  async function confirmPurchase(flow: Flow, purchase: StorePurchase): Promise<Notice | null> {
    try {
      const { status } = await submitPurchase(purchase);
      if (status === 'expired') return { tone: 'secondary', message: t('premium.purchaseExpired') };
      showSuccessToast(t(`premium.${flow}.succeeded`));
      return null;
    } catch (error) {
      const { status } = toApiError(error);
      const isTemporary = status === null || status >= 500;
      return isTemporary
        ? { tone: 'warning', message: t('premium.purchaseUnconfirmed') }
        : { tone: 'danger', message: getErrorMessage(error) };
    }
  }

  async function requestPurchase(flow: Flow): Promise<Notice | null> {
    try {
      const purchase = await billing[flow]();
      if (!purchase) return { tone: 'secondary', message: t(`premium.${flow}.empty`) };
      return confirmPurchase(flow, purchase);
    } catch {
      return { tone: 'danger', message: t(`premium.${flow}.failed`) };
    }
  }

  async function startFlow(flow: Flow): Promise<void> {
    setActiveFlow(flow);
    setNotice(null);
    setNotice(await requestPurchase(flow));
    setActiveFlow(null);
  }

  return { startFlow, activeFlow, notice };
}
