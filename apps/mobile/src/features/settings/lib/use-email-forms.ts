import { useState } from 'react';
import { z } from 'zod';

import { codeSchema, emailSchema, passwordSchema } from '@/features/auth/lib/field-schemas';
import { useServerForm } from '@/ledger/use-server-form';
import { useConfirmEmailMutation, useRequestEmailChangeMutation } from '@/shared/api/generated';
import { showSuccessToast } from '@/shared/components/toast';
import { goBack } from '@/shared/lib/navigation';

const changeSchema = z.object({ newEmail: emailSchema, password: passwordSchema });
const confirmationSchema = z.object({ code: codeSchema });

type EmailChange = z.infer<typeof changeSchema>;

/** `sentRequest` is set once the new address has been sent a code. */
export function useChangeEmailForm() {
  const [requestEmailChange] = useRequestEmailChangeMutation();
  const [sentRequest, setSentRequest] = useState<EmailChange | null>(null);
  const sendRequest = (emailChangeRequest: EmailChange) =>
    requestEmailChange({ emailChangeRequest }).unwrap();
  const form = useServerForm({
    schema: changeSchema,
    defaultValues: { newEmail: '', password: '' },
    fieldsByErrorCode: { wrong_password: 'password' },
    send: sendRequest,
    onSuccess: setSentRequest,
  });
  return { form, sentRequest, sendRequest };
}

export function useEmailCodeForm(successMessage: string) {
  const [confirmEmail] = useConfirmEmailMutation();
  return useServerForm({
    schema: confirmationSchema,
    defaultValues: { code: '' },
    fieldsByErrorCode: { invalid_code: 'code' },
    send: (emailConfirmation) => confirmEmail({ emailConfirmation }).unwrap(),
    onSuccess: () => {
      showSuccessToast(successMessage);
      goBack();
    },
  });
}
