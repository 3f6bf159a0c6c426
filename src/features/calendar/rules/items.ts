import type { DebtBalance } from '@/entities/debt';
import {
  intervalLength,
  owesEveryMiss,
  type Reminder,
  standingOf,
  type TrackedReminder,
} from '@/entities/reminder';
import type { RentMonth } from '@/entities/tenant';
import { DAY, type DateKey, type Moment, startOfDay, todayOf } from '@/shared/time';

import type { DayItem, DebtItem, ReminderItem, RentItem, Run } from '../model';

const isRoutine = (reminder: Reminder): boolean =>
  reminder.kind === 'medicine' || intervalLength(reminder) <= DAY;

/** Whether something unanswered and past on that date is still asked for, as Home would ask. */
function isOwedOn(tracked: TrackedReminder, date: DateKey, moment: Moment): boolean {
  if (tracked.reminder.status === 'paused') return false;
  if (owesEveryMiss(tracked.reminder)) return true;
  const { current } = standingOf(tracked, moment);
  return current?.date === date && current.at <= moment.now;
}

/** `runs` are all that the reminder has on the date. */
export function reminderItem(
  tracked: TrackedReminder,
  date: DateKey,
  runs: Run[],
  moment: Moment,
): ReminderItem {
  const { reminder } = tracked;
  let at = Infinity;
  let count = 0;
  let paid = 0;
  // Null where there is no such occurrence, and else the sum of their amounts.
  let ahead: number | null = null;
  let late: number | null = null;
  for (const run of runs) {
    const { outcome, at: firstAt } = run.first;
    at = Math.min(at, firstAt);
    count += run.count;
    if (outcome === 'done') paid += run.amount;
    else if (outcome === 'skipped') continue;
    else if (firstAt > moment.now) ahead = (ahead ?? 0) + run.amount;
    else late = (late ?? 0) + run.amount;
  }
  const isOverdue = late !== null && isOwedOn(tracked, date, moment);
  const overdueAmount = isOverdue ? (late ?? 0) : 0;
  return {
    type: 'reminder',
    key: `reminder:${reminder.id}:${date}`,
    date,
    at,
    state: isOverdue ? 'overdue' : ahead !== null ? 'open' : late !== null ? 'lapsed' : 'closed',
    category: reminder.category,
    isRoutine: isRoutine(reminder),
    toPay: (ahead ?? 0) + overdueAmount,
    overdueAmount,
    paid,
    tracked,
    runs,
    count,
  };
}

const allDay = (date: DateKey, { zone }: Moment): Pick<DayItem, 'date' | 'at' | 'isRoutine'> => ({
  date,
  at: startOfDay(date, zone) - 1,
  isRoutine: false,
});

export function rentItem(rent: RentMonth, moment: Moment): RentItem {
  const { dueDate, status, tenant } = rent;
  return {
    ...allDay(dueDate, moment),
    type: 'rent',
    key: `rent:${tenant.id}:${dueDate}`,
    state: status === 'paid' ? 'closed' : dueDate < todayOf(moment) ? 'overdue' : 'open',
    category: 'rental',
    toPay: 0,
    overdueAmount: 0,
    paid: 0,
    rent,
  };
}

export function debtItem(balance: DebtBalance, dueDate: DateKey, moment: Moment): DebtItem {
  const { debt, outstanding } = balance;
  const isOverdue = dueDate < todayOf(moment);
  const toPay = debt.direction === 'borrowed' ? outstanding : 0;
  return {
    ...allDay(dueDate, moment),
    type: 'debt',
    key: `debt:${debt.id}`,
    state: isOverdue ? 'overdue' : 'open',
    category: 'debt',
    toPay,
    overdueAmount: isOverdue ? toPay : 0,
    paid: 0,
    balance,
  };
}

const titleOf = (item: DayItem): string =>
  item.type === 'reminder'
    ? item.tracked.reminder.title
    : item.type === 'rent'
      ? item.rent.tenant.name
      : item.balance.debt.party;

/** Answering a row leaves it where it is. */
export const inDayOrder = <Item extends DayItem>(items: readonly Item[]): Item[] =>
  [...items].sort(
    (one, other) =>
      one.at - other.at || (titleOf(one) + one.key < titleOf(other) + other.key ? -1 : 1),
  );
