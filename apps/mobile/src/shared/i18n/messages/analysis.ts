import { defineMessages } from '../define-messages';

export const analysis = defineMessages({
  ja: { errors: {} },
  en: { errors: {} },
});
