import { asc, desc } from 'drizzle-orm';

import { readDebtsDue } from '@/entities/debt';
import {
  type AttentionItem,
  attentionList,
  occurrences,
  unsettledOccurrences,
} from '@/entities/reminder';
import { readTenants } from '@/entities/tenant';
import { firstOf, groupBy } from '@/shared/collections';
import type { Reading } from '@/shared/services/database';
import {
  addDays,
  type DateKey,
  type DateSpan,
  datesOfMonth,
  EARLIEST_DATE,
  LATEST_DATE,
  startOfDay,
  todayOf,
} from '@/shared/time';

import type { CalendarFilter, DayItem, LedgerItem } from '../model';
import { inDayOrder } from '../rules/items';
import { isShownHistory, readDays, readLedgerItems, readShownReminders } from './read-days';

export type Direction = 'later' | 'earlier';

export interface AgendaDay {
  date: DateKey;
  items: DayItem[];
}

export interface AgendaPage {
  /** Oldest first, whichever way the agenda is read. */
  days: AgendaDay[];
  /** Where the next page starts, or null if nothing lies beyond this one. */
  next: DateKey | null;
}

/** A page ends with the first whole day that brings it to this many rows. */
const ROWS_PER_PAGE = { later: 40, earlier: 10 };
const FIRST_SPAN_DAYS = 7;
const LONGEST_SPAN_DAYS = 448;

/** Stretches outside which nothing in the range is due. They may hold empty days too. */
async function readBusyStretches(
  reading: Reading,
  range: DateSpan,
  direction: Direction,
  filter: CalendarFilter | null,
): Promise<DateSpan[]> {
  const { moment } = reading;
  const [shown, tenants, balances, nearestRecords] = await Promise.all([
    readShownReminders(reading, filter),
    readTenants(reading),
    readDebtsDue(reading, range),
    reading.sql
      .select({ dueAt: occurrences.dueAt })
      .from(occurrences)
      .where(isShownHistory(range, moment.zone, filter))
      .orderBy((direction === 'later' ? asc : desc)(occurrences.dueAt))
      .limit(1),
  ]);
  const start = startOfDay(range.from, moment.zone);
  return [
    ...shown.flatMap((tracked) => {
      const first = firstOf(unsettledOccurrences(tracked, moment, start));
      return first ? { from: first.date, to: LATEST_DATE } : [];
    }),
    ...tenants
      .filter(({ id }) => filter?.tenantIds.has(id) ?? true)
      .map(({ startMonth, endMonth }) => ({
        from: datesOfMonth(startMonth).from,
        to: endMonth ? datesOfMonth(endMonth).to : LATEST_DATE,
      })),
    ...balances.flatMap(({ debt: { id, dueDate } }) =>
      dueDate && (filter?.debtIds.has(id) ?? true) ? { from: dueDate, to: dueDate } : [],
    ),
    // A fixed stamp sorts by its date in UTC, which can be a day off the local one.
    ...nearestRecords.map(({ dueAt }) => ({
      from: addDays(dueAt.slice(0, 10), -1),
      to: addDays(dueAt.slice(0, 10), 1),
    })),
  ].filter(({ from, to }) => from <= range.to && to >= range.from);
}

/** The nearest date, from this one on in that direction, that may have something. */
async function leapFrom(
  reading: Reading,
  date: DateKey,
  direction: Direction,
  filter: CalendarFilter | null,
): Promise<DateKey | null> {
  if (date < EARLIEST_DATE || date > LATEST_DATE) return null;
  const isLater = direction === 'later';
  const range = isLater ? { from: date, to: LATEST_DATE } : { from: EARLIEST_DATE, to: date };
  const edges = (await readBusyStretches(reading, range, direction, filter))
    .map(({ from, to }) => (isLater ? (from > date ? from : date) : to < date ? to : date))
    .sort();
  return edges[isLater ? 0 : edges.length - 1] ?? null;
}

/** The next days that have something, from `start` on, leaping over those that have not. */
export async function readAgendaPage(
  reading: Reading,
  start: DateKey,
  direction: Direction,
  filter: CalendarFilter | null,
): Promise<AgendaPage> {
  const sign = direction === 'later' ? 1 : -1;
  const days: AgendaDay[] = [];
  let room = ROWS_PER_PAGE[direction];
  let next = await leapFrom(reading, start, direction, filter);

  for (let span = FIRST_SPAN_DAYS; next !== null && room > 0;) {
    let last = addDays(next, sign * (span - 1));
    const range = sign > 0 ? { from: next, to: last } : { from: last, to: next };
    const found = [...(await readDays(reading, range, filter))].sort(([one], [other]) =>
      one < other ? -sign : sign,
    );
    for (const [date, items] of found) {
      days.push({ date, items: inDayOrder(items) });
      room -= items.length;
      if (room > 0) continue;
      last = date;
      break;
    }
    next = await leapFrom(reading, addDays(last, sign), direction, filter);
    span = Math.min(span * 2, LONGEST_SPAN_DAYS);
  }
  return { days: sign > 0 ? days : days.reverse(), next };
}

export interface Overdue {
  /** The very rows that Home lists as overdue. */
  reminders: AttentionItem[];
  /** Each debt, and each tenant's oldest unpaid month with a count of the others. */
  ledgers: { item: LedgerItem; others: number }[];
}

export async function readOverdue(
  reading: Reading,
  filter: CalendarFilter | null,
): Promise<Overdue> {
  const { moment } = reading;
  const past = { from: EARLIEST_DATE, to: addDays(todayOf(moment), -1) };
  const ledgerItems = await readLedgerItems(reading, past, filter);
  const unpaid = groupBy(
    inDayOrder(ledgerItems.filter(({ state }) => state === 'overdue')),
    (item) => (item.type === 'rent' ? item.rent.tenant : item),
  );
  return {
    reminders: attentionList(await readShownReminders(reading, filter), moment).filter(
      ({ group }) => group === 'overdue',
    ),
    ledgers: [...unpaid.values()].flatMap(([item, ...others]) =>
      item ? { item, others: others.length } : [],
    ),
  };
}
