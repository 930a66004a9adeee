import { defineMessages } from '../define-messages';

export const search = defineMessages({
  ja: { errors: {} },
  en: { errors: {} },
});
