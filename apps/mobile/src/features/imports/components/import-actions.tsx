import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAppSelector, useHttpClient } from '@/ledger/hooks';
import { selectPeriodContaining } from '@/ledger/selectors/snapshot';
import { selectToday } from '@/ledger/status-slice';
import { useServerAction } from '@/ledger/use-server-action';
import { type ImportResponse, useStartImportMutation } from '@/shared/api/generated';
import { Button } from '@/shared/components/button';
import { ConfirmSheet } from '@/shared/components/confirm-sheet';
import { TextButton } from '@/shared/components/text-button';

import { undoImport } from '../lib/requests';

interface ActionProps {
  record: ImportResponse;
  /** Reloads `record`. */
  onChange: () => unknown;
}

export function UndoButton({ record, onChange }: ActionProps) {
  const { t } = useTranslation();
  const http = useHttpClient();
  const action = useServerAction();
  const [isConfirming, setIsConfirming] = useState(false);
  const confirmUndo = () =>
    action.run(async () => {
      await undoImport(http, record.id);
      await onChange();
    });
  return (
    <>
      <View className="pr-2.5">
        <TextButton
          label={t('imports.undoShort')}
          accessibilityLabel={t('imports.undo')}
          onPress={() => setIsConfirming(true)}
        />
      </View>
      {isConfirming && (
        <ConfirmSheet
          isDestructive
          title={t('imports.undoTitle')}
          message={t('imports.undoMessage')}
          confirmLabel={t('imports.undoConfirm')}
          isLoading={action.isPending}
          errorMessage={action.errorMessage}
          onConfirm={confirmUndo}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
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
