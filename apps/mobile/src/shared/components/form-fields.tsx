import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';

import { AmountField, type AmountFieldProps } from './amount-field';
import { TextField, type TextFieldProps } from './text-field';

interface Binding<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: Binding<Values, Output> & TextFieldProps) {
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange, onBlur } = field;
  return (
    <TextField
      {...{ ref, value, onBlur }}
      onChangeText={onChange}
      error={fieldState.error?.message}
      {...props}
    />
  );
}

export function FormAmountField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: Binding<Values, Output> & Omit<AmountFieldProps, 'value' | 'onChange'>) {
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange, onBlur } = field;
  return (
    <AmountField
      {...{ ref, value, onChange, onBlur }}
      error={fieldState.error?.message}
      {...props}
    />
  );
}
