import { defineMessages } from '../define-messages';

export const transactions = defineMessages({
  ja: { errors: {} },
  en: { errors: {} },
});
