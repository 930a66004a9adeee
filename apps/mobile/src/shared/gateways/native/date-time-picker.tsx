import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { format, parse } from 'date-fns';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';

import { Button } from '@/shared/components/button';
import { Sheet } from '@/shared/components/sheet';
import { parseDate } from '@/shared/lib/dates';
import { useTheme } from '@/shared/theme/theme';

import type { DateTimePickerProps } from '../date-time-picker';

const PATTERNS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

function getPickerOptions({ mode, value, minimumDate, maximumDate }: DateTimePickerProps) {
  return {
    mode,
    value: parse(value, PATTERNS[mode], new Date()),
    minimumDate: minimumDate ? parseDate(minimumDate) : undefined,
    maximumDate: maximumDate ? parseDate(maximumDate) : undefined,
  };
}

function confirmSelection({ mode, onClose, onSelect }: DateTimePickerProps, date: Date): void {
  onClose();
  onSelect(format(date, PATTERNS[mode]));
}

function AndroidPicker(props: DateTimePickerProps) {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      ...getPickerOptions(props),
      onValueChange: (_event, date) => confirmSelection(props, date),
      onDismiss: props.onClose,
      onError: props.onClose,
    }),
  );
  useEffect(() => openDialog(), []);
  return null;
}

function IosPicker(props: DateTimePickerProps) {
  const { t, i18n } = useTranslation();
  const { colors, scheme } = useTheme();
  const options = getPickerOptions(props);
  const [date, setDate] = useState(options.value);
  return (
    <Sheet
      title={props.title}
      onClose={props.onClose}
      footer={<Button label={t('common.done')} onPress={() => confirmSelection(props, date)} />}
    >
      <View className="items-center">
        <DateTimePicker
          {...options}
          value={date}
          display={props.mode === 'date' ? 'inline' : 'spinner'}
          locale={i18n.language}
          accentColor={colors.primary}
          themeVariant={scheme}
          onValueChange={(_event, selectedDate) => setDate(selectedDate)}
        />
      </View>
    </Sheet>
  );
}

export const NativeDateTimePicker = Platform.OS === 'android' ? AndroidPicker : IosPicker;
