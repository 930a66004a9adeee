import { zodResolver } from '@hookform/resolvers/zod';
import { useRef, useState } from 'react';
import {
  type DefaultValues,
  type FieldPath,
  type FieldValues,
  useForm,
  useFormState,
} from 'react-hook-form';
import type { z } from 'zod';

import { toApiError } from '@/shared/api/api-error';
import { getErrorMessage } from '@/shared/api/error-message';

import { useServerAction } from './use-server-action';

interface ServerFormOptions<Input extends FieldValues, Output, Result> {
  schema: z.ZodType<Output, Input>;
  defaultValues: NoInfer<DefaultValues<Input>>;
  send: (values: Output) => Promise<Result>;
  /** Refusals to show beside a field. Any other failure becomes `errorMessage`. */
  fieldsByErrorCode?: Partial<Record<string, NoInfer<FieldPath<Input>>>>;
  onSuccess?: (values: Output, result: Result) => void;
}

/** A validated form whose `submit` runs `send` through `useServerAction`. */
export function useServerForm<Input extends FieldValues, Output extends FieldValues, Result>(
  options: ServerFormOptions<Input, Output, Result>,
) {
  const { schema, defaultValues, send, fieldsByErrorCode = {}, onSuccess } = options;
  const form = useForm<Input, unknown, Output>({ resolver: zodResolver(schema), defaultValues });
  const { isDirty } = useFormState({ control: form.control });
  const action = useServerAction();
  const [isErrorOnField, setIsErrorOnField] = useState(false);
  const isSaved = useRef(false);

  async function sendValues(values: Output): Promise<Result> {
    try {
      return await send(values);
    } catch (error) {
      const field = fieldsByErrorCode[toApiError(error).code];
      if (field) form.setError(field, { message: getErrorMessage(error) });
      setIsErrorOnField(field !== undefined);
      throw error;
    }
  }

  async function saveValues(values: Output): Promise<void> {
    const result = await action.run(() => sendValues(values));
    if (!result) return;
    isSaved.current = true;
    onSuccess?.(values, result.value);
  }

  return {
    ...form,
    isDirty,
    isPending: action.isPending,
    errorMessage: isErrorOnField ? null : action.errorMessage,
    isSaved: () => isSaved.current,
    submit: () => form.handleSubmit(saveValues)(),
    /** Props that make the keyboard's return key move to `field`. */
    getNextFieldProps: (field: FieldPath<Input>) =>
      ({
        enterKeyHint: 'next',
        submitBehavior: 'submit',
        onSubmitEditing: () => form.setFocus(field),
      }) as const,
  };
}
