import { defineMessages } from '../define-messages';

export const goals = defineMessages({
  ja: { errors: {} },
  en: { errors: {} },
});
