import { and, eq, getTableColumns, gte, type SQL, sql } from 'drizzle-orm';

import { groupBy } from '@/shared/collections';
import { isAmong, type Querying } from '@/shared/services/database';

import type { OccurrenceRecord, Schedule } from '../model';
import { inOrderOfTime } from '../rules/rescheduling';
import { doses, IS_OPEN, occurrences, reminders } from '../tables';

/** A wall-clock step is known by its date, so the whole of that date is needed. */
const FIRST_NEEDED = sql`iif(length(${reminders.dueAt}) > 16, ${reminders.dueAt}, substr(${reminders.dueAt}, 1, 10))`;

/** Reads the reminders with these ids, or all. The cost does not depend on how much history there is. */
export async function loadSchedules(
  { sql: database }: Querying,
  ids?: readonly string[],
): Promise<Schedule[]> {
  const among = (column: Parameters<typeof isAmong>[0]): SQL | undefined =>
    ids && isAmong(column, ids);
  const [reminderRows, doseRows, openRows, aheadRows] = await Promise.all([
    database.select().from(reminders).where(among(reminders.id)),
    database.select().from(doses).where(among(doses.reminderId)),
    database
      .select()
      .from(occurrences)
      .where(and(IS_OPEN, among(occurrences.reminderId))),
    // A cross join fixes the order of the tables, so that the history is probed and never scanned.
    database
      .select(getTableColumns(occurrences))
      .from(reminders)
      .crossJoin(occurrences)
      .where(
        and(
          among(reminders.id),
          eq(occurrences.reminderId, reminders.id),
          gte(occurrences.scheduledAt, FIRST_NEEDED),
        ),
      ),
  ]);
  const dosesOf = groupBy(inOrderOfTime(doseRows), (dose) => dose.reminderId);
  const recordsOf = groupBy(distinctRecords(openRows, aheadRows), (record) => record.reminderId);
  return reminderRows.map((reminder) => ({
    reminder,
    doses: dosesOf.get(reminder.id) ?? [],
    records: recordsOf.get(reminder.id) ?? [],
  }));
}

export const distinctRecords = (...lists: OccurrenceRecord[][]): OccurrenceRecord[] => [
  ...new Map(lists.flat().map((record) => [record.id, record])).values(),
];
