import {
  readTrackedReminders,
  recordAllMisses,
  type Reminder,
  reminders,
} from '@/entities/reminder';
import type { Database, Reading } from '@/shared/services/database';
import { type DateSpan, todayOf } from '@/shared/time';

import { readForecast } from './forecast';
import { hasEntriesAfter } from './history/entries';
import { type MedicineTally, readMedicineTallies } from './history/medicines';
import { readPriceChanges } from './history/price-changes';
import {
  type CategoryTally,
  type DatedTally,
  readCategoryTallies,
  readDayTallies,
  readMonthTallies,
  readTalliesBy,
  readTally,
  type Tally,
  totalOf,
} from './history/tallies';
import { billThatRose, dearMonthAhead, doseOftenMissed, type Insight } from './insights';
import { type Period, twelveMonthsUpTo } from './periods';

/** The top of the screen, which is read first and alone. */
export interface Overview {
  period: Period;
  total: Tally;
  /** The tally of `period.before`. */
  earlier: Tally | null;
  /** By month for a year, and by day otherwise. */
  overTime: DatedTally[];
  categories: CategoryTally[];
  hasReminders: boolean;
  hasLaterEntries: boolean;
}

export interface Patterns {
  range: DateSpan;
  insights: Insight[];
  mostMissed: { reminder: Reminder; tally: Tally }[];
  medicines: MedicineTally[];
}

const MOST_MISSED_SHOWN = 5;

/** Writes down first what was missed while the app was closed, for this and every later reading. */
export async function loadOverview(database: Database, period: Period): Promise<Overview> {
  const { kind, range, before } = period;
  await recordAllMisses(database);
  return database.read(async (reading) => {
    const [categories, earlier, overTime, tracked, hasLaterEntries] = await Promise.all([
      readCategoryTallies(reading, { range }),
      before && readTally(reading, { range: before }),
      (kind === 'year' ? readMonthTallies : readDayTallies)(reading, { range }),
      readTrackedReminders(reading),
      hasEntriesAfter(reading, range.to),
    ]);
    const hasReminders = tracked.size > 0;
    const total = totalOf(categories);
    return { period, total, earlier, overTime, categories, hasReminders, hasLaterEntries };
  });
}

export async function readPatterns(reading: Reading, range: DateSpan): Promise<Patterns> {
  const tracked = await readTrackedReminders(reading);
  const looksAhead = range.to >= todayOf(reading.moment);
  const [byReminder, medicines, priceChanges, forecast] = await Promise.all([
    readTalliesBy(reading, { range }, reminders.id),
    readMedicineTallies(reading, tracked, { range }),
    readPriceChanges(reading, range),
    looksAhead ? readForecast(reading) : null,
  ]);
  return {
    range,
    insights: [
      ...doseOftenMissed(medicines),
      ...billThatRose(priceChanges),
      ...(forecast ? dearMonthAhead(forecast) : []),
    ],
    mostMissed: [...byReminder]
      .filter(([, { missed }]) => missed > 0)
      .sort(([, one], [, other]) => other.missed - one.missed || one.done - other.done)
      .slice(0, MOST_MISSED_SHOWN)
      .map(([id, tally]) => ({ reminder: tracked.get(id)!.reminder, tally })),
    medicines,
  };
}

export const readPaidByMonth = (reading: Reading, range: DateSpan): Promise<DatedTally[]> =>
  readMonthTallies(reading, { range: twelveMonthsUpTo(range), only: 'paid' });
