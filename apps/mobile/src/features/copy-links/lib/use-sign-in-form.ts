import { z } from 'zod';

import { useServerForm } from '@/ledger/use-server-form';
import {
  type GeneralLedgerLinkResponse,
  type GeneralLedgerLoginWrite,
  useListGeneralLedgerLinksMutation,
} from '@/shared/api/generated';
import { i18n } from '@/shared/i18n/i18n';

/** Held only in component state. The server does not store `login`, so each request sends it. */
export interface GeneralLedgerSession {
  login: GeneralLedgerLoginWrite;
  links: GeneralLedgerLinkResponse[];
}

const schema = z.object({
  email: z
    .string()
    .trim()
    .min(1, { error: () => i18n.t('copyLinks.emailRequired') }),
  password: z.string().min(1, { error: () => i18n.t('copyLinks.passwordRequired') }),
});

export function useSignInForm(onSignedIn: (session: GeneralLedgerSession) => void) {
  const [listLinks] = useListGeneralLedgerLinksMutation();
  return useServerForm({
    schema,
    defaultValues: { email: '', password: '' },
    send: (generalLedgerLogin) => listLinks({ generalLedgerLogin }).unwrap(),
    fieldsByErrorCode: { general_ledger_login_failed: 'password' },
    onSuccess: (login, links) => onSignedIn({ login, links }),
  });
}
