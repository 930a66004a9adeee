import type { BiometricsGateway } from '@/shared/gateways/biometrics';

export const browserBiometrics: BiometricsGateway = {};
