import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useHttpClient } from '@/ledger/hooks';
import { useServerAction } from '@/ledger/use-server-action';
import type { ImportResponse } from '@/shared/api/generated';
import { ConfirmSheet } from '@/shared/components/confirm-sheet';
import { TextButton } from '@/shared/components/text-button';

import { undoImport } from '../lib/requests';

interface UndoButtonProps {
  record: ImportResponse;
  /** Reloads `record`. */
  onChange: () => unknown;
}

export function UndoButton({ record, onChange }: UndoButtonProps) {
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
          confirmLabel={t(record.newCount > 0 ? 'imports.undoConfirm' : 'imports.undoShort')}
          isLoading={action.isPending}
          errorMessage={action.errorMessage}
          onConfirm={confirmUndo}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
