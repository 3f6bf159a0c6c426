import { and, between, desc, eq, type SQL, sql } from 'drizzle-orm';

import { sumBy } from '@/shared/collections';
import type { Querying } from '@/shared/services/database';
import { type DateSpan, type MonthKey, todayOf } from '@/shared/time';
import type { Amount } from '@/shared/typed-input';

import { byUrgency, type MonthlyExpense, type ServiceStanding, serviceStandingOf } from './rules';
import { distanceServices, type ServiceLog, serviceLogs, type Vehicle, vehicles } from './tables';

/** What is left out does not narrow the log. */
export interface LogFilter {
  range?: DateSpan;
  vehicleId?: string;
}

const matching = ({ range, vehicleId }: LogFilter): SQL | undefined =>
  and(
    range && between(serviceLogs.date, range.from, range.to),
    vehicleId === undefined ? undefined : eq(serviceLogs.vehicleId, vehicleId),
  );

/** In order of name. */
export const readVehicles = (querying: Querying): Promise<Vehicle[]> =>
  querying.sql
    .select()
    .from(vehicles)
    .orderBy(sql`${vehicles.name} collate nocase`, vehicles.createdAt);

export async function readVehicle(querying: Querying, id: string): Promise<Vehicle | null> {
  const [vehicle] = await querying.sql.select().from(vehicles).where(eq(vehicles.id, id));
  return vehicle ?? null;
}

/** The distance services of one vehicle or of all, the most urgent first. */
export async function readServiceStandings(
  querying: Querying,
  vehicleId?: string,
): Promise<ServiceStanding[]> {
  const rows = await querying.sql
    .select({ vehicle: vehicles, service: distanceServices })
    .from(distanceServices)
    .innerJoin(vehicles, eq(vehicles.id, distanceServices.vehicleId))
    .where(vehicleId === undefined ? undefined : eq(vehicles.id, vehicleId));
  return rows.map(({ vehicle, service }) => serviceStandingOf(vehicle, service)).sort(byUrgency);
}

/** Newest first. */
export const readServiceLogs = (
  querying: Querying,
  filter: LogFilter = {},
): Promise<ServiceLog[]> =>
  querying.sql
    .select()
    .from(serviceLogs)
    .where(matching(filter))
    .orderBy(desc(serviceLogs.date), sql`rowid desc`);

/** Oldest first. A month with no log entry is left out. */
export function readMonthlyExpenses(
  querying: Querying,
  filter: LogFilter = {},
): Promise<MonthlyExpense[]> {
  const month = sql<MonthKey>`substr(${serviceLogs.date}, 1, 7)`;
  return querying.sql
    .select({ month, total: sql<number>`total(${serviceLogs.cost})` })
    .from(serviceLogs)
    .where(matching(filter))
    .groupBy(month)
    .orderBy(month);
}

/** In the calendar year, on one vehicle or on all. */
export async function readSpentThisYear(querying: Querying, vehicleId?: string): Promise<Amount> {
  const year = todayOf(querying.moment).slice(0, 4);
  const range = { from: `${year}-01-01`, to: `${year}-12-31` };
  return sumBy(await readMonthlyExpenses(querying, { range, vehicleId }), ({ total }) => total);
}
