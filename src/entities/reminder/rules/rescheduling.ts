import { takeWhile } from '@/shared/collections';
import { Refusal } from '@/shared/i18n';
import {
  type DateKey,
  instantAt,
  instantOfStamp,
  type Moment,
  type Stamp,
  type TimeOfDay,
  todayOf,
  wallStamp,
} from '@/shared/time';

import type { Dose, Occurrence, OccurrenceRef, Schedule } from '../model';
import { findUnanswered, withExpiryOn } from './answers';
import {
  earlierOf,
  laterOf,
  recordMisses,
  recordOf,
  withoutRecords,
  withRecord,
  withReminder,
} from './bookkeeping';
import { computedOccurrences, isAnswered, isCurrentExpiry, isOpen, stepKey } from './occurrences';
import { countSteps, seriesStampAt, seriesStampOn } from './series';

export interface Move {
  date: DateKey;
  time: TimeOfDay;
  /** `following` re-anchors the series. An expiry simply takes the new date. */
  reach: 'one' | 'following';
}

/** The steps before a re-anchored one each need a record to stay pending. */
const MOST_STEPS_KEPT = 1000;

export const inOrderOfTime = (doses: Dose[]): Dose[] =>
  [...doses].sort((one, other) => (one.time + one.id < other.time + other.id ? -1 : 1));

function moveExpiry(
  schedule: Schedule,
  occurrence: Occurrence,
  date: DateKey,
  moment: Moment,
): Schedule {
  if (date < todayOf(moment)) throw new Refusal('reminder.refusal.inThePast');
  const rest = withoutRecords(schedule, (record) => stepKey(record) === stepKey(occurrence));
  if (rest.records.some(({ scheduledAt }) => scheduledAt.slice(0, 10) >= date)) {
    throw new Refusal('reminder.refusal.beforePrevious');
  }
  return withExpiryOn(rest, date);
}

/** Records the steps before the occurrence, and forgets what was open from it on. */
function cutSeriesAt(schedule: Schedule, occurrence: Occurrence, moment: Moment): Schedule {
  const caughtUp = recordMisses(schedule, moment);
  const cutAt = instantOfStamp(occurrence.scheduledAt, moment.zone);
  if (countSteps(caughtUp, moment.zone, -Infinity, cutAt) > MOST_STEPS_KEPT) {
    throw new Refusal('reminder.refusal.tooFarAhead');
  }
  const earlier = takeWhile(computedOccurrences(caughtUp, moment), ({ at }) => at < cutAt);
  const kept = caughtUp.records.filter((record) => {
    const isTarget = stepKey(record) === stepKey(occurrence);
    const isAhead =
      record.scheduledAt >= occurrence.scheduledAt &&
      instantOfStamp(record.dueAt, moment.zone) > moment.now;
    return !isTarget && !(isOpen(record) && isAhead);
  });
  return { ...caughtUp, records: [...kept, ...earlier.map(recordOf)] };
}

function reanchor(
  schedule: Schedule,
  occurrence: Occurrence,
  move: Move,
  to: Stamp,
  moment: Moment,
): Schedule {
  const { reminder } = schedule;
  if (reminder.repeatUntil !== null && move.date > reminder.repeatUntil) {
    throw new Refusal('reminder.refusal.afterEnd');
  }
  const cut = cutSeriesAt(schedule, occurrence, moment);
  const newKey = stepKey({ scheduledAt: to, doseId: occurrence.doseId });
  const collides = cut.records.some(
    (record) =>
      stepKey(record) === newKey ||
      (record.doseId === occurrence.doseId && !isAnswered(record) && record.scheduledAt >= to),
  );
  if (collides) throw new Refusal('reminder.refusal.beforePrevious');

  const doses = inOrderOfTime(
    cut.doses.map((dose) => (dose.id === occurrence.doseId ? { ...dose, time: move.time } : dose)),
  );
  // A medicine's other doses of that day move with it.
  const anchorAt = doses[0] ? wallStamp(move.date, doses[0].time) : to;
  const resumeAt = laterOf(
    earlierOf(occurrence.scheduledAt, to),
    seriesStampAt(reminder, moment.now + 60_000, moment.zone),
  );
  return withReminder(
    { ...cut, doses },
    {
      anchorAt,
      dueAt: laterOf(anchorAt, earlierOf(resumeAt, to)),
      status: reminder.status === 'ended' ? 'active' : reminder.status,
      updatedAt: moment.now,
    },
  );
}

export function reschedule(
  schedule: Schedule,
  ref: OccurrenceRef,
  move: Move,
  moment: Moment,
): Schedule {
  const { reminder } = schedule;
  const occurrence = findUnanswered(schedule, ref, moment);
  if (!occurrence) return schedule;
  if (isCurrentExpiry(reminder, ref)) return moveExpiry(schedule, occurrence, move.date, moment);
  if (instantAt(move.date, move.time, moment.zone) <= moment.now)
    throw new Refusal('reminder.refusal.inThePast');

  const dueAt = seriesStampOn(reminder, move.date, move.time, moment.zone);
  return move.reach === 'following' && reminder.kind !== 'expiry'
    ? reanchor(schedule, occurrence, move, dueAt, moment)
    : withRecord(schedule, occurrence, {
        dueAt,
        outcome: 'pending',
        snoozedUntil: null,
        hiddenUntil: null,
      });
}
