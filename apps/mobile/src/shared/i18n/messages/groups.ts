import { defineMessages } from '../define-messages';

export const groups = defineMessages({
  ja: { errors: {} },
  en: { errors: {} },
});
