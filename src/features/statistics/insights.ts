import type { Reminder } from '@/entities/reminder';
import type { DateSpan } from '@/shared/time';
import type { Amount } from '@/shared/typed-input';

import type { Forecast } from './forecast';
import type { DoseTally, MedicineTally } from './history/medicines';
import type { PriceChange } from './history/price-changes';
import { countOf } from './history/tallies';

export type Insight =
  | { rule: 'doseMissed'; reminder: Reminder; dose: DoseTally }
  | { rule: 'billRose'; reminderId: string; title: string; amount: Amount; before: Amount }
  | { rule: 'dearMonth'; range: DateSpan; amount: Amount; average: Amount };

const OFTEN_MISSED = { fewestMisses: 3, leastShare: 0.2 };
const LEAST_RISE_PERCENT = 5;
const DEAR_MONTH = { timesTheAverage: 1.5, fewestMonths: 3 };

const greatest = <Item>(items: Item[], sizeOf: (item: Item) => number): Item[] =>
  items.sort((one, other) => sizeOf(other) - sizeOf(one)).slice(0, 1);

const missedShare = (dose: DoseTally): number => dose.missed / countOf(dose);

export const doseOftenMissed = (medicines: MedicineTally[]): Insight[] =>
  greatest(
    medicines.flatMap(({ reminder, times }) =>
      times
        .filter(({ missed }) => missed >= OFTEN_MISSED.fewestMisses)
        .filter((dose) => missedShare(dose) >= OFTEN_MISSED.leastShare)
        .map((dose) => ({ rule: 'doseMissed' as const, reminder, dose })),
    ),
    ({ dose }) => missedShare(dose),
  );

export const billThatRose = (changes: PriceChange[]): Insight[] =>
  greatest(
    changes.flatMap(({ before, ...change }) =>
      before && 100 * (change.amount - before) >= LEAST_RISE_PERCENT * before
        ? [{ rule: 'billRose' as const, ...change, before }]
        : [],
    ),
    ({ amount, before }) => amount - before,
  );

export function dearMonthAhead({ months, heaviest, amount }: Forecast): Insight[] {
  const monthsWithCosts = months.filter((month) => month.amount > 0).length;
  if (!heaviest || monthsWithCosts < DEAR_MONTH.fewestMonths) return [];
  if (12 * heaviest.amount < DEAR_MONTH.timesTheAverage * amount) return [];
  // In whole units of the currency: an average's hundredths mean nothing.
  const average = Math.round(amount / 1200) * 100;
  return [{ rule: 'dearMonth', range: heaviest.range, amount: heaviest.amount, average }];
}
