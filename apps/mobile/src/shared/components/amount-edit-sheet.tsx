import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { isValidManualAmount } from '@/shared/lib/money';

import { AmountField } from './amount-field';
import { Button } from './button';
import { Sheet } from './sheet';

interface AmountEditSheetProps {
  title: string;
  label: string;
  value: number | null;
  /** Receives an amount from 1 to 99,999,999. */
  onSave: (amountJpy: number) => void;
  onClose: () => void;
}

export function AmountEditSheet({ title, label, value, onSave, onClose }: AmountEditSheetProps) {
  const { t } = useTranslation();
  const [amountJpy, setAmountJpy] = useState(value);
  const [error, setError] = useState<string>();
  const saveAmount = () => {
    if (amountJpy === null || !isValidManualAmount(amountJpy)) {
      setError(t('errors.amount_out_of_range'));
      return;
    }
    onClose();
    onSave(amountJpy);
  };
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={<Button label={t('common.done')} onPress={saveAmount} />}
    >
      <AmountField
        autoFocus
        selectTextOnFocus
        label={label}
        value={amountJpy}
        error={error}
        onChange={setAmountJpy}
        onSubmitEditing={saveAmount}
      />
    </Sheet>
  );
}
