import { defineMessages } from '../define-messages';

export const home = defineMessages({
  ja: { errors: {} },
  en: { errors: {} },
});
