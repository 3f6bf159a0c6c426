import type { NotificationPermissionsStatus, NotificationResponse } from 'expo-notifications';

import {
  BUTTONS,
  CHANNELS,
  type NotificationPermission,
  type Notifier,
  type NotifierLabels,
} from './notifier';
import { IMPORTANCE, type PhoneApi } from './phone-api';
import { pressOf, shownOf, storedOf } from './phone-formats';
import { createPhoneScheduling } from './phone-scheduling';
import { withSecondTry } from './second-try';

export type { PhoneApi, PhoneNotifications } from './phone-api';

// Android 13 says "denied" before it has ever asked.
const permissionOf = (status: NotificationPermissionsStatus): NotificationPermission =>
  status.granted && status.status === 'granted'
    ? 'granted'
    : status.canAskAgain
      ? 'undetermined'
      : 'denied';

export function createPhoneNotifier(phone: PhoneApi): Notifier {
  const api = { ...phone, notifications: withSecondTry(phone.notifications) };
  const { notifications, os, canScheduleExactAlarms } = api;
  // iOS never hands a press to the task, and may suspend the app before the press is saved.
  const answersInBackground = os === 'android' && api.hasBackgroundTasks;
  const getPermission = async (): Promise<NotificationPermission> =>
    permissionOf(await notifications.getPermissionsAsync());
  const hasExactAlarms = async (): Promise<boolean | null> =>
    (await canScheduleExactAlarms?.()) ?? null;

  // Without a handler, nothing shows while the app is in the foreground.
  notifications.setNotificationHandler({
    handleNotification: async ({ request }) => ({
      shouldShowList: true,
      shouldShowBanner: Boolean(request.content.sound),
      shouldPlaySound: Boolean(request.content.sound),
      shouldSetBadge: false,
    }),
  });

  async function setLabels({ channels, buttons }: NotifierLabels): Promise<void> {
    for (const channel of os === 'android' ? CHANNELS : []) {
      await notifications.setNotificationChannelAsync(channel, {
        name: channels[channel],
        importance: channel === 'quiet' ? IMPORTANCE.low : IMPORTANCE.high,
        enableVibrate: channel !== 'quiet',
      });
    }
    // Android has room for three buttons.
    const offered = BUTTONS.filter((button) => os === 'ios' || button !== 'reschedule');
    for (const set of ['answer', 'renewal'] as const) {
      await notifications.setNotificationCategoryAsync(
        set,
        offered.map((button) => ({
          identifier: button,
          buttonTitle: buttons[button],
          options: {
            opensAppToForeground: !answersInBackground || (set === 'renewal' && button === 'done'),
          },
        })),
      );
    }
  }

  return {
    platform: os,
    answersInBackground,
    getPermission,
    requestPermission: async () => permissionOf(await notifications.requestPermissionsAsync()),
    setLabels,
    ...createPhoneScheduling(api, async () => `${await getPermission()} ${await hasExactAlarms()}`),
    cancelAll: () => notifications.cancelAllScheduledNotificationsAsync(),
    dismiss: (id) => notifications.dismissNotificationAsync(id),

    async getHealth() {
      const channels = os === 'android' ? await notifications.getNotificationChannelsAsync() : [];
      return {
        permission: await getPermission(),
        hasExactAlarms: await hasExactAlarms(),
        blockedChannels: CHANNELS.filter((channel) =>
          channels.some(({ id, importance }) => id === channel && importance === IMPORTANCE.none),
        ),
      };
    },

    getPending: async () => (await notifications.getAllScheduledNotificationsAsync()).map(storedOf),

    getShown: async () =>
      (await notifications.getPresentedNotificationsAsync()).map((shown) => shownOf(shown, os)),

    onAction(handler) {
      const handle = (response: NotificationResponse): void => {
        handler(pressOf(response, os))
          .then(() => notifications.clearLastNotificationResponse())
          .catch(console.warn);
      };
      const listening = notifications.addNotificationResponseReceivedListener(handle);
      const launching = notifications.getLastNotificationResponse();
      if (launching) handle(launching);
      return () => listening.remove();
    },

    readTaskPress: (taskData) =>
      typeof taskData === 'object' && taskData !== null && 'actionIdentifier' in taskData
        ? pressOf(taskData as NotificationResponse, os)
        : null,
  };
}
