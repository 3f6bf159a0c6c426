import { type DebtTotals, openDebtTotalsOf, readOpenDebts } from '@/entities/debt';
import { readRentMonths, type RentMonth, type RentTotals, rentTotalsOf } from '@/entities/tenant';
import { readMonthlyExpenses, readVehicles, type Vehicle } from '@/entities/vehicle';
import { groupBy, sumBy } from '@/shared/collections';
import type { Querying } from '@/shared/services/database';
import { type DateSpan, monthOf } from '@/shared/time';
import type { Amount } from '@/shared/typed-input';

import { splitByMonth, twelveMonthsUpTo, wholeMonthsOf } from './periods';

export interface VehicleFigures {
  range: DateSpan;
  vehicles: Vehicle[];
  /** Undefined for all of them. */
  vehicleId: string | undefined;
  amount: Amount;
  months: { range: DateSpan; amount: Amount }[];
}

export interface RentFigures {
  /** The whole months that the period touches, which `totals` covers. */
  range: DateSpan;
  totals: RentTotals;
  months: { range: DateSpan; totals: RentTotals }[];
}

/** Of the chosen vehicle, or of all once that one is gone. */
export async function readVehicleFigures(
  querying: Querying,
  range: DateSpan,
  chosenId?: string,
): Promise<VehicleFigures> {
  const vehicles = await readVehicles(querying);
  const vehicleId = vehicles.find(({ id }) => id === chosenId)?.id;
  const year = twelveMonthsUpTo(range);
  const inRange = await readMonthlyExpenses(querying, { range, vehicleId });
  const inYear = await readMonthlyExpenses(querying, { range: year, vehicleId });
  return {
    range,
    vehicles,
    vehicleId,
    amount: sumBy(inRange, ({ total }) => total),
    months: splitByMonth(year).map((part) => ({
      range: part,
      amount: inYear.find(({ month }) => month === monthOf(part.from))?.total ?? 0,
    })),
  };
}

export const readRentTouching = (querying: Querying, range: DateSpan): Promise<RentMonth[]> =>
  readRentMonths(querying, { from: monthOf(range.from), to: monthOf(range.to) });

/** Null where no rent fell due in the twelve months. */
export async function readRentFigures(
  querying: Querying,
  range: DateSpan,
): Promise<RentFigures | null> {
  const year = twelveMonthsUpTo(range);
  const rents = await readRentTouching(querying, year);
  if (rents.length === 0) return null;
  const byMonth = groupBy(rents, ({ month }) => month);
  return {
    range: wholeMonthsOf(range),
    totals: rentTotalsOf(rents.filter(({ month }) => month >= monthOf(range.from))),
    months: splitByMonth(year).map((part) => ({
      range: part,
      totals: rentTotalsOf(byMonth.get(monthOf(part.from)) ?? []),
    })),
  };
}

export const readDebtTotals = async (querying: Querying): Promise<DebtTotals> =>
  openDebtTotalsOf(await readOpenDebts(querying));
