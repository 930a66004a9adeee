import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FieldRow } from '@/shared/components/field-row';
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
  return (
    <>
      <SectionHeader title={t('notifications.settings.reminderSection')} />
      <PermissionSwitchRow
        title={t('notifications.settings.reminder')}
        hint={t('notifications.settings.reminderHint')}
        isOn={time !== null}
        onChange={(isOn) => saveTime(isOn ? (time ?? DEFAULT_TIME) : null)}
        permission={permission}
      />
      {time !== null && (
        <FieldRow
          label={t('notifications.settings.reminderTime')}
          value={formatClockTime(time)}
          onPress={() => setIsEditing(true)}
        />
      )}
      {time !== null && isEditing && (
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
