import { Redirect, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/shared/components/app-text';
import { Card } from '@/shared/components/card';
import { Screen } from '@/shared/components/screen';
import { SectionHeader } from '@/shared/components/section-header';
import { formatDate } from '@/shared/i18n/date-format';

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
      <Card className="mb-1 mt-1">
        <AppText variant="bodyStrong">{summary}</AppText>
      </Card>
      {sections.map(({ heading, body }, index) => (
        <View key={heading}>
          <SectionHeader title={`${index + 1}. ${heading}`} />
          <AppText selectable>{body}</AppText>
        </View>
      ))}
      <AppText variant="meta" tone="secondary" className="mt-8 text-center">
        {t('legal.edition', { month: formatDate(LEGAL_VERSION, 'month') })}
      </AppText>
    </Screen>
  );
}
