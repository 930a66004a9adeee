import { Platform } from 'react-native';

import { createApp } from '@/create-app';
import type { Gateways } from '@/shared/gateways/gateways';
import { createNativeGateways } from '@/shared/gateways/native';

import { devApiUrl } from './api-url';
import { DevPanel } from './panel/dev-panel';
import { createStandInBilling } from './stand-ins/billing';
import { browserBiometrics } from './stand-ins/biometrics';
import { BrowserDateTimePicker } from './stand-ins/date-time-picker';
import { browserFileSharing } from './stand-ins/file-sharing';
import { createBrowserFormFile } from './stand-ins/form-file';
import { standInPush } from './stand-ins/push';
import { browserReminders } from './stand-ins/reminders';
import { browserTokenStorage } from './stand-ins/token-storage';

const nativeGateways = createNativeGateways(devApiUrl);

const phoneGateways: Gateways = {
  ...nativeGateways,
  push: standInPush,
  billing: createStandInBilling(nativeGateways.tokenStorage),
  MenuExtension: DevPanel,
};

const browserGateways: Gateways = {
  ...phoneGateways,
  tokenStorage: browserTokenStorage,
  billing: createStandInBilling(browserTokenStorage),
  reminders: browserReminders,
  biometrics: browserBiometrics,
  fileSharing: browserFileSharing,
  createFormFile: createBrowserFormFile,
  DateTimePicker: BrowserDateTimePicker,
};

export const DevApp = createApp({
  apiUrl: devApiUrl,
  gateways: Platform.OS === 'web' ? browserGateways : phoneGateways,
});
