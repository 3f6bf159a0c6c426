import type { DebtBalance } from '@/entities/debt';
import type { Category, Occurrence, TrackedReminder } from '@/entities/reminder';
import type { RentMonth } from '@/entities/tenant';
import type { DateKey, Instant } from '@/shared/time';
import type { Amount } from '@/shared/typed-input';

/** The records that the search and the filters let through. */
export interface CalendarFilter {
  reminderIds: ReadonlySet<string>;
  tenantIds: ReadonlySet<string>;
  debtIds: ReadonlySet<string>;
}

/** Occurrences of one reminder that share a date and an outcome, counted instead of listed. */
export interface Run {
  first: Occurrence;
  count: number;
  amount: Amount;
}

/** Most pressing first. A miss that no longer asks for an answer is `lapsed`. */
export const ITEM_STATES = ['overdue', 'open', 'lapsed', 'closed'] as const;

export type ItemState = (typeof ITEM_STATES)[number];

/** Money that goes out. What is overdue is part of what is to pay. */
export interface Outgoings {
  toPay: Amount;
  overdueAmount: Amount;
  paid: Amount;
}

interface ItemFacts extends Outgoings {
  key: string;
  date: DateKey;
  /** Its place in the day. Rent and debts have no time, and come first. */
  at: Instant;
  state: ItemState;
  category: Category | 'debt';
  /** Medicine, and whatever comes daily or more often. */
  isRoutine: boolean;
}

export interface ReminderItem extends ItemFacts {
  type: 'reminder';
  tracked: TrackedReminder;
  runs: Run[];
  count: number;
}

export interface RentItem extends ItemFacts {
  type: 'rent';
  rent: RentMonth;
}

export interface DebtItem extends ItemFacts {
  type: 'debt';
  balance: DebtBalance;
}

export type LedgerItem = RentItem | DebtItem;

/** One row of a day: all that a reminder has on it, a tenant's rent, or a debt. */
export type DayItem = ReminderItem | LedgerItem;

/** Only the days that have something. Their items are in no order. */
export type ItemsByDate = ReadonlyMap<DateKey, DayItem[]>;
