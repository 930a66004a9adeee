import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAppSelector } from '@/ledger/hooks';
import { getPeriod, getPeriodContaining, type Period } from '@/ledger/periods';
import { selectToday } from '@/ledger/status-slice';
import type { BusinessDayShift } from '@/shared/api/generated';
import { AppText } from '@/shared/components/app-text';
import { Card } from '@/shared/components/card';
import { formatDate } from '@/shared/i18n/date-format';
import { addMonths } from '@/shared/lib/dates';

/** The current and the next ledger month under an unsaved `day` and `shift`. */
export function PeriodPreview({ day, shift }: { day: number; shift: BusinessDayShift }) {
  const { t } = useTranslation();
  const period = getPeriodContaining(useAppSelector(selectToday), day, shift);
  const nextPeriod = getPeriod(addMonths(period.month, 1), day, shift);
  const formatRange = ({ startDate, endDate }: Period) =>
    t('common.dateRange', {
      start: formatDate(startDate, 'day'),
      end: formatDate(endDate, 'day'),
    });
  return (
    <Card aria-live="polite" className="mt-1 gap-1 px-2">
      <AppText variant="label" tone="secondary" className="text-center">
        {t('settings.monthStart.currentPeriod', { month: formatDate(period.month, 'month') })}
      </AppText>
      <AppText variant="section" className="text-center">
        {formatRange(period)}
      </AppText>
      <View className="mt-2 flex-row flex-wrap justify-center gap-x-2 border-t border-divider mx-2 pt-3">
        <AppText variant="meta" tone="secondary">
          {t('settings.monthStart.nextPeriod')}
        </AppText>
        <AppText variant="metaStrong" tone="secondary">
          {formatRange(nextPeriod)}
        </AppText>
      </View>
    </Card>
  );
}
