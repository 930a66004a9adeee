import { router } from 'expo-router';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import FileText from 'lucide-react-native/icons/file-text';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useTranslation } from 'react-i18next';

import { LEGAL_DOCUMENT_IDS } from '@/features/legal/lib/legal-document';
import { useLegalDocuments } from '@/features/legal/lib/use-legal-documents';
import { ListRow } from '@/shared/components/list-row';
import { SectionHeader } from '@/shared/components/section-header';

export function SupportSection() {
  const { t } = useTranslation();
  const documents = useLegalDocuments();
  return (
    <>
      <SectionHeader title={t('settings.sections.support')} />
      <ListRow
        icon={CircleQuestionMark}
        title={t('settings.faq')}
        onPress={() => router.push('/faq')}
      />
      <ListRow
        icon={MessageCircle}
        title={t('settings.contact')}
        onPress={() => router.push('/support')}
      />
      {LEGAL_DOCUMENT_IDS.map((id) => (
        <ListRow
          key={id}
          icon={FileText}
          title={documents[id].title}
          onPress={() => router.push(`/legal/${id}`)}
          isLast={id === LEGAL_DOCUMENT_IDS.at(-1)}
        />
      ))}
    </>
  );
}
