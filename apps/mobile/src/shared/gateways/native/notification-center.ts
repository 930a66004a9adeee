import * as Notifications from 'expo-notifications';

import { i18n } from '@/shared/i18n/i18n';

import type { PushData, Unsubscribe } from '../push';

/** An Android channel. Users can silence each one in the system settings. */
export type Channel = 'activity' | 'reminders';

export const REMINDER_KIND = 'reminder';

// Without a handler, the system discards a notification that arrives in the foreground.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

/** Creates the channel, or renames it to the current language. It does nothing on iOS. */
export async function createChannel(channel: Channel): Promise<void> {
  await Notifications.setNotificationChannelAsync(channel, {
    name: i18n.t(`notifications.channels.${channel}`),
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

function getData(notification: Notifications.Notification): PushData {
  return notification.request.content.data ?? {};
}

function getChannel(data: PushData): Channel {
  return data.kind === REMINDER_KIND ? 'reminders' : 'activity';
}

export function subscribeToArrivals(
  channel: Channel,
  handler: (data: PushData) => void,
): Unsubscribe {
  const subscription = Notifications.addNotificationReceivedListener((notification) => {
    const data = getData(notification);
    if (getChannel(data) === channel) handler(data);
  });
  return () => subscription.remove();
}

export function subscribeToTaps(channel: Channel, handler: (data: PushData) => void): Unsubscribe {
  function handleResponse({ notification }: Notifications.NotificationResponse): void {
    const data = getData(notification);
    if (getChannel(data) !== channel) return;
    // Otherwise the next subscriber would handle this tap again.
    Notifications.clearLastNotificationResponse();
    handler(data);
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  // The tap that launched the app was emitted before any listener existed.
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);
  return () => subscription.remove();
}
