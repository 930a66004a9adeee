import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAppSelector } from '@/ledger/hooks';
import { IconButton } from '@/shared/components/icon-button';

import { selectUnreadCount } from '../lib/selectors';

export function InboxButton() {
  const { t } = useTranslation();
  const unreadCount = useAppSelector(selectUnreadCount);
  const label =
    unreadCount > 0
      ? t('notifications.inbox.buttonWithUnread', { count: unreadCount })
      : t('notifications.inbox.title');
  return (
    <View>
      <IconButton icon={Bell} label={label} onPress={() => router.push('/notifications')} />
      {unreadCount > 0 && (
        <View className="pointer-events-none absolute right-2 top-2 h-3 w-3 rounded-full border-2 border-background bg-primary" />
      )}
    </View>
  );
}
