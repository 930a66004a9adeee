import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/shared/components/button';
import { Sheet } from '@/shared/components/sheet';
import type { DateTimePickerProps } from '@/shared/gateways/date-time-picker';

export function BrowserDateTimePicker(props: DateTimePickerProps) {
  const { t } = useTranslation();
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
        style={{ fontSize: 18, padding: 16, borderRadius: 20 }}
      />
    </Sheet>
  );
}
