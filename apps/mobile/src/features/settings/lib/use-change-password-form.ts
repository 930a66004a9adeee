import { z } from 'zod';

import { newPasswordSchema, passwordSchema } from '@/features/auth/lib/field-schemas';
import { useServerForm } from '@/ledger/use-server-form';
import { useChangePasswordMutation } from '@/shared/api/generated';
import { showSuccessToast } from '@/shared/components/toast';
import { i18n } from '@/shared/i18n/i18n';
import { goBack } from '@/shared/lib/navigation';

const schema = z.object({ currentPassword: passwordSchema, newPassword: newPasswordSchema });

export function useChangePasswordForm() {
  const [changePassword] = useChangePasswordMutation();
  return useServerForm({
    schema,
    defaultValues: { currentPassword: '', newPassword: '' },
    fieldsByErrorCode: { wrong_password: 'currentPassword' },
    send: (passwordChangeRequest) => changePassword({ passwordChangeRequest }).unwrap(),
    onSuccess: () => {
      showSuccessToast(i18n.t('auth.passwordChanged'));
      goBack();
    },
  });
}
