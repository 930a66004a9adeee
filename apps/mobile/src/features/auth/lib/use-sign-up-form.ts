import { z } from 'zod';

import { useAppDispatch } from '@/ledger/hooks';
import { startSession } from '@/ledger/session/session-actions';
import { useServerForm } from '@/ledger/use-server-form';
import { useSignUpMutation } from '@/shared/api/generated';
import { getLanguage, i18n } from '@/shared/i18n/i18n';

import { emailSchema, newPasswordSchema } from './field-schemas';

/** Each required consent and the legal page that it accepts. */
export const CONSENTS = [
  { name: 'termsConsent', documentId: 'terms' },
  { name: 'aggregationConsent', documentId: 'aggregation' },
  { name: 'bankDataConsent', documentId: 'bank-data' },
] as const;

const schema = z.object({
  email: emailSchema,
  password: newPasswordSchema,
  consents: z
    .array(z.string())
    .length(CONSENTS.length, { error: () => i18n.t('auth.validation.consents') }),
});

export type SignUpValues = z.infer<typeof schema>;

export function useSignUpForm(defaultEmail: string) {
  const dispatch = useAppDispatch();
  const [signUp] = useSignUpMutation();
  return useServerForm({
    schema,
    defaultValues: { email: defaultEmail, password: '', consents: [] },
    fieldsByErrorCode: { email_taken: 'email' },
    send: async ({ email, password }) => {
      const { token } = await signUp({
        signupRequest: {
          email,
          password,
          language: getLanguage(),
          termsConsent: true,
          aggregationConsent: true,
          bankDataConsent: true,
        },
      }).unwrap();
      await dispatch(startSession(token));
    },
  });
}
