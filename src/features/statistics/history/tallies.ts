import { type SQL, sql, type SQLWrapper } from 'drizzle-orm';

import { type Category, localDueDate, occurrences, reminders } from '@/entities/reminder';
import { sumBy } from '@/shared/collections';
import type { Querying } from '@/shared/services/database';
import { type DateSpan, datesIn, monthOf } from '@/shared/time';
import type { Amount } from '@/shared/typed-input';

import { splitByMonth } from '../periods';
import { type FinalOutcome, type HistoryFilter, isLate, matching } from './filter';

export interface Tally extends Record<FinalOutcome, number> {
  /** Of those done. */
  late: number;
  paid: Amount;
}

export interface DatedTally extends Tally {
  range: DateSpan;
}

export interface CategoryTally extends Tally {
  category: Category;
}

export const countOf = ({ done, skipped, missed }: Tally): number => done + skipped + missed;

export const totalOf = (tallies: Tally[]): Tally => ({
  done: sumBy(tallies, ({ done }) => done),
  skipped: sumBy(tallies, ({ skipped }) => skipped),
  missed: sumBy(tallies, ({ missed }) => missed),
  late: sumBy(tallies, ({ late }) => late),
  paid: sumBy(tallies, ({ paid }) => paid),
});

/** Done out of all three, in whole percent, never rounded to all or none. Null with no entries. */
export function completionPercent(tally: Tally): number | null {
  const count = countOf(tally);
  if (count === 0) return null;
  const percent = Math.round((100 * tally.done) / count);
  return Math.min(Math.max(percent, tally.done > 0 ? 1 : 0), tally.done < count ? 99 : 100);
}

const countWhere = (condition: SQL): SQL<number> =>
  sql<number>`count(*) filter (where ${condition})`;

const is = (outcome: FinalOutcome): SQL => sql`${occurrences.outcome} = ${outcome}`;

/** One tally for each value of `key` among the matching entries. */
export async function readTalliesBy<Key extends string = string>(
  { sql: database, moment: { zone } }: Querying,
  filter: HistoryFilter,
  key: SQLWrapper,
): Promise<Map<Key, Tally>> {
  const rows = await database
    .select({
      key: sql<Key>`${key}`,
      done: countWhere(is('done')),
      skipped: countWhere(is('skipped')),
      missed: countWhere(is('missed')),
      late: countWhere(isLate(filter.range, zone)),
      paid: sql<Amount>`coalesce(sum(${occurrences.amount}) filter (where ${is('done')}), 0)`,
    })
    .from(occurrences)
    .crossJoin(reminders)
    .where(matching(filter, zone))
    .groupBy(sql`1`);
  return new Map(rows.map(({ key: value, ...tally }) => [value, tally]));
}

/** The busiest category first. */
export async function readCategoryTallies(
  querying: Querying,
  filter: HistoryFilter,
): Promise<CategoryTally[]> {
  const tallies = await readTalliesBy<Category>(querying, filter, reminders.category);
  return [...tallies]
    .map(([category, tally]) => ({ category, ...tally }))
    .sort((one, other) => countOf(other) - countOf(one));
}

export const readTally = async (querying: Querying, filter: HistoryFilter): Promise<Tally> =>
  totalOf(await readCategoryTallies(querying, filter));

export async function readDayTallies(
  querying: Querying,
  filter: HistoryFilter,
): Promise<DatedTally[]> {
  const date = localDueDate(filter.range, querying.moment.zone);
  const tallies = await readTalliesBy(querying, filter, date);
  return datesIn(filter.range).map((day) => ({
    range: { from: day, to: day },
    ...(tallies.get(day) ?? totalOf([])),
  }));
}

export async function readMonthTallies(
  querying: Querying,
  filter: HistoryFilter,
): Promise<DatedTally[]> {
  const month = sql`substr(${localDueDate(filter.range, querying.moment.zone)}, 1, 7)`;
  const tallies = await readTalliesBy(querying, filter, month);
  return splitByMonth(filter.range).map((range) => ({
    range,
    ...(tallies.get(monthOf(range.from)) ?? totalOf([])),
  }));
}
