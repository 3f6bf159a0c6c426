import type * as Expo from 'expo-notifications';

import type { Clock } from '@/shared/services/clock';

/** The part of expo-notifications in use. Only its types are imported, so that Node can stand in. */
export type PhoneNotifications = Pick<
  typeof Expo,
  | 'addNotificationResponseReceivedListener'
  | 'cancelAllScheduledNotificationsAsync'
  | 'cancelScheduledNotificationAsync'
  | 'clearLastNotificationResponse'
  | 'dismissNotificationAsync'
  | 'getAllScheduledNotificationsAsync'
  | 'getLastNotificationResponse'
  | 'getNotificationChannelsAsync'
  | 'getPermissionsAsync'
  | 'getPresentedNotificationsAsync'
  | 'requestPermissionsAsync'
  | 'scheduleNotificationAsync'
  | 'setNotificationCategoryAsync'
  | 'setNotificationChannelAsync'
  | 'setNotificationHandler'
>;

export type PhoneOs = 'android' | 'ios';

export interface PhoneApi {
  notifications: PhoneNotifications;
  os: PhoneOs;
  clock: Clock;
  /** Null on iOS, and in Expo Go, which cannot ask. */
  canScheduleExactAlarms: (() => Promise<boolean>) | null;
  /** False in Expo Go. */
  hasBackgroundTasks: boolean;
}

/** Values of expo-notifications' `AndroidImportance`. */
export const IMPORTANCE = { none: 2, low: 4, high: 6 } as const;
