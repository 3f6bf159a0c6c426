import {
  addDays,
  addMonths,
  DAY,
  dateAt,
  type DateKey,
  dateOfStamp,
  daysBetween,
  fixedStamp,
  type Instant,
  instantAt,
  instantOfStamp,
  LATEST_DATE,
  monthsBetween,
  type Stamp,
  type TimeOfDay,
  wallStamp,
  wallStampAt,
} from '@/shared/time';

import { type Dose, LEAD_ALERT_TIME, type Reminder } from '../model';
import { countsElapsedTime, intervalLength } from './interval';

/** One due time of a series, before anything that happened to it is taken into account. */
export interface Step {
  scheduledAt: Stamp;
  at: Instant;
  date: DateKey;
  dose: Dose | null;
}

interface Series {
  reminder: Reminder;
  doses: Dose[];
}

/** The instant as the kind of stamp that this series uses. */
export const seriesStampAt = (
  reminder: Pick<Reminder, 'intervalUnit'>,
  instant: Instant,
  zone: string,
): Stamp => (countsElapsedTime(reminder) ? fixedStamp(instant) : wallStampAt(instant, zone));

export const seriesStampOn = (
  reminder: Pick<Reminder, 'intervalUnit'>,
  date: DateKey,
  time: TimeOfDay,
  zone: string,
): Stamp =>
  countsElapsedTime(reminder) ? fixedStamp(instantAt(date, time, zone)) : wallStamp(date, time);

function* elapsedSteps(reminder: Reminder, from: Instant, zone: string): Generator<Step> {
  const anchor = Date.parse(reminder.anchorAt);
  const length = intervalLength(reminder);
  const earliest = Math.max(from, anchor, instantOfStamp(reminder.dueAt, zone));
  for (let at = anchor + Math.ceil((earliest - anchor) / length) * length; ; at += length) {
    const date = dateAt(at, zone);
    if (date > (reminder.repeatUntil ?? LATEST_DATE)) return;
    yield { scheduledAt: fixedStamp(at), at, date, dose: null };
  }
}

/** Each date is counted from the anchor, which is how the 31st comes back after February. */
function* seriesDates(reminder: Reminder, from: DateKey): Generator<DateKey> {
  const { intervalCount, intervalUnit } = reminder;
  const anchor = reminder.anchorAt.slice(0, 10);
  if (!intervalCount || !intervalUnit) {
    yield anchor;
    return;
  }
  const isMonthly = intervalUnit === 'month' || intervalUnit === 'year';
  const stride = intervalCount * (intervalUnit === 'year' ? 12 : intervalUnit === 'week' ? 7 : 1);
  const advance = isMonthly ? addMonths : addDays;
  const distance = (isMonthly ? monthsBetween : daysBetween)(anchor, from);
  for (let index = Math.max(0, Math.ceil(distance / stride)); ; index++) {
    const date = advance(anchor, index * stride);
    if (date > (reminder.repeatUntil ?? LATEST_DATE)) return;
    yield date;
  }
}

function* wallClockSteps(
  { reminder, doses }: Series,
  from: Instant,
  zone: string,
): Generator<Step> {
  const ownTime = reminder.kind === 'expiry' ? LEAD_ALERT_TIME : reminder.anchorAt.slice(11);
  const dosesOfDay = reminder.kind === 'medicine' ? doses : [null];
  if (dosesOfDay.length === 0) return;
  const firstDate = dateOfStamp(reminder.dueAt, zone);
  // From the day before, whose last hour a clock change at midnight can push into this day.
  const fromDate = from === -Infinity ? firstDate : dateAt(from - DAY, zone);

  for (const date of seriesDates(reminder, fromDate > firstDate ? fromDate : firstDate)) {
    const steps: Step[] = [];
    for (const dose of dosesOfDay) {
      const time = dose?.time ?? ownTime;
      const scheduledAt = wallStamp(date, time);
      const at = instantAt(date, time, zone);
      const isGenerated = date > firstDate || scheduledAt >= reminder.dueAt;
      if (at >= from && isGenerated) steps.push({ scheduledAt, at, date, dose });
    }
    // A skipped 02:30 becomes 03:30, after a dose at 03:00.
    if (steps.length > 1) steps.sort((one, other) => one.at - other.at);
    for (const step of steps) yield step;
  }
}

/**
 * The one function that says when a reminder is due: its steps from `reminder.dueAt` on, and no
 * sooner than `from`, in order. It costs the same however far ahead it starts.
 */
export const stepsOf = (
  series: Series,
  zone: string,
  from: Instant = -Infinity,
): Generator<Step> =>
  countsElapsedTime(series.reminder)
    ? elapsedSteps(series.reminder, from, zone)
    : wallClockSteps(series, from, zone);

/** The same series with nothing yet behind it. */
export const fromItsStart = ({ reminder, doses }: Series): Series => ({
  reminder: { ...reminder, dueAt: reminder.anchorAt },
  doses,
});

/** How many steps fall from `from` up to, but not including, `to`. */
export function countSteps(series: Series, zone: string, from: Instant, to: Instant): number {
  let count = 0;
  for (const { at } of stepsOf(series, zone, from)) {
    if (at >= to) break;
    const { reminder } = series;
    if (countsElapsedTime(reminder)) {
      const end = instantAt(addDays(reminder.repeatUntil ?? LATEST_DATE, 1), '00:00', zone);
      return Math.ceil((Math.min(to, end) - at) / intervalLength(reminder));
    }
    count++;
  }
  return count;
}
