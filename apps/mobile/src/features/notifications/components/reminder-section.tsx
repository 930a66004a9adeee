import Clock from 'lucide-react-native/icons/clock';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/shared/components/list-row';
import { SectionHeader } from '@/shared/components/section-header';
import { useGateways } from '@/shared/gateways/gateways';
import { formatDate } from '@/shared/i18n/date-format';

import type { Permission } from '../lib/use-permission';
import { usePreference } from '../lib/use-preference';
import { PermissionSwitchRow } from './permission-switch-row';

const DEFAULT_TIME = '21:00';

function formatClockTime(time: string): string {
  return formatDate(`2000-01-01T${time}`, 'time');
}

export function ReminderSection({ permission }: { permission: Permission }) {
  const { t } = useTranslation();
  const { DateTimePicker } = useGateways();
  const [time, saveTime] = usePreference('reminderTime');
  const [isEditing, setIsEditing] = useState(false);
  const hasTimeRow = time !== null && permission.state !== 'denied';
  return (
    <>
      <SectionHeader title={t('notifications.settings.reminderSection')} />
      <PermissionSwitchRow
        icon={PencilLine}
        title={t('notifications.settings.reminder')}
        isLast={!hasTimeRow}
        subtitle={t('notifications.settings.reminderHint')}
        isOn={time !== null}
        onChange={(isOn) => saveTime(isOn ? (time ?? DEFAULT_TIME) : null)}
        permission={permission}
      />
      {hasTimeRow && (
        <ListRow
          icon={Clock}
          isLast
          title={t('notifications.settings.reminderTime')}
          value={formatClockTime(time)}
          onPress={() => setIsEditing(true)}
        />
      )}
      {hasTimeRow && isEditing && (
        <DateTimePicker
          mode="time"
          title={t('notifications.settings.reminderTime')}
          value={time}
          onSelect={saveTime}
          onClose={() => setIsEditing(false)}
        />
      )}
    </>
  );
}
