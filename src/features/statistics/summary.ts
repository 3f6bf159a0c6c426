import type { DebtTotals } from '@/entities/debt';
import { recordAllMisses } from '@/entities/reminder';
import { type RentTotals, rentTotalsOf } from '@/entities/tenant';
import { type MonthlyExpense, readMonthlyExpenses } from '@/entities/vehicle';
import type { Database } from '@/shared/services/database';
import type { DateSpan } from '@/shared/time';

import { type CategoryTally, readCategoryTallies, type Tally, totalOf } from './history/tallies';
import { readDebtTotals, readRentTouching } from './ledgers';

export interface Summary {
  total: Tally;
  categories: CategoryTally[];
  vehicleExpenses: MonthlyExpense[];
  rent: RentTotals;
  debts: DebtTotals;
}

/** The screen's totals for any range of dates, without its charts. */
export async function loadSummary(database: Database, range: DateSpan): Promise<Summary> {
  await recordAllMisses(database);
  return database.read(async (reading) => {
    const categories = await readCategoryTallies(reading, { range });
    return {
      total: totalOf(categories),
      categories,
      vehicleExpenses: await readMonthlyExpenses(reading, { range }),
      rent: rentTotalsOf(await readRentTouching(reading, range)),
      debts: await readDebtTotals(reading),
    };
  });
}
