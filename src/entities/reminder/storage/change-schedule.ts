import { and, between, eq, gte, type SQL } from 'drizzle-orm';

import { insertRows, isAmong, type Querying, type Writing } from '@/shared/services/database';
import { isFixedStamp, type Stamp } from '@/shared/time';

import type { OccurrenceRecord, Schedule } from '../model';
import { settle } from '../rules/bookkeeping';
import { doses, occurrences, reminders, REMINDERS_TOPIC } from '../tables';
import { distinctRecords, loadSchedules } from './load-schedules';

/** What a command did, which is also what it takes to undo it. */
export interface ScheduleChange {
  before: Schedule;
  after: Schedule;
}

/** The records of the step with this stamp. */
export const recordsAt = (stamp: Stamp): SQL =>
  isFixedStamp(stamp)
    ? eq(occurrences.scheduledAt, stamp)
    : between(occurrences.scheduledAt, stamp.slice(0, 10), `${stamp.slice(0, 10)}T23:59`);

export const recordsFrom = (stamp: Stamp): SQL => gte(occurrences.scheduledAt, stamp);

/** A schedule with, beyond what every schedule holds, the older records that match a condition. */
export async function loadScheduleWith(
  querying: Querying,
  id: string,
  olderRecords: (schedule: Schedule) => SQL[],
): Promise<Schedule | null> {
  const [schedule] = await loadSchedules(querying, [id]);
  if (!schedule) return null;
  const older = await Promise.all(
    olderRecords(schedule).map((condition) =>
      querying.sql
        .select()
        .from(occurrences)
        .where(and(eq(occurrences.reminderId, id), condition)),
    ),
  );
  return { ...schedule, records: distinctRecords(schedule.records, ...older) };
}

export function recordsOnlyIn(
  these: OccurrenceRecord[],
  others: OccurrenceRecord[],
): OccurrenceRecord[] {
  const shared = new Set(others);
  return these.filter((record) => !shared.has(record));
}

/** Writes what differs. Rules copy a record to change it, so an identical object is unchanged. */
export async function storeSchedule(
  writing: Writing,
  before: Schedule | null,
  after: Schedule,
): Promise<void> {
  const { sql: database } = writing;
  const { reminder } = after;
  // Setting the id, even to itself, makes SQLite check every row of the reminder's history.
  const { id, ...fields } = reminder;
  if (before) await database.update(reminders).set(fields).where(eq(reminders.id, id));
  else await insertRows(writing, reminders, [reminder]);

  if (before?.doses !== after.doses) {
    if (before) await database.delete(doses).where(eq(doses.reminderId, reminder.id));
    await insertRows(writing, doses, after.doses);
  }
  const replacedIds = recordsOnlyIn(before?.records ?? [], after.records).map(({ id }) => id);
  if (replacedIds.length > 0)
    await database.delete(occurrences).where(isAmong(occurrences.id, replacedIds));
  await insertRows(writing, occurrences, recordsOnlyIn(after.records, before?.records ?? []));
  writing.touch(REMINDERS_TOPIC, reminder.id);
}

/** Applies a rule to a stored reminder. Null where it is gone or the rule changed nothing. */
export async function changeSchedule(
  writing: Writing,
  id: string,
  olderRecords: (schedule: Schedule) => SQL[],
  rule: (schedule: Schedule) => Schedule,
): Promise<ScheduleChange | null> {
  const before = await loadScheduleWith(writing, id, olderRecords);
  if (!before) return null;
  const changed = rule(before);
  if (changed === before) return null;
  const after = settle(changed, writing.moment.zone);
  await storeSchedule(writing, before, after);
  return { before, after };
}
