import type { Instant, Stamp, TimeOfDay, Weekday } from '@/shared/time';

/** `undetermined` means that the app may still ask. */
export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

/** `quiet` makes no sound and shows no banner. */
export const CHANNELS = ['reminders', 'doses', 'quiet'] as const;
export const BUTTONS = ['done', 'snooze', 'skip', 'reschedule'] as const;

export type Channel = (typeof CHANNELS)[number];
export type NotificationButton = (typeof BUTTONS)[number];

/** `open` is a tap on the body. */
export type NotificationAction = NotificationButton | 'open';

/** Both have every button. With `renewal`, Done opens the app. */
export type ButtonSet = 'answer' | 'renewal';

/** `at` is the next firing. */
export type Trigger =
  /** With a `wall` stamp it follows the phone to another zone, where the platform can do that. */
  | { kind: 'once'; at: Instant; wall: Stamp | null }
  | { kind: 'daily'; at: Instant; time: TimeOfDay }
  | { kind: 'weekly'; at: Instant; time: TimeOfDay; weekday: Weekday };

/** What can be read back from the platform. */
export interface StoredNotification {
  id: string;
  title: string;
  body: string;
  /** The sender's own text, which comes back unchanged. */
  payload: string;
}

export interface NotificationMessage extends StoredNotification {
  channel: Channel;
  buttons: ButtonSet | null;
}

export interface NotificationItem extends NotificationMessage {
  trigger: Trigger;
}

export interface ShownNotification extends StoredNotification {
  deliveredAt: Instant;
  /** Android's alarms keep their instants on a journey, so one can ring before its time of day. */
  mayBeEarly?: boolean;
}

export interface NotificationPress extends ShownNotification {
  action: NotificationAction;
}

export interface NotifierLabels {
  channels: Record<Channel, string>;
  buttons: Record<NotificationButton, string>;
}

export interface NotifierHealth {
  permission: NotificationPermission;
  /** Null where there is nothing to allow, or no way to ask. */
  hasExactAlarms: boolean | null;
  blockedChannels: Channel[];
}

export interface ScheduleOptions {
  /** Pending requests to leave just as they are, since their alarms may be running late. */
  spare?: readonly string[];
  /** Sets even unchanged requests again, since an alarm can be dead and still be listed. */
  rearm?: boolean;
}

/** It rejects where the press was not saved, so that the press can be offered again. */
export type PressHandler = (press: NotificationPress) => Promise<void>;

export interface Notifier {
  platform: 'android' | 'ios' | 'browser';
  /** Whether a button can be answered without opening the app. */
  answersInBackground: boolean;
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  getHealth(): Promise<NotifierHealth>;
  /** Names the channels and buttons. It comes before anything is scheduled or shown. */
  setLabels(labels: NotifierLabels): Promise<void>;
  /** Makes the pending set equal `items`, by id. It tries every item before it rejects. */
  schedule(items: readonly NotificationItem[], options?: ScheduleOptions): Promise<void>;
  cancelAll(): Promise<void>;
  getPending(): Promise<StoredNotification[]>;
  /** Shows it at once. */
  show(message: NotificationMessage): Promise<void>;
  getShown(): Promise<ShownNotification[]>;
  dismiss(id: string): Promise<void>;
  /** Also hands over the press that launched the app. One press may come more than once. */
  onAction(handler: PressHandler): () => void;
  /** The press in what the system gave to the background task, if there is one. */
  readTaskPress(taskData: unknown): NotificationPress | null;
}
