// Import this before expo-notifications. jest-expo mocks only the native modules that iOS has.
import { NativeModulesProxy } from 'expo-modules-core';

export const notificationModules = Object.assign(NativeModulesProxy, {
  ExpoNotificationChannelManager: { setNotificationChannelAsync: jest.fn() },
  ExpoNotificationChannelGroupManager: {},
  ExpoTopicSubscriptionModule: {},
});
