import type { ComponentProps } from 'react';

import { Banner } from '@/shared/components/banner';
import { Button } from '@/shared/components/button';

import { useAppSelector } from '../hooks';
import { selectIsOffline } from '../status-slice';

interface SubmitButtonProps extends Omit<ComponentProps<typeof Button>, 'isLoading'> {
  /** From `useServerAction` or `useServerForm`. */
  action: { isPending: boolean; errorMessage: string | null };
}

/** A button that sends a request, below the failure of its last attempt. */
export function SubmitButton({ action, isDisabled, ...buttonProps }: SubmitButtonProps) {
  const isOffline = useAppSelector(selectIsOffline);
  // No sync runs while signed out, so only another attempt can clear `isOffline`.
  const isSignedIn = useAppSelector((state) => state.session.credentials !== null);
  return (
    <>
      {action.errorMessage !== null && <Banner tone="danger" message={action.errorMessage} />}
      <Button
        {...buttonProps}
        isLoading={action.isPending}
        isDisabled={isDisabled || (isOffline && isSignedIn)}
      />
    </>
  );
}
