import type {
  Notification,
  NotificationChannel,
  NotificationPermissionsStatus,
  NotificationRequest,
  NotificationResponse,
} from 'expo-notifications';

import type { PhoneNotifications, PhoneOs } from '@/shared/services/notifier/phone-api';

import type { AppProcess } from './app-process';
import type { Delivery, PhoneRequest } from './notification-centre';
import type { SimulatedPhone } from './phone';
import { listedTrigger, readTrigger } from './triggers';

export const TAP_ON_BODY = 'expo.modules.notifications.actions.DEFAULT';

/** As the native side sends it. Android's data is JSON text. */
function nativeRequest(request: PhoneRequest, os: PhoneOs): NotificationRequest {
  const { title = null, body = null, sound, categoryIdentifier, data = {} } = request.content;
  const dataString = JSON.stringify(data);
  return {
    identifier: request.id,
    trigger: listedTrigger(request.trigger, request, os),
    content: {
      title,
      body,
      categoryIdentifier,
      sound: sound === false ? null : 'default',
      ...(os === 'android' ? { dataString } : { data: JSON.parse(dataString) }),
    },
  } as unknown as NotificationRequest;
}

const nativeNotification = ({ request, at }: Delivery, os: PhoneOs): Notification => ({
  request: nativeRequest(request, os),
  date: os === 'ios' ? at / 1000 : at,
});

/** What Android's background task is given. The library maps it for every other receiver. */
export const nativeResponse = (
  delivery: Delivery,
  actionIdentifier: string,
  os: PhoneOs,
): NotificationResponse => ({ actionIdentifier, notification: nativeNotification(delivery, os) });

function mappedRequest(request: NotificationRequest): NotificationRequest {
  const { dataString } = request.content as { dataString?: string };
  return dataString === undefined
    ? request
    : { ...request, content: { ...request.content, data: JSON.parse(dataString) } };
}

const mappedNotification = ({ request, date }: Notification): Notification => ({
  request: mappedRequest(request),
  date,
});

const mappedResponse = (response: NotificationResponse): NotificationResponse => ({
  ...response,
  notification: mappedNotification(response.notification),
});

function permissionStatus({ os, centre }: SimulatedPhone): NotificationPermissionsStatus {
  const granted = centre.permission === 'granted';
  const isUndetermined = os === 'ios' && centre.permission === 'unasked';
  return {
    granted,
    status: granted ? 'granted' : isUndetermined ? 'undetermined' : 'denied',
    canAskAgain: centre.permission !== 'refused',
    expires: 'never',
  } as NotificationPermissionsStatus;
}

/** expo-notifications as one process of the app sees it, written from the library's source. */
export function notificationsFor(phone: SimulatedPhone, process: AppProcess): PhoneNotifications {
  const { os, centre, moment } = phone;
  const read = <Result>(work: () => Result): Promise<Result> => process.step(false, work);
  const write = <Result>(work: () => Result): Promise<Result> => process.step(true, work);
  const channelOf = (id: string): NotificationChannel =>
    ({ id, ...centre.channels.get(id) }) as NotificationChannel;

  return {
    getPermissionsAsync: () => read(() => permissionStatus(phone)),
    requestPermissionsAsync: () =>
      read(() => {
        if (centre.permission === 'unasked') centre.permission = phone.answerToPrompt;
        return permissionStatus(phone);
      }),

    scheduleNotificationAsync: ({ identifier: id = crypto.randomUUID(), content, trigger }) =>
      write(() => {
        const { channelId = null }: { channelId?: string | null } = { ...trigger };
        centre.add({
          id,
          content,
          trigger: readTrigger(trigger, os, moment.now),
          channelId: os === 'android' ? channelId : null,
          scheduledAt: moment.now,
        });
        return id;
      }),
    cancelScheduledNotificationAsync: (id) => write(() => centre.remove(id)),
    cancelAllScheduledNotificationsAsync: () =>
      write(() => centre.pending.forEach(({ id }) => centre.remove(id))),
    getAllScheduledNotificationsAsync: () =>
      read(() => centre.pending.map((request) => mappedRequest(nativeRequest(request, os)))),

    getPresentedNotificationsAsync: () =>
      read(() =>
        [...centre.tray.values()].map((shown) => mappedNotification(nativeNotification(shown, os))),
      ),
    dismissNotificationAsync: (id) => write(() => void centre.tray.delete(id)),

    setNotificationCategoryAsync: (identifier, actions) =>
      write(() => {
        centre.categories.set(identifier, actions);
        return { identifier, actions };
      }),
    setNotificationChannelAsync: (id, { name, importance }) =>
      write(() => {
        if (os === 'ios') return null;
        // Once a channel exists, only the person can raise its importance.
        const kept = Math.min(importance, centre.channels.get(id)?.importance ?? importance);
        centre.channels.set(id, { name, importance: kept });
        return channelOf(id);
      }),
    getNotificationChannelsAsync: () => read(() => [...centre.channels.keys()].map(channelOf)),

    setNotificationHandler(handler) {
      process.handler = handler;
    },
    addNotificationResponseReceivedListener(listener) {
      const mapping = (response: NotificationResponse): void => listener(mappedResponse(response));
      process.listeners.add(mapping);
      return { remove: () => void process.listeners.delete(mapping) };
    },
    getLastNotificationResponse: () => process.lastResponse && mappedResponse(process.lastResponse),
    clearLastNotificationResponse() {
      process.lastResponse = null;
    },
  };
}
