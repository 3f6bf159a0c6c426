import { Refusal } from '@/shared/i18n';
import {
  type DateKey,
  endOfDay,
  type Instant,
  type Moment,
  todayOf,
  wallStamp,
} from '@/shared/time';
import type { Amount } from '@/shared/typed-input';

import { LEAD_ALERT_TIME, type Occurrence, type OccurrenceRef, type Schedule } from '../model';
import { withoutRecords, withRecord, withReminder } from './bookkeeping';
import {
  canReopen,
  findOccurrence,
  findRecord,
  isAnswered,
  isCurrentExpiry,
  occurrenceOfRecord,
  wasPutOff,
} from './occurrences';

// Each rule returns the very schedule that it was given when the action is stale or repeated.

export function findUnanswered(
  schedule: Schedule,
  ref: OccurrenceRef,
  moment: Moment,
): Occurrence | null {
  const occurrence = findOccurrence(schedule, ref, moment);
  return occurrence && !isAnswered(occurrence) ? occurrence : null;
}

const NOT_PUT_OFF = { snoozedUntil: null, hiddenUntil: null };

/** Done on the current expiry is `renew`, since it needs the new date. */
export function answer(
  schedule: Schedule,
  ref: OccurrenceRef,
  outcome: 'done' | 'skipped',
  moment: Moment,
): Schedule {
  const { reminder } = schedule;
  const occurrence = findUnanswered(schedule, ref, moment);
  if (!occurrence || (outcome === 'done' && isCurrentExpiry(reminder, ref))) return schedule;
  const amount = occurrence.amount ?? reminder.amount;
  return withRecord(schedule, occurrence, { ...NOT_PUT_OFF, outcome, amount, actedAt: moment.now });
}

/** A null date means "not renewing", which ends the reminder and records no payment. */
export function renew(
  schedule: Schedule,
  ref: OccurrenceRef,
  newDate: DateKey | null,
  moment: Moment,
): Schedule {
  const { reminder } = schedule;
  const occurrence = findOccurrence(schedule, ref, moment);
  if (!occurrence || occurrence.outcome === 'done' || !isCurrentExpiry(reminder, ref))
    return schedule;
  if (newDate !== null && newDate <= occurrence.date)
    throw new Refusal('reminder.refusal.renewalTooEarly');

  const amount = newDate === null ? null : reminder.amount;
  const done = withRecord(schedule, occurrence, {
    ...NOT_PUT_OFF,
    outcome: 'done',
    amount,
    actedAt: moment.now,
  });
  return newDate === null ? withReminder(done, { status: 'ended' }) : withExpiryOn(done, newDate);
}

export function withExpiryOn(schedule: Schedule, date: DateKey): Schedule {
  const anchorAt = wallStamp(date, LEAD_ALERT_TIME);
  const { status } = schedule.reminder;
  return withReminder(schedule, {
    anchorAt,
    dueAt: anchorAt,
    status: status === 'ended' ? 'active' : status,
  });
}

/** Rings again at `until`. It moves neither the series nor an alert still to come. */
export function snooze(
  schedule: Schedule,
  ref: OccurrenceRef,
  until: Instant,
  moment: Moment,
): Schedule {
  const occurrence = findUnanswered(schedule, ref, moment);
  if (!occurrence || schedule.reminder.status === 'paused') return schedule;
  if (until <= moment.now) throw new Refusal('reminder.refusal.inThePast');
  // Whole seconds, which is what a backup and an iOS trigger hold.
  const snoozedUntil = Math.ceil(until / 1000) * 1000;
  return withRecord(schedule, occurrence, { outcome: 'snoozed', snoozedUntil, hiddenUntil: null });
}

/** Takes a row that is not yet due off Home until tomorrow or its due time, whichever is sooner. */
export function hide(schedule: Schedule, ref: OccurrenceRef, moment: Moment): Schedule {
  const occurrence = findUnanswered(schedule, ref, moment);
  if (!occurrence) return schedule;
  const hiddenUntil = Math.min(occurrence.at, endOfDay(todayOf(moment), moment.zone));
  return withRecord(schedule, occurrence, { hiddenUntil });
}

/**
 * The series may have been edited since the occurrence was answered or moved. Reopened, it must
 * not ring at the old time, or for a dose or a day that the series no longer has.
 */
function inPresentSeries(schedule: Schedule, ref: OccurrenceRef, moment: Moment): Schedule {
  const { reminder, doses } = schedule;
  const record = findRecord(schedule, ref);
  if (!record || reminder.kind === 'expiry') return schedule;
  const occurrence = occurrenceOfRecord(record, moment);
  const isAhead = occurrence.at > moment.now;
  const step = findOccurrence(
    { reminder: { ...reminder, status: 'active', dueAt: reminder.anchorAt }, doses, records: [] },
    record,
    moment,
  );
  if (step) {
    const { scheduledAt } = step;
    return record.dueAt === record.scheduledAt && (isAhead || step.at > moment.now)
      ? withRecord(schedule, occurrence, { scheduledAt, dueAt: scheduledAt, dosage: step.dosage })
      : schedule;
  }
  const hasItsDose = record.doseId === null || doses.some(({ id }) => id === record.doseId);
  const isBeforeSeries = hasItsDose && record.scheduledAt < reminder.anchorAt;
  return isAhead && !isBeforeSeries
    ? withoutRecords(schedule, (other) => other === record)
    : schedule;
}

/** Takes back an answer, a snooze or a move, in that order of what the occurrence has. */
export function reopen(schedule: Schedule, ref: OccurrenceRef, moment: Moment): Schedule {
  const occurrence = findOccurrence(schedule, ref, moment);
  if (!occurrence || !canReopen(occurrence)) return schedule;
  const dueAt =
    isAnswered(occurrence) || wasPutOff(occurrence) ? occurrence.dueAt : occurrence.scheduledAt;

  const { reminder, doses, records } = schedule;
  // What is still to come is owed as the reminder now stands.
  const present = occurrence.at > moment.now && {
    amount: reminder.amount,
    dosage: doses.find(({ id }) => id === ref.doseId)?.dosage ?? occurrence.dosage,
  };
  const reopened = withRecord(schedule, occurrence, {
    ...NOT_PUT_OFF,
    ...present,
    outcome: 'pending',
    actedAt: null,
    dueAt,
  });
  const isLater = ({ scheduledAt }: OccurrenceRef): boolean => scheduledAt > occurrence.scheduledAt;
  const isLatestRenewal =
    reminder.kind === 'expiry' &&
    occurrence.outcome === 'done' &&
    !records.some((record) => isLater(record) && record.outcome === 'done');
  return isLatestRenewal
    ? withExpiryOn(withoutRecords(reopened, isLater), occurrence.scheduledAt.slice(0, 10))
    : inPresentSeries(reopened, ref, moment);
}

export function correctAmount(
  schedule: Schedule,
  ref: OccurrenceRef,
  amount: Amount | null,
  moment: Moment,
): Schedule {
  const occurrence = findOccurrence(schedule, ref, moment);
  return occurrence?.outcome === 'done' ? withRecord(schedule, occurrence, { amount }) : schedule;
}
