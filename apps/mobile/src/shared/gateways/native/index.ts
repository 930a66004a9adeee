import type { Gateways } from '../gateways';
import { unavailableBilling } from './billing';
import { nativeBiometrics } from './biometrics';
import { NativeDateTimePicker } from './date-time-picker';
import { nativeFileSharing } from './file-sharing';
import { createNativeFormFile } from './form-file';
import { createNativePush } from './push';
import { nativeReminders } from './reminders';
import { secureTokenStorage } from './token-storage';

export function createNativeGateways(apiUrl: string): Gateways {
  return {
    tokenStorage: secureTokenStorage,
    push: createNativePush(apiUrl),
    billing: unavailableBilling,
    reminders: nativeReminders,
    biometrics: nativeBiometrics,
    fileSharing: nativeFileSharing,
    createFormFile: createNativeFormFile,
    DateTimePicker: NativeDateTimePicker,
  };
}
