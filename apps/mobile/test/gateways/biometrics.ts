export function createFakeBiometrics({ isAvailable = true, isAccepted = true } = {}) {
  return {
    isAvailable: jest.fn(async () => isAvailable),
    authenticate: jest.fn(async () => isAccepted),
    setAppSwitcherProtection: jest.fn(async () => {}),
  };
}
