import type {
  Notification,
  NotificationContentInput,
  NotificationRequest,
  NotificationResponse,
  NotificationTriggerInput,
  SchedulableTriggerInputTypes as Types,
} from 'expo-notifications';

import {
  BUTTONS,
  type Channel,
  type NotificationMessage,
  type NotificationPress,
  type ShownNotification,
  type StoredNotification,
  type Trigger,
} from './notifier';
import type { PhoneOs } from './phone-api';

const INTERRUPTION = { reminders: 'active', doses: 'timeSensitive', quiet: 'passive' } as const;

export const contentOf = (message: NotificationMessage): NotificationContentInput => ({
  title: message.title,
  body: message.body,
  data: { payload: message.payload },
  sound: message.channel !== 'quiet',
  priority: message.channel === 'quiet' ? 'low' : 'high',
  interruptionLevel: INTERRUPTION[message.channel],
  ...(message.buttons && { categoryIdentifier: message.buttons }),
});

const numbersIn = (text: string): number[] => text.split(/\D/).map(Number);

export function triggerOf(
  trigger: Trigger,
  channelId: Channel,
  os: PhoneOs,
): NotificationTriggerInput {
  if (trigger.kind === 'once') {
    if (os === 'android' || trigger.wall === null)
      return { type: 'date' as Types.DATE, date: trigger.at, channelId };
    const [year, month, day, hour, minute] = numbersIn(trigger.wall);
    return { type: 'calendar' as Types.CALENDAR, year, month, day, hour, minute, second: 0 };
  }
  const [hour = 0, minute = 0] = numbersIn(trigger.time);
  return trigger.kind === 'daily'
    ? { type: 'daily' as Types.DAILY, hour, minute, channelId }
    : { type: 'weekly' as Types.WEEKLY, weekday: trigger.weekday + 1, hour, minute, channelId };
}

export function storedOf({ identifier, content }: NotificationRequest): StoredNotification {
  // Android's background task gets the data as JSON text.
  const data = content.data ?? JSON.parse((content as { dataString?: string }).dataString ?? '{}');
  return {
    id: identifier,
    title: content.title ?? '',
    body: content.body ?? '',
    payload: typeof data.payload === 'string' ? data.payload : '',
  };
}

export const shownOf = ({ request, date }: Notification, os: PhoneOs): ShownNotification => ({
  ...storedOf(request),
  deliveredAt: Math.round(os === 'ios' ? date * 1000 : date),
  mayBeEarly: os === 'android',
});

export const pressOf = (response: NotificationResponse, os: PhoneOs): NotificationPress => ({
  ...shownOf(response.notification, os),
  action: BUTTONS.find((button) => button === response.actionIdentifier) ?? 'open',
});
