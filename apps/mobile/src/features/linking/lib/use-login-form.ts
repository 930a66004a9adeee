import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { selectConnection } from '@/features/accounts/lib/account-selectors';
import { useAppSelector } from '@/ledger/hooks';
import { useServerAction } from '@/ledger/use-server-action';
import {
  type ConnectionResponse,
  useCreateConnectionMutation,
  useRelinkConnectionMutation,
} from '@/shared/api/generated';
import { i18n } from '@/shared/i18n/i18n';

export const MAX_CREDENTIAL_LENGTH = 256;

const schema = z.object({
  loginId: z
    .string()
    .trim()
    .min(1, { error: () => i18n.t('linking.loginIdRequired') }),
  password: z.string().min(1, { error: () => i18n.t('linking.passwordRequired') }),
});

/** Links `institutionId`, or relinks `connectionId`. A retry after a login error is a relink. */
export function useLoginForm(institutionId: string, connectionId?: string) {
  const [createConnection] = useCreateConnectionMutation();
  const [relinkConnection] = useRelinkConnectionMutation();
  const action = useServerAction();
  const [response, setResponse] = useState<ConnectionResponse | null>(null);
  const syncedConnection = useAppSelector((state) => selectConnection(state, response?.id ?? null));
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: { loginId: '', password: '' },
  });

  const submitForm = form.handleSubmit(async (credentials) => {
    const existingId = response?.id ?? connectionId;
    const request = () =>
      existingId
        ? relinkConnection({ connectionId: existingId, credentials }).unwrap()
        : createConnection({ connectionCreate: { institutionId, ...credentials } }).unwrap();
    const result = await action.run(request);
    if (!result) return;
    setResponse(result.value);
    form.reset({ loginId: credentials.loginId, password: '' });
  });

  // Until a sync brings the new credentialRef, the snapshot's status is that of the old login.
  const isSynced = syncedConnection?.credentialRef === response?.credentialRef;
  const submittedConnection = (isSynced ? syncedConnection : response) ?? null;
  return { form, action, submitForm, submittedConnection };
}
