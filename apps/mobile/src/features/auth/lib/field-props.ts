import type { TextFieldProps } from '@/shared/components/text-field';

type FieldProps = Partial<TextFieldProps>;

/** Password managers pair the `username` hint, not `email`, with a password. */
export const EMAIL_FIELD_PROPS = {
  inputMode: 'email',
  autoComplete: 'username',
  autoCapitalize: 'none',
  autoCorrect: false,
} satisfies FieldProps;

export const PASSWORD_FIELD_PROPS = {
  isPassword: true,
  autoComplete: 'current-password',
} satisfies FieldProps;

export const NEW_PASSWORD_FIELD_PROPS = {
  isPassword: true,
  autoComplete: 'new-password',
} satisfies FieldProps;

export const CODE_FIELD_PROPS = {
  inputMode: 'numeric',
  autoComplete: 'one-time-code',
  maxLength: 6,
} satisfies FieldProps;
