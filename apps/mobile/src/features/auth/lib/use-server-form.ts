import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { type DefaultValues, type FieldPath, type FieldValues, useForm } from 'react-hook-form';
import type { z } from 'zod';

import { useServerAction } from '@/ledger/use-server-action';
import { toApiError } from '@/shared/api/api-error';
import { getErrorMessage } from '@/shared/api/error-message';

interface ServerFormOptions<Values extends FieldValues> {
  schema: z.ZodType<Values, Values>;
  defaultValues: DefaultValues<Values>;
  send: (values: Values) => Promise<unknown>;
  /** Refusals to show beside a field. Any other failure becomes `errorMessage`. */
  fieldsByErrorCode?: Partial<Record<string, FieldPath<Values>>>;
  onSuccess?: (values: Values) => void;
}

export function useServerForm<Values extends FieldValues>(options: ServerFormOptions<Values>) {
  const { schema, defaultValues, send, fieldsByErrorCode = {}, onSuccess } = options;
  const form = useForm<Values>({ resolver: zodResolver(schema), defaultValues });
  const action = useServerAction();
  const [isErrorOnField, setIsErrorOnField] = useState(false);

  async function sendValues(values: Values): Promise<void> {
    try {
      await send(values);
    } catch (error) {
      const field = fieldsByErrorCode[toApiError(error).code];
      if (field) form.setError(field, { message: getErrorMessage(error) });
      setIsErrorOnField(field !== undefined);
      throw error;
    }
  }

  const handleSubmit = form.handleSubmit(async (values) => {
    if (await action.run(() => sendValues(values))) onSuccess?.(values);
  });

  return {
    ...form,
    submit: () => handleSubmit(),
    isPending: action.isPending,
    errorMessage: isErrorOnField ? null : action.errorMessage,
    /** Props that make the keyboard's return key move to `field`. */
    getNextFieldProps: (field: FieldPath<Values>) =>
      ({
        enterKeyHint: 'next',
        submitBehavior: 'submit',
        onSubmitEditing: () => form.setFocus(field),
      }) as const,
  };
}
