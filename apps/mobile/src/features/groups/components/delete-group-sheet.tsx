import { useTranslation } from 'react-i18next';

import { DeleteSheet } from '@/ledger/components/delete-sheet';
import { type GroupResponse, useDeleteGroupMutation } from '@/shared/api/generated';

interface DeleteGroupSheetProps {
  group: GroupResponse;
  onDeleted?: () => void;
  onClose: () => void;
}

export function DeleteGroupSheet({ group, onDeleted, onClose }: DeleteGroupSheetProps) {
  const { t } = useTranslation();
  const [deleteGroup] = useDeleteGroupMutation();
  return (
    <DeleteSheet
      title={t('groups.deleteTitle', { name: group.name })}
      message={t('groups.deleteMessage')}
      successMessage={t('groups.deleted')}
      sendRequest={() => deleteGroup({ groupId: group.id }).unwrap()}
      onDeleted={onDeleted}
      onClose={onClose}
    />
  );
}
