import { sumBy } from '@/shared/collections';
import type { Amount } from '@/shared/typed-input';

import type { Debt } from './tables';

/** The forms and the backup reader refuse what is past these. */
export const DEBT_LIMITS = { partyLength: 80, noteLength: 1000 };

export type DebtDirection = Debt['direction'];

export interface DebtBalance {
  debt: Debt;
  paid: Amount;
  outstanding: Amount;
}

/** What is outstanding each way. The two are never netted against each other. */
export type DebtTotals = Record<DebtDirection, Amount>;

export const debtBalanceOf = (debt: Debt, paid: Amount): DebtBalance => ({
  debt,
  paid,
  outstanding: Math.max(0, debt.principal - paid),
});

export const debtStatusOf = (principal: Amount, paid: Amount): Debt['status'] =>
  paid >= principal ? 'settled' : 'open';

export function openDebtTotalsOf(balances: readonly DebtBalance[]): DebtTotals {
  const totalOf = (direction: DebtDirection): Amount =>
    sumBy(balances, ({ debt, outstanding }) =>
      debt.status === 'open' && debt.direction === direction ? outstanding : 0,
    );
  return { lent: totalOf('lent'), borrowed: totalOf('borrowed') };
}
