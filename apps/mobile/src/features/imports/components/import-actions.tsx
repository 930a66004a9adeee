import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useAppSelector } from '@/ledger/hooks';
import { selectPeriodContaining } from '@/ledger/selectors/snapshot';
import { selectToday } from '@/ledger/status-slice';
import { useServerAction } from '@/ledger/use-server-action';
import { type ImportResponse, useStartImportMutation } from '@/shared/api/generated';
import { Button } from '@/shared/components/button';

interface ActionProps {
  record: ImportResponse;
  /** Reloads `record`. */
  onChange: () => unknown;
}

function RetryButton({ record, onChange }: ActionProps) {
  const { t } = useTranslation();
  const action = useServerAction({ showsErrorToast: true });
  const [requestStart] = useStartImportMutation();
  const retryImport = () =>
    action.run(async () => {
      await requestStart({ importId: record.id }).unwrap();
      await onChange();
    });
  return <Button label={t('common.retry')} isLoading={action.isPending} onPress={retryImport} />;
}

function ViewRowsButton({ record }: { record: ImportResponse }) {
  const { t } = useTranslation();
  const month = useAppSelector(
    (state) => selectPeriodContaining(state, record.endDate ?? selectToday(state)).month,
  );
  const openRows = () => router.dismissTo({ pathname: '/transactions', params: { month } });
  return <Button label={t('imports.viewRows')} onPress={openRows} />;
}

export function ImportActions({ record, onChange }: ActionProps) {
  const { t } = useTranslation();
  if (record.status === 'failed') return <RetryButton record={record} onChange={onChange} />;
  return (
    <>
      {record.status === 'completed' && record.newCount > record.hiddenCount && (
        <ViewRowsButton record={record} />
      )}
      <Button
        variant="secondary"
        label={t('imports.pickAnotherFile')}
        onPress={() => router.replace('/imports/new')}
      />
    </>
  );
}
