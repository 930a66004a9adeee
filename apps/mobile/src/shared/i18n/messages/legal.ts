import { defineMessages } from '../define-messages';

export const legal = defineMessages({
  ja: { edition: '{{month}}版' },
  en: { edition: '{{month}} edition' },
});
