import { and, gte, sql } from 'drizzle-orm';

import type { Database, Reading } from '@/shared/services/database';
import { addDays, HOUR, type Moment, todayOf } from '@/shared/time';

import {
  hasUnrecordedMisses,
  isMissedTooEarly,
  recordMisses,
  withdrawFalseFuture,
} from '../rules/bookkeeping';
import { changeSchedule, recordsFrom, storeSchedule } from '../storage/change-schedule';
import { loadSchedules } from '../storage/load-schedules';
import { readTrackedReminders } from '../storage/tracked-reminders';
import { occurrences } from '../tables';

/** Small enough that a tap or a frame waits for one transaction unnoticed. */
const RECORDS_PER_WRITE = 1000;
const REMINDERS_PER_WRITE = 50;

/** A correction of the clock by less than this is only a network time update. */
const CLOCK_DRIFT = HOUR;

const recentDate = (moment: Moment): string => addDays(todayOf(moment), -2);

async function idsInFalseFuture(reading: Reading): Promise<Set<string>> {
  const { moment } = reading;
  // The plus keeps SQLite off the index of all misses, and on the few recent rows.
  const recentMisses = await reading.sql
    .select()
    .from(occurrences)
    .where(
      and(gte(occurrences.dueAt, recentDate(moment)), sql`+${occurrences.outcome} = 'missed'`),
    );
  const ids = recentMisses
    .filter((record) => isMissedTooEarly(record, moment))
    .map((record) => record.reminderId);
  for (const { reminder } of (await readTrackedReminders(reading)).values()) {
    if (reminder.updatedAt > moment.now + CLOCK_DRIFT) ids.push(reminder.id);
  }
  return new Set(ids);
}

/** Undoes what a clock that ran ahead wrote. It is quick, and must come before planning alerts. */
export async function withdrawFalseMisses(database: Database): Promise<void> {
  for (const id of await database.read(idsInFalseFuture)) {
    await database.write((writing) =>
      changeSchedule(
        writing,
        id,
        () => [
          recordsFrom(recentDate(writing.moment)),
          gte(occurrences.dueAt, recentDate(writing.moment)),
        ],
        (schedule) => withdrawFalseFuture(schedule, writing.moment),
      ),
    );
  }
}

async function idsBehind(reading: Reading): Promise<string[]> {
  const ids: string[] = [];
  for (const tracked of (await readTrackedReminders(reading)).values()) {
    if (hasUnrecordedMisses(tracked, reading.moment)) ids.push(tracked.reminder.id);
    if (ids.length === REMINDERS_PER_WRITE) break;
  }
  return ids;
}

/**
 * Writes down every miss, in many small transactions. Home, the calendar and alerts are right
 * without it; whatever counts history in SQL must wait for it.
 */
export async function recordAllMisses(database: Database): Promise<void> {
  for (
    let ids = await database.read(idsBehind);
    ids.length > 0;
    ids = await database.read(idsBehind)
  ) {
    await database.write(async (writing) => {
      let room = RECORDS_PER_WRITE;
      for (const before of await loadSchedules(writing, ids)) {
        const after = recordMisses(before, writing.moment, room);
        await storeSchedule(writing, before, after);
        room -= after.records.length - before.records.length;
        if (room <= 0) break;
      }
    });
  }
}
