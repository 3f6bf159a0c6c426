import { byTime, firstOf, takeWhile } from '@/shared/collections';
import { DAY, type Instant, MINUTE, type Moment } from '@/shared/time';

import type { Occurrence, TrackedReminder } from '../model';
import { intervalLength, owesEveryMiss } from './interval';
import {
  computedOccurrences,
  isAnswered,
  isOpen,
  MISSED_AFTER,
  occurrenceOfRecord,
  openRecordsOf,
  unsettledOccurrences,
} from './occurrences';
import { countSteps, fromItsStart, stepsOf } from './series';

export const STANDING_STATES = ['overdue', 'upcoming', 'snoozed', 'paused', 'ended'] as const;

export type StandingState = (typeof STANDING_STATES)[number];

/** What a reminder's one row says, on Home and in lists. */
export interface Standing {
  state: StandingState;
  /** The occurrence that the row's buttons answer. */
  current: Occurrence | null;
  otherMisses: number;
}

interface Owed {
  current: Occurrence;
  misses: number;
}

const isDue = (moment: Moment) => (occurrence: Occurrence) => occurrence.at <= moment.now;

const backlogOf = ({ backlog }: TrackedReminder, moment: Moment): Occurrence[] =>
  backlog ? [occurrenceOfRecord(backlog.offered, moment)] : [];

/** Misses after `after` that the catch-up has yet to write down. */
function unrecordedMisses(tracked: TrackedReminder, moment: Moment, after: Instant): number {
  const { now, zone } = moment;
  const isLate = ({ at, outcome }: Occurrence): boolean => outcome === 'missed' && at > after;
  const lapsedRecords = openRecordsOf(tracked, moment).filter(isLate).length;
  const first = firstOf(computedOccurrences(tracked, moment, after + 1));
  if (first?.outcome !== 'missed') return lapsedRecords;

  const end = now - MISSED_AFTER + 1;
  const recordedSteps = tracked.records.filter((record) => {
    const { at } = occurrenceOfRecord({ ...record, dueAt: record.scheduledAt }, moment);
    return at >= first.at && at < end;
  });
  return lapsedRecords + countSteps(tracked, zone, first.at, end) - recordedSteps.length;
}

function oldestOwed(tracked: TrackedReminder, moment: Moment): Owed | null {
  const unsettled = firstOf(unsettledOccurrences(tracked, moment));
  const [current] = [...backlogOf(tracked, moment), ...(unsettled ? [unsettled] : [])]
    .filter(isDue(moment))
    .sort(byTime);
  if (!current) return null;
  return {
    current,
    misses: (tracked.backlog?.count ?? 0) + unrecordedMisses(tracked, moment, -Infinity),
  };
}

function latestComputed(tracked: TrackedReminder, moment: Moment): Occurrence[] {
  const first = firstOf(computedOccurrences(tracked, moment));
  if (!first || first.at > moment.now) return [];
  // Looks back twice as far each time, so that a year of five-minute steps is not walked through.
  for (let span = intervalLength(tracked.reminder); ; span *= 2) {
    const due = takeWhile(computedOccurrences(tracked, moment, moment.now - span), isDue(moment));
    if (due.length > 0) return due.slice(-1);
  }
}

function latestOwed(tracked: TrackedReminder, moment: Moment): Owed | null {
  const recorded = tracked.records.map((record) => occurrenceOfRecord(record, moment));
  const due = [...backlogOf(tracked, moment), ...recorded, ...latestComputed(tracked, moment)]
    .filter(isDue(moment))
    .sort(byTime);
  const current = due[due.length - 1];
  if (!current || isAnswered(current)) return null;

  const lastAnswerAt = due.filter(isAnswered).pop()?.at ?? -Infinity;
  const recordedMisses = backlogOf(tracked, moment).some(({ at }) => at > lastAnswerAt)
    ? (tracked.backlog?.count ?? 0)
    : 0;
  return { current, misses: recordedMisses + unrecordedMisses(tracked, moment, lastAnswerAt) };
}

/** A dose is offered only until halfway to the next, so that nobody is invited to take two. */
function doseOwed(tracked: TrackedReminder, moment: Moment): Owed | null {
  const { now, zone } = moment;
  const recorded = tracked.records.map((record) => occurrenceOfRecord(record, moment));
  const nextDoseAt = ({ at }: Occurrence): Instant => {
    const isMovedAway = (scheduledAt: string): boolean =>
      recorded.some((other) => other.scheduledAt === scheduledAt && other.dueAt !== scheduledAt);
    const laterRecords = recorded.filter((other) => other.at > at).map((other) => other.at);
    for (const step of stepsOf(fromItsStart(tracked), zone, at + 1)) {
      if (!isMovedAway(step.scheduledAt)) return Math.min(step.at, ...laterRecords);
    }
    return Math.min(...laterRecords);
  };
  const current = takeWhile(
    unsettledOccurrences(tracked, moment, now - 2 * DAY),
    isDue(moment),
  ).find((dose) => isOpen(dose) && now < (dose.at + nextDoseAt(dose)) / 2);
  return current ? { current, misses: 0 } : null;
}

function workOutStanding(tracked: TrackedReminder, moment: Moment): Standing {
  const { reminder } = tracked;
  if (reminder.status === 'paused') return { state: 'paused', current: null, otherMisses: 0 };
  const findOwed =
    reminder.kind === 'medicine' ? doseOwed : owesEveryMiss(reminder) ? oldestOwed : latestOwed;
  const owed = findOwed(tracked, moment);
  const current = owed?.current ?? firstOf(unsettledOccurrences(tracked, moment, moment.now + 1));
  if (!current) {
    const isSkippedExpiry = reminder.kind === 'expiry' && reminder.status === 'active';
    const hasExpired = isSkippedExpiry && !firstOf(stepsOf(tracked, moment.zone, moment.now));
    const state = hasExpired ? 'overdue' : isSkippedExpiry ? 'upcoming' : 'ended';
    return { state, current: null, otherMisses: 0 };
  }

  const isPutOff = Math.max(current.snoozedUntil ?? 0, current.hiddenUntil ?? 0) > moment.now;
  return {
    state: isPutOff ? 'snoozed' : owed ? 'overdue' : 'upcoming',
    current,
    otherMisses: owed ? owed.misses - (current.outcome === 'missed' ? 1 : 0) : 0,
  };
}

const remembered = new WeakMap<TrackedReminder, { key: string; standing: Standing }>();

/** Remembered within a minute, so that answering one reminder does not work out all the others. */
export function standingOf(tracked: TrackedReminder, moment: Moment): Standing {
  // Only a snooze can end in the middle of a minute.
  if (tracked.records.some(({ snoozedUntil }) => snoozedUntil !== null)) {
    return workOutStanding(tracked, moment);
  }
  const key = `${Math.floor(moment.now / MINUTE)}${moment.zone}`;
  let known = remembered.get(tracked);
  if (known?.key !== key) {
    known = { key, standing: workOutStanding(tracked, moment) };
    remembered.set(tracked, known);
  }
  return known.standing;
}
