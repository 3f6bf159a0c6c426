import { and, between, desc, eq, type SQL, sql } from 'drizzle-orm';

import type { Querying } from '@/shared/services/database';
import type { DateSpan } from '@/shared/time';

import { type DebtBalance, debtBalanceOf } from './rules';
import { type DebtPayment, debtPayments, debts } from './tables';

const IS_OPEN = eq(debts.status, 'open');

/** Soonest due first, then those with no due date, oldest first. */
async function readBalancesWhere(querying: Querying, condition?: SQL): Promise<DebtBalance[]> {
  const rows = await querying.sql
    .select({ debt: debts, paid: sql<number>`total(${debtPayments.amount})` })
    .from(debts)
    .leftJoin(debtPayments, eq(debtPayments.debtId, debts.id))
    .where(condition)
    .groupBy(debts.id)
    .orderBy(sql`${debts.dueDate} nulls last`, debts.startDate, debts.party);
  return rows.map(({ debt, paid }) => debtBalanceOf(debt, paid));
}

export const readDebtBalances = (querying: Querying): Promise<DebtBalance[]> =>
  readBalancesWhere(querying);

export const readOpenDebts = (querying: Querying): Promise<DebtBalance[]> =>
  readBalancesWhere(querying, IS_OPEN);

/** Open debts only: nothing is due on a settled one. */
export const readDebtsDue = (querying: Querying, { from, to }: DateSpan): Promise<DebtBalance[]> =>
  readBalancesWhere(querying, and(IS_OPEN, between(debts.dueDate, from, to)));

export async function readDebtBalance(querying: Querying, id: string): Promise<DebtBalance | null> {
  const [balance] = await readBalancesWhere(querying, eq(debts.id, id));
  return balance ?? null;
}

/** Newest first. */
export const readDebtPayments = (querying: Querying, debtId: string): Promise<DebtPayment[]> =>
  querying.sql
    .select()
    .from(debtPayments)
    .where(eq(debtPayments.debtId, debtId))
    .orderBy(desc(debtPayments.date), sql`rowid desc`);
