import type { Unsubscribe } from './push';

export interface Reminder {
  date: Date;
  title: string;
  body: string;
}

export interface ReminderGateway {
  /** Cancels the pending reminders and schedules `reminders`. Every date must be in the future. */
  replaceAll(reminders: readonly Reminder[]): Promise<void>;
  /** For a tapped reminder, including the one that launched the app. */
  onOpen(handler: () => void): Unsubscribe;
}
