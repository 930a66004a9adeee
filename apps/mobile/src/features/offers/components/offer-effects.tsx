import { useEffect, useEffectEvent, useRef } from 'react';

import { useAppSelector } from '@/ledger/hooks';
import { selectUser } from '@/ledger/selectors/snapshot';

import { useOffers } from '../lib/use-offers';

/** Fetches the offers at launch, and again when a profile field that targets them changes. */
export function OfferEffects() {
  const { refetch } = useOffers();
  const { bankDataConsent, ageBand, householdSize } = useAppSelector(selectUser);
  const profileKey = [bankDataConsent, ageBand, householdSize].join();
  const fetchedProfileKey = useRef(profileKey);
  const refetchOffers = useEffectEvent(refetch);
  useEffect(() => {
    if (fetchedProfileKey.current === profileKey) return;
    fetchedProfileKey.current = profileKey;
    refetchOffers();
  }, [profileKey]);
  return null;
}
