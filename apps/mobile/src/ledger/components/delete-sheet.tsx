import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/shared/components/confirm-sheet';
import { showSuccessToast } from '@/shared/components/toast';

import { useServerAction } from '../use-server-action';

interface DeleteSheetProps {
  title: string;
  message: string;
  confirmLabel?: string;
  successMessage: string;
  sendRequest: () => Promise<unknown>;
  /** Called before the sync that removes the record, so that its screen can close first. */
  onDeleted?: () => void;
  onClose: () => void;
  children?: ReactNode;
}

/** Confirms the deletion of a record on the server, and stays open if it fails. */
export function DeleteSheet(props: DeleteSheetProps) {
  const { confirmLabel, successMessage, sendRequest, onDeleted, ...sheetProps } = props;
  const { t } = useTranslation();
  const action = useServerAction();

  async function deleteRecord(): Promise<void> {
    await sendRequest();
    props.onClose();
    onDeleted?.();
    showSuccessToast(successMessage);
  }

  return (
    <ConfirmSheet
      {...sheetProps}
      isDestructive
      confirmLabel={confirmLabel ?? t('common.delete')}
      isLoading={action.isPending}
      errorMessage={action.errorMessage}
      onConfirm={() => action.run(deleteRecord)}
    />
  );
}
