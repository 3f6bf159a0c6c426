import {
  computedOccurrences,
  countsElapsedTime,
  countSteps,
  MISSED_AFTER,
  type Occurrence,
  openRecordsOf,
  type Schedule,
  unsettledOccurrencesIn,
} from '@/entities/reminder';
import { firstOf } from '@/shared/collections';
import {
  type DateSpan,
  endOfDay,
  type Instant,
  isFixedStamp,
  type Moment,
  startOfDay,
} from '@/shared/time';

import type { Run } from '../model';

const runOf = (first: Occurrence, count: number): Run => ({
  first,
  count,
  amount: (first.amount ?? 0) * count,
});

const runOfOne = (occurrence: Occurrence): Run => runOf(occurrence, 1);

/** A record may be left from before the reminder was retimed, and then stands for no step. */
const recordedSteps = (schedule: Schedule, zone: string): Instant[] =>
  schedule.records
    .filter(({ scheduledAt }) => isFixedStamp(scheduledAt))
    .map(({ scheduledAt }) => Date.parse(scheduledAt))
    .filter((at) => countSteps(schedule, zone, at, at + 1) > 0);

/** A day's steps are cut where they turn from missed to due, and from due to still to come. */
function countedRuns(schedule: Schedule, moment: Moment, range: DateSpan): Run[] {
  const { now, zone } = moment;
  const recorded = recordedSteps(schedule, zone);
  const runs: Run[] = [];
  for (let from = startOfDay(range.from, zone); ;) {
    const first = firstOf(computedOccurrences(schedule, moment, from));
    if (!first || first.date > range.to) return runs;
    const turn = [now - MISSED_AFTER, now].find((instant) => instant >= first.at) ?? Infinity;
    const end = Math.max(first.at + 1, Math.min(turn + 1, endOfDay(first.date, zone)));
    const taken = recorded.filter((at) => at >= first.at && at < end).length;
    runs.push(runOf(first, countSteps(schedule, zone, first.at, end) - taken));
    from = end;
  }
}

/** What has no final record on those dates. A five-minute repeat costs what a daily one does. */
export function unsettledRuns(schedule: Schedule, moment: Moment, range: DateSpan): Run[] {
  if (!countsElapsedTime(schedule.reminder)) {
    return unsettledOccurrencesIn(schedule, moment, range).map(runOfOne);
  }
  return openRecordsOf(schedule, moment)
    .filter(({ date }) => date >= range.from && date <= range.to)
    .map(runOfOne)
    .concat(countedRuns(schedule, moment, range));
}
