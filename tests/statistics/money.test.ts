import fc from 'fast-check';

import {
  answerOccurrence,
  type IntervalUnit,
  rescheduleOccurrence,
  setPaused,
  unsettledOccurrencesIn,
} from '@/entities/reminder';
import {
  amountOf,
  type Listing,
  loadEntries,
  readForecast,
  readPatterns,
  readRentFigures,
  readVehicleFigures,
} from '@/features/statistics';
import { sumBy } from '@/shared/collections';
import { addDays } from '@/shared/time';
import household from '~tests/cases/household.json';
import { openTestAppFrom } from '~tests/support/backups';
import { expiring, medicine, repeating } from '~tests/support/drafts';
import { openTestApp } from '~tests/support/test-app';
import { replay } from '~tools/replay/replay';

const NOW = '2027-01-06T08:00';
const LAST_30_DAYS = { from: '2026-12-08', to: '2027-01-06' };

test('the household’s forecast runs for exactly a year and names its heaviest month', async () => {
  const app = await openTestAppFrom(household, { now: NOW });
  const forecast = await app.read(readForecast);
  const monthly = 184000 + 79900 + 6430 + 42000;

  expect(forecast.range).toEqual({ from: '2027-01-06', to: '2028-01-05' });
  expect(forecast.amount).toBe(12 * monthly + 4 * (1500000 + 135000) + 1420000 + 2250000);
  const heaviest = {
    range: { from: '2027-04-01', to: '2027-04-30' },
    amount: monthly + 1500000 + 135000 + 2250000,
  };
  expect(forecast.heaviest).toMatchObject(heaviest);
  expect(forecast.yearlyCosts.map(({ reminder, amount }) => [reminder.id, amount])).toEqual([
    ['fees', 6000000],
    ['electricity', 2208000],
    ['internet', 958800],
    ['pest', 540000],
    ['pani', 504000],
    ['edf', 77160],
  ]);
  expect(forecast.withoutAmount).toHaveLength(11);
  const { insights } = await app.read((reading) => readPatterns(reading, LAST_30_DAYS));
  expect(insights).toEqual([{ rule: 'dearMonth', ...heaviest, average: 1163200 }]);
});

test('no month is called expensive where costs are even, or too few to compare', async () => {
  for (const draft of [
    repeating('2027-01-20T09:00', 1, 'month', { amount: 100 }),
    expiring('2027-05-01', { amount: 100 }),
  ]) {
    const app = await openTestApp({ now: NOW });
    await app.add(draft);
    expect((await app.read((reading) => readPatterns(reading, LAST_30_DAYS))).insights).toEqual([]);
  }
});

test.each([
  ['weekly', repeating('2027-01-08T09:00', 1, 'week'), 52000],
  ['every two years', repeating('2028-06-01T09:00', 2, 'year'), 500],
  ['every seven months', repeating('2027-01-08T09:00', 7, 'month'), 1714],
  ['every five minutes', repeating('2027-01-08T09:00', 5, 'minute'), 105120000],
  ['two doses a day', medicine('2027-01-08', ['08:00', '20:00']), 730000],
  [
    'ending in March',
    repeating('2027-01-08T09:00', 1, 'month', { repeatUntil: '2027-03-08' }),
    3000,
  ],
])('the yearly cost of 10.00, %s', async (_, draft, amount) => {
  const app = await openTestApp({ now: NOW });
  const id = await app.add({ ...draft, amount: 1000 });
  expect((await app.read(readForecast)).yearlyCosts).toMatchObject([{ amount }]);

  await app.write((writing) => setPaused(writing, id, true));
  expect(await app.read(readForecast)).toMatchObject({
    amount: 0,
    heaviest: null,
    yearlyCosts: [],
  });
});

test('each month of the forecast is what the calendar’s function lists for it', async () => {
  const property = fc.asyncProperty(
    fc.constantFrom('Asia/Kolkata', 'Europe/Paris', 'America/Santiago'),
    fc.constantFrom<[number, IntervalUnit]>(
      [175, 'minute'],
      [7, 'hour'],
      [30, 'hour'],
      [1, 'day'],
      [2, 'week'],
      [1, 'month'],
    ),
    fc.option(fc.nat(400)),
    fc.array(fc.record({ pick: fc.nat(), moveBy: fc.option(fc.nat(60)) }), { maxLength: 4 }),
    async (zone, [count, unit], lastDay, actions) => {
      const app = await openTestApp({ now: '2027-01-31T08:00', zone });
      const repeatUntil = lastDay === null ? null : addDays('2027-01-31', lastDay);
      const id = await app.add(
        repeating('2027-01-31T23:30', count, unit, { amount: 1999, repeatUntil }),
      );
      const listed = async (range: typeof LAST_30_DAYS) =>
        unsettledOccurrencesIn(await app.tracked(id), app.device.moment, range);

      for (const { pick, moveBy } of actions) {
        const open = await listed({ from: '2027-02-01', to: '2027-04-30' });
        const step = open[pick % open.length];
        if (!step) continue;
        const date = addDays(step.date, moveBy ?? 0);
        await app.write((writing) =>
          moveBy === null || date > (repeatUntil ?? date)
            ? answerOccurrence(writing, step, 'done')
            : rescheduleOccurrence(writing, step, { date, time: '12:01', reach: 'one' }),
        );
      }
      for (const { range, amount, charges } of (await app.read(readForecast)).months) {
        const { length } = await listed(range);
        expect([amount, sumBy(charges, (charge) => charge.count)]).toEqual([1999 * length, length]);
      }
    },
  );
  await fc.assert(property, { numRuns: 40 });
});

describe('with two vehicles, an overpaid month and debts both ways', () => {
  const open = () =>
    openTestAppFrom(
      {
        ...household,
        vehicles: [
          ...household.vehicles,
          { ...household.vehicles[0], id: 'scooter', name: 'Scooter' },
        ],
        serviceLogs: [
          ...household.serviceLogs,
          { id: 'early', vehicleId: 'scooter', date: '2026-12-07', type: 'Fuel', cost: '0.10' },
          { id: 'edge', vehicleId: 'scooter', date: '2026-12-08', type: 'Fuel', cost: '0.20' },
        ],
        rentEntries: [{ ...household.rentEntries[0], paid: '17000.00' }, household.rentEntries[1]],
        debts: [
          ...household.debts,
          { ...household.debts[0], id: 'owed', direction: 'borrowed', principal: '750.50' },
        ],
      },
      { now: NOW },
    );

  test('vehicle expenses are summed for all or for one', async () => {
    const app = await open();
    const figuresOf = async (id?: string) => {
      const { amount, months } = await app.read((reading) =>
        readVehicleFigures(reading, LAST_30_DAYS, id),
      );
      return [amount, months.length, months[10]!.amount];
    };
    expect(await figuresOf()).toEqual([320020, 12, 320030]);
    expect(await figuresOf('scooter')).toEqual([20, 12, 30]);
    expect(await figuresOf('deleted')).toEqual(await figuresOf());
  });

  test('an overpaid month of rent hides no unpaid one', async () => {
    const rent = await (await open()).read((reading) => readRentFigures(reading, LAST_30_DAYS));
    expect(rent!.totals).toEqual({ expected: 2000000, received: 2100000, pending: 600000 });
  });

  test.each<[Listing, number, number]>([
    [{ of: 'expenses', range: LAST_30_DAYS }, 2, 320020],
    [{ of: 'expenses', range: LAST_30_DAYS, vehicleId: 'swift' }, 1, 320000],
    [{ of: 'rent', range: LAST_30_DAYS, figure: 'received' }, 2, 2100000],
    [{ of: 'rent', range: LAST_30_DAYS, figure: 'pending' }, 1, 600000],
    [{ of: 'debts', direction: 'lent' }, 1, 200000],
    [{ of: 'debts', direction: 'borrowed' }, 1, 75050],
    [{ of: 'forecast', range: { from: '2027-04-01', to: '2027-04-30' } }, 7, 4197330],
    [{ of: 'yearlyCosts' }, 6, 10287960],
  ])('the entries behind %j add up to its figure', async (listing, count, amount) => {
    const found = await loadEntries((await open()).runtime.database, listing, 100);
    expect(found).toMatchObject({ count, amount });
    expect(amountOf(found.entries.filter((entry) => 'amount' in entry))).toBe(amount);
  });
});

describe('replay stats', () => {
  const run = (...args: string[]) =>
    replay(
      [require.resolve('../cases/household.json'), '--now', NOW, 'stats', ...args],
      'Asia/Kolkata',
    );

  test('prints the household’s last 30 days', async () => {
    expect(JSON.parse(await run('2026-12-08', '2027-01-06'))).toEqual({
      done: 2,
      skipped: 0,
      missed: 2,
      late: 0,
      byCategory: {
        bills: { done: 1, skipped: 0, missed: 1 },
        medicine: { done: 1, skipped: 0, missed: 1 },
      },
      paid: '799.00',
      vehicleExpenses: { '2026-12': '3200.00' },
      rent: { expected: '20000.00', received: '14000.00', pending: '6000.00' },
      debts: { lent: '2000.00', borrowed: '0.00' },
    });
  });

  test('covers every date that the app accepts', async () => {
    const text = await replay(
      [
        require.resolve('../cases/household.json'),
        '--now',
        NOW,
        'stats',
        '1900-01-01',
        '2199-12-31',
      ],
      'Europe/Paris',
    );
    expect(JSON.parse(text)).toMatchObject({ done: 4, skipped: 1, missed: 2, paid: '2397.00' });
  });

  test.each([[['2027-01-06']], [['2027-02-30', '2027-03-01']], [['2027-01-06', '2027-01-05']]])(
    'refuses %j',
    (args) => expect(run(...args)).rejects.toThrow('stats takes a first and a last date'),
  );
});
