import Gift from 'lucide-react-native/icons/gift';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useRefreshControl } from '@/ledger/components/use-refresh-control';
import { AppText } from '@/shared/components/app-text';
import { EmptyState } from '@/shared/components/empty-state';
import { QueryFallback } from '@/shared/components/query-fallback';
import { Screen } from '@/shared/components/screen';

import { OfferCard } from '../components/offer-card';
import { useOffers } from '../lib/use-offers';

export function OffersScreen() {
  const { t } = useTranslation();
  const { offers, error, refetch } = useOffers();

  function renderContent() {
    if (!offers) return <QueryFallback error={error} onRetry={refetch} rowCount={4} />;
    if (offers.length === 0) {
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
        {offers.map((offer) => (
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
