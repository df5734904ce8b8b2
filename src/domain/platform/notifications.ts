export interface LocalNotification {
  /** A notification replaces a displayed one with the same id, and alerts again. */
  id: string;
  /** Android lets the user configure each channel under its `name`. */
  channel: { id: string; name: string };
  title: string;
  body: string;
  /** The app link that a tap opens. */
  url: string;
}

export interface Notifier {
  display(notification: LocalNotification): Promise<void>;
  cancel(notificationId: string): Promise<void>;
  listDisplayedIds(): Promise<string[]>;
}

/** Keeps the process, its sockets and its timers running in the background. Android only. */
export interface ForegroundService {
  /** Android allows this only while the app is visible. A second call updates the notification. */
  start(notification: LocalNotification): Promise<void>;
  stop(): Promise<void>;
}
