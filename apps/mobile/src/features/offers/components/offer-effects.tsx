import { useOffers } from '../lib/use-offers';

/** Fetches and caches the offers at launch, also when no screen shows one yet. */
export function OfferEffects() {
  useOffers();
  return null;
}
