import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { SectionHeader } from '@/shared/components/section-header';
import { TextButton } from '@/shared/components/text-button';

import { useOffers } from '../lib/use-offers';
import { OfferCard } from './offer-card';

export function HomeOffer() {
  const { t } = useTranslation();
  const offer = useOffers().offers?.[0];
  if (!offer) return null;
  return (
    <>
      <SectionHeader
        title={t('offers.title')}
        right={
          <TextButton
            label={t('common.seeAll')}
            accessibilityLabel={t('offers.seeAll')}
            onPress={() => router.push('/offers')}
          />
        }
      />
      <OfferCard offer={offer} />
    </>
  );
}
