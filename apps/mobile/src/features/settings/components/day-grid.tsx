import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/shared/components/app-text';
import { Touchable } from '@/shared/components/touchable';
import { playSelectionHaptic } from '@/shared/lib/haptics';

const DAYS = Array.from({ length: 31 }, (_, index) => index + 1);

export function DayGrid({ value, onChange }: { value: number; onChange: (day: number) => void }) {
  const { t } = useTranslation();
  const selectDay = (day: number) => {
    playSelectionHaptic();
    onChange(day);
  };
  return (
    // The negative margin keeps seven columns 44 pt wide on a 320 pt screen.
    <View role="radiogroup" className="-mx-4 flex-row flex-wrap">
      {DAYS.map((day) => (
        <Touchable
          key={day}
          role="radio"
          aria-checked={day === value}
          aria-label={t('settings.monthStart.day', { day })}
          onPress={() => selectDay(day)}
          className="h-12 w-[14.28%] items-center justify-center"
        >
          <View
            className={clsx(
              'h-10 w-10 items-center justify-center rounded-full',
              day === value ? 'bg-primary' : 'bg-background',
            )}
          >
            <AppText variant="bodyStrong" tone={day === value ? 'onPrimary' : 'text'}>
              {day}
            </AppText>
          </View>
        </Touchable>
      ))}
    </View>
  );
}
