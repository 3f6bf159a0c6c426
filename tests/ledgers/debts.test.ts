import fc from 'fast-check';

import {
  type DebtDraft,
  deleteDebtPayment,
  openDebtTotalsOf,
  readDebtBalance,
  readDebtBalances,
  readDebtPayments,
  readDebtsDue,
  saveDebt,
  saveDebtPayment,
  settleDebt,
} from '@/entities/debt';
import { sumBy } from '@/shared/collections';
import { Refusal } from '@/shared/i18n';
import { openTestApp } from '~tests/support/test-app';

const LOAN: DebtDraft = {
  id: 'loan',
  party: 'Neighbour',
  direction: 'lent',
  principal: 5000,
  startDate: '2026-11-01',
  dueDate: '2027-01-28',
};

async function openDebt() {
  const app = await openTestApp({ now: '2027-01-06T08:00' });
  const save = (changes: Partial<DebtDraft>) =>
    app.write((writing) => saveDebt(writing, { ...LOAN, ...changes }));
  const payments = () => app.read((reading) => readDebtPayments(reading, 'loan'));
  await save({});
  return {
    ...app,
    save,
    payments,
    pay: (amount: number, id?: string, date = '2027-01-06') =>
      app.write((job) => saveDebtPayment(job, { id, debtId: 'loan', amount, date, note: '' })),
    settle: () => app.write((writing) => settleDebt(writing, 'loan')),
    async removeLatest() {
      const [latest] = await payments();
      if (latest) await app.write((writing) => deleteDebtPayment(writing, latest));
    },
    balance: async () => (await app.read((reading) => readDebtBalance(reading, 'loan')))!,
  };
}

test('Settle records the remainder once, and removing it reopens the debt', async () => {
  const loan = await openDebt();
  await loan.pay(3000);
  await Promise.all([loan.settle(), loan.settle()]);
  expect(await loan.payments()).toMatchObject([{ amount: 2000 }, { amount: 3000 }]);
  expect((await loan.balance()).debt).toMatchObject({
    status: 'settled',
    settledAt: loan.device.moment.now,
  });
  await loan.removeLatest();
  expect((await loan.balance()).debt).toMatchObject({ status: 'open', settledAt: null });
});

test('what the rules refuse changes nothing', async () => {
  const loan = await openDebt();
  await loan.pay(3000, 'first');
  const before = await loan.balance();
  await expect(loan.pay(2001)).rejects.toMatchObject({ details: { amount: 2000 } });
  await expect(loan.pay(5001, 'first')).rejects.toMatchObject({ details: { amount: 5000 } });
  await expect(loan.pay(1, undefined, '2027-01-07')).rejects.toThrow('ledgers.futureDate');
  await expect(loan.save({ principal: 2999 })).rejects.toThrow('debts.refusal.belowPaid');
  await expect(loan.save({ dueDate: '2026-10-31' })).rejects.toThrow('dueBeforeStart');
  expect(await loan.balance()).toEqual(before);
});

test('lent and borrowed are totalled apart, and a settled debt is never due', async () => {
  const loan = await openDebt();
  await loan.save({ id: 'bank', direction: 'borrowed', principal: 700, dueDate: null });
  await loan.pay(3000);
  const due = () => loan.read((job) => readDebtsDue(job, { from: '2027-01-28', to: '2027-01-28' }));
  expect(openDebtTotalsOf(await loan.read(readDebtBalances))).toEqual({
    lent: 2000,
    borrowed: 700,
  });
  expect(await due()).toHaveLength(1);
  await loan.settle();
  expect(await due()).toEqual([]);
});

test('after any changes, a debt is settled exactly when its payments reach it', async () => {
  const step = fc.record({
    kind: fc.constantFrom('pay', 'editPayment', 'editPrincipal', 'removeLatest', 'settle' as const),
    amount: fc.integer({ min: 1, max: 6 }).map((thousands) => thousands * 1000),
  });
  const property = fc.asyncProperty(fc.array(step, { maxLength: 12 }), async (steps) => {
    const loan = await openDebt();
    for (const { kind, amount } of steps) {
      const actions = {
        pay: () => loan.pay(amount),
        editPayment: () => loan.pay(amount, 'edited'),
        editPrincipal: () => loan.save({ principal: amount }),
        removeLatest: loan.removeLatest,
        settle: loan.settle,
      };
      await actions[kind]().catch((error) => expect(error).toBeInstanceOf(Refusal));
      const { debt, outstanding } = await loan.balance();
      const left = debt.principal - sumBy(await loan.payments(), (payment) => payment.amount);
      expect(outstanding).toBe(left);
      expect([debt.status === 'settled', debt.settledAt !== null]).toEqual([
        left === 0,
        left === 0,
      ]);
    }
  });
  await fc.assert(property, { numRuns: 30 });
});
