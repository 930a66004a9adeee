import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { SubmitButton } from '@/ledger/components/submit-button';
import { useAppDispatch, useAppSelector } from '@/ledger/hooks';
import { clearActiveGroup } from '@/ledger/preferences/preferences-slice';
import { selectPeriodContaining } from '@/ledger/selectors/snapshot';
import { selectToday } from '@/ledger/status-slice';
import { useServerAction } from '@/ledger/use-server-action';
import { type ImportResponse, useStartImportMutation } from '@/shared/api/generated';
import { Button } from '@/shared/components/button';
import { openTab } from '@/shared/lib/navigation';

interface ActionProps {
  record: ImportResponse;
  /** Reloads `record`. */
  onChange: () => unknown;
}

function RetryButton({ record, onChange }: ActionProps) {
  const { t } = useTranslation();
  const action = useServerAction();
  const [requestStart] = useStartImportMutation();
  const retryImport = () =>
    action.run(async () => {
      await requestStart({ importId: record.id }).unwrap();
      await onChange();
    });
  return <SubmitButton label={t('common.retry')} action={action} onPress={retryImport} />;
}

function ViewRowsButton({ record }: { record: ImportResponse }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const month = useAppSelector(
    (state) => selectPeriodContaining(state, record.endDate ?? selectToday(state)).month,
  );
  const openRows = () => {
    void dispatch(clearActiveGroup());
    openTab({ pathname: '/transactions', params: { month } });
  };
  return <Button label={t('imports.viewRows')} onPress={openRows} />;
}

export function ImportActions({ record, onChange }: ActionProps) {
  const { t } = useTranslation();
  return (
    <>
      {record.status === 'failed' && <RetryButton record={record} onChange={onChange} />}
      {record.status === 'completed' && record.newCount > record.hiddenCount && (
        <ViewRowsButton record={record} />
      )}
      <Button
        variant={record.status === 'undone' ? 'primary' : 'plain'}
        label={t('imports.importAnother')}
        onPress={() => router.replace('/imports/new')}
      />
    </>
  );
}
