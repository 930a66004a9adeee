import { useState } from 'react';
import { z } from 'zod';

import { selectConnection } from '@/features/accounts/lib/account-selectors';
import { useAppDispatch, useAppSelector } from '@/ledger/hooks';
import { clearActiveGroup } from '@/ledger/preferences/preferences-slice';
import { useServerForm } from '@/ledger/use-server-form';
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
  const dispatch = useAppDispatch();
  const [createConnection] = useCreateConnectionMutation();
  const [relinkConnection] = useRelinkConnectionMutation();
  const [response, setResponse] = useState<ConnectionResponse | null>(null);
  const syncedConnection = useAppSelector((state) => selectConnection(state, response?.id ?? null));
  const existingId = response?.id ?? connectionId;
  const form = useServerForm({
    schema,
    defaultValues: { loginId: '', password: '' },
    send: (credentials) =>
      existingId
        ? relinkConnection({ connectionId: existingId, credentials }).unwrap()
        : createConnection({ connectionCreate: { institutionId, ...credentials } }).unwrap(),
    onSuccess: ({ loginId }, connection) => {
      if (!connectionId) void dispatch(clearActiveGroup());
      setResponse(connection);
      form.reset({ loginId, password: '' });
    },
  });

  // Until a sync brings the new credentialRef, the snapshot's status is that of the old login.
  const isSynced = syncedConnection?.credentialRef === response?.credentialRef;
  const submittedConnection = (isSynced ? syncedConnection : response) ?? null;
  return { form, submittedConnection };
}
