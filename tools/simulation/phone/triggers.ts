import type { NotificationTriggerInput } from 'expo-notifications';
import { DateTime } from 'luxon';

import { memoize } from '@/shared/collections';
import type { PhoneOs } from '@/shared/services/notifier/phone-api';
import { DAY, type Instant, type Moment } from '@/shared/time';

/** A trigger as the native side keeps it. `weekday` counts from 1 for Sunday. */
export type Trigger =
  | { kind: 'immediate' }
  | { kind: 'instant'; at: Instant }
  | { kind: 'local'; date: string; hour: number; minute: number }
  | { kind: 'repeating'; weekday: number | null; hour: number; minute: number };

interface TriggerFields {
  type?: string;
  channelId?: string;
  date?: Date | number;
  seconds?: number;
  repeats?: boolean;
  timezone?: string;
  year?: number;
  month?: number;
  day?: number;
  weekday?: number;
  hour?: number;
  minute?: number;
}

const refuse = (reason: string): never => {
  throw new Error(`Failed to schedule the notification. ${reason}`);
};

const within = (value: number | undefined, least: number, most: number): number =>
  value !== undefined && value >= least && value <= most
    ? value
    : refuse(`${value} needs to be between ${least} and ${most}.`);

/** What `parseTrigger` and the native scheduler together make of a trigger. */
export function readTrigger(input: NotificationTriggerInput, os: PhoneOs, now: Instant): Trigger {
  const fields: TriggerFields = { ...input };
  const time = () => ({ hour: within(fields.hour, 0, 23), minute: within(fields.minute, 0, 59) });
  const weekday = () => within(fields.weekday, 1, 7);
  const instant = (at: Instant): Trigger =>
    os === 'ios' && at <= now
      ? refuse('The time interval must be greater than 0.')
      : { kind: 'instant', at };

  if (fields.type === undefined) return { kind: 'immediate' };
  if (fields.type === 'daily') return { kind: 'repeating', weekday: null, ...time() };
  if (fields.type === 'weekly') return { kind: 'repeating', weekday: weekday(), ...time() };
  if (fields.type === 'date') {
    const at = Number(fields.date);
    return instant(os === 'ios' ? Math.trunc(at / 1000) * 1000 : at);
  }
  if (fields.type === 'timeInterval' && !fields.repeats) {
    return instant(now + Number(fields.seconds) * 1000);
  }
  if (fields.type === 'calendar' && os === 'android') {
    return refuse('Trigger of type: calendar is not supported on Android.');
  }
  if (fields.type === 'calendar' && !fields.timezone) {
    const { year, month, day } = fields;
    if (!fields.repeats && year && month && day) {
      return { kind: 'local', date: DateTime.utc(year, month, day).toISODate()!, ...time() };
    }
    if (fields.repeats && !year && !month && !day) {
      return { kind: 'repeating', weekday: fields.weekday ? weekday() : null, ...time() };
    }
  }
  return refuse(`The simulated phone has no such trigger: ${JSON.stringify(input)}`);
}

/** Every instant at which a zone's clocks show a time. A skipped time moves on by the gap. */
const readingsOf = memoize((key: string): Instant[] => {
  const [wall, zone] = key.split(' ');
  return DateTime.fromISO(wall!, { zone })
    .getPossibleOffsets()
    .map((reading) => reading.toMillis())
    .sort((one, other) => one - other);
});

/** Of a time that happens twice, Java's calendar takes the second and Apple's the first. */
function instantOfWall(wall: number, zone: string, os: PhoneOs): Instant {
  const readings = readingsOf(`${new Date(wall).toISOString().slice(0, 16)} ${zone}`);
  return readings.at(os === 'android' ? -1 : 0)!;
}

const offsetOf = memoize((key: string): number => {
  const [instant, zone] = key.split(' ');
  return DateTime.fromMillis(Number(instant), { zone }).offset;
});

/** The clock's reading, counted as if it were UTC. */
const wallOf = (instant: Instant, zone: string): number =>
  instant + offsetOf(`${instant} ${zone}`) * 60_000;

/** The first firing after `moment.now`, or null where there is none. */
export function nextFiring(trigger: Trigger, { now, zone }: Moment, os: PhoneOs): Instant | null {
  if (trigger.kind === 'immediate') return null;
  if (trigger.kind === 'instant') return trigger.at > now ? trigger.at : null;
  const sinceMidnight = (trigger.hour * 60 + trigger.minute) * 60_000;
  if (trigger.kind === 'local') {
    const at = instantOfWall(Date.parse(trigger.date) + sinceMidnight, zone, os);
    return at > now ? at : null;
  }

  const today = Math.floor(wallOf(now, zone) / DAY) * DAY;
  const daysAway = trigger.weekday === null ? 0 : trigger.weekday - 1 - new Date(today).getUTCDay();
  const wall = today + daysAway * DAY + sinceMidnight;
  const at = instantOfWall(wall, zone, os);
  if (at > now) return at;
  // Android adds the period to the time it has just resolved, so a skipped time is late once more.
  const from = os === 'android' ? wallOf(at, zone) : wall;
  return instantOfWall(from + (trigger.weekday === null ? 1 : 7) * DAY, zone, os);
}

/** A trigger as JavaScript gets it back, which is not how it was given. */
export function listedTrigger(
  trigger: Trigger,
  { channelId, scheduledAt }: { channelId: string | null; scheduledAt: Instant },
  os: PhoneOs,
): object | null {
  if (trigger.kind === 'immediate') return channelId === null ? null : { channelId };
  if (trigger.kind === 'instant') {
    return os === 'android'
      ? { channelId, type: 'date', repeats: false, value: trigger.at }
      : { type: 'timeInterval', repeats: false, seconds: (trigger.at - scheduledAt) / 1000 };
  }
  const { hour, minute } = trigger;
  if (trigger.kind === 'local') {
    const [year, month, day] = trigger.date.split('-').map(Number);
    return { type: 'calendar', repeats: false, dateComponents: { year, month, day, hour, minute } };
  }
  const time = { hour, minute, ...(trigger.weekday !== null && { weekday: trigger.weekday }) };
  return os === 'android'
    ? { channelId, type: trigger.weekday === null ? 'daily' : 'weekly', ...time }
    : { type: 'calendar', repeats: true, dateComponents: time };
}
