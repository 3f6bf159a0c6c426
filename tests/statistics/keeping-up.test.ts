import {
  answerOccurrence,
  correctPaidAmount,
  readTrackedReminders,
  reopenOccurrence,
  rescheduleOccurrence,
} from '@/entities/reminder';
import {
  loadEntries,
  loadOverview,
  loadOwnRecord,
  periodAt,
  type PeriodKind,
  readPaidByMonth,
  readPatterns,
} from '@/features/statistics';
import { addDays, todayOf } from '@/shared/time';
import { openTestAppFrom } from '~tests/support/backups';
import { medicine, repeating } from '~tests/support/drafts';
import { openTestApp, type TestApp } from '~tests/support/test-app';

const overviewOf = ({ runtime }: TestApp, kind: PeriodKind = 'thirtyDays', steps = 0) =>
  loadOverview(runtime.database, periodAt(kind, steps, todayOf(runtime.clock()), 1));

async function patternsOf(app: TestApp) {
  const { range } = (await overviewOf(app)).period;
  return app.read((reading) => readPatterns(reading, range));
}

const stepOf = (reminderId: string, scheduledAt: string, doseId: string | null = null) => ({
  reminderId,
  scheduledAt,
  doseId,
});

/** A daily 08:00 dose whose outcomes, one letter a day, lead up to 5 January 2027. */
function openWithDoses(letters: string) {
  const outcomes = { d: 'done', s: 'skipped', m: 'missed' };
  const longAgo = '2010-01-01T00:00:00Z';
  return openTestAppFrom(
    {
      reminders: [
        {
          id: 'pill',
          title: 'Metformin',
          category: 'medicine',
          kind: 'medicine',
          dueAt: '2027-01-06T08:00',
          intervalCount: 1,
          intervalUnit: 'day',
          status: 'active',
          createdAt: longAgo,
          updatedAt: longAgo,
        },
      ],
      doses: [{ id: 'morning', reminderId: 'pill', time: '08:00', dosage: '500 mg' }],
      occurrences: [...letters].map((letter, index) => ({
        id: `entry-${index}`,
        ...stepOf('pill', `${addDays('2027-01-06', index - letters.length)}T08:00`, 'morning'),
        outcome: outcomes[letter as keyof typeof outcomes],
      })),
    },
    { now: '2027-01-06T10:00' },
  );
}

test('misses count though the app was closed throughout, and what is pending does not', async () => {
  const app = await openTestApp({ now: '2027-06-01T07:00' });
  const id = await app.add(medicine('2027-06-01', ['08:00', '20:00']));
  app.device.setTime('2027-06-04T10:00');

  expect((await overviewOf(app)).total).toMatchObject({ done: 0, skipped: 0, missed: 5 });
  expect(await patternsOf(app)).toMatchObject({
    mostMissed: [{ reminder: { id }, tally: { missed: 5 } }],
    medicines: [
      {
        times: [
          { time: '08:00', missed: 3 },
          { time: '20:00', missed: 2 },
        ],
        streak: { doses: 0 },
      },
    ],
  });
});

test('Done on 31 January is undone from the history the next day, and statistics follow', async () => {
  const app = await openTestApp({ now: '2027-01-31T08:00' });
  const step = stepOf(
    await app.add(repeating('2027-01-31T09:00', 1, 'month', { amount: 184000 })),
    '2027-01-31T09:00',
  );
  await app.write((writing) => answerOccurrence(writing, step, 'done'));
  app.device.setTime('2027-02-01T08:00');
  expect((await overviewOf(app, 'month', -1)).total).toMatchObject({ done: 1, paid: 184000 });

  await app.write((writing) => reopenOccurrence(writing, step));
  expect((await overviewOf(app, 'month', -1)).total).toMatchObject({ done: 0, missed: 0, paid: 0 });
  expect(await loadOwnRecord(app.runtime.database, step.reminderId)).toBeNull();
  app.device.setTime('2027-02-01T09:00');
  expect((await overviewOf(app, 'month', -1)).total).toMatchObject({ done: 0, missed: 1, paid: 0 });
});

test('a bill that was moved and paid early counts on its new date, in a month still to come', async () => {
  const app = await openTestApp({ now: '2027-01-29T08:00' });
  const step = stepOf(
    await app.add(repeating('2027-01-31T09:00', 1, 'month', { amount: 100 })),
    '2027-01-31T09:00',
  );
  await app.write((writing) =>
    rescheduleOccurrence(writing, step, { date: '2027-02-02', time: '09:00', reach: 'one' }),
  );
  expect((await overviewOf(app, 'month')).hasLaterEntries).toBe(false);
  await app.write((writing) => answerOccurrence(writing, step, 'done'));

  expect(await overviewOf(app, 'month')).toMatchObject({
    total: { done: 0 },
    hasLaterEntries: true,
  });
  expect(await overviewOf(app, 'month', 1)).toMatchObject({
    total: { done: 1, late: 0 },
    earlier: null,
    hasLaterEntries: false,
  });
});

test.each([
  ['ddmddd', 3, false],
  ['dddsd', 1, false],
  ['dddm', 0, false],
  ['d'.repeat(40), 40, false],
  [`m${'d'.repeat(365)}`, 365, false],
  ['d'.repeat(800), 365, true],
])('streak %#: the doses since the last that was not taken', async (letters, doses, isLonger) => {
  const app = await openWithDoses(letters);
  const { streak } = (await patternsOf(app)).medicines[0]!;
  expect(streak).toMatchObject({ doses, isLonger });
  const behind = await loadEntries(app.runtime.database, { of: 'history', ...streak.filter }, 5);
  expect([behind.count, behind.entries.length]).toEqual([doses, Math.min(doses, 5)]);
});

test('skipping tomorrow’s dose ahead of time does not end the streak today', async () => {
  const app = await openWithDoses('ddd');
  await app.write((writing) =>
    answerOccurrence(writing, stepOf('pill', '2027-01-07T08:00', 'morning'), 'skipped'),
  );
  expect((await patternsOf(app)).medicines[0]!.streak.doses).toBe(3);
});

test('a daily reminder’s own record covers the 30 days up to its latest entry', async () => {
  const app = await openWithDoses(`${'m'.repeat(50)}s${'d'.repeat(28)}`);
  expect(await loadOwnRecord(app.runtime.database, 'pill')).toMatchObject({
    filter: { range: { from: '2026-12-07', to: '2027-01-05' } },
    tally: { done: 28, skipped: 1, missed: 1 },
    medicine: { times: [{ time: '08:00', done: 28 }], streak: { doses: 28 } },
  });
});

test('a monthly bill’s own record covers twelve payments', async () => {
  const app = await openTestApp({ now: '2026-01-01T08:00' });
  const id = await app.add(repeating('2026-01-08T09:00', 1, 'month', { amount: 79900 }));
  app.device.setTime('2027-03-01T08:00');
  await app.write((writing) => answerOccurrence(writing, stepOf(id, '2027-02-08T09:00'), 'done'));
  expect(await loadOwnRecord(app.runtime.database, id)).toMatchObject({
    filter: { range: { from: '2026-03-08', to: '2027-02-08' } },
    tally: { done: 1, late: 1, missed: 11, paid: 79900 },
    medicine: null,
  });
});

test.each([
  [`mmm${'d'.repeat(12)}`, ['doseMissed']],
  [`mmm${'d'.repeat(13)}`, []],
  ['mmd', []],
  ['sssd', []],
])('doses %s give the insights %j', async (letters, rules) => {
  const { insights } = await patternsOf(await openWithDoses(letters));
  expect(insights.map(({ rule }) => rule)).toEqual(rules);
});

test.each([
  [105000, [{ rule: 'billRose', title: 'Electricity', before: 100000, amount: 105000 }]],
  [104999, []],
  [50000, []],
])('a bill of 1,000 next paid at %d hundredths gives the insights %j', async (amount, insights) => {
  const app = await openTestApp({ now: '2026-11-01T08:00' });
  const id = await app.add(repeating('2026-11-04T09:00', 1, 'month', { amount: 100000 }));
  app.device.setTime('2027-01-06T08:00');
  await app.write(async (writing) => {
    await answerOccurrence(writing, stepOf(id, '2026-11-04T09:00'), 'done');
    await answerOccurrence(writing, stepOf(id, '2026-12-04T09:00'), 'skipped');
    await answerOccurrence(writing, stepOf(id, '2027-01-04T09:00'), 'done');
    await correctPaidAmount(writing, stepOf(id, '2027-01-04T09:00'), amount);
  });
  expect((await patternsOf(app)).insights).toMatchObject(insights);
});

test('every query reads a bounded part of an index of the history', async () => {
  const app = await openWithDoses('ddmdd');
  const { database } = app.runtime;
  const { sqlite } = app.device;
  await app.read(readTrackedReminders);
  const queries = jest.spyOn(sqlite, 'query');

  const { range } = (await overviewOf(app, 'year')).period;
  await patternsOf(app);
  await app.read((reading) => readPaidByMonth(reading, range));
  const { filter } = (await loadOwnRecord(database, 'pill'))!;
  for (const only of [undefined, 'missed', 'late', 'paid'] as const) {
    for (const scope of [{ range }, { range, reminderId: 'pill' }, filter]) {
      await loadEntries(database, { of: 'history', ...scope, only }, 10);
    }
  }

  const steps = queries.mock.calls.flatMap(([statement, parameters]) =>
    sqlite.raw
      .prepare<unknown[], { detail: string }>(`explain query plan ${statement}`)
      .all(...parameters)
      .map(({ detail }) => detail)
      .filter((detail) => / occurrences/.test(detail))
      // Finding a reminder's latest entry walks its index backwards, and stops at once.
      .filter(() => !/"scheduled_at" desc limit \?$/.test(statement)),
  );
  const bounded =
    /^SEARCH .*INDEX occurrences_by_(due \(due_at>\? AND due_at<\?|step \(reminder_id=\? AND scheduled_at[<>]\?)/;
  expect(steps.length).toBeGreaterThan(30);
  expect(steps.filter((detail) => !bounded.test(detail))).toEqual([]);
});
