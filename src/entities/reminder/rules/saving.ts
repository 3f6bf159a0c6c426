import { takeFirst } from '@/shared/collections';
import { dateOfStamp, instantOfStamp, type Moment, startOfDay, todayOf } from '@/shared/time';

import type { OccurrenceRecord, Schedule } from '../model';
import { recordAllDue, recordMisses, settle, withReminder } from './bookkeeping';
import { draftOf, type ReminderDraft, scheduleOfDraft } from './draft';
import { countsElapsedTime } from './interval';
import {
  findOccurrence,
  isAnswered,
  isOpen,
  keyOfStep,
  occurrenceOfRecord,
  stepKey,
  unsettledOccurrencesIn,
} from './occurrences';
import { fromNowOn } from './pausing';
import { fromItsStart, seriesStampAt, stepsOf } from './series';

/** Saving invents no history: a start that alone has passed is overdue, and all else lies ahead. */
function begin(schedule: Schedule, moment: Moment): Schedule {
  const [, second] = takeFirst(stepsOf(schedule, moment.zone), 2);
  const isUnderWay =
    schedule.reminder.kind === 'medicine' || (second !== undefined && second.at <= moment.now);
  return isUnderWay ? fromNowOn(schedule, moment) : schedule;
}

export const createSchedule = (id: string, draft: ReminderDraft, moment: Moment): Schedule =>
  recordMisses(begin(scheduleOfDraft(id, draft, moment), moment), moment);

function timingOf(schedule: Schedule, zone: string): string {
  const { kind, date, time, intervalCount, intervalUnit, doses } = draftOf(schedule, zone);
  return JSON.stringify([
    kind,
    date,
    time,
    intervalCount,
    intervalUnit,
    doses.map((dose) => dose.time + dose.id),
  ]);
}

/** The step at the start, if it is all that has ever been due and nobody answered it. */
function soleUnansweredStart(schedule: Schedule, moment: Moment): string | null {
  const [first, second] = takeFirst(stepsOf(fromItsStart(schedule), moment.zone), 2);
  if (!first || (second && second.at <= moment.now)) return null;
  const key = keyOfStep(first);
  const isClosed = (record: OccurrenceRecord): boolean =>
    schedule.reminder.kind === 'expiry' ? record.outcome === 'done' : isAnswered(record);
  return schedule.records.some((record) => stepKey(record) === key && isClosed(record))
    ? null
    : key;
}

/** What an open record of the old series becomes in the new one, if it still stands for anything. */
function carriedOver(
  record: OccurrenceRecord,
  old: Schedule,
  fresh: Schedule,
  moment: Moment,
): OccurrenceRecord[] {
  if (record.doseId !== null && !fresh.doses.some(({ id }) => id === record.doseId)) return [];
  const successor = findOccurrence(fresh, record, moment);
  const hasCome = instantOfStamp(record.scheduledAt, moment.zone) <= moment.now;
  if (!successor) {
    // Left pending ahead of the series by "this and following".
    const isBeforeSeries =
      record.scheduledAt < old.reminder.anchorAt && record.scheduledAt < fresh.reminder.anchorAt;
    return hasCome || isBeforeSeries ? [record] : [];
  }
  const isMoved = record.dueAt !== record.scheduledAt;
  if (isMoved || (hasCome && successor.at <= moment.now)) return [record];
  // A snoozed lead alert still rings, and the occurrence takes its new time.
  const { scheduledAt } = successor;
  return !hasCome && record.snoozedUntil !== null
    ? [{ ...record, scheduledAt, dueAt: scheduledAt }]
    : [];
}

function retime(before: Schedule, fresh: Schedule, moment: Moment): Schedule {
  const { zone } = moment;
  const today = todayOf(moment);
  const old = recordAllDue(before, moment);
  const startOf = ({ reminder }: Schedule): string => dateOfStamp(reminder.anchorAt, zone);
  const corrected = startOf(old) === startOf(fresh) ? null : soleUnansweredStart(old, moment);
  const isExpiry = fresh.reminder.kind === 'expiry';

  const records = old.records.flatMap((record) => {
    // An expiry typed back to a date that was once renewed is open again.
    if (isExpiry && record.scheduledAt.startsWith(startOf(fresh))) return [];
    if (stepKey(record) === corrected) return [];
    return isOpen(record) ? carriedOver(record, old, fresh, moment) : [record];
  });
  const retimed = { ...fresh, records };
  if (corrected !== null) return begin(retimed, moment);

  // Today's bill stays due when its time is moved to earlier in the day.
  const keepsToday =
    fresh.reminder.kind === 'recurring' &&
    !countsElapsedTime(fresh.reminder) &&
    unsettledOccurrencesIn(old, moment, { from: today, to: today }).length > 0;
  return keepsToday
    ? withReminder(retimed, { dueAt: seriesStampAt(fresh.reminder, startOfDay(today, zone), zone) })
    : fromNowOn(retimed, moment);
}

function keepTiming(before: Schedule, fresh: Schedule, moment: Moment): Schedule {
  const old = recordMisses(before, moment);
  const { anchorAt, dueAt, status, repeatUntil } = old.reminder;
  const kept = withReminder({ ...fresh, records: old.records }, { anchorAt, dueAt, status });
  if (repeatUntil === fresh.reminder.repeatUntil) return kept;

  // Steps that passed beyond the old end were never due.
  const [lastStep] = takeFirst(stepsOf(old, moment.zone), 1);
  const continued = lastStep && status !== 'ended' ? kept : fromNowOn(kept, moment);
  return withReminder(continued, { status: 'active' });
}

/** Edits apply from now on. What is done, skipped or missed keeps its time, dosage and amount. */
export function editSchedule(before: Schedule, draft: ReminderDraft, moment: Moment): Schedule {
  const { id, createdAt, status } = before.reminder;
  const fresh = withReminder(scheduleOfDraft(id, draft, moment), { createdAt });
  const isRetimed = timingOf(before, moment.zone) !== timingOf(fresh, moment.zone);
  const edited = (isRetimed ? retime : keepTiming)(before, fresh, moment);
  const { amount, repeatUntil } = edited.reminder;

  const records = edited.records.flatMap((record) => {
    if (!isOpen(record)) return [record];
    const isPastTheEnd =
      repeatUntil !== null && dateOfStamp(record.scheduledAt, moment.zone) > repeatUntil;
    if (isPastTheEnd && occurrenceOfRecord(record, moment).at > moment.now) return [];
    const dosage = edited.doses.find((dose) => dose.id === record.doseId)?.dosage ?? record.dosage;
    return [{ ...record, amount, dosage }];
  });
  const updated = { ...edited, records };
  return status === 'paused'
    ? withReminder(updated, { status })
    : settle(recordMisses(updated, moment), moment.zone);
}
