import { defineMessages } from '../define-messages';

export const linking = defineMessages({
  ja: { errors: {} },
  en: { errors: {} },
});
