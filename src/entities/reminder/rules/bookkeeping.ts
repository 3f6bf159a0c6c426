import { firstOf } from '@/shared/collections';
import { newId } from '@/shared/services/ids';
import { instantOfStamp, type Moment, type Stamp } from '@/shared/time';

import type { Occurrence, OccurrenceRecord, Reminder, Schedule } from '../model';
import {
  computedOccurrences,
  findRecord,
  isOpen,
  missedAt,
  occurrenceOfRecord,
  openRecordsOf,
  unrecordedSteps,
} from './occurrences';
import { seriesStampAt, stepsOf } from './series';

export const recordOf = ({ at: _at, date: _date, ...facts }: Occurrence): OccurrenceRecord => ({
  id: newId(),
  ...facts,
});

export const withReminder = (schedule: Schedule, changes: Partial<Reminder>): Schedule => ({
  ...schedule,
  reminder: { ...schedule.reminder, ...changes },
});

export const withoutRecords = (
  schedule: Schedule,
  isDropped: (record: OccurrenceRecord) => boolean,
): Schedule => ({ ...schedule, records: schedule.records.filter((record) => !isDropped(record)) });

/** Changes the occurrence's record, making one if it has none. */
export function withRecord(
  schedule: Schedule,
  occurrence: Occurrence,
  changes: Partial<OccurrenceRecord>,
): Schedule {
  const existing = findRecord(schedule, occurrence);
  const changed = { ...(existing ?? recordOf(occurrence)), ...changes };
  return {
    ...schedule,
    records: [...schedule.records.filter((record) => record !== existing), changed],
  };
}

export const laterOf = (one: Stamp, other: Stamp): Stamp => (one > other ? one : other);

export const earlierOf = (one: Stamp, other: Stamp): Stamp => (one < other ? one : other);

/** Moves `dueAt` on to the first step with no record, and ends or revives a series with none left. */
export function settle(schedule: Schedule, zone: string): Schedule {
  const { reminder, records } = schedule;
  if (reminder.kind === 'expiry' || reminder.status === 'paused') return schedule;
  const next = firstOf(unrecordedSteps(schedule, zone));
  if (next) return withReminder(schedule, { dueAt: next.scheduledAt });

  const pastTheEnd = firstOf(unrecordedSteps(withReminder(schedule, { repeatUntil: null }), zone));
  return withReminder(schedule, {
    dueAt: pastTheEnd?.scheduledAt ?? reminder.dueAt,
    status: records.some(isOpen) ? 'active' : 'ended',
  });
}

export const hasUnrecordedMisses = (schedule: Schedule, moment: Moment): boolean =>
  firstOf(computedOccurrences(schedule, moment))?.outcome === 'missed' ||
  openRecordsOf(schedule, moment).some(({ outcome }) => outcome === 'missed');

/** Writes down what has gone unanswered for a day, oldest first, up to `most` new records. */
export function recordMisses(schedule: Schedule, moment: Moment, most = Infinity): Schedule {
  if (schedule.reminder.status === 'paused') return schedule;
  const records = schedule.records.map((record): OccurrenceRecord =>
    isOpen(record) && occurrenceOfRecord(record, moment).outcome === 'missed'
      ? { ...record, outcome: 'missed' }
      : record,
  );
  const limit = records.length + most;
  for (const occurrence of computedOccurrences(schedule, moment)) {
    if (occurrence.outcome !== 'missed' || records.length >= limit) break;
    records.push(recordOf(occurrence));
  }
  return settle({ ...schedule, records }, moment.zone);
}

/** Gives a record to every step that is due, so that the series may then change under it. */
export function recordAllDue(schedule: Schedule, moment: Moment): Schedule {
  const caughtUp = recordMisses(schedule, moment);
  const records = [...caughtUp.records];
  for (const occurrence of computedOccurrences(caughtUp, moment)) {
    if (occurrence.at > moment.now) break;
    records.push(recordOf(occurrence));
  }
  return settle({ ...caughtUp, records }, moment.zone);
}

export const isMissedTooEarly = (record: OccurrenceRecord, moment: Moment): boolean =>
  record.outcome === 'missed' && missedAt(occurrenceOfRecord(record, moment)) > moment.now;

/** Nothing but the passing of time has happened to it. */
const isUntouched = (record: OccurrenceRecord): boolean =>
  record.dueAt === record.scheduledAt && record.snoozedUntil === null;

/**
 * After a clock that ran ahead is put right: takes back the misses that have not happened, and
 * lets a series that was edited or resumed in that false future run from now. Answers stay.
 */
export function withdrawFalseFuture(schedule: Schedule, moment: Moment): Schedule {
  const { reminder } = schedule;
  const { now, zone } = moment;
  const wasChangedAhead = reminder.updatedAt > now;
  const ranOut = reminder.kind !== 'expiry' && !firstOf(stepsOf(schedule, zone));
  let dueAt = wasChangedAhead
    ? earlierOf(reminder.dueAt, seriesStampAt(reminder, now, zone))
    : reminder.dueAt;

  const records = schedule.records.flatMap((record): OccurrenceRecord[] => {
    if (!isMissedTooEarly(record, moment)) return [record];
    // The series cannot make again what "this and following" left before its start.
    const isPlainStep = isUntouched(record) && record.scheduledAt >= reminder.anchorAt;
    if (!isPlainStep || instantOfStamp(record.dueAt, zone) <= now) {
      return [{ ...record, outcome: record.snoozedUntil === null ? 'pending' : 'snoozed' }];
    }
    dueAt = earlierOf(dueAt, record.scheduledAt);
    return [];
  });
  const restored = withReminder(
    { ...schedule, records },
    {
      dueAt: laterOf(dueAt, reminder.anchorAt),
      updatedAt: Math.min(reminder.updatedAt, now),
      status: reminder.status === 'ended' && ranOut ? 'active' : reminder.status,
    },
  );
  return settle(restored, zone);
}
