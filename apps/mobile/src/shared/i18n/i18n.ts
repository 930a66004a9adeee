import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { getMessages } from './messages';

export type Language = 'ja' | 'en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: ReturnType<typeof getMessages> };
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: 'ja',
  initAsync: false,
  resources: { ja: { translation: getMessages('ja') }, en: { translation: getMessages('en') } },
  // React Native renders text, never markup.
  interpolation: { escapeValue: false },
});

export function getLanguage(): Language {
  return i18n.language === 'en' ? 'en' : 'ja';
}
