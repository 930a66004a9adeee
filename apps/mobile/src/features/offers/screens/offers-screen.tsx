import Gift from 'lucide-react-native/icons/gift';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useRefreshControl } from '@/ledger/components/use-refresh-control';
import { AppText } from '@/shared/components/app-text';
import { EmptyState, ErrorState } from '@/shared/components/empty-state';
import { Screen } from '@/shared/components/screen';

import { FeaturedOffer } from '../components/featured-offer';
import { OfferCard } from '../components/offer-card';
import { OfferSkeleton } from '../components/offer-skeleton';
import { useOffers } from '../lib/use-offers';

export function OffersScreen() {
  const { t } = useTranslation();
  const { offers, error, refetch } = useOffers();

  function renderContent() {
    if (error) return <ErrorState error={error} onRetry={refetch} />;
    if (!offers) return <OfferSkeleton />;
    const [firstOffer, ...otherOffers] = offers;
    if (!firstOffer) {
      return (
        <EmptyState
          icon={Gift}
          title={t('offers.emptyTitle')}
          message={t('offers.emptyMessage')}
          action={{ label: t('offers.refresh'), onPress: refetch }}
        />
      );
    }
    return (
      <View className="gap-3">
        <FeaturedOffer offer={firstOffer} />
        {otherOffers.map((offer) => (
          <OfferCard key={offer.id} offer={offer} />
        ))}
        <AppText variant="meta" tone="secondary" className="text-center">
          {t('offers.source')}
        </AppText>
      </View>
    );
  }

  return (
    <Screen title={t('offers.title')} refreshControl={useRefreshControl(refetch)}>
      {renderContent()}
    </Screen>
  );
}
