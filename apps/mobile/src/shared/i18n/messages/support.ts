import { defineMessages } from '../define-messages';

export const support = defineMessages({
  ja: { errors: {} },
  en: { errors: {} },
});
