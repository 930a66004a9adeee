import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './button';
import { Sheet } from './sheet';
import { TextField } from './text-field';

interface TextEditSheetProps {
  title: string;
  label: string;
  value: string;
  maxLength: number;
  multiline?: boolean;
  /** Receives changed text however the sheet closes, so that nothing typed is lost. */
  onSave: (text: string) => void;
  onClose: () => void;
}

export function TextEditSheet(props: TextEditSheetProps) {
  const { title, value, onSave, onClose, ...fieldProps } = props;
  const { t } = useTranslation();
  const [text, setText] = useState(value);
  const saveAndClose = () => {
    onClose();
    if (text.trim() !== value) onSave(text.trim());
  };
  return (
    <Sheet
      title={title}
      onClose={saveAndClose}
      footer={<Button label={t('common.done')} onPress={saveAndClose} />}
    >
      <TextField
        autoFocus
        value={text}
        onChangeText={setText}
        onSubmitEditing={props.multiline ? undefined : saveAndClose}
        {...fieldProps}
      />
    </Sheet>
  );
}
