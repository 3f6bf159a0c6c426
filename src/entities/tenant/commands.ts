import { and, eq, gte } from 'drizzle-orm';

import { Refusal } from '@/shared/i18n';
import { insertRows, isAmong, type Writing } from '@/shared/services/database';
import { newId } from '@/shared/services/ids';
import { type MonthKey, monthsFromTo, shiftMonth } from '@/shared/time';
import { type Amount, LARGEST_AMOUNT } from '@/shared/typed-input';

import { currentMonthOf, readLedger, readTenant } from './queries';
import type { RentMonth } from './rules';
import { rentEntries, type RentEntry, type Tenant, tenants, TENANTS_TOPIC } from './tables';

export type TenantDraft = Omit<Tenant, 'id'>;

export type RentMonthRef = Pick<RentEntry, 'tenantId' | 'month'>;

type RentFigures = Pick<RentEntry, 'due' | 'paid'>;

const isInTenancy = ({ startMonth, endMonth }: TenantDraft, month: MonthKey): boolean =>
  month >= startMonth && (endMonth === null || month <= endMonth);

function checkTenancy(draft: TenantDraft): void {
  if (!isInTenancy(draft, draft.startMonth)) throw new Refusal('rent.refusal.endsBeforeStart');
}

export async function addTenant(writing: Writing, draft: TenantDraft): Promise<string> {
  checkTenancy(draft);
  const id = newId();
  await writing.sql.insert(tenants).values({ ...draft, id });
  writing.touch(TENANTS_TOPIC, id);
  return id;
}

/** Drops the months that the new dates leave out, unless one of them holds a payment. */
async function trimLedger(
  writing: Writing,
  before: Tenant,
  after: TenantDraft,
  entries: RentEntry[],
): Promise<void> {
  const leftOut = entries.filter(
    ({ month }) => isInTenancy(before, month) && !isInTenancy(after, month),
  );
  const month = leftOut.find(({ paid }) => paid > 0)?.month;
  if (month !== undefined) {
    const side = month < after.startMonth ? 'paidBeforeStart' : 'paidAfterEnd';
    throw new Refusal(`rent.refusal.${side}`, { month });
  }
  const ids = leftOut.map(({ id }) => id);
  await writing.sql.delete(rentEntries).where(isAmong(rentEntries.id, ids));
}

/** A changed rent is due from `rentFrom` on, and earlier months stay as they were. */
export async function editTenant(
  writing: Writing,
  tenantId: string,
  draft: TenantDraft,
  rentFrom: MonthKey = currentMonthOf(writing),
): Promise<void> {
  checkTenancy(draft);
  const before = await readTenant(writing, tenantId);
  if (!before) throw new Refusal('rent.gone');
  const isTheirs = eq(rentEntries.tenantId, tenantId);
  const entries = await writing.sql.select().from(rentEntries).where(isTheirs);
  await trimLedger(writing, before, draft, entries);

  if (draft.monthlyRent !== before.monthlyRent) {
    const recorded = new Set(entries.map(({ month }) => month));
    const earlierMonths = monthsFromTo(draft.startMonth, shiftMonth(rentFrom, -1))
      .filter((month) => isInTenancy(draft, month) && !recorded.has(month))
      .map((month) => ({ id: newId(), tenantId, month, due: before.monthlyRent, paid: 0 }));
    await insertRows(writing, rentEntries, earlierMonths);
    await writing.sql
      .update(rentEntries)
      .set({ due: draft.monthlyRent })
      .where(and(isTheirs, gte(rentEntries.month, rentFrom)));
  }
  await writing.sql.update(tenants).set(draft).where(eq(tenants.id, tenantId));
  writing.touch(TENANTS_TOPIC, tenantId);
}

/** The ledger goes with the tenant. */
export async function deleteTenant(writing: Writing, id: string): Promise<void> {
  await writing.sql.delete(tenants).where(eq(tenants.id, id));
  writing.touch(TENANTS_TOPIC, id);
}

async function changeMonth(
  writing: Writing,
  { tenantId, month }: RentMonthRef,
  change: (before: RentMonth) => RentFigures,
): Promise<void> {
  const before = (await readLedger(writing, tenantId, { from: month, to: month }))?.months[0];
  if (!before) throw new Refusal('rent.refusal.noSuchMonth', { month });
  const { due, paid } = change(before);
  if (paid > LARGEST_AMOUNT) throw new Refusal('rent.refusal.tooMuch', { amount: LARGEST_AMOUNT });
  await writing.sql
    .insert(rentEntries)
    .values({ id: newId(), tenantId, month, due, paid })
    .onConflictDoUpdate({ target: [rentEntries.tenantId, rentEntries.month], set: { due, paid } });
  writing.touch(TENANTS_TOPIC, tenantId);
}

/** Adds to what the month has already received. */
export const recordRent = (writing: Writing, month: RentMonthRef, amount: Amount): Promise<void> =>
  changeMonth(writing, month, ({ due, paid }) => ({ due, paid: paid + amount }));

export const correctRentMonth = (
  writing: Writing,
  month: RentMonthRef,
  figures: RentFigures,
): Promise<void> => changeMonth(writing, month, () => figures);
