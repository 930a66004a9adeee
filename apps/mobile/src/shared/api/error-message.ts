import { i18n } from '@/shared/i18n/i18n';

import { toApiError } from './api-error';

/** Returns the user's text for any thrown value. Server messages are never shown. */
export function getErrorMessage(error: unknown): string {
  const { code, details } = toApiError(error);
  return i18n.t(`errors.${code}`, { replace: details, defaultValue: i18n.t('errors.unknown') });
}
