import { and, count, min, type SQL, sql } from 'drizzle-orm';

import { readDebtsDue } from '@/entities/debt';
import {
  IS_FINAL,
  isDueIn,
  localDueDate,
  type Occurrence,
  occurrences,
  type Outcome,
  readFinalOccurrences,
  readTrackedReminders,
  type TrackedReminder,
  unsettledOccurrencesIn,
} from '@/entities/reminder';
import { readRentDays } from '@/entities/tenant';
import { byTime, groupBy } from '@/shared/collections';
import { isAmong, type Querying, type Reading } from '@/shared/services/database';
import {
  dateOfStamp,
  type DateSpan,
  type Instant,
  instantOfStamp,
  type Stamp,
} from '@/shared/time';
import type { Amount } from '@/shared/typed-input';

import type { CalendarFilter, DayItem, ItemsByDate, LedgerItem, Run } from '../model';
import { debtItem, reminderItem, rentItem } from '../rules/items';
import { unsettledRuns } from '../rules/runs';

export async function readShownReminders(
  reading: Reading,
  filter: CalendarFilter | null,
): Promise<TrackedReminder[]> {
  const all = [...(await readTrackedReminders(reading)).values()];
  return filter ? all.filter(({ reminder }) => filter.reminderIds.has(reminder.id)) : all;
}

/** In SQL, the history of those dates. The plus keeps SQLite on the index of dates. */
export const isShownHistory = (
  range: DateSpan,
  zone: string,
  filter: CalendarFilter | null,
): SQL | undefined =>
  and(
    isDueIn(range, zone),
    IS_FINAL,
    filter ? isAmong(sql`+${occurrences.reminderId}`, [...filter.reminderIds]) : undefined,
  );

type FinalRunRow = [
  reminderId: string,
  scheduledAt: Stamp,
  doseId: string | null,
  dueAt: Stamp,
  outcome: Outcome,
  actedAt: Instant | null,
  dosage: string | null,
  amount: Amount | null,
  count: number,
  total: Amount,
];

async function readFinalRuns(
  { sql: database, moment }: Querying,
  range: DateSpan,
  filter: CalendarFilter | null,
): Promise<Run[]> {
  // Beside a lone min(), SQLite takes the rowid from the row that has it. Only that row is read whole.
  const runs = database
    .select({
      firstRow: sql<number>`${occurrences}.rowid`.as('first_row'),
      earliest: min(occurrences.dueAt).as('earliest'),
      count: count().as('run_count'),
      amount: sql<number>`total(${occurrences.amount})`.as('run_amount'),
    })
    .from(occurrences)
    .where(isShownHistory(range, moment.zone, filter))
    .groupBy(localDueDate(range, moment.zone), occurrences.reminderId, occurrences.outcome)
    .as('runs');
  const { reminderId, scheduledAt, doseId, dueAt, outcome, actedAt, dosage, amount } = occurrences;
  // As bare values, since Drizzle takes longer to name a row's columns than SQLite to find it.
  const rows = await database
    .select({
      reminderId,
      scheduledAt,
      doseId,
      dueAt,
      outcome,
      actedAt,
      dosage,
      amount,
      count: runs.count,
      total: runs.amount,
    })
    .from(runs)
    .innerJoin(occurrences, sql`${occurrences}.rowid = ${runs.firstRow}`)
    .values();
  return (rows as FinalRunRow[]).map((row) => ({
    first: {
      reminderId: row[0],
      scheduledAt: row[1],
      doseId: row[2],
      dueAt: row[3],
      outcome: row[4],
      actedAt: row[5],
      snoozedUntil: null,
      hiddenUntil: null,
      dosage: row[6],
      amount: row[7],
      at: instantOfStamp(row[3], moment.zone),
      date: dateOfStamp(row[3], moment.zone),
    },
    count: row[8],
    amount: row[9],
  }));
}

/** Rent days and the due dates of open debts. */
export async function readLedgerItems(
  querying: Querying,
  range: DateSpan,
  filter: CalendarFilter | null,
): Promise<LedgerItem[]> {
  const { moment } = querying;
  const [rents, balances] = await Promise.all([
    readRentDays(querying, range),
    readDebtsDue(querying, range),
  ]);
  return [
    ...rents
      .filter(({ tenant }) => filter?.tenantIds.has(tenant.id) ?? true)
      .map((rent) => rentItem(rent, moment)),
    ...balances
      .filter(({ debt }) => filter?.debtIds.has(debt.id) ?? true)
      .flatMap((balance) =>
        balance.debt.dueDate ? debtItem(balance, balance.debt.dueDate, moment) : [],
      ),
  ];
}

const byDate = ({ first: one }: Run, { first: other }: Run): number =>
  one.date === other.date ? 0 : one.date < other.date ? -1 : 1;

/** Everything that was and will be due on those dates, folded into one item a reminder a day. */
export async function readDays(
  reading: Reading,
  range: DateSpan,
  filter: CalendarFilter | null,
): Promise<ItemsByDate> {
  const { moment } = reading;
  const [shown, finalRuns, ledgerItems] = await Promise.all([
    readShownReminders(reading, filter),
    readFinalRuns(reading, range, filter),
    readLedgerItems(reading, range, filter),
  ]);
  const historyOf = groupBy(finalRuns, ({ first }) => first.reminderId);
  const items: DayItem[] = [...ledgerItems];
  for (const tracked of shown) {
    const history = historyOf.get(tracked.reminder.id);
    const unsettled = unsettledRuns(tracked, moment, range);
    const runs = history ? history.concat(unsettled) : unsettled;
    runs.sort(byDate);
    for (let start = 0, end = 1; start < runs.length; end++) {
      const { date } = (runs[start] as Run).first;
      if (runs[end]?.first.date === date) continue;
      items.push(reminderItem(tracked, date, runs.slice(start, end), moment));
      start = end;
    }
  }
  return groupBy(items, ({ date }) => date);
}

/** Every occurrence on those dates, of one reminder or of all, in order and none folded. */
export async function readOccurrences(
  reading: Reading,
  range: DateSpan,
  reminderId?: string,
): Promise<Occurrence[]> {
  const isWanted = (id: string): boolean => reminderId === undefined || id === reminderId;
  const history = await readFinalOccurrences(reading, range);
  const unsettled = (await readShownReminders(reading, null))
    .filter(({ reminder }) => isWanted(reminder.id))
    .flatMap((tracked) => unsettledOccurrencesIn(tracked, reading.moment, range));
  return history
    .filter((occurrence) => isWanted(occurrence.reminderId))
    .concat(unsettled)
    .sort(byTime);
}
