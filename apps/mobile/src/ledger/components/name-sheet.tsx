import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { ConfirmSheet } from '@/shared/components/confirm-sheet';
import { FormTextField } from '@/shared/components/form-fields';
import { Sheet } from '@/shared/components/sheet';
import { showSuccessToast } from '@/shared/components/toast';

import { useServerForm } from '../use-server-form';
import { SubmitButton } from './submit-button';

interface NameSheetProps {
  title: string;
  label: string;
  name: string;
  schema: z.ZodType<string, string>;
  successMessage: string;
  sendName: (name: string) => Promise<unknown>;
  onClose: () => void;
}

/** Names a record. It stays open until the server accepts, and asks before discarding an edit. */
export function NameSheet(props: NameSheetProps) {
  const { t } = useTranslation();
  const [isDiscarding, setIsDiscarding] = useState(false);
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
    <Sheet
      title={props.title}
      onClose={form.isDirty ? () => setIsDiscarding(true) : props.onClose}
      footer={<SubmitButton label={t('common.save')} action={form} onPress={form.submit} />}
    >
      <FormTextField
        autoFocus
        control={form.control}
        name="name"
        label={props.label}
        enterKeyHint="done"
        onSubmitEditing={form.submit}
      />
      {isDiscarding && (
        <ConfirmSheet
          isDestructive
          title={t('common.discardTitle')}
          confirmLabel={t('common.discard')}
          onConfirm={props.onClose}
          onClose={() => setIsDiscarding(false)}
        />
      )}
    </Sheet>
  );
}
