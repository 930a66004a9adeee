import { formatDigits, parseYen } from '@/shared/lib/money';

import { TextField, type TextFieldProps } from './text-field';

const MAX_TEXT_LENGTH = '999,999,999,999'.length;

export interface AmountFieldProps extends Omit<TextFieldProps, 'value' | 'onChange'> {
  value: number | null;
  onChange: (amountJpy: number | null) => void;
}

export function AmountField({ value, onChange, ...props }: AmountFieldProps) {
  return (
    <TextField
      prefix="¥"
      inputMode="numeric"
      maxLength={MAX_TEXT_LENGTH}
      value={value === null ? '' : formatDigits(value)}
      onChangeText={(text) => onChange(parseYen(text))}
      {...props}
    />
  );
}
