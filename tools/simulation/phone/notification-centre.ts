import type { NotificationAction, NotificationContentInput } from 'expo-notifications';

import type { PhoneOs } from '@/shared/services/notifier/phone-api';
import type { Instant, Moment } from '@/shared/time';

import { nextFiring, type Trigger } from './triggers';

export const IOS_REQUEST_LIMIT = 64;
/** The fewest that an Android tray is known to hold. */
const ANDROID_TRAY_LIMIT = 24;
const BLOCKED_IMPORTANCE = 2;

export interface PhoneRequest {
  id: string;
  content: NotificationContentInput;
  trigger: Trigger;
  channelId: string | null;
  scheduledAt: Instant;
}

/** A notification at the moment when the system tried to show it. */
export interface Delivery {
  request: PhoneRequest;
  title: string;
  body: string;
  at: Instant;
  /** When its alarm was set for. It comes later if alarms are inexact or the clock jumped. */
  dueAt: Instant;
  buttons: NotificationAction[];
  /** What kept it from being seen. */
  hiddenBy: 'permission' | 'channel' | 'full tray' | 'foreground' | null;
}

interface Entry {
  request: PhoneRequest;
  /** Null for a request that is still listed though its alarm is gone. */
  alarmAt: Instant | null;
}

/** The system's side of notifications, which outlives the app's process. */
export class NotificationCentre {
  permission: 'unasked' | 'granted' | 'refused' = 'granted';
  trayLimit: number;
  /** The most requests that were ever pending or offered at once. */
  mostPending = 0;
  readonly deliveries: Delivery[] = [];
  readonly tray = new Map<string, Delivery>();
  readonly categories = new Map<string, NotificationAction[]>();
  readonly channels = new Map<string, { name: string | null; importance: number }>();
  private readonly entries = new Map<string, Entry>();

  constructor(
    private readonly os: PhoneOs,
    private readonly moment: Readonly<Moment>,
    private readonly isSwallowedByApp: () => boolean,
  ) {
    this.trayLimit = os === 'android' ? ANDROID_TRAY_LIMIT : Infinity;
  }

  get pending(): PhoneRequest[] {
    return [...this.entries.values()].map(({ request }) => request);
  }

  /** The requests that will really ring, soonest first. */
  get alarms(): { request: PhoneRequest; at: Instant }[] {
    return [...this.entries.values()]
      .flatMap(({ request, alarmAt }) => (alarmAt === null ? [] : [{ request, at: alarmAt }]))
      .sort((one, other) => one.at - other.at);
  }

  add(request: PhoneRequest): void {
    if (request.trigger.kind === 'immediate') return this.deliver(request, this.moment.now);
    const count = this.entries.size + (this.entries.has(request.id) ? 0 : 1);
    this.mostPending = Math.max(this.mostPending, count);
    if (this.os === 'android' || count <= IOS_REQUEST_LIMIT) this.arm(request);
  }

  remove(id: string): void {
    this.entries.delete(id);
  }

  /** Rings the alarm, and sets the next one of a repeating request from the present time. */
  ring({ request, at }: { request: PhoneRequest; at: Instant }, lateness: number): void {
    const after = (now: Instant): Instant =>
      nextFiring(request.trigger, { ...this.moment, now }, this.os) ?? Infinity;
    // One that is overdue many times rings once, and stands for the latest time.
    let dueAt = at;
    while (request.trigger.kind === 'repeating' && after(dueAt) <= this.moment.now - lateness)
      dueAt = after(dueAt);
    this.deliver(request, dueAt);
    this.arm(request);
  }

  /** Works every alarm out afresh. A one-off whose time has passed is deleted unseen. */
  armAll(): void {
    for (const request of this.pending) this.arm(request);
  }

  killAlarms(): void {
    for (const entry of this.entries.values()) entry.alarmAt = null;
  }

  private arm(request: PhoneRequest): void {
    const alarmAt = nextFiring(request.trigger, this.moment, this.os);
    if (alarmAt === null) this.entries.delete(request.id);
    else this.entries.set(request.id, { request, alarmAt });
  }

  private obstacleTo({ id, channelId }: PhoneRequest): Delivery['hiddenBy'] {
    if (this.permission !== 'granted') return 'permission';
    if (this.isSwallowedByApp()) return 'foreground';
    if (this.channels.get(channelId ?? '')?.importance === BLOCKED_IMPORTANCE) return 'channel';
    return this.tray.size >= this.trayLimit && !this.tray.has(id) ? 'full tray' : null;
  }

  private deliver(request: PhoneRequest, dueAt: Instant): void {
    const { title, body, categoryIdentifier } = request.content;
    const buttons = this.categories.get(categoryIdentifier ?? '') ?? [];
    const delivery: Delivery = {
      request,
      title: title ?? '',
      body: body ?? '',
      at: this.moment.now,
      dueAt,
      buttons: buttons.slice(0, this.os === 'android' ? 3 : 4),
      hiddenBy: this.obstacleTo(request),
    };
    this.deliveries.push(delivery);
    if (delivery.hiddenBy === null) this.tray.set(request.id, delivery);
  }
}
