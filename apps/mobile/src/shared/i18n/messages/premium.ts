import { defineMessages } from '../define-messages';

export const premium = defineMessages({
  ja: { errors: {} },
  en: { errors: {} },
});
