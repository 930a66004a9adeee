import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/shared/components/button';
import { Sheet } from '@/shared/components/sheet';
import type { DateTimePickerProps } from '@/shared/gateways/date-time-picker';
import { useTheme } from '@/shared/theme/theme';

export function BrowserDateTimePicker(props: DateTimePickerProps) {
  const { t } = useTranslation();
  const { colors, scheme } = useTheme();
  const [value, setValue] = useState(props.value);
  const confirmValue = () => {
    props.onClose();
    props.onSelect(value);
  };
  return (
    <Sheet
      title={props.title}
      onClose={props.onClose}
      footer={<Button label={t('common.done')} onPress={confirmValue} isDisabled={!value} />}
    >
      <input
        type={props.mode}
        aria-label={props.title}
        value={value}
        min={props.minimumDate}
        max={props.maximumDate}
        onChange={(event) => setValue(event.target.value)}
        style={{
          fontSize: 18,
          padding: 16,
          borderRadius: 20,
          background: colors.muted,
          color: colors.text,
          colorScheme: scheme,
        }}
      />
    </Sheet>
  );
}
