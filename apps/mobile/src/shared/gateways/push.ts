/** `undetermined` means that the system will still show its prompt. */
export type PermissionState = 'granted' | 'undetermined' | 'denied';

/** The `data` of a push, as the server's `PushMessage` defines it. */
export type PushData = Readonly<Record<string, unknown>>;

export type Unsubscribe = () => void;

export interface PushGateway {
  /** Subscribes this phone to the pushes of the session that the bearer `token` belongs to. */
  register(token: string): Promise<void>;
  /** Ends the subscription at the push service, which also covers a sign-out made offline. */
  unregister(): Promise<void>;
  /** For a push that arrives while the app is in the foreground. */
  onReceive(handler: (data: PushData) => void): Unsubscribe;
  /** For a tapped push, including the one that launched the app. */
  onOpen(handler: (data: PushData) => void): Unsubscribe;
  /** One system permission covers pushes and reminders. */
  permissionState(): Promise<PermissionState>;
  requestPermission(): Promise<PermissionState>;
}
