import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { OfferResponse } from '@/shared/api/generated';
import { AppText } from '@/shared/components/app-text';
import { Card } from '@/shared/components/card';
import { IconTile } from '@/shared/components/icon-tile';
import { Touchable } from '@/shared/components/touchable';
import { useTheme } from '@/shared/theme/theme';

import { getOfferText } from '../lib/offer-content';
import { OFFER_STYLES } from '../lib/offer-styles';
import { OfferBadges } from './offer-badges';

export function OfferCard({ offer }: { offer: OfferResponse }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { title, summary } = getOfferText(offer);
  return (
    <Touchable onPress={() => router.push(`/offers/${offer.id}`)}>
      <Card className="gap-3">
        <View className="flex-row items-center gap-3">
          <IconTile {...OFFER_STYLES[offer.kind]} size={46} />
          <View className="flex-1 gap-0.5">
            <AppText variant="meta" tone="secondary">
              {t(`offers.kinds.${offer.kind}`)}
            </AppText>
            <AppText variant="bodyStrong" numberOfLines={3}>
              {title}
            </AppText>
          </View>
          <ChevronRight size={18} color={colors.secondary} />
        </View>
        <AppText variant="label" tone="secondary" numberOfLines={2}>
          {summary}
        </AppText>
        <OfferBadges offer={offer} />
      </Card>
    </Touchable>
  );
}
