import { parseISO, subMilliseconds } from 'date-fns';

import type { OfferResponse } from '@/shared/api/generated';
import { getLanguage } from '@/shared/i18n/i18n';
import { toDateString } from '@/shared/lib/dates';

/** English is optional for staff, so it falls back to Japanese. */
export function getOfferText(offer: OfferResponse): { title: string; body: string } {
  const isEnglish = getLanguage() === 'en';
  return {
    title: (isEnglish && offer.englishTitle) || offer.title,
    body: (isEnglish && offer.englishBody) || offer.body,
  };
}

/** `endsAt` is exclusive: an offer that ends at midnight last runs on the day before. */
export function getLastDate(offer: OfferResponse): string {
  return toDateString(subMilliseconds(parseISO(offer.endsAt), 1));
}
