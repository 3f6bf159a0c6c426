import { and, between, eq, sql } from 'drizzle-orm';

import { groupBy } from '@/shared/collections';
import type { Querying } from '@/shared/services/database';
import { type DateSpan, EARLIEST_DATE, type MonthKey, monthOf, todayOf } from '@/shared/time';

import { type MonthRange, type RentMonth, rentMonthsOf } from './rules';
import { rentEntries, type Tenant, tenants } from './tables';

export interface Ledger {
  tenant: Tenant;
  /** Oldest first. None where the tenancy is still to begin. */
  months: RentMonth[];
}

const FIRST_MONTH = monthOf(EARLIEST_DATE);

export const currentMonthOf = ({ moment }: Querying): MonthKey => monthOf(todayOf(moment));

/** In order of name. */
export const readTenants = (querying: Querying): Promise<Tenant[]> =>
  querying.sql
    .select()
    .from(tenants)
    .orderBy(sql`${tenants.name} collate nocase`, tenants.startMonth);

export async function readTenant(querying: Querying, id: string): Promise<Tenant | null> {
  const [tenant] = await querying.sql.select().from(tenants).where(eq(tenants.id, id));
  return tenant ?? null;
}

async function readLedgersIn(querying: Querying, range: MonthRange): Promise<Ledger[]> {
  const entries = groupBy(
    await querying.sql
      .select()
      .from(rentEntries)
      .where(between(rentEntries.month, range.from, range.to)),
    ({ tenantId }) => tenantId,
  );
  return (await readTenants(querying)).map((tenant) => ({
    tenant,
    months: rentMonthsOf(tenant, entries.get(tenant.id) ?? [], range),
  }));
}

/** Every tenant, with the months from the start of the tenancy to its end or to this month. */
export const readLedgers = (querying: Querying): Promise<Ledger[]> =>
  readLedgersIn(querying, { from: FIRST_MONTH, to: currentMonthOf(querying) });

/** One tenant's ledger up to this month, or over the given range. */
export async function readLedger(
  querying: Querying,
  tenantId: string,
  range: MonthRange = { from: FIRST_MONTH, to: currentMonthOf(querying) },
): Promise<Ledger | null> {
  const tenant = await readTenant(querying, tenantId);
  if (!tenant) return null;
  const entries = await querying.sql
    .select()
    .from(rentEntries)
    .where(
      and(eq(rentEntries.tenantId, tenantId), between(rentEntries.month, range.from, range.to)),
    );
  return { tenant, months: rentMonthsOf(tenant, entries, range) };
}

/** What the ledgers show in the range, so nothing after this month. By tenant, oldest first. */
export async function readRentMonths(
  querying: Querying,
  { from, to }: MonthRange,
): Promise<RentMonth[]> {
  const current = currentMonthOf(querying);
  const ledgers = await readLedgersIn(querying, { from, to: to < current ? to : current });
  return ledgers.flatMap(({ months }) => months);
}

/** The rent that falls due on those dates, future ones too. By tenant, oldest first. */
export async function readRentDays(
  querying: Querying,
  { from, to }: DateSpan,
): Promise<RentMonth[]> {
  const ledgers = await readLedgersIn(querying, { from: monthOf(from), to: monthOf(to) });
  return ledgers
    .flatMap(({ months }) => months)
    .filter(({ dueDate }) => dueDate >= from && dueDate <= to);
}
