import type { BiometricsGateway } from '@/shared/gateways/biometrics';

/** The browser's confirmation dialog simulates the system prompt: OK passes and Cancel fails. */
export const browserBiometrics: BiometricsGateway = {
  isAvailable: async () => true,
  authenticate: async (promptMessage) => window.confirm(promptMessage),
  setAppSwitcherProtection: async () => {},
};
