import { Redirect, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/shared/components/app-text';
import { Card } from '@/shared/components/card';
import { Screen } from '@/shared/components/screen';
import { formatDate } from '@/shared/i18n/date-format';

import { LegalSections } from '../components/legal-sections';
import { LEGAL_DOCUMENT_IDS, LEGAL_VERSION } from '../lib/legal-document';
import { useLegalDocuments } from '../lib/use-legal-documents';

export function LegalScreen() {
  const { t } = useTranslation();
  const { page } = useLocalSearchParams<{ page: string }>();
  const documents = useLegalDocuments();
  const documentId = LEGAL_DOCUMENT_IDS.find((id) => id === page);
  if (!documentId) return <Redirect href="/" />;
  const { title, summary, sections } = documents[documentId];
  return (
    <Screen title={title}>
      <Card className="mt-1">
        <AppText>{summary}</AppText>
      </Card>
      <LegalSections sections={sections} />
      <AppText variant="meta" tone="secondary" className="mt-8 text-center">
        {t('legal.edition', { month: formatDate(LEGAL_VERSION, 'month') })}
      </AppText>
    </Screen>
  );
}
