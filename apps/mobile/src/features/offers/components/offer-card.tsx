import { differenceInCalendarDays } from 'date-fns';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAppSelector } from '@/ledger/hooks';
import { selectToday } from '@/ledger/status-slice';
import type { OfferResponse } from '@/shared/api/generated';
import { AppText } from '@/shared/components/app-text';
import { Badge } from '@/shared/components/badge';
import { Card } from '@/shared/components/card';
import { IconTile } from '@/shared/components/icon-tile';
import { Touchable } from '@/shared/components/touchable';
import { formatDate } from '@/shared/i18n/date-format';
import { parseDate } from '@/shared/lib/dates';
import { useTheme } from '@/shared/theme/theme';

import { getLastDate, getOfferText } from '../lib/offer-content';
import { OFFER_STYLES } from '../lib/offer-styles';

const ENDING_SOON_DAYS = 7;

function Deadline({ lastDate }: { lastDate: string }) {
  const { t } = useTranslation();
  const today = useAppSelector(selectToday);
  const count = differenceInCalendarDays(parseDate(lastDate), parseDate(today));
  if (count > ENDING_SOON_DAYS) {
    return (
      <Badge tone="secondary" label={t('offers.until', { date: formatDate(lastDate, 'date') })} />
    );
  }
  const label = count === 0 ? t('offers.endsToday') : t('offers.daysLeft', { count });
  return <Badge tone="warning" label={label} />;
}

export function OfferCard({ offer }: { offer: OfferResponse }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { title, body } = getOfferText(offer);
  return (
    <Touchable onPress={() => router.push(`/offers/${offer.id}`)}>
      <Card className="gap-3">
        <View className="flex-row items-center gap-3">
          <IconTile {...OFFER_STYLES[offer.kind]} size={46} />
          <View className="flex-1 gap-0.5">
            <AppText variant="meta" tone="secondary">
              {t(`offers.kinds.${offer.kind}`)}
            </AppText>
            <AppText variant="bodyStrong" numberOfLines={2}>
              {title}
            </AppText>
          </View>
          <ChevronRight size={18} color={colors.secondary} />
        </View>
        <AppText variant="label" tone="secondary" numberOfLines={2}>
          {body.split('\n')[0]}
        </AppText>
        <View className="flex-row flex-wrap gap-2">
          {offer.targetTags.length > 0 && <Badge tone="primary" label={t('offers.forYou')} />}
          <Deadline lastDate={getLastDate(offer)} />
        </View>
      </Card>
    </Touchable>
  );
}
