import { defineMessages } from '../define-messages';

export const appLock = defineMessages({
  ja: { errors: {} },
  en: { errors: {} },
});
