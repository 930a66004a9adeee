import FileUp from 'lucide-react-native/icons/file-up';
import { useTranslation } from 'react-i18next';

import { SubmitButton } from '@/ledger/components/submit-button';

import type { ImportDraft } from '../lib/use-import-draft';

export function PickFileButton({ draft }: { draft: ImportDraft }) {
  const { t } = useTranslation();
  return (
    <SubmitButton
      icon={FileUp}
      label={t(draft.isPending ? 'imports.reading' : 'imports.pickFile')}
      action={draft}
      onPress={draft.pickFile}
    />
  );
}
