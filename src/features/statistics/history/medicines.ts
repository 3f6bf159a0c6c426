import { sql } from 'drizzle-orm';

import { occurrences, type Reminder, reminders, type TrackedReminders } from '@/entities/reminder';
import { groupBy } from '@/shared/collections';
import { isAmong, type Querying } from '@/shared/services/database';
import { addDays, addMonths, type Stamp, type TimeOfDay, todayOf } from '@/shared/time';

import { DOSE_TIME, type HistoryFilter } from './filter';
import { readTalliesBy, type Tally } from './tallies';

export interface DoseTally extends Tally {
  time: TimeOfDay;
}

/** The doses taken since the last one that was missed or skipped. */
export interface Streak {
  doses: number;
  /** Matches those doses. */
  filter: HistoryFilter;
  /** It began before the year that is looked through. */
  isLonger: boolean;
}

export interface MedicineTally {
  reminder: Reminder;
  /** In order of time. */
  times: DoseTally[];
  streak: Streak;
}

async function readStreaks(
  { sql: database, moment }: Querying,
  ids: string[],
): Promise<Map<string, Streak>> {
  const today = todayOf(moment);
  const yearAgo = addMonths(today, -12);
  const own = sql`from occurrences where reminder_id = reminders.id`;
  const lastBreak = sql`(select scheduled_at ${own} and outcome in ('skipped', 'missed')
    and scheduled_at between ${yearAgo} and ${addDays(today, 1)}
    order by scheduled_at desc limit 1)`;
  // A stamp with anything added sorts after itself, and before the next minute.
  const start = sql<Stamp>`coalesce(${lastBreak} || '+', ${yearAgo})`;
  const rows = await database
    .select({
      id: reminders.id,
      doses: sql<number>`(select count(*) ${own} and outcome = 'done' and scheduled_at >= ${start})`,
      since: start,
      isLonger: sql`${lastBreak} is null and (select outcome ${own}
        and scheduled_at < ${yearAgo} order by scheduled_at desc limit 1) is 'done'`.mapWith(
        Boolean,
      ),
    })
    .from(reminders)
    .where(isAmong(reminders.id, ids));
  return new Map(
    rows.map(({ id, since, ...streak }) => {
      const range = { from: since.slice(0, 10), to: today };
      return [id, { ...streak, filter: { range, reminderId: id, since, only: 'done' } }];
    }),
  );
}

const TIME_LENGTH = '08:00'.length;

/** Each medicine that has a dose among the matching entries, by title. */
export async function readMedicineTallies(
  querying: Querying,
  tracked: TrackedReminders,
  filter: HistoryFilter,
): Promise<MedicineTally[]> {
  const timeAndId = sql`${DOSE_TIME} || ${occurrences.reminderId}`;
  const tallies = await readTalliesBy(querying, { ...filter, only: 'doses' }, timeAndId);
  const byMedicine = groupBy(tallies, ([key]) => key.slice(TIME_LENGTH));
  const streaks = await readStreaks(querying, [...byMedicine.keys()]);
  return [...byMedicine]
    .map(([id, times]) => ({
      reminder: tracked.get(id)!.reminder,
      times: times
        .map(([key, tally]) => ({ time: key.slice(0, TIME_LENGTH), ...tally }))
        .sort((one, other) => (one.time < other.time ? -1 : 1)),
      streak: streaks.get(id)!,
    }))
    .sort((one, other) => one.reminder.title.localeCompare(other.reminder.title));
}
