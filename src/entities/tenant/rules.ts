import { sumBy } from '@/shared/collections';
import { type DateKey, type MonthKey, monthsFromTo, twoDigits } from '@/shared/time';
import type { Amount } from '@/shared/typed-input';

import type { RentEntry, Tenant } from './tables';

/** The forms and the backup reader refuse what is past these. */
export const TENANT_LIMITS = {
  nameLength: 80,
  /** The longest international number. */
  phoneDigits: 15,
  /** The last day that every month has. */
  dueDay: 28,
};

export type RentStatus = 'paid' | 'partial' | 'pending';

/** Both ends are included. */
export interface MonthRange {
  from: MonthKey;
  to: MonthKey;
}

/** One tenant's month, whether or not it has a row. */
export interface RentMonth {
  tenant: Tenant;
  month: MonthKey;
  dueDate: DateKey;
  due: Amount;
  paid: Amount;
  /** Never negative. */
  pending: Amount;
  status: RentStatus;
}

export interface RentTotals {
  expected: Amount;
  received: Amount;
  pending: Amount;
}

export const rentStatusOf = ({ due, paid }: Pick<RentEntry, 'due' | 'paid'>): RentStatus =>
  paid >= due ? 'paid' : paid > 0 ? 'partial' : 'pending';

/** The months of the tenancy that lie in the range, oldest first. `entries` are this tenant's. */
export function rentMonthsOf(
  tenant: Tenant,
  entries: readonly RentEntry[],
  { from, to }: MonthRange,
): RentMonth[] {
  const entryOf = new Map(entries.map((entry) => [entry.month, entry]));
  const first = tenant.startMonth > from ? tenant.startMonth : from;
  const last = tenant.endMonth !== null && tenant.endMonth < to ? tenant.endMonth : to;
  return monthsFromTo(first, last).map((month) => {
    const { due, paid } = entryOf.get(month) ?? { due: tenant.monthlyRent, paid: 0 };
    return {
      tenant,
      month,
      dueDate: `${month}-${twoDigits(tenant.dueDay)}`,
      due,
      paid,
      pending: Math.max(0, due - paid),
      status: rentStatusOf({ due, paid }),
    };
  });
}

/** Pending is summed month by month, so that an overpaid month hides no unpaid one. */
export const rentTotalsOf = (months: readonly RentMonth[]): RentTotals => ({
  expected: sumBy(months, ({ due }) => due),
  received: sumBy(months, ({ paid }) => paid),
  pending: sumBy(months, ({ pending }) => pending),
});
