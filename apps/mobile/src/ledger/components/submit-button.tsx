import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/shared/components/banner';
import { Button } from '@/shared/components/button';

import { useAppSelector } from '../hooks';
import { selectIsOffline } from '../status-slice';

interface SubmitButtonProps extends Omit<ComponentProps<typeof Button>, 'isLoading'> {
  /** From `useServerAction` or `useServerForm`. */
  action: { isPending: boolean; errorMessage: string | null };
}

/** A button that sends a request, below its last failure or the reason that it is disabled. */
export function SubmitButton({ action, isDisabled, ...buttonProps }: SubmitButtonProps) {
  const { t } = useTranslation();
  const isOffline = useAppSelector(selectIsOffline);
  // No sync runs while signed out, so only another attempt can clear `isOffline`.
  const isSignedIn = useAppSelector((state) => state.session.credentials !== null);
  const needsConnection = isOffline && isSignedIn;
  return (
    <>
      {action.errorMessage !== null && <Banner tone="danger" message={action.errorMessage} />}
      {needsConnection && action.errorMessage === null && (
        <Banner tone="secondary" icon={CloudOff} message={t('common.needsConnection')} />
      )}
      <Button
        {...buttonProps}
        isLoading={action.isPending}
        isDisabled={isDisabled || needsConnection}
      />
    </>
  );
}
