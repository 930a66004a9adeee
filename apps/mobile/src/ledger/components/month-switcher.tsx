import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/shared/components/app-text';
import { IconButton } from '@/shared/components/icon-button';
import { Touchable } from '@/shared/components/touchable';
import { formatDate } from '@/shared/i18n/date-format';
import { addMonths } from '@/shared/lib/dates';
import { playSelectionHaptic } from '@/shared/lib/haptics';

import { useAppDispatch, useAppSelector } from '../hooks';
import {
  selectHistoryStartDate,
  selectPeriod,
  selectPeriodContaining,
} from '../selectors/snapshot';
import { premiumPromptOpened } from '../status-slice';
import type { RootState } from '../store';
import { MonthSheet } from './month-sheet';

function selectFirstViewableMonth(state: RootState): string {
  const startDate = selectHistoryStartDate(state);
  return startDate === null ? '' : selectPeriodContaining(state, startDate).month;
}

interface MonthSwitcherProps {
  month: string;
  onChange: (month: string) => void;
}

/** A header title. Choosing a month before the viewable period opens the premium prompt. */
export function MonthSwitcher({ month, onChange }: MonthSwitcherProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { startDate, endDate } = useAppSelector((state) => selectPeriod(state, month));
  const firstViewableMonth = useAppSelector(selectFirstViewableMonth);
  const isCalendarMonth = startDate === `${month}-01` && endDate.startsWith(month);
  const selectMonth = (value: string) => {
    setIsSheetOpen(false);
    if (value < firstViewableMonth) dispatch(premiumPromptOpened('history'));
    else onChange(value);
  };
  const stepMonth = (monthCount: number) => {
    playSelectionHaptic();
    selectMonth(addMonths(month, monthCount));
  };
  const arrowProps = { color: 'secondary', size: 20 } as const;
  return (
    <View className="max-w-full flex-row items-center">
      <IconButton
        {...arrowProps}
        icon={ChevronLeft}
        label={t('ledger.previousMonth')}
        onPress={() => stepMonth(-1)}
      />
      <Touchable
        onPress={() => setIsSheetOpen(true)}
        className="min-h-11 shrink items-center justify-center"
      >
        <AppText variant="header" numberOfLines={1} className="max-w-full">
          {formatDate(month, 'monthTitle')}
        </AppText>
        {!isCalendarMonth && (
          <AppText variant="caption" tone="secondary" numberOfLines={1}>
            {t('common.dateRange', {
              start: formatDate(startDate, 'shortDay'),
              end: formatDate(endDate, 'shortDay'),
            })}
          </AppText>
        )}
      </Touchable>
      <IconButton
        {...arrowProps}
        icon={ChevronRight}
        label={t('ledger.nextMonth')}
        onPress={() => stepMonth(1)}
      />
      {isSheetOpen && (
        <MonthSheet
          month={month}
          firstViewableMonth={firstViewableMonth}
          onSelect={selectMonth}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </View>
  );
}
