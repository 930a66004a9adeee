/** Device authentication: biometrics, with the device passcode as the fallback. */
export interface BiometricsGateway {
  /** False if the phone has neither biometrics nor a passcode set up. */
  isAvailable(): Promise<boolean>;
  /** Resolves to false if the user cancels or fails the system prompt. */
  authenticate(promptMessage: string): Promise<boolean>;
  /** Keeps the screen's content out of the snapshot that the app switcher shows. */
  setAppSwitcherProtection(isEnabled: boolean): Promise<void>;
}
