import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppSelector } from '@/ledger/hooks';
import { selectUser } from '@/ledger/selectors/snapshot';
import { selectIsOffline } from '@/ledger/status-slice';
import type { BusinessDayShift } from '@/shared/api/generated';
import { AppText } from '@/shared/components/app-text';
import { Button } from '@/shared/components/button';
import { Screen } from '@/shared/components/screen';
import { SectionHeader } from '@/shared/components/section-header';
import { SegmentedControl } from '@/shared/components/segmented-control';
import { showSuccessToast } from '@/shared/components/toast';
import { goBack } from '@/shared/lib/navigation';

import { DayGrid } from '../components/day-grid';
import { PeriodPreview } from '../components/period-preview';
import { useProfileUpdate } from '../lib/use-profile-update';

const SHIFTS: BusinessDayShift[] = ['none', 'previous', 'next'];
const SHORTEST_MONTH_LENGTH = 28;

export function MonthStartScreen() {
  const { t } = useTranslation();
  const user = useAppSelector(selectUser);
  const { saveProfile, isPending } = useProfileUpdate();
  const isOffline = useAppSelector(selectIsOffline);
  const [day, setDay] = useState(user.monthStartDay);
  const [shift, setShift] = useState(user.monthStartShift);

  async function saveMonthStart(): Promise<void> {
    if (!(await saveProfile({ monthStartDay: day, monthStartShift: shift }))) return;
    showSuccessToast(t('settings.monthStart.saved'));
    goBack();
  }

  return (
    <Screen
      title={t('settings.monthStart.title')}
      footer={
        <Button
          label={t('common.save')}
          isLoading={isPending}
          isDisabled={isOffline}
          onPress={saveMonthStart}
        />
      }
    >
      <PeriodPreview day={day} shift={shift} />
      <AppText variant="label" tone="secondary" className="mb-2 mt-4 min-h-9">
        {day > SHORTEST_MONTH_LENGTH
          ? t('settings.monthStart.shortMonthNote', { day })
          : t('settings.monthStart.description')}
      </AppText>
      <DayGrid value={day} onChange={setDay} />
      <SectionHeader title={t('settings.monthStart.shiftTitle')} />
      <SegmentedControl
        options={SHIFTS.map((value) => ({
          value,
          label: t(`settings.monthStart.shifts.${value}`),
        }))}
        value={shift}
        onChange={setShift}
      />
      <AppText variant="meta" tone="secondary" className="mt-2">
        {t('settings.monthStart.shiftNote')}
      </AppText>
    </Screen>
  );
}
