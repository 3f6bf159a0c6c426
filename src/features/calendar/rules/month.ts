import { sumBy } from '@/shared/collections';
import {
  addDays,
  datesIn,
  datesOfMonth,
  type DateRange,
  type MonthKey,
  startOfWeek,
  type Weekday,
} from '@/shared/time';

import { type DayItem, ITEM_STATES, type ItemsByDate, type Outgoings } from '../model';

/** The month with the days of its neighbours that fill its first and last week. */
export function gridDates(month: MonthKey, firstWeekday: Weekday): DateRange {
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

const rankOf = ({ isRoutine, state, category }: DayItem): number =>
  (isRoutine ? 100 : 0) + ITEM_STATES.indexOf(state) * 2 + (category === 'bills' ? 0 : 1);

/** The items that get a dot under their day. Routines take one place, and only if it is free. */
export function markedItems(items: readonly DayItem[]): DayItem[] {
  const ranked = [...items].sort((one, other) => rankOf(one) - rankOf(other));
  const looks = new Set<string>();
  const distinct = ranked.filter((item) => {
    const look = item.isRoutine ? 'routine' : item.category + item.state;
    return !looks.has(look) && looks.add(look);
  });
  // A second dot of one colour is drawn only where every other colour has had its place.
  const shown = new Set(
    [...new Set([...distinct, ...ranked.filter((item) => !item.isRoutine)])]
      .sort((one, other) => Number(one.isRoutine) - Number(other.isRoutine))
      .slice(0, MOST_MARKS),
  );
  return ranked.filter((item) => shown.has(item));
}
