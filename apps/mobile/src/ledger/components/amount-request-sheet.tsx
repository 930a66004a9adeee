import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AmountField } from '@/shared/components/amount-field';
import { Button } from '@/shared/components/button';
import { Sheet } from '@/shared/components/sheet';
import { playSuccessHaptic } from '@/shared/lib/haptics';
import { isValidManualAmount } from '@/shared/lib/money';

import { useServerAction } from '../use-server-action';
import { SubmitButton } from './submit-button';

interface AmountRequestSheetProps {
  title: string;
  label: string;
  hint?: string;
  amountJpy: number | null;
  onChange: (amountJpy: number | null) => void;
  /** Sends an amount from 1 to 99,999,999 to the server. */
  onSave: (amountJpy: number) => Promise<unknown>;
  /** Adds a button that sends another request instead. */
  removal?: { label: string; onRemove: () => Promise<unknown> };
  onClose: () => void;
  children?: ReactNode;
}

/** Stays open, with the typed amount, until the server has accepted the request. */
export function AmountRequestSheet(props: AmountRequestSheetProps) {
  const { amountJpy, removal, onClose } = props;
  const { t } = useTranslation();
  const action = useServerAction();
  const [isSubmitted, setIsSubmitted] = useState(false);
  const isValid = amountJpy !== null && isValidManualAmount(amountJpy);
  const sendRequest = async (request: () => Promise<unknown>) => {
    if (!(await action.run(request))) return;
    playSuccessHaptic();
    onClose();
  };
  const saveAmount = () => {
    setIsSubmitted(true);
    if (isValid) void sendRequest(() => props.onSave(amountJpy));
  };
  return (
    <Sheet
      title={props.title}
      onClose={onClose}
      footer={
        <>
          <SubmitButton action={action} label={t('common.save')} onPress={saveAmount} />
          {removal && (
            <Button
              variant="plain"
              label={removal.label}
              onPress={() => sendRequest(removal.onRemove)}
            />
          )}
        </>
      }
    >
      <AmountField
        autoFocus={amountJpy === null}
        selectTextOnFocus
        label={props.label}
        hint={props.hint}
        value={amountJpy}
        error={isSubmitted && !isValid ? t('errors.amount_out_of_range') : undefined}
        onChange={props.onChange}
        onSubmitEditing={saveAmount}
      />
      {props.children}
    </Sheet>
  );
}
