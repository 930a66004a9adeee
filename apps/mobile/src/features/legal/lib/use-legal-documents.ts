import { useTranslation } from 'react-i18next';

import { documentsEn } from './documents-en';
import { documentsJa } from './documents-ja';
import type { LegalDocuments } from './legal-document';

export function useLegalDocuments(): LegalDocuments {
  const { i18n } = useTranslation();
  return i18n.language === 'en' ? documentsEn : documentsJa;
}
