import { useTranslation } from 'react-i18next';

import { Screen } from '@/shared/components/screen';

import { BudgetSection } from '../components/budget-section';
import { EmailSection } from '../components/email-section';
import { PushSection } from '../components/push-section';
import { ReminderSection } from '../components/reminder-section';
import { usePermission } from '../lib/use-permission';

export function NotificationSettingsScreen() {
  const { t } = useTranslation();
  const permission = usePermission();
  return (
    <Screen title={t('notifications.settings.title')}>
      <PushSection permission={permission} />
      <ReminderSection permission={permission} />
      <EmailSection />
      <BudgetSection />
    </Screen>
  );
}
