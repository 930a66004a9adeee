import { defineMessages } from '../define-messages';

export const budgets = defineMessages({
  ja: { errors: {} },
  en: { errors: {} },
});
