// Runs the JavaScript of expo-notifications under each phone preset, over mocked native modules.
import { notificationModules } from '@test/notification-modules';
import { Platform } from 'react-native';

import { sendPushRegistration } from '@/shared/api/push-registration';

import { createNativePush } from './push';
import { nativeReminders } from './reminders';

jest.mock('@/shared/api/push-registration');
// jest-expo simulates Expo Go, which has no pushes on Android.
jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));

const {
  ExpoNotificationChannelManager: channelManager,
  ExpoNotificationPermissionsModule: permissions,
  ExpoNotificationScheduler: scheduler,
  ExpoNotificationsEmitter: emitter,
  ExpoPushTokenManager: tokenManager,
} = notificationModules;

const push = createNativePush('https://api.test');
let pendingNotifications;

function buildReminder(day) {
  return { date: new Date(2099, 0, day, 21), title: 'Title', body: 'Body' };
}

function setLaunchTap(data) {
  let response = { notification: { request: { content: { data } } } };
  emitter.getLastNotificationResponse.mockImplementation(() => response);
  emitter.clearLastNotificationResponse.mockImplementation(() => (response = null));
}

beforeEach(() => {
  jest.clearAllMocks();
  // The library prints a notice whenever it skips a channel on iOS.
  jest.spyOn(console, 'debug').mockImplementation();
  pendingNotifications = [];
  scheduler.scheduleNotificationAsync.mockImplementation(async (_id, content, trigger) =>
    pendingNotifications.push({ content, trigger }),
  );
  scheduler.cancelAllScheduledNotificationsAsync.mockImplementation(
    async () => (pendingNotifications = []),
  );
});

describe('reminders', () => {
  it('schedules a dated trigger on the reminder channel', async () => {
    await nativeReminders.replaceAll([buildReminder(1)]);

    const timestamp = new Date(2099, 0, 1, 21).getTime();
    expect(pendingNotifications).toEqual([
      {
        content: { title: 'Title', body: 'Body', sound: true, data: { kind: 'reminder' } },
        trigger: { type: 'date', timestamp, channelId: 'reminders' },
      },
    ]);
  });

  it('creates the channel on Android only', async () => {
    await nativeReminders.replaceAll([buildReminder(1)]);

    expect(channelManager.setNotificationChannelAsync.mock.calls).toEqual(
      Platform.select({
        ios: [],
        android: [['reminders', expect.objectContaining({ name: '記録のリマインダー' })]],
      }),
    );
  });

  it('keeps only the last of two overlapping schedules', async () => {
    await Promise.all([
      nativeReminders.replaceAll([buildReminder(1), buildReminder(2)]),
      nativeReminders.replaceAll([buildReminder(2)]),
    ]);

    expect(pendingNotifications).toHaveLength(1);
  });

  it('schedules again after a failure', async () => {
    scheduler.scheduleNotificationAsync.mockRejectedValueOnce(new Error('Refused'));
    await expect(nativeReminders.replaceAll([buildReminder(1)])).rejects.toThrow('Refused');

    await nativeReminders.replaceAll([buildReminder(1)]);

    expect(pendingNotifications).toHaveLength(1);
  });
});

describe('a tap that launched the app', () => {
  it('reaches the push handler once', () => {
    setLaunchTap({ kind: 'login_error' });
    const handler = jest.fn();

    push.onOpen(handler)();
    push.onOpen(handler)();

    expect(handler.mock.calls).toEqual([[{ kind: 'login_error' }]]);
  });

  it('reaches only the reminder handler when it is a reminder', () => {
    setLaunchTap({ kind: 'reminder' });
    const handledBy = [];

    push.onOpen(() => handledBy.push('push'))();
    nativeReminders.onOpen(() => handledBy.push('reminders'))();

    expect(handledBy).toEqual(['reminders']);
  });
});

describe('push', () => {
  it('sends the device token and the platform to the server', async () => {
    tokenManager.getDevicePushTokenAsync.mockResolvedValue('device-token');

    await push.register('session-token');

    expect(sendPushRegistration).toHaveBeenCalledWith({
      apiUrl: 'https://api.test',
      sessionToken: 'session-token',
      platform: Platform.OS,
      token: 'device-token',
    });
  });

  it.each([
    ['granted', { status: 'granted', granted: true, canAskAgain: true }],
    ['undetermined', { status: 'undetermined', granted: false, canAskAgain: true }],
    ['undetermined', { status: 'denied', granted: false, canAskAgain: true }],
    ['denied', { status: 'denied', granted: false, canAskAgain: false }],
    ['denied', { status: 'denied', granted: true, canAskAgain: true }],
  ])('reports %s for the native permission %j', async (expectedState, permission) => {
    permissions.getPermissionsAsync.mockResolvedValue(permission);

    expect(await push.permissionState()).toBe(expectedState);
  });
});
