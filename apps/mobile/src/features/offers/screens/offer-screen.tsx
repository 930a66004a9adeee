import { openURL } from 'expo-linking';
import { router, useLocalSearchParams } from 'expo-router';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import ExternalLink from 'lucide-react-native/icons/external-link';
import { useTranslation } from 'react-i18next';

import type { OfferResponse } from '@/shared/api/generated';
import { AppText } from '@/shared/components/app-text';
import { Button } from '@/shared/components/button';
import { EmptyState } from '@/shared/components/empty-state';
import { FieldRow } from '@/shared/components/field-row';
import { GradientCard } from '@/shared/components/gradient-card';
import { QueryFallback } from '@/shared/components/query-fallback';
import { Screen } from '@/shared/components/screen';
import { showErrorToast } from '@/shared/components/toast';
import { formatDate } from '@/shared/i18n/date-format';

import { getLastDate, getOfferText } from '../lib/offer-content';
import { OFFER_STYLES } from '../lib/offer-styles';
import { useOffers } from '../lib/use-offers';

function OfferDetail({ offer }: { offer: OfferResponse }) {
  const { t } = useTranslation();
  const { title, body } = getOfferText(offer);
  const { icon: Icon, gradient } = OFFER_STYLES[offer.kind];
  const { linkUrl } = offer;
  return (
    <Screen
      title={t(`offers.kinds.${offer.kind}`)}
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
      <GradientCard colors={gradient}>
        <Icon size={30} color="white" />
        <AppText role="heading" variant="amount" tone="white" className="mt-8">
          {title}
        </AppText>
      </GradientCard>
      <AppText selectable className="mb-3 mt-5">
        {body}
      </AppText>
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
