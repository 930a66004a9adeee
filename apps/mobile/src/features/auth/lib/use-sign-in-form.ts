import { z } from 'zod';

import { useAppDispatch } from '@/ledger/hooks';
import { startSession } from '@/ledger/session/session-actions';
import { useServerForm } from '@/ledger/use-server-form';
import { useLogInMutation } from '@/shared/api/generated';

import { emailSchema, passwordSchema } from './field-schemas';

const schema = z.object({ email: emailSchema, password: passwordSchema });

export function useSignInForm(defaultEmail: string) {
  const dispatch = useAppDispatch();
  const [logIn] = useLogInMutation();
  return useServerForm({
    schema,
    defaultValues: { email: defaultEmail, password: '' },
    fieldsByErrorCode: { invalid_credentials: 'password' },
    send: async (loginRequest) => {
      const { token } = await logIn({ loginRequest }).unwrap();
      await dispatch(startSession(token));
    },
  });
}
