import type { PhoneNotifications } from './phone-api';

const twice =
  <Args extends unknown[], Result>(call: (...args: Args) => Promise<Result>) =>
  (...args: Args): Promise<Result> =>
    call(...args).catch(() => call(...args));

/**
 * The app may not run again for weeks, so a call that the system refuses is made once more at
 * once. Each of these names its subject by id, and so does no harm when it is repeated.
 */
export const withSecondTry = (notifications: PhoneNotifications): PhoneNotifications => ({
  ...notifications,
  scheduleNotificationAsync: twice(notifications.scheduleNotificationAsync),
  cancelScheduledNotificationAsync: twice(notifications.cancelScheduledNotificationAsync),
  dismissNotificationAsync: twice(notifications.dismissNotificationAsync),
  setNotificationCategoryAsync: twice(notifications.setNotificationCategoryAsync),
  setNotificationChannelAsync: twice(notifications.setNotificationChannelAsync),
});
