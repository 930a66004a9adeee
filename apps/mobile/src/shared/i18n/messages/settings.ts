import { defineMessages } from '../define-messages';

export const settings = defineMessages({
  ja: { errors: {} },
  en: { errors: {} },
});
