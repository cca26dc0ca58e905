/** requestable: the system may still show its prompt. blocked: only the system's settings can grant it. */
export type NotificationPermission = "granted" | "requestable" | "blocked";

/** The one local notification of the emergency alerts. No push service is involved. */
export interface AlertNotifier {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  /** Replaces the previous notification, and sounds again. */
  showNotification(content: { title: string; body: string }): Promise<void>;
  dismissNotification(): Promise<void>;
}
