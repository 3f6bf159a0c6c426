import { isAmong, type Writing } from '@/shared/services/database';
import { addDays, type DateKey, type Instant, MINUTE } from '@/shared/time';
import type { Amount } from '@/shared/typed-input';

import type { OccurrenceRef, Schedule } from '../model';
import {
  answer,
  correctAmount,
  findUnanswered,
  hide,
  renew,
  reopen,
  snooze,
} from '../rules/answers';
import { recordMisses } from '../rules/bookkeeping';
import { stepKey } from '../rules/occurrences';
import { type Move, reschedule } from '../rules/rescheduling';
import {
  changeSchedule,
  recordsAt,
  recordsFrom,
  recordsOnlyIn,
  type ScheduleChange,
} from '../storage/change-schedule';
import { occurrences } from '../tables';

/** Null where the action was stale or repeated, and so changed nothing. */
type Result = Promise<ScheduleChange | null>;

const changeOccurrence = (
  writing: Writing,
  ref: OccurrenceRef,
  rule: (schedule: Schedule) => Schedule,
): Result =>
  changeSchedule(
    writing,
    ref.reminderId,
    ({ reminder }) => [(reminder.kind === 'expiry' ? recordsFrom : recordsAt)(ref.scheduledAt)],
    rule,
  );

export const answerOccurrence = (
  writing: Writing,
  ref: OccurrenceRef,
  outcome: 'done' | 'skipped',
): Result =>
  changeOccurrence(writing, ref, (schedule) => answer(schedule, ref, outcome, writing.moment));

export const renewExpiry = (
  writing: Writing,
  ref: OccurrenceRef,
  newDate: DateKey | null,
): Result =>
  changeOccurrence(writing, ref, (schedule) => renew(schedule, ref, newDate, writing.moment));

/** Snooze on an alert: it rings again at `until`, even if the occurrence is not yet due. */
export const snoozeOccurrence = (writing: Writing, ref: OccurrenceRef, until: Instant): Result =>
  changeOccurrence(writing, ref, (schedule) => snooze(schedule, ref, until, writing.moment));

/** Snooze on a row: what is due rings again, and what is not yet due only leaves Home for today. */
export const putOffOccurrence = (writing: Writing, ref: OccurrenceRef, minutes: number): Result =>
  changeOccurrence(writing, ref, (schedule) => {
    const { moment } = writing;
    const isAhead = (findUnanswered(schedule, ref, moment)?.at ?? 0) > moment.now;
    return isAhead
      ? hide(schedule, ref, moment)
      : snooze(schedule, ref, moment.now + minutes * MINUTE, moment);
  });

export const rescheduleOccurrence = (writing: Writing, ref: OccurrenceRef, move: Move): Result =>
  changeSchedule(
    writing,
    ref.reminderId,
    () => [recordsAt(ref.scheduledAt), recordsFrom(addDays(move.date, -1))],
    (schedule) => reschedule(schedule, ref, move, writing.moment),
  );

/** Undo from the history. */
export const reopenOccurrence = (writing: Writing, ref: OccurrenceRef): Result =>
  changeOccurrence(writing, ref, (schedule) => {
    const reopened = reopen(schedule, ref, writing.moment);
    return reopened === schedule ? schedule : recordMisses(reopened, writing.moment, 0);
  });

export const correctPaidAmount = (
  writing: Writing,
  ref: OccurrenceRef,
  amount: Amount | null,
): Result =>
  changeOccurrence(writing, ref, (schedule) =>
    correctAmount(schedule, ref, amount, writing.moment),
  );

/** Undo from the toast. It keeps what has happened to other occurrences since, and yields to an edit. */
export function revertChange(writing: Writing, { before, after }: ScheduleChange): Result {
  const written = recordsOnlyIn(after.records, before.records);
  const replaced = recordsOnlyIn(before.records, after.records);
  const keys = new Set([...written, ...replaced].map(stepKey));
  return changeSchedule(
    writing,
    before.reminder.id,
    () => [
      isAmong(
        occurrences.id,
        written.map(({ id }) => id),
      ),
      recordsFrom(before.reminder.dueAt.slice(0, 10)),
    ],
    (current) => {
      const { updatedAt, anchorAt } = current.reminder;
      if (updatedAt !== after.reminder.updatedAt || anchorAt !== after.reminder.anchorAt)
        return current;
      return {
        ...before,
        records: [...current.records.filter((record) => !keys.has(stepKey(record))), ...replaced],
      };
    },
  );
}
