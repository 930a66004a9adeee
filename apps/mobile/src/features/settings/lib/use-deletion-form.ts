import { z } from 'zod';

import { passwordSchema } from '@/features/auth/lib/field-schemas';
import { useAppDispatch } from '@/ledger/hooks';
import { eraseUserData } from '@/ledger/session/session-actions';
import { useServerForm } from '@/ledger/use-server-form';
import { useDeleteUserMutation } from '@/shared/api/generated';
import { showSuccessToast } from '@/shared/components/toast';
import { i18n } from '@/shared/i18n/i18n';

const schema = z.object({ password: passwordSchema });

export function useDeletionForm() {
  const dispatch = useAppDispatch();
  const [deleteUser] = useDeleteUserMutation();
  return useServerForm({
    schema,
    defaultValues: { password: '' },
    fieldsByErrorCode: { wrong_password: 'password' },
    send: async (accountDeletionRequest) => {
      await deleteUser({ accountDeletionRequest }).unwrap();
      await dispatch(eraseUserData());
    },
    onSuccess: () => showSuccessToast(i18n.t('settings.deletion.deleted')),
  });
}
