import { useAppSelector } from '@/ledger/hooks';
import { selectToday } from '@/ledger/status-slice';
import { useCachedQuery } from '@/ledger/use-cached-query';
import { useListOffersQuery } from '@/shared/api/generated';

import { getLastDate } from './offer-content';

export function useOffers() {
  const today = useAppSelector(selectToday);
  const { data, error, refetch } = useCachedQuery('offers', useListOffersQuery());
  // A cached offer can have ended since it was fetched.
  const offers = data?.filter((offer) => getLastDate(offer) >= today);
  return { offers, error, refetch };
}
