import {
  countsElapsedTime,
  occurrenceKey,
  type Reminder,
  type ReminderAlert,
} from '@/entities/reminder';
import type { Wording } from '@/shared/i18n';
import type { NotificationItem } from '@/shared/services/notifier';
import {
  clockChangesBetween,
  HOUR,
  type Instant,
  type Stamp,
  type TimeOfDay,
  wallStampAt,
  type Weekday,
} from '@/shared/time';

import { alertMessage, type Announcement, inListOrder } from '../messages';
import { packPayload } from '../payload';

/** What takes one of the places, before it is put into words. */
export interface Request {
  id: string;
  /** Its first firing. */
  at: Instant;
  announced: Announcement;
  repeat?:
    { kind: 'daily'; time: TimeOfDay } | { kind: 'weekly'; time: TimeOfDay; weekday: Weekday };
}

/** Doses of one instant get the same id, by which they are merged. */
export const singleRequest = (reminder: Reminder, { at, occurrence }: ReminderAlert): Request => ({
  id: `once|${at}|${reminder.kind === 'medicine' ? 'doses' : occurrenceKey(occurrence)}`,
  at,
  announced: [{ reminder, occurrence }],
});

/** Null for what counts elapsed time, and near a clock change, where a wall time can mislead. */
function wallStampOf({ at, announced }: Request, zone: string): Stamp | null {
  const isElapsed = announced.some(
    ({ reminder, occurrence }) => countsElapsedTime(reminder) || occurrence.snoozedUntil === at,
  );
  return isElapsed || clockChangesBetween(at - 2 * HOUR, at + 2 * HOUR, zone).length > 0
    ? null
    : wallStampAt(at, zone);
}

export function itemOf(request: Request, zone: string, wording: Wording): NotificationItem {
  const { id, at, announced, repeat } = request;
  if (!repeat) {
    return {
      ...alertMessage(id, announced, at, zone, wording),
      trigger: { kind: 'once', at, wall: wallStampOf(request, zone) },
    };
  }
  const weekday = repeat.kind === 'weekly' ? repeat.weekday : null;
  const members = inListOrder(announced).map(({ occurrence: { reminderId, doseId } }) => ({
    reminderId,
    doseId,
  }));
  return {
    ...alertMessage(id, announced, at, zone, wording),
    payload: packPayload({ kind: 'routine', time: repeat.time, weekday, zone, members }),
    trigger: { ...repeat, at },
  };
}
