import { differenceInCalendarDays } from 'date-fns';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAppSelector } from '@/ledger/hooks';
import { selectToday } from '@/ledger/status-slice';
import type { OfferResponse } from '@/shared/api/generated';
import { Badge } from '@/shared/components/badge';
import { formatDate } from '@/shared/i18n/date-format';
import { parseDate } from '@/shared/lib/dates';

import { getLastDate } from '../lib/offer-content';

const ENDING_SOON_DAYS = 7;

function DeadlineBadge({ lastDate }: { lastDate: string }) {
  const { t } = useTranslation();
  const today = useAppSelector(selectToday);
  const dayCount = differenceInCalendarDays(parseDate(lastDate), parseDate(today));
  if (dayCount > ENDING_SOON_DAYS) {
    return (
      <Badge tone="secondary" label={t('offers.until', { date: formatDate(lastDate, 'date') })} />
    );
  }
  const label = dayCount === 0 ? t('offers.endsToday') : t('offers.daysLeft', { count: dayCount });
  return <Badge tone="warning" label={label} />;
}

export function OfferBadges({ offer }: { offer: OfferResponse }) {
  const { t } = useTranslation();
  return (
    <View className="flex-row flex-wrap gap-2">
      {offer.targetTags.length > 0 && <Badge tone="primary" label={t('offers.forYou')} />}
      <DeadlineBadge lastDate={getLastDate(offer)} />
    </View>
  );
}
