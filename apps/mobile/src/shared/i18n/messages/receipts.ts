import { defineMessages } from '../define-messages';

export const receipts = defineMessages({
  ja: { errors: {} },
  en: { errors: {} },
});
