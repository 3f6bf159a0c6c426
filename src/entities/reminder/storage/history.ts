import { and, between, desc, eq, type SQL, sql } from 'drizzle-orm';

import type { Querying } from '@/shared/services/database';
import {
  addDays,
  clockChangesBetween,
  type DateSpan,
  endOfDay,
  fixedStamp,
  offsetAt,
  startOfDay,
} from '@/shared/time';

import type { Occurrence, OccurrenceRef } from '../model';
import { findOccurrence, occurrenceOfRecord } from '../rules/occurrences';
import { IS_FINAL, occurrences } from '../tables';
import { loadScheduleWith, recordsAt } from './change-schedule';

/** In SQL, the local date on which a record is due. It is exact for records within the range. */
export function localDueDate({ from, to }: DateSpan, zone: string): SQL<string> {
  const start = startOfDay(from, zone);
  const { dueAt } = occurrences;
  const offset = clockChangesBetween(start, endOfDay(to, zone), zone).reduce(
    (earlier, change) =>
      sql`iif(${dueAt} >= ${fixedStamp(change.at)}, ${change.offset / 1000}, ${earlier})`,
    sql`${offsetAt(start, zone) / 1000}`,
  );
  return sql<string>`iif(length(${dueAt}) > 16, date(${dueAt}, ${offset} || ' seconds'), substr(${dueAt}, 1, 10))`;
}

/** In SQL, whether a record is due on a local date of the range. It reads only that part of the index. */
export function isDueIn({ from, to }: DateSpan, zone: string): SQL {
  const { dueAt } = occurrences;
  const [start, end] = [fixedStamp(startOfDay(from, zone)), fixedStamp(endOfDay(to, zone))];
  return sql`${between(dueAt, addDays(from, -1), addDays(to, 2))} and iif(length(${dueAt}) > 16,
    ${dueAt} >= ${start} and ${dueAt} < ${end},
    ${dueAt} >= ${from} and ${dueAt} < ${addDays(to, 1)})`;
}

/** What was done, skipped or written down as missed on those dates. */
export async function readFinalOccurrences(
  { sql: database, moment }: Querying,
  range: DateSpan,
): Promise<Occurrence[]> {
  const records = await database
    .select()
    .from(occurrences)
    .where(and(isDueIn(range, moment.zone), IS_FINAL));
  return records.map((record) => occurrenceOfRecord(record, moment));
}

/** Any occurrence, however long ago it was answered. Null where the reference is stale. */
export async function readOccurrence(
  querying: Querying,
  ref: OccurrenceRef,
): Promise<Occurrence | null> {
  const schedule = await loadScheduleWith(querying, ref.reminderId, () => [
    recordsAt(ref.scheduledAt),
  ]);
  return schedule && findOccurrence(schedule, ref, querying.moment);
}

/** One reminder's records, latest first. */
export async function readHistory(
  { sql: database, moment }: Querying,
  reminderId: string,
  most: number,
): Promise<Occurrence[]> {
  const records = await database
    .select()
    .from(occurrences)
    .where(eq(occurrences.reminderId, reminderId))
    .orderBy(desc(occurrences.scheduledAt))
    .limit(most);
  return records.map((record) => occurrenceOfRecord(record, moment));
}
