import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from './app-text';
import { Banner } from './banner';
import { Button } from './button';
import { Sheet } from './sheet';

interface ConfirmSheetProps {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  onClose: () => void;
  isDestructive?: boolean;
  isLoading?: boolean;
  errorMessage?: string | null;
  /** Shown below `message`. */
  children?: ReactNode;
}

export function ConfirmSheet(props: ConfirmSheetProps) {
  const { t } = useTranslation();
  return (
    <Sheet
      title={props.title}
      onClose={props.onClose}
      footer={
        <>
          {props.errorMessage ? <Banner tone="danger" message={props.errorMessage} /> : null}
          <Button
            variant={props.isDestructive ? 'danger' : 'primary'}
            label={props.confirmLabel}
            isLoading={props.isLoading}
            onPress={props.onConfirm}
          />
          <Button
            variant="plain"
            label={props.cancelLabel ?? t('common.cancel')}
            onPress={props.onClose}
          />
        </>
      }
    >
      {props.message !== undefined && <AppText tone="secondary">{props.message}</AppText>}
      {props.children}
    </Sheet>
  );
}
