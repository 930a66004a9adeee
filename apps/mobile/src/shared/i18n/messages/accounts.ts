import { defineMessages } from '../define-messages';

export const accounts = defineMessages({
  ja: { errors: {} },
  en: { errors: {} },
});
