import { router } from 'expo-router';
import { z } from 'zod';

import { useAppDispatch } from '@/ledger/hooks';
import { startSession } from '@/ledger/session/session-actions';
import { useServerForm } from '@/ledger/use-server-form';
import { useRequestPasswordResetMutation, useResetPasswordMutation } from '@/shared/api/generated';
import { showSuccessToast } from '@/shared/components/toast';
import { i18n } from '@/shared/i18n/i18n';

import { codeSchema, emailSchema, newPasswordSchema } from './field-schemas';

const requestSchema = z.object({ email: emailSchema });
const resetSchema = z.object({ code: codeSchema, newPassword: newPasswordSchema });

export function useSendResetCode(): (email: string) => Promise<unknown> {
  const [requestPasswordReset] = useRequestPasswordResetMutation();
  return (email) => requestPasswordReset({ passwordResetRequest: { email } }).unwrap();
}

export function useForgotPasswordForm(defaultEmail: string) {
  const sendResetCode = useSendResetCode();
  return useServerForm({
    schema: requestSchema,
    defaultValues: { email: defaultEmail },
    send: ({ email }) => sendResetCode(email),
    onSuccess: ({ email }) => router.push({ pathname: '/reset-password', params: { email } }),
  });
}

export function useResetPasswordForm(email: string) {
  const dispatch = useAppDispatch();
  const [resetPassword] = useResetPasswordMutation();
  return useServerForm({
    schema: resetSchema,
    defaultValues: { code: '', newPassword: '' },
    fieldsByErrorCode: { invalid_code: 'code' },
    send: async (values) => {
      const passwordResetConfirmation = { email, ...values };
      const { token } = await resetPassword({ passwordResetConfirmation }).unwrap();
      await dispatch(startSession(token));
    },
    onSuccess: () => showSuccessToast(i18n.t('auth.passwordChanged')),
  });
}
