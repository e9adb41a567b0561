export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export interface LocalNotification {
  /** A notification replaces the visible one that has the same id. */
  id: string;
  title: string;
  body: string;
  /** The `limni://` link that a press opens. */
  link: string;
  /** The category that Android lists, under `name`, in the app's notification settings. */
  channel: { id: 'alerts' | 'practicable'; name: string };
}

export interface NotificationService {
  getPermission(): Promise<NotificationPermission>;
  /** Shows the system prompt, unless the user has already answered it. */
  requestPermission(): Promise<NotificationPermission>;
  showNotification(notification: LocalNotification): Promise<void>;
  /** Removes the notification `id`, if it is visible. */
  cancelNotification(id: string): Promise<void>;
  /** Reports the link of each pressed notification, including one that launched the app. */
  subscribe(listener: (link: string) => void): () => void;
}
