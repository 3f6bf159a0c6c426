import { DAY, HOUR, MINUTE } from '@/shared/time';

import type { IntervalUnit, Reminder } from '../model';

type Interval = Pick<Reminder, 'intervalCount' | 'intervalUnit'>;

// Months and years at their shortest.
const UNIT_LENGTHS: Record<IntervalUnit, number> = {
  minute: MINUTE,
  hour: HOUR,
  day: DAY,
  week: 7 * DAY,
  month: 28 * DAY,
  year: 365 * DAY,
};

/** The shortest time between two steps. An expiry has no next step. */
export const intervalLength = ({ intervalCount, intervalUnit }: Interval): number =>
  intervalCount && intervalUnit ? intervalCount * UNIT_LENGTHS[intervalUnit] : Infinity;

/** Minute and hour repeats count elapsed time; all others follow the wall clock. */
export const countsElapsedTime = ({ intervalUnit }: Pick<Reminder, 'intervalUnit'>): boolean =>
  intervalUnit === 'minute' || intervalUnit === 'hour';

export const allowsLeadDays = (reminder: Interval & Pick<Reminder, 'kind'>): boolean =>
  reminder.kind !== 'medicine' && intervalLength(reminder) >= UNIT_LENGTHS.week;

/** Whether each miss stays owed, as a month's bill does, rather than lapsing with the next answer. */
export const owesEveryMiss = (reminder: Reminder): boolean =>
  reminder.kind !== 'medicine' &&
  (reminder.amount !== null || intervalLength(reminder) >= UNIT_LENGTHS.month);
