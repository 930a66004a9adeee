import { defineMessages } from '../define-messages';

export const offers = defineMessages({
  ja: { errors: {} },
  en: { errors: {} },
});
