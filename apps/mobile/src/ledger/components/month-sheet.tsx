import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Lock from 'lucide-react-native/icons/lock';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/shared/components/app-text';
import { Button } from '@/shared/components/button';
import { IconButton } from '@/shared/components/icon-button';
import { OptionGrid } from '@/shared/components/option-grid';
import { Sheet } from '@/shared/components/sheet';
import { formatDate } from '@/shared/i18n/date-format';
import { addMonths } from '@/shared/lib/dates';
import { useTheme } from '@/shared/theme/theme';

import { useAppSelector } from '../hooks';
import { MAX_DATE, MIN_DATE } from '../limits';
import { selectCurrentPeriod } from '../selectors/snapshot';

interface MonthSheetProps {
  month: string;
  firstViewableMonth: string;
  onSelect: (month: string) => void;
  onClose: () => void;
}

export function MonthSheet({ month, firstViewableMonth, onSelect, onClose }: MonthSheetProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const currentMonth = useAppSelector(selectCurrentPeriod).month;
  const [year, setYear] = useState(Number(month.slice(0, 4)));
  const months = Array.from({ length: 12 }, (_, index) => addMonths(`${year}-01`, index));
  return (
    <Sheet
      title={t('ledger.chooseMonth')}
      onClose={onClose}
      footer={
        <Button
          variant="secondary"
          label={t('ledger.thisMonth')}
          onPress={() => onSelect(currentMonth)}
        />
      }
    >
      <View className="flex-row items-center justify-center gap-4">
        <IconButton
          icon={ChevronLeft}
          label={t('ledger.previousYear')}
          isDisabled={MIN_DATE.startsWith(`${year}`)}
          onPress={() => setYear(year - 1)}
        />
        <AppText variant="section">{t('ledger.year', { year })}</AppText>
        <IconButton
          icon={ChevronRight}
          label={t('ledger.nextYear')}
          isDisabled={MAX_DATE.startsWith(`${year}`)}
          onPress={() => setYear(year + 1)}
        />
      </View>
      <OptionGrid
        label={t('ledger.chooseMonth')}
        columnCount={4}
        options={months.map((option) => ({
          value: option,
          label: formatDate(option, 'shortMonth'),
          accessibilityLabel: formatDate(option, 'month'),
          icon: option < firstViewableMonth && <Lock size={12} color={colors.secondary} />,
        }))}
        value={month}
        onSelect={onSelect}
      />
    </Sheet>
  );
}
