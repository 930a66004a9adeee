import * as Notifications from 'expo-notifications';

import { sendPushRegistration } from '@/shared/api/push-registration';

import type { PermissionState, PushGateway } from '../push';
import { createChannel, subscribeToArrivals, subscribeToTaps } from './notification-center';

function toPermissionState(
  permission: Notifications.NotificationPermissionsStatus,
): PermissionState {
  if (permission.status === Notifications.PermissionStatus.GRANTED) return 'granted';
  // Android 13 reports the status "denied" before its first prompt too.
  return permission.canAskAgain && !permission.granted ? 'undetermined' : 'denied';
}

/** Uses the device's own APNs or FCM token, with no relay service in between. */
export function createNativePush(apiUrl: string): PushGateway {
  return {
    async register(sessionToken) {
      await createChannel('activity');
      const { type, data } = await Notifications.getDevicePushTokenAsync();
      const platform = type === 'ios' ? 'ios' : 'android';
      await sendPushRegistration({ apiUrl, sessionToken, platform, token: String(data) });
    },
    async unregister() {
      // Delivered notifications show payees and amounts.
      await Notifications.dismissAllNotificationsAsync();
      await Notifications.unregisterForNotificationsAsync();
    },
    onReceive: (handler) => subscribeToArrivals('activity', handler),
    onOpen: (handler) => subscribeToTaps('activity', handler),
    permissionState: async () => toPermissionState(await Notifications.getPermissionsAsync()),
    async requestPermission() {
      // Android 13 shows no prompt until the app has a channel.
      await createChannel('activity');
      return toPermissionState(await Notifications.requestPermissionsAsync());
    },
  };
}
