import { useTranslation } from 'react-i18next';

import type { DateTimePickerProps } from '@/shared/gateways/date-time-picker';
import { useGateways } from '@/shared/gateways/gateways';

import { useAppSelector } from '../hooks';
import { MAX_DATE, MIN_DATE } from '../limits';
import { selectHistoryStartDate } from '../selectors/snapshot';

/** Offers only the viewable period: an entry dated before it would vanish when saved. */
export function EntryDatePicker(
  props: Pick<DateTimePickerProps, 'value' | 'onSelect' | 'onClose'>,
) {
  const { t } = useTranslation();
  const { DateTimePicker } = useGateways();
  const historyStartDate = useAppSelector(selectHistoryStartDate);
  return (
    <DateTimePicker
      mode="date"
      title={t('ledger.date')}
      minimumDate={historyStartDate ?? MIN_DATE}
      maximumDate={MAX_DATE}
      {...props}
    />
  );
}
