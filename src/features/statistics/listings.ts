import { type Debt, type DebtDirection, readOpenDebts } from '@/entities/debt';
import { readTrackedReminders, recordAllMisses, type Reminder } from '@/entities/reminder';
import { type RentMonth, type RentTotals, rentTotalsOf } from '@/entities/tenant';
import { readServiceLogs, readVehicles, type ServiceLog, type Vehicle } from '@/entities/vehicle';
import type { Database, Reading } from '@/shared/services/database';
import type { DateSpan } from '@/shared/time';
import type { Amount } from '@/shared/typed-input';

import { amountOf, type Charge, readForecast, type YearlyCost } from './forecast';
import { type HistoryEntry, readHistoryEntries } from './history/entries';
import type { HistoryFilter } from './history/filter';
import { countOf, readTally, type Tally } from './history/tallies';
import { readRentTouching } from './ledgers';

/** Names what lies behind a bar or a figure. */
export type Listing =
  | ({ of: 'history' } & HistoryFilter)
  | { of: 'forecast'; range: DateSpan }
  | { of: 'yearlyCosts' }
  | { of: 'withoutAmount' }
  | { of: 'expenses'; range: DateSpan; vehicleId?: string }
  | { of: 'rent'; range: DateSpan; figure: keyof RentTotals }
  | { of: 'debts'; direction: DebtDirection };

export type Entry =
  | { type: 'occurrence'; reminder: Reminder; occurrence: HistoryEntry }
  | ({ type: 'charge' } & Charge)
  | ({ type: 'yearlyCost' } & YearlyCost)
  | { type: 'reminder'; reminder: Reminder }
  | { type: 'expense'; log: ServiceLog; vehicle: Vehicle; amount: Amount }
  | { type: 'rent'; rent: RentMonth; amount: Amount }
  | { type: 'debt'; debt: Debt; amount: Amount };

export interface Entries {
  /** All of them, except that history comes a page at a time. */
  entries: Entry[];
  count: number;
  /** What they add up to. Null where the figure is their number. */
  amount: Amount | null;
  /** Of history. */
  tally?: Tally;
  /** The one reminder or vehicle that they belong to. */
  owner?: string;
}

const summed = (entries: (Entry & { amount: Amount })[]): Entries => ({
  entries,
  count: entries.length,
  amount: amountOf(entries),
});

async function readHistoryPage(
  reading: Reading,
  filter: HistoryFilter,
  most: number,
): Promise<Entries> {
  const tracked = await readTrackedReminders(reading);
  const tally = await readTally(reading, filter);
  return {
    entries: (await readHistoryEntries(reading, filter, most)).map((occurrence) => ({
      type: 'occurrence',
      reminder: tracked.get(occurrence.reminderId)!.reminder,
      occurrence,
    })),
    count: countOf(tally),
    tally,
    amount: filter.only === 'paid' ? tally.paid : null,
    owner: filter.reminderId && tracked.get(filter.reminderId)?.reminder.title,
  };
}

async function readEntries(reading: Reading, listing: Listing, most: number): Promise<Entries> {
  switch (listing.of) {
    case 'history':
      return readHistoryPage(reading, listing, most);
    case 'forecast': {
      const { from, to } = listing.range;
      return summed(
        (await readForecast(reading)).months
          .filter(({ range }) => range.to >= from && range.from <= to)
          .flatMap(({ charges }) => charges.map((charge) => ({ type: 'charge', ...charge }))),
      );
    }
    case 'yearlyCosts': {
      const { yearlyCosts } = await readForecast(reading);
      return summed(yearlyCosts.map((cost) => ({ type: 'yearlyCost', ...cost })));
    }
    case 'withoutAmount': {
      const { withoutAmount } = await readForecast(reading);
      withoutAmount.sort((one, other) => one.title.localeCompare(other.title));
      const entries = withoutAmount.map((reminder): Entry => ({ type: 'reminder', reminder }));
      return { entries, count: entries.length, amount: null };
    }
    case 'expenses': {
      const vehicles = new Map((await readVehicles(reading)).map((each) => [each.id, each]));
      const logs = await readServiceLogs(reading, listing);
      return {
        ...summed(
          logs.map((log) => ({
            type: 'expense',
            log,
            vehicle: vehicles.get(log.vehicleId)!,
            amount: log.cost,
          })),
        ),
        owner: listing.vehicleId && vehicles.get(listing.vehicleId)?.name,
      };
    }
    case 'rent': {
      const { figure, range } = listing;
      return summed(
        (await readRentTouching(reading, range))
          .sort((one, other) => other.month.localeCompare(one.month))
          .map((rent) => ({ type: 'rent' as const, rent, amount: rentTotalsOf([rent])[figure] }))
          .filter(({ amount }) => amount > 0 || figure === 'expected'),
      );
    }
    case 'debts':
      return summed(
        (await readOpenDebts(reading))
          .filter(({ debt }) => debt.direction === listing.direction)
          .map(({ debt, outstanding }) => ({ type: 'debt', debt, amount: outstanding })),
      );
  }
}

export async function loadEntries(
  database: Database,
  listing: Listing,
  most: number,
): Promise<Entries> {
  await recordAllMisses(database);
  return database.read((reading) => readEntries(reading, listing, most));
}
