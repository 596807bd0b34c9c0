// Local notifications, through which the app shows the pushes that it receives.

export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export interface LocalNotification {
  id: string;
  title: string;
  body: string;
  /** The deep-link path that a tap opens, such as `/schengen`. */
  path: string;
}

export interface Notifications {
  /** Android reports `denied`, not `undetermined`, before its first prompt. */
  getPermission(): Promise<NotificationPermission>;
  openSettings(): Promise<void>;
  showNotification(notification: LocalNotification): Promise<void>;
  clearNotifications(): Promise<void>;
  /** Also delivers the tap that launched the app. Returns the function that unsubscribes. */
  subscribeToTaps(listener: (path: string) => void): () => void;
}
