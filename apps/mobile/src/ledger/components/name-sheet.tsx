import { z } from 'zod';

import { FormTextField } from '@/shared/components/form-fields';
import { showSuccessToast } from '@/shared/components/toast';

import { useServerForm } from '../use-server-form';
import { FormSheet } from './form-sheet';

interface NameSheetProps {
  title: string;
  label: string;
  name: string;
  schema: z.ZodType<string, string>;
  successMessage: string;
  sendName: (name: string) => Promise<unknown>;
  onClose: () => void;
}

/** Names a record. It stays open until the server accepts. */
export function NameSheet(props: NameSheetProps) {
  const form = useServerForm({
    schema: z.object({ name: props.schema }),
    defaultValues: { name: props.name },
    send: ({ name }) => props.sendName(name),
    onSuccess: () => {
      props.onClose();
      showSuccessToast(props.successMessage);
    },
  });
  return (
    <FormSheet title={props.title} form={form} onClose={props.onClose}>
      <FormTextField
        autoFocus
        control={form.control}
        name="name"
        label={props.label}
        enterKeyHint="done"
        onSubmitEditing={form.submit}
      />
    </FormSheet>
  );
}
