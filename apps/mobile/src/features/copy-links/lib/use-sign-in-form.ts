import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { useServerAction } from '@/ledger/use-server-action';
import {
  type GeneralLedgerLinkResponse,
  type GeneralLedgerLoginWrite,
  useListGeneralLedgerLinksMutation,
} from '@/shared/api/generated';
import { i18n } from '@/shared/i18n/i18n';

/** Lives only in the screen's memory. The server stores no password, so a copy sends it again. */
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
  const action = useServerAction();
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: { email: '', password: '' },
  });
  const submitForm = form.handleSubmit(async (login) => {
    const result = await action.run(() => listLinks({ generalLedgerLogin: login }).unwrap());
    if (result) onSignedIn({ login, links: result.value });
  });
  return { form, action, submitForm };
}
