import { parseISO, subMilliseconds } from 'date-fns';

import type { OfferResponse } from '@/shared/api/generated';
import { getLanguage } from '@/shared/i18n/i18n';
import { toDateString } from '@/shared/lib/dates';

interface OfferText {
  title: string;
  body: string;
  /** The first line of `body`. */
  summary: string;
}

/** English is optional for staff, so it falls back to Japanese. */
export function getOfferText(offer: OfferResponse): OfferText {
  const isEnglish = getLanguage() === 'en';
  const title = (isEnglish && offer.englishTitle) || offer.title;
  const body = (isEnglish && offer.englishBody) || offer.body;
  const [summary = ''] = body.split('\n');
  return { title, body, summary };
}

/** `endsAt` is exclusive: an offer that ends at midnight last runs on the day before. */
export function getLastDate(offer: OfferResponse): string {
  return toDateString(subMilliseconds(parseISO(offer.endsAt), 1));
}
