import Papa from 'papaparse';

import { CSV_TABLES, type CsvTable, writeCsv } from '@/features/export-csv';
import type { Language } from '@/shared/i18n';
import household from '~tests/cases/household.json';
import { openTestAppFrom } from '~tests/support/backups';
import { openTestApp } from '~tests/support/test-app';
import { INDIA } from '~tools/simulation/node-device';

import { householdWith, NOW } from './support';

async function linesOf(
  table: CsvTable,
  { language = 'en' as Language, country = 'IN', now = NOW.now } = {},
) {
  const { runtime } = await openTestAppFrom(household, { now, region: { ...INDIA, country } });
  await runtime.settings.update({ language });
  const { text } = await writeCsv(runtime, table);
  expect(text).toMatch(/^\uFEFF.*\r\n$/s);
  return text.slice(1, -2).split('\r\n');
}

test('reminders say when they are next due, as their rows do', async () => {
  const lines = await linesOf('reminders');
  expect(lines).toHaveLength(21);
  expect(lines).toEqual(
    expect.arrayContaining([
      'Title,Category,Kind,Status,Due date,Time,Repeats,Repeats until,Days of notice,Doses,Amount,Vehicle,Tenant,Notes',
      'Electricity,Bills,Repeats,Active,2027-01-04,09:00,Every month,,3,,1840.00,,,Consumer number 4471902',
      'Car insurance,Vehicle,Expires,Active,2027-02-03,09:00,,,30 · 15 · 7 · 1,,14200.00,Swift,,',
      'Metformin,Medicine,Medicine,Active,2027-01-06,08:00,Every day,,,08:00 500 mg · 20:00 500 mg · after food,,,,',
      'पानी का बिल,Bills,Repeats,Active,2027-01-25,09:00,Every month,,,,420.00,,,',
    ]),
  );
});

test('history is in order, in local time, with misses that were not yet written down', async () => {
  expect((await linesOf('history')).slice(4)).toEqual([
    'Internet,Bills,2026-12-08,09:00,Done,2026-12-08 10:40,,799.00',
    'Metformin,Medicine,2027-01-04,08:00,Done,2027-01-04 08:05,500 mg,',
    'Electricity,Bills,2027-01-04,09:00,Missed,,,',
    'Metformin,Medicine,2027-01-04,20:00,Missed,,500 mg,',
  ]);
});

test('rent has every month, also those with no payment, and the whole phone number', async () => {
  expect(await linesOf('rent', { now: '2027-02-10T08:00' })).toEqual([
    'Tenant,Phone,Month,Due date,Rent,Paid,Outstanding,Status',
    "Flat 2B tenant,'+919876543210,2026-12,2026-12-05,10000.00,10000.00,0.00,Paid",
    "Flat 2B tenant,'+919876543210,2027-01,2027-01-05,10000.00,4000.00,6000.00,Partial",
    "Flat 2B tenant,'+919876543210,2027-02,2027-02-05,10000.00,0.00,10000.00,Pending",
  ]);
});

test.each<[CsvTable, string]>([
  ['serviceLog', 'Swift,KA 01 AB 1234,2026-12-12,Brake pads,14100,3200.00,'],
  ['debts', 'Neighbour,Lent,2026-11-01,2027-01-28,5000.00,3000.00,2000.00,Open,'],
  ['debtPayments', 'Neighbour,Lent,2026-12-01,3000.00,Cash'],
])('the %s table has its records', async (table, line) => {
  expect((await linesOf(table)).slice(1)).toEqual([line]);
});

test.each<[Language, string, string, string]>([
  ['en', 'DE', 'Name,', ',3000.00,'],
  ['hi', 'IN', 'नाम,', ',3000.00,'],
  ['te', 'IN', 'పేరు,', ',3000.00,'],
  ['fr', 'FR', 'Nom;', ';3000,00;'],
  ['es', 'ES', 'Nombre;', ';3000,00;'],
  ['es', 'MX', 'Nombre,', ',3000.00,'],
])('%s in %s gets its own headers and marks', async (language, country, header, amount) => {
  const [first, second] = await linesOf('debtPayments', { language, country });
  expect(first!.slice(0, header.length)).toBe(header);
  expect(second).toContain(amount);
});

test.each([
  ...[
    '=1+1',
    '+91 1',
    '-5 off',
    '@home',
    ' =A1',
    '\t1',
    '=A1\nmore',
    '007',
    '447190212345',
    '1-0-1',
    '1/2',
  ].map((text) => [text, `'${text}`]),
  ...['50% off', '4471902', 'a, "b";\r\nc', 'a;=1'].map((text) => [text, text]),
])('the text %j stays text', async (note, cell) => {
  const file = householdWith(({ debtPayments }) => (debtPayments[0]!.note = note));
  const { text } = await writeCsv((await openTestAppFrom(file, NOW)).runtime, 'debtPayments');
  expect(Papa.parse<string[]>(text, { delimiter: ',', newline: '\r\n' }).data[1]![4]).toBe(cell);
});

test('an empty app exports dated files of headers alone', async () => {
  const { runtime } = await openTestApp(NOW);
  const files = await Promise.all(CSV_TABLES.map((table) => writeCsv(runtime, table)));
  expect(files.map(({ name }) => name)).toContain('service-log-2027-01-06.csv');
  for (const { text } of files) expect(text).toMatch(/^\uFEFF[^\r\n]+\r\n$/);
});
