import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';

import type { BiometricsGateway } from '../biometrics';

const MAX_BLUR_INTENSITY = 1;

export const nativeBiometrics: BiometricsGateway = {
  isAvailable: async () => (await getEnrolledLevelAsync()) !== SecurityLevel.NONE,

  authenticate: async (promptMessage) => (await authenticateAsync({ promptMessage })).success,

  setAppSwitcherProtection(isEnabled) {
    if (Platform.OS === 'ios') {
      return isEnabled
        ? enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY)
        : disableAppSwitcherProtectionAsync();
    }
    // Android takes the snapshot before the `AppState` event; only FLAG_SECURE blanks it.
    return isEnabled ? preventScreenCaptureAsync() : allowScreenCaptureAsync();
  },
};
