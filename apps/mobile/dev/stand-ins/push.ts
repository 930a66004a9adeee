import { randomUUID } from 'expo-crypto';
import { scheduleNotificationAsync } from 'expo-notifications';
import { Platform } from 'react-native';

import { createHttpClient } from '@/shared/api/http-client';
import { sendPushRegistration } from '@/shared/api/push-registration';
import { createChannel } from '@/shared/gateways/native/notification-center';
import { createNativePush } from '@/shared/gateways/native/push';
import type { PushGateway } from '@/shared/gateways/push';

import { devApiUrl } from '../api-url';
import {
  createEmitter,
  getBrowserPermission,
  type NotificationContent,
  requestBrowserPermission,
  showBanner,
} from './browser-notifications';

const POLL_INTERVAL_MS = 2_000;

/** A push gateway without its transport. */
interface PushDisplay extends Omit<PushGateway, 'register' | 'unregister'> {
  present(content: NotificationContent): Promise<void>;
}

/** A phone shows each push as a real local notification, under the real permission. */
function createPhoneDisplay(): PushDisplay {
  return {
    ...createNativePush(devApiUrl),
    async present({ title, body, data }) {
      await createChannel('activity');
      await scheduleNotificationAsync({
        content: { title, body, data },
        trigger: { channelId: 'activity' },
      });
    },
  };
}

function createBrowserDisplay(): PushDisplay {
  const arrivals = createEmitter();
  const taps = createEmitter();
  return {
    onReceive: arrivals.subscribe,
    onOpen: taps.subscribe,
    permissionState: async () => getBrowserPermission(),
    requestPermission: async () => requestBrowserPermission(),
    async present(content) {
      showBanner(content, taps.emit);
      arrivals.emit(content.data);
    },
  };
}

const display = Platform.OS === 'web' ? createBrowserDisplay() : createPhoneDisplay();
const deviceToken = randomUUID();
let pollTimer: ReturnType<typeof setInterval> | undefined;

export const firePush = display.present;

async function fireServerPushes(sessionToken: string): Promise<void> {
  const { data } = await createHttpClient(devApiUrl).post<NotificationContent[]>(
    '/dev/pushes/take',
    undefined,
    { headers: { Authorization: `Bearer ${sessionToken}` } },
  );
  await Promise.all(data.map(firePush));
}

/** Polls the dev server's stand-in sender in place of APNs and FCM. */
export const standInPush: PushGateway = {
  ...display,
  async register(sessionToken) {
    clearInterval(pollTimer);
    // A failed poll is ignored, because the next one retries.
    pollTimer = setInterval(
      () => fireServerPushes(sessionToken).catch(() => null),
      POLL_INTERVAL_MS,
    );
    await sendPushRegistration({
      apiUrl: devApiUrl,
      sessionToken,
      platform: Platform.OS === 'android' ? 'android' : 'ios',
      token: deviceToken,
    });
  },
  async unregister() {
    clearInterval(pollTimer);
  },
};
