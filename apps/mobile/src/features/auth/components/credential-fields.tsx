import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/shared/components/form-fields';
import type { TextFieldProps } from '@/shared/components/text-field';

import { MIN_PASSWORD_LENGTH } from '../lib/field-schemas';

interface FieldProps<Values extends FieldValues, Output> extends Partial<TextFieldProps> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

export function EmailField<Values extends FieldValues, Output>(props: FieldProps<Values, Output>) {
  const { t } = useTranslation();
  return (
    <FormTextField
      label={t('auth.email')}
      inputMode="email"
      // Password managers pair the `username` hint, not `email`, with a password.
      autoComplete="username"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}

export function PasswordField<Values extends FieldValues, Output>(
  props: FieldProps<Values, Output>,
) {
  const { t } = useTranslation();
  return (
    <FormTextField
      isPassword
      label={t('auth.password')}
      autoComplete="current-password"
      {...props}
    />
  );
}

export function NewPasswordField<Values extends FieldValues, Output>(
  props: FieldProps<Values, Output>,
) {
  const { t } = useTranslation();
  return (
    <PasswordField
      label={t('auth.newPassword', { count: MIN_PASSWORD_LENGTH })}
      autoComplete="new-password"
      enterKeyHint="done"
      {...props}
    />
  );
}
