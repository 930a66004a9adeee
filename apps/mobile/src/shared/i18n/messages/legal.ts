import { defineMessages } from '../define-messages';

export const legal = defineMessages({
  ja: { errors: {} },
  en: { errors: {} },
});
