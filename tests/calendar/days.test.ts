import {
  answerOccurrence,
  CATEGORIES,
  recordAllMisses,
  rescheduleOccurrence,
  setPaused,
} from '@/entities/reminder';
import {
  type CalendarFilter,
  dayTotal,
  gridDates,
  markedItems,
  readAgendaPage,
  readDays,
  readOccurrences,
  readOverdue,
  summariseMonth,
} from '@/features/calendar';
import { datesIn, datesOfMonth } from '@/shared/time';
import household from '~tests/cases/household.json';
import { openTestAppFrom } from '~tests/support/backups';
import { expiring, medicine, repeating } from '~tests/support/drafts';
import { openTestApp, type TestApp } from '~tests/support/test-app';
import { replay } from '~tools/replay/replay';
import { INDIA } from '~tools/simulation/node-device';

const now = '2027-01-06T07:00';
const month = (app: TestApp, key: string, filter: CalendarFilter | null = null) =>
  app.read((reading) => readDays(reading, datesOfMonth(key), filter));
const story = async (app: TestApp, from: string, to: string) =>
  (await app.read((reading) => readOccurrences(reading, { from, to }))).map(
    ({ date, outcome }) => `${date} ${outcome}`,
  );

test('August starts in the last column in France, and in the first in India', async () => {
  const france = { ...INDIA, languages: ['fr'], country: 'FR', firstWeekday: 1 as const };
  const columnOfTheFirst = ({ runtime }: TestApp) =>
    datesIn(gridDates('2027-08', runtime.wording().format.firstWeekday)).indexOf('2027-08-01');
  const inIndia = await openTestApp({ now });
  expect(columnOfTheFirst(await openTestApp({ now, region: france }))).toBe(6);
  expect(columnOfTheFirst(inIndia)).toBe(0);
  await inIndia.runtime.settings.update({ firstWeekday: 6 });
  expect(columnOfTheFirst(inIndia)).toBe(1);
});

test('a series shows between its start and its end, a move only on its new day', async () => {
  const app = await openTestApp({ now });
  const id = await app.add(repeating('2027-01-08T09:00', 1, 'week', { repeatUntil: '2027-01-22' }));
  const on = (date: string) => ({ reminderId: id, scheduledAt: `${date}T09:00`, doseId: null });
  await app.write((writing) => answerOccurrence(writing, on('2027-01-22'), 'done'));
  await app.write((writing) =>
    rescheduleOccurrence(writing, on('2027-01-15'), {
      date: '2027-02-02',
      time: '10:00',
      reach: 'one',
    }),
  );
  expect(await story(app, '2026-12-01', '2027-03-31')).toEqual([
    '2027-01-08 pending',
    '2027-01-22 done',
    '2027-02-02 pending',
  ]);
  await app.write((writing) => setPaused(writing, id, true));
  expect(await story(app, '2026-12-01', '2027-03-31')).toEqual(['2027-01-22 done']);
});

test('the month line leaves out money coming in, and counts a medicine once', async () => {
  const app = await openTestAppFrom(household, { now });
  const days = await month(app, '2027-01');
  expect(summariseMonth(days, '2027-01')).toEqual({
    due: 9 + 2 + 2,
    toPay: 184000 + 79900 + 135000 + 1500000 + 6430 + 42000,
    overdueAmount: 184000,
    paid: 0,
  });
  expect(days.get('2027-01-05')).toMatchObject([{ type: 'rent', state: 'overdue' }]);
  expect(days.get('2027-01-04')).toMatchObject([
    { state: 'overdue' },
    { state: 'lapsed', count: 2 },
  ]);
  expect(dayTotal((await month(app, '2026-12')).get('2026-12-08')!)).toBe(79900);

  const filter = {
    reminderIds: new Set(['internet']),
    tenantIds: new Set([]),
    debtIds: new Set(['loan']),
  };
  expect([...(await month(app, '2027-01', filter)).keys()].sort()).toEqual([
    '2027-01-08',
    '2027-01-28',
  ]);
  expect(await app.read((reading) => readOverdue(reading, filter))).toEqual({
    reminders: [],
    ledgers: [],
  });
});

test('money borrowed is to pay, and unpaid rent is one overdue row a tenant', async () => {
  const app = await openTestAppFrom(
    {
      tenants: [{ ...household.tenants[0], startMonth: '2026-10' }],
      debts: [{ ...household.debts[0], direction: 'borrowed', dueDate: '2027-01-02' }],
    },
    { now },
  );
  expect(summariseMonth(await month(app, '2027-01'), '2027-01')).toMatchObject({
    toPay: 500000,
    overdueAmount: 500000,
  });
  expect((await app.read((reading) => readOverdue(reading, null))).ledgers).toMatchObject([
    { item: { type: 'rent', date: '2026-10-05' }, others: 3 },
    { item: { type: 'debt' }, others: 0 },
  ]);
});

test('no number of routines or other tasks takes the dot of a bill', async () => {
  const app = await openTestApp({ now });
  for (let count = 0; count < 5; count++) await app.add(medicine('2027-01-06', ['08:00']));
  for (const category of CATEGORIES) {
    await app.add(repeating('2027-01-06T08:00', 5, 'minute', { category }));
    await app.add(repeating('2027-01-20T09:00', 1, 'month', { category }));
  }
  await app.add(repeating('2027-01-10T23:00', 1, 'month'));
  const days = await month(app, '2027-01');
  expect(markedItems(days.get('2027-01-10')!).map(({ isRoutine }) => isRoutine)).toEqual([
    false,
    true,
  ]);
  const crowded = markedItems(days.get('2027-01-20')!);
  expect(crowded.map(({ isRoutine }) => isRoutine)).toEqual([false, false, false, false]);
  expect(crowded[0]).toMatchObject({ category: 'bills' });
});

test('a five-minute repeat is counted, not listed, in the past and in the future', async () => {
  const app = await openTestApp({ now: '2027-03-27T00:00', zone: 'Europe/Paris' });
  await app.add(repeating('2027-03-27T00:00', 5, 'minute'));
  for (const time of ['2027-03-27T00:00', '2027-03-31T12:00']) {
    app.device.setTime(time);
    await recordAllMisses(app.runtime.database);
    const days = await month(app, '2027-03');
    expect(days.get('2027-03-28')).toMatchObject([{ count: 276, runs: [{ count: 276 }] }]);
    expect(days.get('2027-03-30')).toMatchObject([{ count: 288 }]);
  }
});

test('the agenda leaps to a passport nine years out, and back to an old payment', async () => {
  const app = await openTestAppFrom(
    {
      reminders: [{ ...household.reminders[1], status: 'paused' }],
      occurrences: [{ ...household.occurrences[0], scheduledAt: '2019-10-08T09:00' }],
    },
    { now },
  );
  await app.add(expiring('2036-02-29'));
  let statements = 0;
  app.device.sqlite.beforeStatement = () => statements++;
  const page = (direction: 'later' | 'earlier') =>
    app.read((reading) => readAgendaPage(reading, '2027-01-06', direction, null));
  expect(await page('later')).toMatchObject({ days: [{ date: '2036-02-29' }], next: null });
  expect(await page('earlier')).toMatchObject({ days: [{ date: '2019-10-08' }], next: null });
  expect(statements).toBeLessThan(40);
});

test('pages of the agenda neither drop nor repeat a day, in either direction', async () => {
  const app = await openTestApp({ now });
  await app.add(repeating('2027-01-07T23:30', 3, 'day', { repeatUntil: '2027-12-31' }));
  await app.add(repeating('2027-01-07T00:10', 500, 'hour', { repeatUntil: '2028-12-31' }));
  const dates = new Set(
    (await story(app, '2027-01-01', '2029-01-01')).map((line) => line.slice(0, 10)),
  );
  for (const [direction, start] of [
    ['later', '2027-01-06'],
    ['earlier', '2030-01-01'],
  ] as const) {
    const seen: string[] = [];
    for (let next: string | null = start; next !== null;) {
      const from: string = next;
      const page = await app.read((reading) => readAgendaPage(reading, from, direction, null));
      seen[direction === 'later' ? 'push' : 'unshift'](...page.days.map(({ date }) => date));
      next = page.next;
    }
    expect(seen).toEqual([...dates]);
    app.device.setTime('2030-01-02T00:00');
    await recordAllMisses(app.runtime.database);
  }
});

test('replay agenda prints every occurrence, and no rent', async () => {
  const run = (...dates: string[]) =>
    replay(
      [require.resolve('../cases/household.json'), '--now', now, 'agenda', ...dates],
      'Asia/Kolkata',
    );
  expect(JSON.parse(await run('2027-01-04', '2027-01-06'))).toMatchObject([
    { date: '2027-01-04', at: '2027-01-04T02:30:00Z', reminderId: 'metformin', outcome: 'done' },
    { date: '2027-01-04', reminderId: 'electricity', outcome: 'missed' },
    { date: '2027-01-04', reminderId: 'metformin', outcome: 'missed' },
    { date: '2027-01-06', reminderId: 'metformin', outcome: 'pending' },
    { date: '2027-01-06', at: '2027-01-06T14:30:00Z', outcome: 'pending' },
  ]);
  await expect(run('2027-02-01', '2027-01-01')).rejects.toThrow('a first and a last date');
});
