import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import type { OfferResponse } from '@/shared/api/generated';
import { AppText } from '@/shared/components/app-text';
import { Touchable } from '@/shared/components/touchable';
import { formatDate } from '@/shared/i18n/date-format';

import { getLastDate, getOfferText } from '../lib/offer-content';
import { OfferBanner } from './offer-banner';

export function FeaturedOffer({ offer }: { offer: OfferResponse }) {
  const { t } = useTranslation();
  return (
    <Touchable onPress={() => router.push(`/offers/${offer.id}`)}>
      <OfferBanner offer={offer}>
        <AppText variant="label" tone="white" numberOfLines={2} className="mt-1">
          {getOfferText(offer).summary}
        </AppText>
        <AppText variant="metaStrong" tone="white" className="mt-4">
          {t('offers.until', { date: formatDate(getLastDate(offer), 'date') })}
        </AppText>
      </OfferBanner>
    </Touchable>
  );
}
