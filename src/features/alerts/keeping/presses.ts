import {
  answerOccurrence,
  readTrackedReminders,
  type ScheduleChange,
  snoozeOccurrence,
} from '@/entities/reminder';
import type { Runtime } from '@/shared/runtime';
import { stateNote, type Writing } from '@/shared/services/database';
import type { NotificationPress } from '@/shared/services/notifier';
import { type Instant, MINUTE } from '@/shared/time';

import { firingOf, type Subject, unpackPayload } from '../payload';

/** Far more than a phone can still hand over a second time. */
const PRESSES_REMEMBERED = 100;

const handledNote = stateNote<string[]>('alerts.handledPresses');

/** What the screens must do about a press. */
export type PressOutcome =
  | { kind: 'open' | 'reschedule' | 'renew'; subjects: Subject[] }
  | { kind: 'done' | 'skipped'; changes: ScheduleChange[] }
  | { kind: 'snoozed'; changes: ScheduleChange[]; until: Instant }
  | { kind: 'home' | 'dismissed' | 'failed' };

/** Null where the press can be answered without a screen. */
export async function screenNeededBy(
  { database, clock }: Runtime,
  press: NotificationPress,
): Promise<PressOutcome | null> {
  const firing = firingOf(press, clock().zone);
  if (!firing) return { kind: unpackPayload(press)?.kind === 'summary' ? 'home' : 'dismissed' };
  const { subjects } = firing;
  if (press.action === 'open' || press.action === 'reschedule')
    return { kind: press.action, subjects };
  const reminders = await database.read(readTrackedReminders);
  const isExpiry = subjects.some(
    ({ reminderId }) => reminders.get(reminderId)?.reminder.kind === 'expiry',
  );
  return press.action === 'done' && isExpiry ? { kind: 'renew', subjects } : null;
}

/** False where the press has come before: by the task, the listener or the last response. */
export async function claimPress(writing: Writing, press: NotificationPress): Promise<boolean> {
  const key = `${press.action}|${press.deliveredAt}|${press.id}`;
  const handled = (await handledNote.read(writing)) ?? [];
  if (handled.includes(key)) return false;
  await handledNote.write(writing, [...handled, key].slice(-PRESSES_REMEMBERED));
  return true;
}

/** Done, Snooze or Skip, on everything that the alert lists. */
export async function applyPress(
  writing: Writing,
  press: NotificationPress,
  snoozeMinutes: number,
): Promise<PressOutcome> {
  const { now, zone } = writing.moment;
  const until = now + snoozeMinutes * MINUTE;
  const kind = press.action === 'done' ? 'done' : press.action === 'skip' ? 'skipped' : 'snoozed';
  const changes: ScheduleChange[] = [];
  for (const subject of firingOf(press, zone)?.subjects ?? []) {
    if (kind === 'skipped' && subject.isLead) continue;
    const change = await (kind === 'snoozed'
      ? snoozeOccurrence(writing, subject, until)
      : answerOccurrence(writing, subject, kind));
    if (change) changes.push(change);
  }
  if (changes.length === 0) return { kind: 'dismissed' };
  return kind === 'snoozed' ? { kind, changes, until } : { kind, changes };
}
