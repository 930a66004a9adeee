import { defineMessages } from '../define-messages';

export const quickAdd = defineMessages({
  ja: { errors: {} },
  en: { errors: {} },
});
