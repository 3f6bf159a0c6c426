export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export interface Notifier {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
}
