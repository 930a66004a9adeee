import { useTranslation } from 'react-i18next';

import { selectMonthBudget } from '@/features/budgets/lib/budget';
import { useOffers } from '@/features/offers/lib/use-offers';
import { useAppSelector } from '@/ledger/hooks';
import {
  selectActiveGroup,
  selectCurrentPeriod,
  selectIsPremium,
} from '@/ledger/selectors/snapshot';
import { formatYen } from '@/shared/lib/money';

/** The text at the right of a menu row, by the row's name. */
export function useMenuValues(): Record<string, string | undefined> {
  const { t } = useTranslation();
  const { month } = useAppSelector(selectCurrentPeriod);
  const limitJpy = useAppSelector((state) => selectMonthBudget(state, month).limitJpy);
  const offerCount = useOffers().offers?.length;
  return {
    budget: limitJpy > 0 ? formatYen(limitJpy) : t('menu.noBudget'),
    groups: useAppSelector(selectActiveGroup)?.name,
    offers: offerCount ? t('menu.offerCount', { count: offerCount }) : undefined,
    premium: useAppSelector(selectIsPremium) ? t('menu.premiumActive') : undefined,
  };
}
