import { and, asc, desc, eq, gte, type SQL } from 'drizzle-orm';

import {
  intervalLength,
  IS_FINAL,
  occurrences,
  readTrackedReminders,
  recordAllMisses,
  type Reminder,
  seriesStampOn,
} from '@/entities/reminder';
import type { Database, Reading } from '@/shared/services/database';
import { addDays, addMonths, type DateKey, dateOfStamp, DAY, type Stamp } from '@/shared/time';

import type { HistoryFilter } from './history/filter';
import { type MedicineTally, readMedicineTallies } from './history/medicines';
import { readTally, type Tally } from './history/tallies';

/** A reminder's recent record, which reaches further back the less often it is due. */
export interface OwnRecord {
  filter: HistoryFilter;
  tally: Tally;
  medicine: MedicineTally | null;
}

function firstDateOf(reminder: Reminder, last: DateKey): DateKey {
  const length = intervalLength(reminder);
  if (length < 7 * DAY) return addDays(last, -29);
  return addDays(addMonths(last, length < 365 * DAY ? -12 : -120), 1);
}

async function readOwnRecord(reading: Reading, reminderId: string): Promise<OwnRecord | null> {
  const { zone } = reading.moment;
  const tracked = await readTrackedReminders(reading);
  const reminder = tracked.get(reminderId)?.reminder;
  const isOwn = and(eq(occurrences.reminderId, reminderId), IS_FINAL);
  const firstStep = async (order: SQL, bound?: SQL): Promise<Stamp | undefined> => {
    const [row] = await reading.sql
      .select({ scheduledAt: occurrences.scheduledAt })
      .from(occurrences)
      .where(and(isOwn, bound))
      .orderBy(order)
      .limit(1);
    return row?.scheduledAt;
  };
  const latest = await firstStep(desc(occurrences.scheduledAt));
  if (!reminder || !latest) return null;

  const to = dateOfStamp(latest, zone);
  const earliest = seriesStampOn(reminder, firstDateOf(reminder, to), '00:00', zone);
  const since =
    (await firstStep(asc(occurrences.scheduledAt), gte(occurrences.scheduledAt, earliest))) ??
    latest;
  const filter = { range: { from: dateOfStamp(since, zone), to }, reminderId, since };
  const [medicine = null] =
    reminder.kind === 'medicine' ? await readMedicineTallies(reading, tracked, filter) : [];
  return { filter, tally: await readTally(reading, filter), medicine };
}

/** Null for a reminder with no history. */
export async function loadOwnRecord(
  database: Database,
  reminderId: string,
): Promise<OwnRecord | null> {
  await recordAllMisses(database);
  return database.read((reading) => readOwnRecord(reading, reminderId));
}
