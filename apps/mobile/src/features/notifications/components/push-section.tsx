import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import { useTranslation } from 'react-i18next';

import { SectionHeader } from '@/shared/components/section-header';

import type { Permission } from '../lib/use-permission';
import { usePreference } from '../lib/use-preference';
import { PermissionSwitchRow } from './permission-switch-row';

export function PushSection({ permission }: { permission: Permission }) {
  const { t } = useTranslation();
  const [isOn, saveIsOn] = usePreference('pushNewTx');
  return (
    <>
      <SectionHeader title={t('notifications.settings.pushSection')} />
      <PermissionSwitchRow
        icon={ArrowLeftRight}
        title={t('notifications.settings.newTransactions')}
        isLast
        subtitle={t('notifications.settings.newTransactionsHint')}
        isOn={isOn}
        onChange={saveIsOn}
        permission={permission}
      />
    </>
  );
}
