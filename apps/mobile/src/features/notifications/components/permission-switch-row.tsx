import { openSettings } from 'expo-linking';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/shared/components/app-text';
import { SwitchRow } from '@/shared/components/switch-row';

import type { Permission } from '../lib/use-permission';

interface PermissionSwitchRowProps extends ComponentProps<typeof SwitchRow> {
  permission: Permission;
}

function PermissionNotice({ canAsk }: { canAsk: boolean }) {
  const { t } = useTranslation();
  return (
    <View className="flex-row flex-wrap gap-x-3">
      <AppText variant="meta" tone="warning">
        {t('notifications.settings.permissionNeeded')}
      </AppText>
      <AppText variant="metaStrong" tone="primary">
        {t(canAsk ? 'notifications.settings.allow' : 'common.openSettings')}
      </AppText>
    </View>
  );
}

/** A switch that shows as off while the notification permission is not granted. */
export function PermissionSwitchRow(props: PermissionSwitchRowProps) {
  const { subtitle, isOn, onChange, permission, ...rowProps } = props;
  const canAsk = permission.state === 'undetermined';
  const isDenied = permission.state === 'denied';
  // A preference can be on without the permission, for example on a new phone.
  const isBlocked = isDenied || (isOn && canAsk);

  async function changeValue(shouldBeOn: boolean): Promise<void> {
    if (shouldBeOn && canAsk) await permission.request();
    // Saved even without the permission, so that granting it is the only remaining step.
    onChange(shouldBeOn);
    if (isDenied) await openSettings();
  }

  return (
    <SwitchRow
      {...rowProps}
      subtitle={isBlocked ? <PermissionNotice canAsk={canAsk} /> : subtitle}
      isOn={isOn && !isBlocked}
      onChange={changeValue}
    />
  );
}
