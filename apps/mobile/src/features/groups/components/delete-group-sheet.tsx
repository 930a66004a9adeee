import { useTranslation } from 'react-i18next';

import { useServerAction } from '@/ledger/use-server-action';
import { type GroupResponse, useDeleteGroupMutation } from '@/shared/api/generated';
import { ConfirmSheet } from '@/shared/components/confirm-sheet';
import { showSuccessToast } from '@/shared/components/toast';

interface DeleteGroupSheetProps {
  group: GroupResponse;
  onDeleted?: () => void;
  onClose: () => void;
}

export function DeleteGroupSheet({ group, onDeleted, onClose }: DeleteGroupSheetProps) {
  const { t } = useTranslation();
  const [deleteGroup] = useDeleteGroupMutation();
  const action = useServerAction();
  const confirmDeletion = async () => {
    if (!(await action.run(() => deleteGroup({ groupId: group.id }).unwrap()))) return;
    onClose();
    showSuccessToast(t('groups.deleted'));
    onDeleted?.();
  };
  return (
    <ConfirmSheet
      isDestructive
      title={t('groups.deleteTitle', { name: group.name })}
      message={t('groups.deleteMessage')}
      confirmLabel={t('common.delete')}
      isLoading={action.isPending}
      errorMessage={action.errorMessage}
      onConfirm={confirmDeletion}
      onClose={onClose}
    />
  );
}
