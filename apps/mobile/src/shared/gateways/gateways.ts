import { type ComponentType, createContext, useContext } from 'react';

import type { BillingGateway } from './billing';
import type { BiometricsGateway } from './biometrics';
import type { DateTimePickerProps } from './date-time-picker';
import type { FileSharingGateway } from './file-sharing';
import type { CreateFormFile } from './form-file';
import type { PushGateway } from './push';
import type { ReminderGateway } from './reminders';
import type { TokenStorage } from './token-storage';

/** Platform facilities and external services. An entry point injects them. */
export interface Gateways {
  tokenStorage: TokenStorage;
  push: PushGateway;
  billing: BillingGateway;
  reminders: ReminderGateway;
  biometrics: BiometricsGateway;
  fileSharing: FileSharingGateway;
  createFormFile: CreateFormFile;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  /** Rendered at the end of the menu. */
  MenuExtension?: ComponentType;
}

export const GatewaysContext = createContext<Gateways | null>(null);

export function useGateways(): Gateways {
  const gateways = useContext(GatewaysContext);
  if (!gateways) throw new Error('useGateways requires a GatewaysContext provider');
  return gateways;
}
