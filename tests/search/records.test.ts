import { eq } from 'drizzle-orm';

import { answerOccurrence, deleteReminders, editReminder, setPaused } from '@/entities/reminder';
import { vehicles, VEHICLES_TOPIC } from '@/entities/vehicle';
import {
  countChoices,
  type Filters,
  findRecords,
  groupResults,
  idsToKeep,
  listReminders,
  NO_FILTERS,
} from '@/features/search';
import { withRecentSearch } from '@/features/search/recent-searches';
import household from '~tests/cases/household.json';
import cases from '~tests/cases/search.json';
import { openTestAppFrom, restoreInto } from '~tests/support/backups';
import { repeating } from '~tests/support/drafts';
import { openTestApp, type TestApp } from '~tests/support/test-app';
import replaySearch from '~tools/replay/commands/search';

const NOW = { now: '2027-01-06T08:00' };
const openHousehold = () => openTestAppFrom(household, NOW);
const monthly = (title: string, date = '2027-02-01', notes = '') =>
  repeating(`${date}T09:00`, 1, 'month', { title, notes });
const found = async ({ runtime }: TestApp, text: string) =>
  (await findRecords(runtime, text)).results.map(({ record }) => record.id);

describe('in the sample household', () => {
  let app: TestApp;
  beforeAll(async () => {
    app = await openHousehold();
  });

  test.each(cases)('$text', async ({ text, first, never = [] }) => {
    const ids = await found(app, text);
    expect(ids.slice(0, first.length || undefined).sort()).toEqual([...first].sort());
    expect(ids.filter((id) => never.includes(id))).toEqual([]);
  });

  test.each([
    ['swift', ['swift', 'car-ins', 'puc', 'log-1']],
    ['flat2b', ['flat-2b', 'lease']],
    ['98765 43210', ['flat-2b']],
    ['engine oil', ['swift']],
    ['insurence', ['car-ins', 'health-ins', 'generator']],
  ])('%s finds each kind of record in order', async (text, ids) => {
    expect(await found(app, text)).toEqual(ids);
  });

  test('replay prints one list for each text', async () => {
    const scene = { runtime: app.runtime } as Parameters<typeof replaySearch>[0];
    expect(await replaySearch(scene, ['pasport', '', 'brake'])).toEqual([
      ['passport'],
      [],
      ['log-1'],
    ]);
  });

  test('each filter counts what choosing it would leave, given the text and the other', async () => {
    const { results } = await findRecords(app.runtime, 'insurance');
    const counts = countChoices(results, { category: 'home', status: 'upcoming' });
    expect(Object.fromEntries(counts.category)).toEqual({ null: 2, vehicle: 1, documents: 1 });
    expect(Object.fromEntries(counts.status)).toEqual({ null: 1, paused: 1 });
  });

  test('the plain list groups by status, and sorts by title or amount', async () => {
    const all = await listReminders(app.runtime);
    const groups = groupResults(all, NO_FILTERS, 'best');
    expect(groups.map(({ name }) => name)).toEqual(['overdue', 'upcoming', 'paused']);
    const bills = (sort: 'title' | 'amount') =>
      groupResults(all, { category: 'bills', status: null }, sort)[0]!
        .results.map(({ record }) => record.id)
        .slice(0, 4);
    expect(bills('title')).toEqual(['card', 'edf', 'electricity', 'internet']);
    expect(bills('amount')).toEqual(['fees', 'electricity', 'internet', 'pani']);
  });

  test.each<[string, Partial<Filters>, string[] | null]>([
    ['', {}, null],
    ['', { category: 'rental' }, ['lease', 'flat-2b']],
    ['', { category: 'rental', status: 'upcoming' }, ['lease']],
    ['', { category: 'pets' }, ['deworm']],
    ['neighbour', {}, ['loan']],
    ['flat', {}, ['lease', 'flat-2b']],
    ['%', {}, []],
  ])('the calendar keeps for “%s” and %j: %j', async (text, filters, ids) => {
    const findings = await (text ? findRecords(app.runtime, text) : listReminders(app.runtime));
    const kept = idsToKeep(findings, { ...NO_FILTERS, ...filters });
    expect(kept && Object.values(kept).flatMap((ofKind) => [...ofKind])).toEqual(ids);
  });
});

test('whole words come first, then titles, then active ones, then the soonest due', async () => {
  const app = await openTestApp(NOW);
  const expected = [
    await app.add(monthly('Gas meter', '2027-03-01')),
    await app.add(monthly('Gas bill', '2027-04-01')),
    await app.add(monthly('Gas hob', '2027-01-20')),
    await app.add({ ...monthly('Gas pipe', '2027-01-07'), repeatUntil: '2027-01-07' }),
    await app.add(monthly('Kitchen', '2027-01-15', 'Smell of gas')),
    await app.add(monthly('Gasket', '2027-01-12')),
    await app.add(monthly('Boiler', '2027-01-10', 'Runs on gasoil')),
  ];
  await app.write((writing) => setPaused(writing, expected[2]!, true));
  const { current } = (await findRecords(app.runtime, 'pipe')).results[0]!.standing!;
  await app.write((writing) => answerOccurrence(writing, current!, 'done'));
  expect(await found(app, 'gas')).toEqual(expected);
});

test('results follow an addition, an edit, a renamed vehicle, a deletion and a restore', async () => {
  const app = await openHousehold();
  expect(await found(app, 'netflix')).toEqual([]);
  const id = await app.add(monthly('Netflix'));
  expect(await found(app, 'netflix')).toEqual([id]);

  await app.write((writing) => editReminder(writing, id, monthly('Cinema')));
  expect([await found(app, 'netflix'), await found(app, 'cinema')]).toEqual([[], [id]]);

  await app.write(async ({ sql, touch }) => {
    await sql.update(vehicles).set({ name: 'Baleno' }).where(eq(vehicles.id, 'swift'));
    touch(VEHICLES_TOPIC, 'swift');
  });
  expect(await found(app, 'swift')).toEqual([]);
  expect(await found(app, 'baleno pollution')).toEqual(['puc']);

  await app.write((writing) => deleteReminders(writing, ['passport']));
  expect(await found(app, 'passport')).toEqual([]);

  await restoreInto(app, household);
  const texts = ['passport', 'cinema', 'swift brake'];
  expect(await Promise.all(texts.map((text) => found(app, text)))).toEqual([
    ['passport'],
    [],
    ['log-1'],
  ]);
});

test('a category is found in the app’s language and in English', async () => {
  const app = await openHousehold();
  expect(await found(app, 'mascotas')).toEqual([]);
  await app.runtime.settings.update({ language: 'es' });
  expect([await found(app, 'mascotas'), await found(app, 'pets')]).toEqual([
    ['deworm'],
    ['deworm'],
  ]);
  await app.runtime.settings.update({ language: 'hi' });
  expect([await found(app, 'mascotas'), await found(app, 'पालतू')]).toEqual([[], ['deworm']]);
});

test('a change made while the index is being built shows in the next search', async () => {
  const notes = 'word '.repeat(1000);
  const reminders = household.reminders.map((reminder) => ({ ...reminder, notes }));
  const app = await openTestAppFrom({ ...household, reminders }, NOW);
  const early = found(app, 'word');
  await new Promise((resume) => setTimeout(resume, 0));
  await app.write((writing) => deleteReminders(writing, ['passport']));
  expect(await found(app, 'word')).toHaveLength(reminders.length - 1);
  expect(await early).toHaveLength(reminders.length);
});

test('a recent search replaces those that it respells or continues, and six are kept', () => {
  expect(withRecentSearch(['gas', 'élec', 'ELECTRICITY'], 'electricity')).toEqual([
    'electricity',
    'gas',
  ]);
  expect(withRecentSearch([...'abcdef'], 'g')).toEqual([...'gabcde']);
});
