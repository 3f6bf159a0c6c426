import fc from 'fast-check';

import {
  addTenant,
  correctRentMonth,
  editTenant,
  readLedger,
  readRentDays,
  readRentMonths,
  recordRent,
  rentTotalsOf,
  type TenantDraft,
} from '@/entities/tenant';
import { readPhoneNumber, rentMessageOf, showPhoneNumber } from '@/features/collect-rent';
import { deleteOwner } from '@/features/ledger-records';
import { sumBy } from '@/shared/collections';
import { APP_LANGUAGES } from '@/shared/i18n';
import { chatLinkOf } from '@/shared/services/messenger';
import { monthsFromTo } from '@/shared/time';
import { LARGEST_AMOUNT } from '@/shared/typed-input';
import { expiring } from '~tests/support/drafts';
import { openTestApp } from '~tests/support/test-app';

async function openLedger(changes: Partial<TenantDraft> = {}) {
  const app = await openTestApp({ now: '2027-01-06T08:00' });
  const draft: TenantDraft = {
    name: 'Flat 2B',
    phone: '',
    monthlyRent: 1000,
    startMonth: '2026-11',
    endMonth: null,
    dueDay: 5,
    ...changes,
  };
  const tenantId = await app.write((writing) => addTenant(writing, draft));
  const ledger = async () => (await app.read((reading) => readLedger(reading, tenantId)))!;
  return {
    ...app,
    tenantId,
    ledger,
    pay: (month: string, amount: number) =>
      app.write((writing) => recordRent(writing, { tenantId, month }, amount)),
    correct: (month: string, due: number, paid: number) =>
      app.write((writing) => correctRentMonth(writing, { tenantId, month }, { due, paid })),
    edit: (edits: Partial<TenantDraft>, rentFrom?: string) =>
      app.write((writing) => editTenant(writing, tenantId, { ...draft, ...edits }, rentFrom)),
    lines: async () =>
      (await ledger()).months.map(
        ({ month, paid, due, status }) => `${month} ${paid}/${due} ${status}`,
      ),
  };
}

test('payments add to their month, and a month with nothing due is paid', async () => {
  const rent = await openLedger({ startMonth: '2026-10' });
  await rent.pay('2026-10', 400);
  await rent.pay('2026-10', 600);
  await rent.pay('2026-11', 400);
  await rent.correct('2026-12', 0, 0);
  expect(await rent.lines()).toEqual([
    '2026-10 1000/1000 paid',
    '2026-11 400/1000 partial',
    '2026-12 0/0 paid',
    '2027-01 0/1000 pending',
  ]);
  await expect(rent.pay('2026-09', 1)).rejects.toThrow('rent.refusal.noSuchMonth');
  await expect(rent.pay('2026-10', LARGEST_AMOUNT)).rejects.toThrow('rent.refusal.tooMuch');
});

test.each([
  [undefined, [1000, 1000, 1200, 1200]],
  ['2027-02', [1000, 1000, 1000, 1200]],
  ['2020-01', [1200, 1200, 1200, 1200]],
])('a rent change from %s leaves earlier months as they were', async (rentFrom, dues) => {
  const rent = await openLedger();
  await rent.pay('2027-01', 400);
  await rent.edit({ monthlyRent: 1200 }, rentFrom);
  rent.device.setTime('2027-02-01T00:00');
  const { months } = await rent.ledger();
  expect(months.map(({ due }) => due)).toEqual(dues);
  expect(rentTotalsOf(months).received).toBe(400);
});

test('moving the first or last month never drops a payment', async () => {
  const rent = await openLedger();
  await rent.pay('2026-12', 400);
  await expect(rent.edit({ startMonth: '2027-01' })).rejects.toThrow('paidBeforeStart');
  await expect(rent.edit({ endMonth: '2026-11' })).rejects.toThrow('paidAfterEnd');
  await expect(rent.edit({ endMonth: '2026-10' })).rejects.toThrow('endsBeforeStart');
  await rent.edit({ startMonth: '2026-12', endMonth: '2026-12' });
  expect(await rent.lines()).toEqual(['2026-12 400/1000 partial']);
});

test('totals stop at this month, and rent days go on to the end of the tenancy', async () => {
  const { read } = await openLedger({ endMonth: '2027-03' });
  const months = await read((job) => readRentMonths(job, { from: '2026-12', to: '2027-12' }));
  const days = await read((job) => readRentDays(job, { from: '2027-01-06', to: '2027-12-31' }));
  expect(months.map(({ month }) => month)).toEqual(['2026-12', '2027-01']);
  expect(days.map(({ dueDate }) => dueDate)).toEqual(['2027-02-05', '2027-03-05']);
});

test('an overpaid month hides no unpaid one, whatever is paid', async () => {
  const months = monthsFromTo('2026-08', '2027-01');
  const payment = fc.record({ month: fc.constantFrom(...months), amount: fc.nat(1500) });
  const property = fc.asyncProperty(fc.array(payment, { maxLength: 10 }), async (payments) => {
    const rent = await openLedger({ startMonth: '2026-08' });
    for (const { month, amount } of payments) await rent.pay(month, amount);
    const paidIn = (month: string) =>
      sumBy(payments, (each) => (each.month === month ? each.amount : 0));
    expect(rentTotalsOf((await rent.ledger()).months)).toEqual({
      expected: 6000,
      received: sumBy(months, paidIn),
      pending: sumBy(months, (month) => Math.max(0, 1000 - paidIn(month))),
    });
  });
  await fc.assert(property, { numRuns: 25 });
});

test('deleting a tenant unlinks the reminders that are kept', async () => {
  const { add, write, tracked, ledger, tenantId } = await openLedger();
  const id = await add(expiring('2027-03-01', { tenantId }));
  expect((await tracked(id)).reminder.tenantId).toBe(tenantId);
  await write((writing) => deleteOwner(writing, { field: 'tenantId', id: tenantId }, 'unlink'));
  expect((await tracked(id)).reminder.tenantId).toBeNull();
  expect(await ledger()).toBeNull();
});

test('the message names the unpaid months and their sum, in every language', async () => {
  const rent = await openLedger({ name: 'A & B #2', startMonth: '2026-07', monthlyRent: 100_000 });
  await rent.pay('2026-11', 100_000);
  await rent.pay('2027-01', 40_000);
  const ledger = await rent.ledger();
  const text = rentMessageOf(ledger, rent.runtime.wording());
  expect(text).toContain(
    '₹5,600 is pending for July 2026 – October 2026, December 2026, January 2027.',
  );
  expect(new URL(chatLinkOf('919876543210', text)).searchParams.get('text')).toBe(text);

  for (const language of APP_LANGUAGES) {
    await rent.runtime.settings.update({ language });
    const wording = rent.runtime.wording();
    for (const part of [
      'A & B #2',
      wording.format.money(560_000),
      wording.format.month('2026-12'),
    ]) {
      expect(rentMessageOf(ledger, wording)).toContain(part);
    }
  }
});

test.each([
  ['+91 98765-43210', 'FR', '919876543210'],
  ['98765 43210', 'IN', '919876543210'],
  ['098765 43210', 'IN', '919876543210'],
  ['919876543210', 'IN', '919876543210'],
  ['919876543210', null, '919876543210'],
  ['(+91) ९८७६५ ४३२१०', 'IN', '919876543210'],
  ['౯౮౭౬౫౪౩౨౧౦', 'IN', '919876543210'],
  ['\u202a+91\u00a098765\u201143210\u202c', 'IN', '919876543210'],
  ['6581234567', 'IN', '916581234567'],
  ['0033 6 12 34 56 78', 'US', '33612345678'],
  ['+33 (0)6.12.34.56.78', 'IN', '33612345678'],
  ['06 12 34 56 78', 'FR', '33612345678'],
  ['612 34 56 78', 'ES', '34612345678'],
  ['14155552671', 'IN', '14155552671'],
  ['(415) 555-2671', 'US', '14155552671'],
  ['  ', 'IN', ''],
])('the phone number %s in %s is %s', (typed, country, value) => {
  expect(readPhoneNumber(typed, country)).toEqual({ value });
  expect(readPhoneNumber(showPhoneNumber(value), 'ES')).toEqual({ value });
});

test.each([
  ['call me', 'notPhone'],
  ['98765+43210', 'notPhone'],
  ['+91 98765 4321', 'wrongLength'],
  ['+999 123456789', 'wrongLength'],
  ['9'.repeat(5000), 'wrongLength'],
  ['98765 4321', 'needsCountry'],
  ['98765 432100', 'needsCountry'],
  ['12345', 'needsCountry'],
])('bad phone number %# is refused with its reason', (typed, problem) => {
  expect(readPhoneNumber(typed, 'IN')).toEqual({ problem });
});
