import { and, desc, getTableColumns, sql } from 'drizzle-orm';

import {
  IS_FINAL,
  isDueIn,
  type Occurrence,
  occurrenceOfRecord,
  occurrences,
  reminders,
} from '@/entities/reminder';
import type { Querying } from '@/shared/services/database';
import { addDays, type DateKey, LATEST_DATE } from '@/shared/time';

import { dueInstant, type HistoryFilter, isLate, matching } from './filter';

export interface HistoryEntry extends Occurrence {
  isLate: boolean;
}

/** The latest first. */
export async function readHistoryEntries(
  { sql: database, moment }: Querying,
  filter: HistoryFilter,
  most: number,
): Promise<HistoryEntry[]> {
  const rows = await database
    .select({
      record: getTableColumns(occurrences),
      late: sql<number>`${isLate(filter.range, moment.zone)}`,
    })
    .from(occurrences)
    .crossJoin(reminders)
    .where(matching(filter, moment.zone))
    .orderBy(desc(dueInstant(filter.range, moment.zone)), reminders.title, occurrences.id)
    .limit(most);
  return rows.map(({ record, late }) => ({
    ...occurrenceOfRecord(record, moment),
    isLate: late === 1,
  }));
}

/** What is answered early counts on its due date, which can be in a period still to come. */
export async function hasEntriesAfter(
  { sql: database, moment }: Querying,
  date: DateKey,
): Promise<boolean> {
  const rows = await database
    .select({ id: occurrences.id })
    .from(occurrences)
    .where(and(isDueIn({ from: addDays(date, 1), to: LATEST_DATE }, moment.zone), IS_FINAL))
    .limit(1);
  return rows.length > 0;
}
