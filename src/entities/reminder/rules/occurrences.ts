import { byTime, mergeByTime, takeWhile } from '@/shared/collections';
import {
  DAY,
  dateOfStamp,
  type DateSpan,
  endOfDay,
  type Instant,
  instantOfStamp,
  isFixedStamp,
  type Moment,
  startOfDay,
} from '@/shared/time';

import type {
  Occurrence,
  OccurrenceRecord,
  OccurrenceRef,
  Outcome,
  Reminder,
  Schedule,
} from '../model';
import { type Step, stepsOf } from './series';

export const MISSED_AFTER = DAY;

export const isOpen = ({ outcome }: { outcome: Outcome }): boolean =>
  outcome === 'pending' || outcome === 'snoozed';

export const isAnswered = ({ outcome }: { outcome: Outcome }): boolean =>
  outcome === 'done' || outcome === 'skipped';

export const wasPutOff = ({ snoozedUntil, hiddenUntil }: Occurrence): boolean =>
  snoozedUntil !== null || hiddenUntil !== null;

/** Whether it has an answer, a snooze or a move to take back. */
export const canReopen = (occurrence: Occurrence): boolean =>
  isAnswered(occurrence) || wasPutOff(occurrence) || occurrence.dueAt !== occurrence.scheduledAt;

export const refOf = ({ reminderId, scheduledAt, doseId }: OccurrenceRef): OccurrenceRef => ({
  reminderId,
  scheduledAt,
  doseId,
});

/** Tells every occurrence of every reminder apart, for lists and maps. */
export const occurrenceKey = ({ reminderId, scheduledAt, doseId }: OccurrenceRef): string =>
  `${reminderId}|${scheduledAt}|${doseId ?? ''}`;

/**
 * Within a series, a day's step stays the same step when its time is edited. So moving a dose
 * from 08:00 to 09:00 after taking it does not ask for it again that day.
 */
export const stepKey = ({ scheduledAt, doseId }: Omit<OccurrenceRef, 'reminderId'>): string =>
  isFixedStamp(scheduledAt) ? scheduledAt : `${scheduledAt.slice(0, 10)}|${doseId ?? ''}`;

export const keyOfStep = ({ scheduledAt, dose }: Step): string =>
  stepKey({ scheduledAt, doseId: dose?.id ?? null });

export const missedAt = ({ at, snoozedUntil }: Pick<Occurrence, 'at' | 'snoozedUntil'>): Instant =>
  Math.max(at, snoozedUntil ?? at) + MISSED_AFTER;

function openOutcome(at: Instant, snoozedUntil: Instant | null, now: Instant): Outcome {
  if (now >= missedAt({ at, snoozedUntil })) return 'missed';
  // A snoozed lead alert leaves no mark on the occurrence once it has rung.
  return snoozedUntil !== null && (snoozedUntil > now || snoozedUntil > at) ? 'snoozed' : 'pending';
}

export function occurrenceOfRecord(record: OccurrenceRecord, { now, zone }: Moment): Occurrence {
  const { id: _id, ...facts } = record;
  const at = instantOfStamp(record.dueAt, zone);
  return {
    ...facts,
    at,
    date: dateOfStamp(record.dueAt, zone),
    outcome: isOpen(record) ? openOutcome(at, record.snoozedUntil, now) : record.outcome,
  };
}

export const occurrenceOfStep = (reminder: Reminder, step: Step, now: Instant): Occurrence => ({
  reminderId: reminder.id,
  scheduledAt: step.scheduledAt,
  doseId: step.dose?.id ?? null,
  dueAt: step.scheduledAt,
  outcome: openOutcome(step.at, null, now),
  actedAt: null,
  snoozedUntil: null,
  hiddenUntil: null,
  dosage: step.dose?.dosage ?? null,
  amount: reminder.amount,
  at: step.at,
  date: step.date,
});

export function* unrecordedSteps(
  schedule: Schedule,
  zone: string,
  from?: Instant,
): Generator<Step> {
  const recorded = new Set(schedule.records.map(stepKey));
  for (const step of stepsOf(schedule, zone, from)) {
    if (recorded.size === 0 || !recorded.has(keyOfStep(step))) yield step;
  }
}

/** The occurrences that have no record, in order. */
export function* computedOccurrences(
  schedule: Schedule,
  moment: Moment,
  from?: Instant,
): Generator<Occurrence> {
  if (schedule.reminder.status !== 'active') return;
  for (const step of unrecordedSteps(schedule, moment.zone, from)) {
    yield occurrenceOfStep(schedule.reminder, step, moment.now);
  }
}

/** The open records, in order. They are dormant while the reminder is paused. */
export const openRecordsOf = ({ reminder, records }: Schedule, moment: Moment): Occurrence[] =>
  reminder.status === 'paused'
    ? []
    : records
        .filter(isOpen)
        .map((record) => occurrenceOfRecord(record, moment))
        .sort(byTime);

/**
 * Every occurrence with no final record, in order and often without end: those to come, those due
 * now, and misses that are not written down yet. With the final records it makes the whole story.
 */
export function unsettledOccurrences(
  schedule: Schedule,
  moment: Moment,
  from: Instant = -Infinity,
): Iterable<Occurrence> {
  const computed = computedOccurrences(schedule, moment, from);
  const recorded = openRecordsOf(schedule, moment).filter(({ at }) => at >= from);
  return recorded.length === 0 ? computed : mergeByTime([recorded, computed]);
}

export function unsettledOccurrencesIn(
  schedule: Schedule,
  moment: Moment,
  range: DateSpan,
): Occurrence[] {
  const end = endOfDay(range.to, moment.zone);
  return takeWhile(
    unsettledOccurrences(schedule, moment, startOfDay(range.from, moment.zone)),
    ({ at, date }) => at < end || date <= range.to,
  ).filter(({ date }) => date >= range.from);
}

export function findRecord(
  { records }: Schedule,
  ref: OccurrenceRef,
): OccurrenceRecord | undefined {
  const key = stepKey(ref);
  const sameStep = records.filter((record) => stepKey(record) === key);
  return sameStep.find(({ scheduledAt }) => scheduledAt === ref.scheduledAt) ?? sameStep[0];
}

/** Null where the reference is stale. A final record is found only if the schedule holds it. */
export function findOccurrence(
  schedule: Schedule,
  ref: OccurrenceRef,
  moment: Moment,
): Occurrence | null {
  const record = findRecord(schedule, ref);
  if (record) return occurrenceOfRecord(record, moment);
  const from = isFixedStamp(ref.scheduledAt)
    ? Date.parse(ref.scheduledAt)
    : startOfDay(ref.scheduledAt.slice(0, 10), moment.zone);
  const lastDate = dateOfStamp(ref.scheduledAt, moment.zone);
  const key = stepKey(ref);
  for (const occurrence of computedOccurrences(schedule, moment, from)) {
    if (stepKey(occurrence) === key) return occurrence;
    if (occurrence.date > lastDate || isFixedStamp(occurrence.scheduledAt)) break;
  }
  return null;
}

/** Whether this is the expiry that the reminder now stands for, rather than one renewed long ago. */
export const isCurrentExpiry = (reminder: Reminder, { scheduledAt }: OccurrenceRef): boolean =>
  reminder.kind === 'expiry' && scheduledAt.slice(0, 10) === reminder.anchorAt.slice(0, 10);
