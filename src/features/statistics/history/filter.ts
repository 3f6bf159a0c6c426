import { and, eq, gte, type SQL, sql } from 'drizzle-orm';

import { type Category, IS_FINAL, isDueIn, occurrences, reminders } from '@/entities/reminder';
import {
  clockChangesBetween,
  type DateSpan,
  DAY,
  endOfDay,
  HOUR,
  offsetAt,
  type Stamp,
  startOfDay,
  type TimeOfDay,
} from '@/shared/time';

export const FINAL_OUTCOMES = ['done', 'skipped', 'missed'] as const;

export type FinalOutcome = (typeof FINAL_OUTCOMES)[number];

/** A figure and the list behind it are read through the same filter, so they cannot disagree. */
export interface HistoryFilter {
  range: DateSpan;
  reminderId?: string;
  /** With `reminderId`: its steps from this one on, in place of all that is due in the range. */
  since?: Stamp;
  only?: FinalOutcome | 'onTime' | 'late' | 'paid' | 'doses';
  category?: Category;
  doseTime?: TimeOfDay;
}

/** How long after its time a dose, or a repeat of minutes or hours, is still on time. */
const GRACE = HOUR;

const { actedAt, amount, dueAt, outcome, reminderId, scheduledAt } = occurrences;

const IS_FIXED = sql`length(${dueAt}) > 16`;
const DUE_AS_IF_UTC = sql`unixepoch(${dueAt}) * 1000`;

export const DOSE_TIME = sql<TimeOfDay>`substr(${scheduledAt}, 12, 5)`;

/** `instantAt` in SQL, for wall-clock times in or next to the range. */
function instantOfWall(wall: SQL, { from, to }: DateSpan, zone: string): SQL {
  const start = startOfDay(from, zone) - DAY;
  const changes = clockChangesBetween(start, endOfDay(to, zone) + DAY, zone);
  const branches = changes.map(({ at, offset }) => {
    const before = offsetAt(at - 1, zone);
    return sql`when ${wall} < ${at + Math.max(before, offset)} then ${before} `;
  });
  const last = changes[changes.length - 1]?.offset ?? offsetAt(start, zone);
  const offset = changes.length > 0 ? sql`case ${sql.join(branches)} else ${last} end` : last;
  return sql`(${wall} - ${offset})`;
}

export const dueInstant = (range: DateSpan, zone: string): SQL =>
  sql`iif(${IS_FIXED}, ${DUE_AS_IF_UTC}, ${instantOfWall(DUE_AS_IF_UTC, range, zone)})`;

/** Done more than an hour after a timed occurrence, or after the due day of any other. */
export function isLate(range: DateSpan, zone: string): SQL {
  const nextMidnight = sql`unixepoch(${dueAt}, 'start of day', '+1 day') * 1000`;
  return sql`(${outcome} = 'done' and ${actedAt} is not null and iif(
    ${IS_FIXED} or ${reminders.kind} = 'medicine',
    ${actedAt} > ${dueInstant(range, zone)} + ${GRACE},
    ${actedAt} >= ${instantOfWall(nextMidnight, range, zone)}))`;
}

// A unary plus keeps SQLite off an index that would lead it through every year of history.
function narrowing({ only, range }: HistoryFilter, zone: string): SQL | undefined {
  switch (only) {
    case undefined:
      return undefined;
    case 'late':
      return isLate(range, zone);
    case 'onTime':
      return sql`${outcome} = 'done' and not ${isLate(range, zone)}`;
    case 'paid':
      return sql`${outcome} = 'done' and ${amount} is not null`;
    case 'doses':
      return eq(reminders.kind, 'medicine');
    default:
      return sql`+${outcome} = ${only}`;
  }
}

function scope(filter: HistoryFilter, zone: string): SQL | undefined {
  if (filter.reminderId === undefined) return isDueIn(filter.range, zone);
  return filter.since === undefined
    ? and(isDueIn(filter.range, zone), sql`+${reminderId} = ${filter.reminderId}`)
    : and(eq(reminderId, filter.reminderId), gte(scheduledAt, filter.since));
}

/** For `occurrences cross join reminders`, an order of tables that SQLite keeps. */
export const matching = (filter: HistoryFilter, zone: string): SQL | undefined =>
  and(
    scope(filter, zone),
    IS_FINAL,
    eq(reminders.id, reminderId),
    narrowing(filter, zone),
    filter.category && eq(reminders.category, filter.category),
    filter.doseTime === undefined ? undefined : eq(DOSE_TIME, filter.doseTime),
  );
