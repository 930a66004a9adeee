import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { OfferResponse } from '@/shared/api/generated';
import { AppText } from '@/shared/components/app-text';
import { GradientCard } from '@/shared/components/gradient-card';

import { getOfferText } from '../lib/offer-content';
import { OFFER_STYLES } from '../lib/offer-styles';

/** The offer's kind and title on its gradient, above `children`. */
export function OfferBanner({ offer, children }: { offer: OfferResponse; children?: ReactNode }) {
  const { t } = useTranslation();
  const { icon: Icon, gradient } = OFFER_STYLES[offer.kind];
  return (
    <GradientCard colors={gradient}>
      <View className="flex-row items-center gap-2">
        <Icon size={20} color="white" />
        <AppText variant="labelStrong" tone="white">
          {t(`offers.kinds.${offer.kind}`)}
        </AppText>
      </View>
      <AppText role="heading" variant="amount" tone="white" className="mt-6">
        {getOfferText(offer).title}
      </AppText>
      {children}
    </GradientCard>
  );
}
