import { z } from 'zod';

import { i18n } from '@/shared/i18n/i18n';

export const MIN_PASSWORD_LENGTH = 10;
const MAX_PASSWORD_LENGTH = 128;

// Messages are functions, so that they follow a change of language.

/** NFKC turns the full-width characters of a Japanese keyboard into ASCII. */
const asciiText = z.string().normalize('NFKC').trim();

export const emailSchema = asciiText.pipe(
  z.email({ error: () => i18n.t('auth.validation.email') }),
);

export const codeSchema = asciiText.regex(/^\d{6}$/, {
  error: () => i18n.t('auth.validation.code'),
});

const boundedPassword = z.string().max(MAX_PASSWORD_LENGTH, {
  error: () => i18n.t('auth.validation.passwordTooLong', { count: MAX_PASSWORD_LENGTH }),
});

export const passwordSchema = boundedPassword.min(1, {
  error: () => i18n.t('auth.validation.password'),
});

export const newPasswordSchema = boundedPassword.min(MIN_PASSWORD_LENGTH, {
  error: () => i18n.t('auth.validation.passwordTooShort', { count: MIN_PASSWORD_LENGTH }),
});
