import { defineMessages } from '../define-messages';

export const imports = defineMessages({
  ja: { errors: {} },
  en: { errors: {} },
});
