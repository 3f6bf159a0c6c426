import fc from 'fast-check';

import { parseBackup } from '@/features/backup';
import { type Language, Refusal, translator } from '@/shared/i18n';
import household from '~tests/cases/household.json';

import { householdWith, type LooseFile } from './support';

const read = (file: unknown) =>
  parseBackup(typeof file === 'string' ? file : JSON.stringify(file), 'Asia/Kolkata');

function refusalOf(file: unknown, language: Language = 'en') {
  try {
    read(file);
  } catch (error) {
    if (error instanceof Refusal) return error.explain(translator.getFixedT(language));
    throw error;
  }
  return null;
}

type List = Exclude<keyof LooseFile, 'format' | 'version' | 'exportedAt' | 'settings'>;

const changed = (list: List, id: string, fields: object) =>
  householdWith((file) =>
    Object.assign(
      file[list].find((record) => record.id === id)!,
      fields,
    ),
  );

const text = JSON.stringify(household, null, 2);

test.each([
  ['', 'The file is empty.'],
  [text.slice(0, 3000), 'damaged or cut short'],
  ['Title,Amount\nRent,100', 'not a backup made by this app'],
  ['null', 'not a backup made by this app'],
  [{ ...household, format: 'other' }, 'not a backup made by this app'],
  [
    { ...household, version: 2, reminders: 'changed' },
    'newer version of the app (format version 2)',
  ],
  [{ ...household, version: 0 }, 'The backup: “version” cannot be “0”.'],
  [{ ...household, reminders: undefined }, 'The backup: “reminders” is missing'],
  [{ ...household, debts: {} }, 'The backup: “debts” is not a list.'],
  [{ ...household, vehicles: [null] }, 'Vehicle 1: this is not a record'],
  [
    { ...household, settings: { theme: 'blue' } },
    'Settings: “theme” is “blue”, but must be one of',
  ],
  [
    { ...household, settings: { snoozeMinutes: 0 } },
    '“snoozeMinutes” is 0, but must be at least 1.',
  ],
  [{ ...household, settings: { currency: 'rupees' } }, '“currency” cannot be “rupees”.'],
  [{ ...household, doses: [] }, 'Reminder 19 (Metformin, metformin): a medicine needs at least'],
])('a bad file is refused with its cause (%#)', (file, message) => {
  expect(refusalOf(file)).toContain(message);
});

test.each<[List, string, object, string]>([
  [
    'reminders',
    'card',
    { dueAt: '2027-02-30T09:00' },
    'Reminder 3 (Credit card, card): “dueAt” is “2027-02-30T09:00”, which is not a real date',
  ],
  ['reminders', 'card', { dueAt: '2027-01-31T24:00' }, 'not a real date and time'],
  ['reminders', 'card', { createdAt: '2010-02-30T00:00:00Z' }, '“createdAt” is “2010-02-30'],
  ['reminders', 'card', { createdAt: '2010-01-01T00:00' }, 'with a zone'],
  ['reminders', 'card', { title: '  ' }, '“title” is missing or empty.'],
  ['reminders', 'card', { title: 'x'.repeat(81) }, '“title” is longer than 80 characters.'],
  ['reminders', 'card', { id: 'internet' }, 'an earlier record has the same id.'],
  ['reminders', 'card', { category: 'food' }, '“category” is “food”, but must be one of vehicle,'],
  ['reminders', 'card', { intervalUnit: null }, '“intervalUnit” is missing'],
  ['reminders', 'card', { intervalCount: 0 }, '“intervalCount” is 0, but must be at least 1.'],
  ['reminders', 'card', { intervalCount: 1.5 }, '“intervalCount” cannot be “1.5”.'],
  ['reminders', 'card', { intervalCount: 4, intervalUnit: 'minute' }, 'must be at least 5.'],
  ['reminders', 'card', { leadDays: [3, -1] }, '“leadDays” is -1, but must be at least 0.'],
  ['reminders', 'card', { amount: '-5.00' }, '“amount” is “-5.00”, which is not an amount'],
  ['reminders', 'card', { amount: '1.250' }, 'at most two decimals'],
  ['reminders', 'card', { amount: '10000000000.00' }, 'not an amount from 0 to'],
  ['reminders', 'card', { vehicleId: 'van' }, '“vehicleId” refers to “van”, which is not in'],
  ['reminders', 'card', { tenantId: 'swift' }, '“tenantId” refers to “swift”'],
  ['reminders', 'metformin', { intervalUnit: 'hour' }, 'a medicine cannot repeat by minutes'],
  ['doses', 'metformin-1', { time: '25:00' }, 'Dose 2 (metformin-1): “time” is “25:00”'],
  ['doses', 'metformin-1', { reminderId: 'card' }, 'it has doses, but is not a medicine.'],
  ['doses', 'metformin-1', { reminderId: 'none' }, '“reminderId” refers to “none”'],
  ['occurrences', 'pest-1', { reminderId: 'none' }, 'History entry 4 (pest-1): “reminderId”'],
  ['occurrences', 'met-1', { doseId: 'vitamin-d-0' }, 'a dose of another reminder.'],
  [
    'occurrences',
    'internet-11',
    { scheduledAt: '2026-10-08T03:30:00Z' },
    'already has an entry for 2026-10-08T09:00.',
  ],
  ['serviceLogs', 'log-1', { date: '2026-02-29' }, 'not a real date'],
  ['distanceServices', 'oil', { vehicleId: 'van' }, 'Distance service 1 (Engine oil, oil)'],
  ['tenants', 'flat-2b', { dueDay: 29 }, '“dueDay” is 29, but must be at most 28.'],
  ['tenants', 'flat-2b', { endMonth: '2026-11' }, '“endMonth” is before “startMonth”.'],
  ['tenants', 'flat-2b', { phone: '9.19877E+11' }, 'not a phone number'],
  ['rentEntries', 'rent-2', { month: '2026-12' }, 'its tenant already has an entry for 2026-12.'],
  ['rentEntries', 'rent-2', { month: '2027-13' }, 'not a real month'],
  ['debtPayments', 'pay-1', { amount: '5000.01' }, 'the payments come to more than the debt.'],
])('%s %s with %j is refused', (list, id, fields, message) => {
  expect(refusalOf(changed(list, id, fields))).toContain(message);
});

test('a refusal is in the app’s language', () => {
  expect(refusalOf(changed('tenants', 'flat-2b', { dueDay: 29 }), 'es')).toBe(
    'Inquilino 1 (Flat 2B tenant, flat-2b): «dueDay» es 29, pero el máximo es 28.',
  );
});

test('a byte order mark, CRLF, reordered keys and unknown fields make no difference', () => {
  const reordered = JSON.stringify(
    household,
    (_, value) =>
      value?.constructor === Object
        ? { comment: 'x', ...Object.fromEntries(Object.entries(value).reverse()) }
        : value,
    '\t',
  );
  expect(read(`\uFEFF${reordered.replace(/\n/g, '\r\n')}\r\n`)).toEqual(read(household));
});

test.each<[List, string, object]>([
  ['reminders', 'internet', { amount: 799, notes: null, leadDays: null, repeatUntil: null }],
  ['reminders', 'internet', { dueAt: '2027-01-08T03:30:00.000Z' }],
  ['reminders', 'internet', { dueAt: '2027-01-08 09:00:00', status: null }],
  ['reminders', 'internet', { createdAt: '2010-01-01T05:30:00+05:30' }],
  ['reminders', 'edf', { amount: '64.3' }],
  ['reminders', 'passport', { dueAt: '2027-01-11T00:00', leadDays: [0, 1, 7, 7, 15, 30] }],
  ['reminders', 'passport', { intervalCount: 1, intervalUnit: 'year' }],
  ['doses', 'metformin-0', { time: '8:00' }],
  ['occurrences', 'met-2', { doseId: null }],
  ['tenants', 'flat-2b', { phone: '+91 98765-43210' }],
  ['distanceServices', 'oil', { warnKm: null }],
  ['debts', 'loan', { status: 'settled', settledAt: '2027-01-01T00:00:00Z' }],
])('%s %s with %j means the same', (list, id, fields) => {
  expect(read(changed(list, id, fields))).toEqual(read(household));
});

test('a medicine that is next due in the evening keeps its morning dose', () => {
  const { reminders } = read(
    changed('reminders', 'metformin', { dueAt: '2027-01-06T20:00' }),
  ).records;
  expect(reminders[18]).toMatchObject({ anchorAt: '2027-01-06T08:00', dueAt: '2027-01-06T20:00' });
});

test('an hourly repeat given in local time becomes a fixed instant', () => {
  const { reminders } = read(changed('reminders', 'card', { intervalUnit: 'hour' })).records;
  expect(reminders[2]).toMatchObject({ dueAt: '2027-01-31T03:30:00Z', leadDays: [] });
});

test('history may name a dose that has been removed, and gains no amount', () => {
  const removed = read(changed('occurrences', 'met-1', { doseId: 'gone' })).records;
  expect(removed.occurrences[4]).toMatchObject({ doseId: 'gone', dosage: '500 mg' });
  const unpriced = read(changed('occurrences', 'internet-10', { amount: null })).records;
  expect(unpriced.occurrences[0]).toMatchObject({ outcome: 'done', amount: null });
});

test('a debt that is paid in full is settled on the day of its last payment', () => {
  expect(read(changed('debtPayments', 'pay-1', { amount: '5000' })).records.debts).toMatchObject([
    { status: 'settled', settledAt: Date.parse('2026-12-01T00:00+05:30') },
  ]);
});

test('any value in any field is read or refused in words, and never crashes', () => {
  const places = Object.entries(household).flatMap(([list, records]) =>
    Array.isArray(records) ? Object.keys(records.at(-1)!).map((field) => ({ list, field })) : [],
  );
  fc.assert(
    fc.property(
      fc.constantFrom(...places),
      fc.jsonValue({ maxDepth: 1 }),
      ({ list, field }, value) => {
        const file = householdWith((lists) => (lists[list as List].at(-1)![field] = value));
        expect(refusalOf(file) ?? '').not.toMatch(/backup\.|\{\{(field|value|most|least)/);
      },
    ),
    { numRuns: 400 },
  );
});
