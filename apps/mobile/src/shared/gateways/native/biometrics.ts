import type { BiometricsGateway } from '../biometrics';

export const nativeBiometrics: BiometricsGateway = {};
