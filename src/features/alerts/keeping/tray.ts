import {
  findOccurrence,
  isAnswered,
  type Occurrence,
  occurrenceKey,
  owesEveryMiss,
  standingOf,
  type TrackedReminder,
  type TrackedReminders,
} from '@/entities/reminder';
import type { Wording } from '@/shared/i18n';
import type { NotificationMessage, ShownNotification } from '@/shared/services/notifier';
import { dateAt, DAY, HOUR, type Moment, timeAt, weekdayOf } from '@/shared/time';

import { alertMessage, type Announced } from '../messages';
import { type Firing, firingOf, type Subject, unpackPayload } from '../payload';

/** Some Android phones hide new notifications once an app has 24 in the tray. */
const MOST_SHOWN = 20;

export interface TrayChanges {
  /** Silent copies of merged alerts, without the doses that have been answered. */
  show: NotificationMessage[];
  dismiss: string[];
  /** The reminders whose due alert stays in the tray. */
  reminderIds: Set<string>;
}

/** A miss that has been written down is known here only if it is the one that Home offers. */
function occurrenceOf(
  tracked: TrackedReminder,
  subject: Subject,
  moment: Moment,
): Occurrence | null {
  const { current } = standingOf(tracked, moment);
  return current && occurrenceKey(current) === occurrenceKey(subject)
    ? current
    : findOccurrence(tracked, subject, moment);
}

function stillAsking(
  tracked: TrackedReminder | undefined,
  subject: Subject,
  { at }: Firing,
  moment: Moment,
): Announced | null {
  if (!tracked || tracked.reminder.status === 'paused' || at > moment.now + DAY) return null;
  const { reminder } = tracked;
  const occurrence = occurrenceOf(tracked, subject, moment);
  if (!occurrence || isAnswered(occurrence) || occurrence.dueAt !== subject.dueAt) return null;
  const { snoozedUntil } = occurrence;
  if (snoozedUntil !== null && snoozedUntil !== subject.snoozedUntil && snoozedUntil > at)
    return null;
  if (occurrence.at > moment.now) return { reminder, occurrence };
  if (subject.isLead) return null;

  // A dose that has left Home must not be offered here either, unless its snooze has just rung.
  const offeredFrom = standingOf(tracked, moment).current?.at ?? Infinity;
  const hasJustRung = snoozedUntil === at && moment.now < at + HOUR;
  return reminder.kind !== 'medicine' || offeredFrom <= occurrence.at || hasJustRung
    ? { reminder, occurrence }
    : null;
}

/** Of a task that lapses, only the latest alert matters; of a bill or a dose, each occurrence's. */
const topicOf = ({ reminder, occurrence }: Announced, { now }: Moment): string =>
  reminder.kind === 'medicine' || owesEveryMiss(reminder) || occurrence.at > now
    ? occurrenceKey(occurrence)
    : reminder.id;

/** Yesterday's entry is being replaced under the same id, so dismissing it could take today's. */
function isBeingReplaced(entry: ShownNotification, { now, zone }: Moment): boolean {
  const payload = unpackPayload(entry);
  return (
    payload?.kind === 'routine' &&
    payload.time === timeAt(now, zone) &&
    (payload.weekday === null || payload.weekday === weekdayOf(dateAt(now, zone))) &&
    now - entry.deliveredAt > HOUR
  );
}

/** What it takes for the tray to hold only alerts that still ask for an answer. */
export function tidyTray(
  shown: ShownNotification[],
  reminders: TrackedReminders,
  moment: Moment,
  wording: Wording,
): TrayChanges {
  const changes: TrayChanges = { show: [], dismiss: [], reminderIds: new Set() };
  const topics = new Set<string>();
  let keptCount = 0;
  const latestFirst = shown
    .flatMap((entry) => {
      const firing = firingOf(entry, moment.zone);
      return firing && !isBeingReplaced(entry, moment) ? [{ entry, firing }] : [];
    })
    .sort((a, b) => b.firing.at - a.firing.at || b.entry.deliveredAt - a.entry.deliveredAt);

  for (const { entry, firing } of latestFirst) {
    const asking = firing.subjects
      .flatMap((one) => stillAsking(reminders.get(one.reminderId), one, firing, moment) ?? [])
      .filter((announced) => !topics.has(topicOf(announced, moment)));
    const [first, ...others] = asking;
    if (!first || keptCount >= MOST_SHOWN) {
      changes.dismiss.push(entry.id);
      continue;
    }
    keptCount++;
    for (const announced of asking) {
      topics.add(topicOf(announced, moment));
      if (announced.occurrence.at <= moment.now) changes.reminderIds.add(announced.reminder.id);
    }
    if (asking.length < firing.subjects.length) {
      // Under a new id, since on iOS the old one would replace a pending repeating request.
      const id = `rest|${firing.at}|${asking.length}`;
      const rest = alertMessage(id, [first, ...others], firing.at, moment.zone, wording);
      changes.show.push({ ...rest, channel: 'quiet' });
      changes.dismiss.push(entry.id);
    }
  }
  return changes;
}
