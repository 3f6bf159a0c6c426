import { type Occurrence, type OccurrenceRef, refOf } from '@/entities/reminder';
import type { ShownNotification, StoredNotification } from '@/shared/services/notifier';
import {
  addDays,
  dateAt,
  type DateKey,
  DAY,
  HOUR,
  type Instant,
  instantAt,
  MINUTE,
  type Stamp,
  type TimeOfDay,
  wallStamp,
  type Weekday,
  weekdayOf,
} from '@/shared/time';

/** An occurrence as it stood when its alert was written. */
export interface Subject extends OccurrenceRef {
  dueAt: Stamp;
  snoozedUntil: Instant | null;
  /** It rings ahead of the due time. */
  isLead: boolean;
}

interface RoutinePayload {
  kind: 'routine';
  time: TimeOfDay;
  /** Null for every day. */
  weekday: Weekday | null;
  zone: string;
  members: Pick<OccurrenceRef, 'reminderId' | 'doseId'>[];
}

/** What travels inside a notification. Old ones outlive an update, so fields may only be added. */
export type AlertPayload =
  | { kind: 'single'; at: Instant; subjects: Subject[] }
  | RoutinePayload
  | { kind: 'summary'; reminderIds: string[] }
  | { kind: 'test' };

/** One ringing of an alert. */
export interface Firing {
  at: Instant;
  subjects: Subject[];
}

export const subjectOf = (occurrence: Occurrence, ringsAt: Instant): Subject => ({
  ...refOf(occurrence),
  dueAt: occurrence.dueAt,
  snoozedUntil: occurrence.snoozedUntil,
  isLead: ringsAt < occurrence.at,
});

export const packPayload = (payload: AlertPayload): string => JSON.stringify(payload);

/** Null for a notification that is not ours. */
export const unpackPayload = ({
  payload,
}: Pick<StoredNotification, 'payload'>): AlertPayload | null =>
  payload === '' ? null : JSON.parse(payload);

export function reminderIdsOf(notification: Pick<StoredNotification, 'payload'>): string[] {
  const payload = unpackPayload(notification);
  if (!payload || payload.kind === 'test') return [];
  if (payload.kind === 'summary') return payload.reminderIds;
  const listed = payload.kind === 'single' ? payload.subjects : payload.members;
  return [...new Set(listed.map(({ reminderId }) => reminderId))];
}

type Delivered = Pick<ShownNotification, 'payload' | 'deliveredAt' | 'mayBeEarly'>;

/** An alarm may come days late, or at another hour of the day after a journey. */
function dateOfFiring(
  routine: RoutinePayload,
  { deliveredAt, mayBeEarly }: Delivered,
  zone: string,
): DateKey {
  const { time, weekday } = routine;
  const latestFirstIn = (where: string): { date: DateKey; delay: number }[] =>
    [1, 0, -1, -2, -3, -4, -5, -6, -7]
      .map((days) => addDays(dateAt(deliveredAt, where), days))
      .filter((date) => weekday === null || weekdayOf(date) === weekday)
      .map((date) => ({ date, delay: deliveredAt - instantAt(date, time, where) }));
  const here = latestFirstIn(zone);
  const onTime = [...here, ...latestFirstIn(routine.zone)].find(
    ({ delay }) => delay >= 0 && delay < 2 * HOUR,
  );
  // Only a journey makes it ring early. Otherwise it must never stand for a dose still to come.
  const earliest = mayBeEarly ? (zone === routine.zone ? -6 : -12) * HOUR : 0;
  // Zones differ by quarters of an hour, while a clock that is set ahead rings it at any minute.
  const isByJourney = (delay: number): boolean =>
    zone !== routine.zone || (delay + DAY) % (15 * MINUTE) < MINUTE;
  const found =
    onTime ?? here.find(({ delay }) => delay >= 0 || (delay >= earliest && isByJourney(delay)));
  return found?.date ?? dateAt(deliveredAt, zone);
}

/** A repeating request names no date, so its occurrence follows from when it was delivered. */
export function firingOf(notification: Delivered, zone: string): Firing | null {
  const payload = unpackPayload(notification);
  if (payload?.kind === 'single') return payload;
  if (payload?.kind !== 'routine') return null;
  const date = dateOfFiring(payload, notification, zone);
  const scheduledAt = wallStamp(date, payload.time);
  return {
    at: instantAt(date, payload.time, zone),
    subjects: payload.members.map((member) => ({
      ...member,
      scheduledAt,
      dueAt: scheduledAt,
      snoozedUntil: null,
      isLead: false,
    })),
  };
}
