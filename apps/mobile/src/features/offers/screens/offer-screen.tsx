import { openURL } from 'expo-linking';
import { router, useLocalSearchParams } from 'expo-router';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import ExternalLink from 'lucide-react-native/icons/external-link';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { OfferResponse } from '@/shared/api/generated';
import { AppText } from '@/shared/components/app-text';
import { Button } from '@/shared/components/button';
import { EmptyState } from '@/shared/components/empty-state';
import { FieldRow } from '@/shared/components/field-row';
import { QueryFallback } from '@/shared/components/query-fallback';
import { Screen } from '@/shared/components/screen';
import { showErrorToast } from '@/shared/components/toast';
import { formatDate } from '@/shared/i18n/date-format';

import { OfferBadges } from '../components/offer-badges';
import { OfferBanner } from '../components/offer-banner';
import { getLastDate, getOfferText } from '../lib/offer-content';
import { useOffers } from '../lib/use-offers';

function OfferDetail({ offer }: { offer: OfferResponse }) {
  const { t } = useTranslation();
  const { linkUrl } = offer;
  return (
    <Screen
      title={t('offers.title')}
      footer={
        linkUrl && (
          <Button
            icon={ExternalLink}
            label={t('offers.openLink')}
            onPress={() => openURL(linkUrl).catch(showErrorToast)}
          />
        )
      }
    >
      <View className="mb-3 gap-4">
        <OfferBanner offer={offer} />
        <OfferBadges offer={offer} />
        <AppText selectable>{getOfferText(offer).body}</AppText>
      </View>
      <FieldRow label={t('offers.startDate')} value={formatDate(offer.startsAt, 'fullDay')} />
      <FieldRow label={t('offers.endDate')} value={formatDate(getLastDate(offer), 'fullDay')} />
      <AppText variant="meta" tone="secondary" className="mt-3">
        {t(offer.targetTags.length > 0 ? 'offers.targetedSource' : 'offers.source')}
      </AppText>
    </Screen>
  );
}

export function OfferScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const { offers, error, refetch } = useOffers();
  const offer = offers?.find((candidate) => candidate.id === id);
  if (offer) return <OfferDetail offer={offer} />;

  return (
    <Screen title={t('offers.title')}>
      {offers ? (
        <EmptyState
          icon={CalendarClock}
          title={t('offers.ended')}
          action={{ label: t('offers.seeAll'), onPress: () => router.dismissTo('/offers') }}
        />
      ) : (
        <QueryFallback error={error} onRetry={refetch} rowCount={3} />
      )}
    </Screen>
  );
}
