import { alertsOf, occurrenceKey, type TrackedReminders } from '@/entities/reminder';
import { takeWhile } from '@/shared/collections';
import type {
  NotificationItem,
  ShownNotification,
  StoredNotification,
} from '@/shared/services/notifier';
import { addDays, dateAt, type Instant, instantAt, type Moment } from '@/shared/time';

import type { Announced } from '../messages';
import { type Firing, firingOf, unpackPayload } from '../payload';

/** Dead alarms are listed too, and must not take many places from live ones. */
const MOST_AWAITED = 15;

export interface LateView {
  reminders: TrackedReminders;
  moment: Moment;
  pending: StoredNotification[];
  /** An alarm due before this is taken for lost. */
  awaitedFrom: Instant;
}

export interface LateSingle {
  id: string;
  at: Instant;
  owed: Announced[];
  /** False where one of its doses has been answered meanwhile. */
  isUnchanged: boolean;
}

/** Those of its subjects whose alert at that instant is still owed. */
function stillOwed({ at, subjects }: Firing, { reminders, moment }: LateView): Announced[] {
  return subjects.flatMap((subject) => {
    const tracked = reminders.get(subject.reminderId);
    if (!tracked) return [];
    return takeWhile(alertsOf(tracked, { ...moment, now: at - 1 }), (alert) => alert.at === at)
      .filter(({ occurrence }) => occurrenceKey(occurrence) === occurrenceKey(subject))
      .map(({ occurrence }) => ({ reminder: tracked.reminder, occurrence }));
  });
}

/** Single requests that are due but have not rung. Cancelling one would destroy its alarm. */
export const lateSingles = (view: LateView): LateSingle[] =>
  view.pending
    .flatMap((request): LateSingle[] => {
      const payload = unpackPayload(request);
      if (payload?.kind !== 'single') return [];
      const { at, subjects } = payload;
      const owed = at >= view.awaitedFrom && at <= view.moment.now ? stillOwed(payload, view) : [];
      const isUnchanged = owed.length === subjects.length;
      return owed.length > 0 ? [{ id: request.id, at, owed, isUnchanged }] : [];
    })
    .sort((one, other) => other.at - one.at)
    .slice(0, MOST_AWAITED);

/** Repeating requests whose last firing may yet come. Setting one again would skip to the next. */
export function lateRepeatIds(
  items: NotificationItem[],
  shown: ShownNotification[],
  view: LateView,
): string[] {
  const { zone } = view.moment;
  const isAwaited = ({ id, title, body, payload, trigger }: NotificationItem): boolean => {
    if (trigger.kind === 'once') return false;
    const lastDate = addDays(dateAt(trigger.at, zone), trigger.kind === 'daily' ? -1 : -7);
    const deliveredAt = instantAt(lastDate, trigger.time, zone);
    if (deliveredAt < view.awaitedFrom) return false;
    const firing = firingOf({ payload, deliveredAt }, zone);
    const listed = view.pending.find((request) => request.id === id);
    return (
      firing !== null &&
      listed?.payload === payload &&
      listed.title === title &&
      listed.body === body &&
      !shown.some((entry) => entry.id === id && entry.deliveredAt >= deliveredAt) &&
      stillOwed(firing, view).length === firing.subjects.length
    );
  };
  return items.filter(isAwaited).map(({ id }) => id);
}
