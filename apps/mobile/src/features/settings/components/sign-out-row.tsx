import LogOut from 'lucide-react-native/icons/log-out';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppDispatch, useAppSelector } from '@/ledger/hooks';
import { selectUnsentCount } from '@/ledger/outbox/outbox-slice';
import { selectUser } from '@/ledger/selectors/snapshot';
import { signOut } from '@/ledger/session/session-actions';
import { Banner } from '@/shared/components/banner';
import { ConfirmSheet } from '@/shared/components/confirm-sheet';
import { ListRow } from '@/shared/components/list-row';

export function SignOutRow() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const unsentCount = useAppSelector(selectUnsentCount);
  const { isEmailVerified } = useAppSelector(selectUser);
  const [isConfirming, setIsConfirming] = useState(false);
  const [isSigningOut, setIsSigningOut] = useState(false);
  const confirmSignOut = () => {
    setIsSigningOut(true);
    void dispatch(signOut());
  };
  return (
    <>
      <ListRow
        icon={LogOut}
        title={t('settings.signOut.label')}
        hasChevron={false}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('settings.signOut.title')}
          message={
            unsentCount > 0
              ? t('settings.signOut.unsent', { count: unsentCount })
              : t('settings.signOut.message')
          }
          confirmLabel={t('settings.signOut.confirm')}
          isDestructive={unsentCount > 0}
          isLoading={isSigningOut}
          onConfirm={confirmSignOut}
          onClose={() => setIsConfirming(false)}
        >
          {!isEmailVerified && (
            <Banner tone="warning" message={t('settings.signOut.unverified')} className="mt-3" />
          )}
        </ConfirmSheet>
      )}
    </>
  );
}
