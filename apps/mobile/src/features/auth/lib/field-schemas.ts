import { z } from 'zod';

import { i18n } from '@/shared/i18n/i18n';

export const CODE_LENGTH = 6;
export const MIN_PASSWORD_LENGTH = 10;
const MAX_PASSWORD_LENGTH = 128;

// Messages are functions, so that they follow a change of language.

/** NFKC converts the full-width characters of a Japanese keyboard to ASCII. */
export const emailSchema = z
  .string()
  .normalize('NFKC')
  .trim()
  .pipe(z.email({ error: () => i18n.t('auth.validation.email') }));

export const codeSchema = z.string().length(CODE_LENGTH, {
  error: () => i18n.t('auth.validation.code'),
});

const boundedPasswordSchema = z.string().max(MAX_PASSWORD_LENGTH, {
  error: () => i18n.t('auth.validation.passwordTooLong', { count: MAX_PASSWORD_LENGTH }),
});

export const passwordSchema = boundedPasswordSchema.min(1, {
  error: () => i18n.t('auth.validation.password'),
});

export const newPasswordSchema = boundedPasswordSchema.min(MIN_PASSWORD_LENGTH, {
  error: () => i18n.t('auth.validation.passwordTooShort', { count: MIN_PASSWORD_LENGTH }),
});
