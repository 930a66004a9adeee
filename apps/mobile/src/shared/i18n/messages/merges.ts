import { defineMessages } from '../define-messages';

export const merges = defineMessages({
  ja: { errors: {} },
  en: { errors: {} },
});
