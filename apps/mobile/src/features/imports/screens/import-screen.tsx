import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { QueryFallback } from '@/shared/components/query-fallback';
import { Screen } from '@/shared/components/screen';

import { ImportActions } from '../components/import-actions';
import { ImportOutcome } from '../components/import-outcome';
import { ImportStatus } from '../components/import-status';
import { ImportSummary } from '../components/import-summary';
import { UndoButton } from '../components/undo-button';
import { useImport } from '../lib/use-import';

export function ImportScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const { record, error, refetch } = useImport(id);
  if (!record) {
    return (
      <Screen title={t('imports.resultTitle')}>
        <QueryFallback error={error} onRetry={refetch} rowCount={4} />
      </Screen>
    );
  }
  return (
    <Screen
      title={t('imports.resultTitle')}
      right={record.status === 'completed' && <UndoButton record={record} onChange={refetch} />}
      footer={record.status !== 'running' && <ImportActions record={record} onChange={refetch} />}
    >
      <ImportStatus record={record} />
      <ImportSummary record={record} />
      {record.status === 'completed' && <ImportOutcome record={record} />}
    </Screen>
  );
}
