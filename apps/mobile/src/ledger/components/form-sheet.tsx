import { type ComponentProps, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/shared/components/confirm-sheet';
import { Sheet } from '@/shared/components/sheet';

import { SubmitButton } from './submit-button';

interface FormSheetProps {
  title: string;
  /** From `useServerForm`. */
  form: ComponentProps<typeof SubmitButton>['action'] & { isDirty: boolean; submit: () => void };
  onClose: () => void;
  children: ReactNode;
}

/** A form with a save button. Closing it asks before discarding an edit. */
export function FormSheet({ title, form, onClose, children }: FormSheetProps) {
  const { t } = useTranslation();
  const [isDiscarding, setIsDiscarding] = useState(false);
  return (
    <Sheet
      title={title}
      onClose={form.isDirty ? () => setIsDiscarding(true) : onClose}
      footer={<SubmitButton label={t('common.save')} action={form} onPress={form.submit} />}
    >
      {children}
      {isDiscarding && (
        <ConfirmSheet
          isDestructive
          title={t('common.discardTitle')}
          confirmLabel={t('common.discard')}
          onConfirm={onClose}
          onClose={() => setIsDiscarding(false)}
        />
      )}
    </Sheet>
  );
}
