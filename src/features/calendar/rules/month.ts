import { sumBy } from '@/shared/collections';
import {
  addDays,
  datesIn,
  datesOfMonth,
  type DateSpan,
  type MonthKey,
  startOfWeek,
  type Weekday,
} from '@/shared/time';

import { type DayItem, ITEM_STATES, type ItemsByDate, type Outgoings } from '../model';

/** The month with the days of its neighbours that fill its first and last week. */
export function gridDates(month: MonthKey, firstWeekday: Weekday): DateSpan {
  const { from, to } = datesOfMonth(month);
  return { from: startOfWeek(from, firstWeekday), to: addDays(startOfWeek(to, firstWeekday), 6) };
}

export interface MonthSummary extends Outgoings {
  /** Still to come or overdue. A routine counts once, or its days would drown the bills. */
  due: number;
}

export function summariseMonth(days: ItemsByDate, month: MonthKey): MonthSummary {
  const summary = { due: 0, toPay: 0, overdueAmount: 0, paid: 0 };
  const routines = new Set<object>();
  for (const date of datesIn(datesOfMonth(month))) {
    for (const item of days.get(date) ?? []) {
      summary.toPay += item.toPay;
      summary.overdueAmount += item.overdueAmount;
      summary.paid += item.paid;
      if (item.state !== 'open' && item.state !== 'overdue') continue;
      if (item.type === 'reminder' && item.isRoutine) routines.add(item.tracked);
      else summary.due++;
    }
  }
  return { ...summary, due: summary.due + routines.size };
}

export const dayTotal = (items: readonly DayItem[]): number =>
  sumBy(items, ({ toPay, paid }) => toPay + paid);

const MOST_MARKS = 4;

const rankOf = ({ state, category }: DayItem): number =>
  ITEM_STATES.indexOf(state) * 2 + (category === 'bills' ? 0 : 1);

const byRank = (one: DayItem, other: DayItem): number => rankOf(one) - rankOf(other);

/** The items that get a mark under their day. Routines share one place, and only if it is free. */
export function markedItems(items: readonly DayItem[]): DayItem[] {
  const distinct: DayItem[] = [];
  const alike: DayItem[] = [];
  let routine: DayItem | undefined;
  for (const item of items) {
    if (!item.isRoutine) (hasLookOf(distinct, item) ? alike : distinct).push(item);
    else if (!routine || (item.state !== routine.state && byRank(item, routine) < 0))
      routine = item;
  }
  // A second mark of one look is drawn only where every other look has had its place.
  const marked = [...distinct.sort(byRank), ...alike].slice(0, MOST_MARKS).sort(byRank);
  return routine && marked.length < MOST_MARKS ? [...marked, routine] : marked;
}

const hasLookOf = (items: DayItem[], { category, state }: DayItem): boolean =>
  items.some((other) => other.category === category && other.state === state);
