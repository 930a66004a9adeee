import { defineMessages } from '../define-messages';

export const menu = defineMessages({
  ja: { errors: {} },
  en: { errors: {} },
});
