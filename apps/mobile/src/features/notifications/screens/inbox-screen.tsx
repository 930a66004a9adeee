import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import Settings from 'lucide-react-native/icons/settings';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useRefreshControl } from '@/ledger/components/use-refresh-control';
import { useAppSelector } from '@/ledger/hooks';
import { EmptyState } from '@/shared/components/empty-state';
import { IconButton } from '@/shared/components/icon-button';
import { Screen, useListContentStyle } from '@/shared/components/screen';

import { NotificationRow } from '../components/notification-row';
import { selectNotifications } from '../lib/selectors';
import { useMarkRead } from '../lib/use-mark-read';

const openSettings = () => router.push('/notifications/settings');

export function InboxScreen() {
  const { t } = useTranslation();
  const notifications = useAppSelector(selectNotifications);
  // Captured at mount, so that unread items keep their mark after `useMarkRead` has run.
  const [previouslyReadIds] = useState(
    () => new Set(notifications.filter(({ readAt }) => readAt !== null).map(({ id }) => id)),
  );
  const refreshControl = useRefreshControl();
  const contentStyle = useListContentStyle();
  useMarkRead();

  const settingsLabel = t('notifications.settings.title');
  const header = {
    title: t('notifications.inbox.title'),
    right: <IconButton icon={Settings} label={settingsLabel} onPress={openSettings} />,
  };
  if (notifications.length === 0) {
    return (
      <Screen {...header} refreshControl={refreshControl}>
        <EmptyState
          icon={Bell}
          title={t('notifications.inbox.emptyTitle')}
          message={t('notifications.inbox.emptyMessage')}
          action={{ label: t('notifications.inbox.emptyAction'), onPress: openSettings }}
        />
      </Screen>
    );
  }
  return (
    <Screen {...header} isScrollable={false}>
      <FlashList
        data={notifications}
        keyExtractor={({ id }) => id}
        renderItem={({ item, index }) => (
          <NotificationRow
            notification={item}
            isNew={!previouslyReadIds.has(item.id)}
            isLast={index === notifications.length - 1}
          />
        )}
        maintainVisibleContentPosition={{ disabled: true }}
        refreshControl={refreshControl}
        showsVerticalScrollIndicator={false}
        contentContainerStyle={contentStyle}
      />
    </Screen>
  );
}
