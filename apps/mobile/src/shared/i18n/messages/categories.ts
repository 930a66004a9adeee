import { defineMessages } from '../define-messages';

export const categories = defineMessages({
  ja: { errors: {} },
  en: { errors: {} },
});
