import { eq } from 'drizzle-orm';

import { Refusal } from '@/shared/i18n';
import type { Writing } from '@/shared/services/database';
import { newId } from '@/shared/services/ids';
import { type Instant, todayOf } from '@/shared/time';

import { readDebtBalance } from './queries';
import { type DebtBalance, debtStatusOf } from './rules';
import { type Debt, type DebtPayment, debtPayments, debts, DEBTS_TOPIC } from './tables';

/** With an `id` it replaces that record. */
export type DebtDraft = Omit<Debt, 'id' | 'status' | 'settledAt' | 'hiddenUntil'> & { id?: string };

export type DebtPaymentDraft = Omit<DebtPayment, 'id'> & { id?: string };

async function balanceToChange(writing: Writing, id: string): Promise<DebtBalance> {
  const balance = await readDebtBalance(writing, id);
  if (!balance) throw new Refusal('debts.gone');
  writing.touch(DEBTS_TOPIC, id);
  return balance;
}

/** Settles the debt at zero and reopens it above, in the transaction that changed its figures. */
async function deriveStatus(writing: Writing, id: string): Promise<DebtBalance> {
  const balance = await balanceToChange(writing, id);
  const status = debtStatusOf(balance.debt.principal, balance.paid);
  if (status !== balance.debt.status) {
    const settledAt = status === 'settled' ? writing.moment.now : null;
    await writing.sql
      .update(debts)
      .set({ status, settledAt, hiddenUntil: null })
      .where(eq(debts.id, id));
  }
  return balance;
}

export async function saveDebt(
  writing: Writing,
  { id = newId(), ...debt }: DebtDraft,
): Promise<string> {
  if (debt.dueDate !== null && debt.dueDate < debt.startDate) {
    throw new Refusal('debts.refusal.dueBeforeStart');
  }
  await writing.sql
    .insert(debts)
    .values({ ...debt, id, status: 'open' })
    .onConflictDoUpdate({ target: debts.id, set: debt });
  const { paid } = await deriveStatus(writing, id);
  if (paid > debt.principal) throw new Refusal('debts.refusal.belowPaid', { amount: paid });
  return id;
}

/** Its payments go with it. */
export async function deleteDebt(writing: Writing, id: string): Promise<void> {
  await writing.sql.delete(debts).where(eq(debts.id, id));
  writing.touch(DEBTS_TOPIC, id);
}

/** Keeps it off Home until that instant. Null brings it back. */
export async function hideDebt(
  writing: Writing,
  id: string,
  hiddenUntil: Instant | null,
): Promise<void> {
  await writing.sql.update(debts).set({ hiddenUntil }).where(eq(debts.id, id));
  writing.touch(DEBTS_TOPIC, id);
}

/** Resolves to what is still outstanding. */
export async function saveDebtPayment(
  writing: Writing,
  { id = newId(), ...payment }: DebtPaymentDraft,
): Promise<number> {
  const { outstanding } = await balanceToChange(writing, payment.debtId);
  if (payment.date > todayOf(writing.moment)) throw new Refusal('ledgers.futureDate');
  const [before] = await writing.sql.select().from(debtPayments).where(eq(debtPayments.id, id));
  const most = outstanding + (before?.amount ?? 0);
  if (payment.amount > most) throw new Refusal('debts.refusal.overpaid', { amount: most });

  await writing.sql
    .insert(debtPayments)
    .values({ ...payment, id })
    .onConflictDoUpdate({ target: debtPayments.id, set: payment });
  return (await deriveStatus(writing, payment.debtId)).outstanding;
}

export async function deleteDebtPayment(
  writing: Writing,
  { id, debtId }: DebtPayment,
): Promise<void> {
  await writing.sql.delete(debtPayments).where(eq(debtPayments.id, id));
  await deriveStatus(writing, debtId);
}

/** Records what remains as a last payment, dated today. */
export async function settleDebt(writing: Writing, debtId: string): Promise<void> {
  const { outstanding: amount } = await deriveStatus(writing, debtId);
  if (amount === 0) return;
  await saveDebtPayment(writing, { debtId, amount, date: todayOf(writing.moment), note: '' });
}
