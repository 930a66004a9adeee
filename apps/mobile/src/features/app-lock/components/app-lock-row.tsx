import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { useTranslation } from 'react-i18next';

import { useAppDispatch, useAppSelector } from '@/ledger/hooks';
import { updatePreferences } from '@/ledger/preferences/preferences-slice';
import { SwitchRow } from '@/shared/components/switch-row';
import { showErrorToast } from '@/shared/components/toast';
import { useGateways } from '@/shared/gateways/gateways';

export function AppLockRow() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { biometrics } = useGateways();
  const isEnabled = useAppSelector((state) => state.preferences.isAppLockEnabled);

  async function setAppLock(isAppLockEnabled: boolean): Promise<void> {
    const isAvailable = await biometrics.isAvailable();
    if (!isAvailable && isAppLockEnabled) return showErrorToast(t('appLock.unavailable'));
    if (isAvailable && !(await biometrics.authenticate(t('appLock.confirmationPrompt')))) return;
    await dispatch(updatePreferences({ isAppLockEnabled }));
  }

  return (
    <SwitchRow
      icon={LockKeyhole}
      title={t('appLock.title')}
      subtitle={t('appLock.description')}
      isOn={isEnabled}
      onChange={setAppLock}
    />
  );
}
