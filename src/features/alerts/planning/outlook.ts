import {
  alertsOf,
  countsElapsedTime,
  type Dose,
  intervalLength,
  type Occurrence,
  type Reminder,
  type ReminderAlert,
  type Schedule,
  stepsOf,
  unsettledOccurrences,
} from '@/entities/reminder';
import { firstOf } from '@/shared/collections';
import {
  addDays,
  DAY,
  type DateKey,
  type Instant,
  instantAt,
  MINUTE,
  type Moment,
  timeAt,
  type TimeOfDay,
  todayOf,
  wallStamp,
  type Weekday,
  weekdayOf,
} from '@/shared/time';

/** A daily task, or a daily or weekly dose, whose every future alert is the same. */
export interface Routine {
  reminder: Reminder;
  /** Its next one. */
  occurrence: Occurrence;
  time: TimeOfDay;
  /** Null for every day. */
  weekday: Weekday | null;
}

/** What the planner must know of every reminder. */
export interface Outlook {
  schedule: Schedule;
  /** Infinity where it owes no alert. */
  firstAt: Instant;
  routines: Routine[];
  /** Times of day at which it has a dose that is no routine. */
  irregularTimes: TimeOfDay[];
}

export function nextDateFor(time: TimeOfDay, weekday: Weekday | null, moment: Moment): DateKey {
  const today = todayOf(moment);
  const date = instantAt(today, time, moment.zone) > moment.now ? today : addDays(today, 1);
  return weekday === null ? date : addDays(date, (weekday - weekdayOf(date) + 7) % 7);
}

/** The days between two alerts, where one repeating request could stand for them all. */
function periodOf(reminder: Reminder): 1 | 7 | null {
  if (reminder.status !== 'active' || reminder.repeatUntil || countsElapsedTime(reminder))
    return null;
  const days = intervalLength(reminder) / DAY;
  return days === 1 || (days === 7 && reminder.kind === 'medicine') ? days : null;
}

const timeOf = (reminder: Reminder, dose: Dose | null): TimeOfDay =>
  dose?.time ?? reminder.anchorAt.slice(11);

function routineOf(
  schedule: Schedule,
  dose: Dose | null,
  period: number,
  moment: Moment,
): Routine | null {
  const { reminder, records } = schedule;
  const time = timeOf(reminder, dose);
  const weekday = period === 1 ? null : weekdayOf(reminder.anchorAt.slice(0, 10));
  const alone = { ...schedule, doses: dose ? [dose] : [] };
  let date = nextDateFor(time, weekday, moment);
  let next: Occurrence | undefined;

  for (const occurrence of unsettledOccurrences(alone, moment, moment.now + 1)) {
    if (occurrence.doseId !== (dose?.id ?? null) || occurrence.dueAt !== occurrence.scheduledAt)
      continue;
    const isAsUsual =
      occurrence.scheduledAt === wallStamp(date, time) &&
      occurrence.dosage === (dose?.dosage ?? null) &&
      occurrence.amount === reminder.amount;
    if (!isAsUsual) return null;
    next ??= occurrence;
    // Past the last record, nothing can differ.
    if (records.every(({ scheduledAt }) => scheduledAt < date))
      return { reminder, occurrence: next, time, weekday };
    date = addDays(date, period);
  }
  return null;
}

/** The reminder's alerts, less those that these routines of its own will ring. */
export function* alertsBeside(
  schedule: Schedule,
  routines: Routine[],
  moment: Moment,
): Generator<ReminderAlert> {
  const doseIds = new Set(routines.map(({ occurrence }) => occurrence.doseId));
  const rest: Schedule = doseIds.has(null)
    ? withRecordsOnly(schedule)
    : { ...schedule, doses: schedule.doses.filter(({ id }) => !doseIds.has(id)) };
  for (const alert of alertsOf(rest, moment)) {
    const { dueAt, scheduledAt, doseId } = alert.occurrence;
    if (alert.cause !== 'due' || dueAt !== scheduledAt || !doseIds.has(doseId)) yield alert;
  }
}

/** A series that has ended makes no new steps, but its open records still ring. */
const withRecordsOnly = (schedule: Schedule): Schedule => ({
  ...schedule,
  reminder: { ...schedule.reminder, status: 'ended' },
});

function irregularTimesOf(schedule: Schedule, routines: Routine[], moment: Moment): TimeOfDay[] {
  const { reminder, doses } = schedule;
  const { now, zone } = moment;
  const isIrregular = (dose: Dose): boolean =>
    reminder.status === 'active' &&
    !routines.some(({ occurrence }) => occurrence.doseId === dose.id) &&
    firstOf(stepsOf({ reminder, doses: [dose] }, zone, now + 1)) !== null;
  const recorded = [...alertsBeside(withRecordsOnly(schedule), routines, moment)];
  return [
    ...doses.filter(isIrregular).map(({ time }) => time),
    ...recorded.filter(({ at }) => at % MINUTE === 0).map(({ at }) => timeAt(at, zone)),
  ];
}

interface Remembered extends Moment {
  outlook: Outlook;
  until: Instant;
}

function workOut(schedule: Schedule, moment: Moment): Remembered {
  const { reminder } = schedule;
  const firstAt = firstOf(alertsOf(schedule, moment))?.at ?? Infinity;
  const isMedicine = reminder.kind === 'medicine';
  const period = periodOf(reminder);
  const routines: Routine[] = [];
  let until = firstAt;
  if (period !== null) {
    for (const dose of isMedicine ? schedule.doses : [null]) {
      const routine = routineOf(schedule, dose, period, moment);
      if (routine) routines.push(routine);
      // A dose that was taken early is a routine again once its time has passed.
      const time = timeOf(reminder, dose);
      until = Math.min(until, instantAt(nextDateFor(time, null, moment), time, moment.zone));
    }
  }
  const irregularTimes =
    isMedicine && firstAt < Infinity ? irregularTimesOf(schedule, routines, moment) : [];
  return { ...moment, until, outlook: { schedule, firstAt, routines, irregularTimes } };
}

const remembered = new WeakMap<Schedule, Remembered>();

/** Remembered until its next alert, so that one answer does not work out every other reminder. */
export function outlookOf(schedule: Schedule, moment: Moment): Outlook {
  let known = remembered.get(schedule);
  if (known?.zone !== moment.zone || moment.now < known.now || moment.now >= known.until) {
    known = workOut(schedule, moment);
    remembered.set(schedule, known);
  }
  return known.outlook;
}
