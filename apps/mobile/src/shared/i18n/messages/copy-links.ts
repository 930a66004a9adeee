import { defineMessages } from '../define-messages';

export const copyLinks = defineMessages({
  ja: { errors: {} },
  en: { errors: {} },
});
