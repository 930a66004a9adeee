import { defineMessages } from '../define-messages';

export const auth = defineMessages({
  ja: { errors: {} },
  en: { errors: {} },
});
