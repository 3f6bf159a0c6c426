import {
  alertsOf,
  answerOccurrence,
  attentionList,
  draftOf,
  editReminder,
  putOffOccurrence,
  readHistory,
  recordAllMisses,
  renewExpiry,
  reopenOccurrence,
  revertChange,
  setPaused,
  standingOf,
} from '@/entities/reminder';
import { firstOf } from '@/shared/collections';
import { instantOfStamp } from '@/shared/time';
import { expiring, medicine, repeating } from '~tests/support/drafts';
import { openTestApp } from '~tests/support/test-app';

async function openWith(now, draft) {
  const app = await openTestApp({ now });
  const id = await app.add(draft);
  const standing = async () => standingOf(await app.tracked(id), app.device.clock());
  const onCurrent = async (command, ...rest) => {
    const { current } = await standing();
    return app.write((writing) => command(writing, current, ...rest));
  };
  return {
    ...app,
    id,
    standing,
    onCurrent,
    next: async () => (await standing()).current?.date,
    status: async () => (await app.tracked(id)).reminder.status,
    history: async () => (await app.read((reading) => readHistory(reading, id, 99))).reverse(),
    home: async () => attentionList([await app.tracked(id)], app.device.clock()),
    goTo: (time) => {
      app.device.setTime(time);
      return recordAllMisses(app.runtime.database);
    },
  };
}

test('acceptance 2: repeat-until end', async () => {
  const app = await openWith(
    '2027-06-01T08:00',
    repeating('2027-06-01T09:00', 2, 'day', { repeatUntil: '2027-06-05' }),
  );
  for (let turn = 0; turn < 3; turn++) await app.onCurrent(answerOccurrence, 'done');
  expect((await app.history()).map(({ date }) => date)).toEqual([
    '2027-06-01',
    '2027-06-03',
    '2027-06-05',
  ]);
  expect(await app.status()).toBe('ended');
});

test.each([
  ['2027', '28'],
  ['2028', '29'],
])('acceptance 3: month clamping in %s', async (year, lastDay) => {
  const app = await openWith(`${year}-01-31T08:00`, repeating(`${year}-01-31T09:00`, 1, 'month'));
  await app.onCurrent(answerOccurrence, 'done');
  expect(await app.next()).toBe(`${year}-02-${lastDay}`);
  await app.onCurrent(answerOccurrence, 'done');
  expect(await app.next()).toBe(`${year}-03-31`);
});

test('saving invents no history', async () => {
  const yesterday = await openWith('2027-01-06T10:00', repeating('2027-01-05T09:00', 1, 'month'));
  expect(await yesterday.standing()).toMatchObject({ state: 'overdue', otherMisses: 0 });
  const forYears = await openWith('2027-01-06T10:00', repeating('2024-03-05T09:00', 1, 'month'));
  expect([await forYears.next(), await forYears.history()]).toEqual(['2027-02-05', []]);
});

test('a daily task first done on its fourth day has three misses and one done', async () => {
  const app = await openWith('2027-06-01T08:00', repeating('2027-06-01T09:00', 1, 'day'));
  await app.goTo('2027-06-04T10:00');
  await app.onCurrent(answerOccurrence, 'done');
  expect((await app.history()).map(({ outcome }) => outcome)).toEqual([
    'missed',
    'missed',
    'missed',
    'done',
  ]);
  expect(await app.next()).toBe('2027-06-05');
});

test('paying one month of a bill hides no other, and Undo brings it back', async () => {
  const app = await openWith('2027-01-01T08:00', repeating('2027-01-04T09:00', 1, 'month'));
  await app.goTo('2027-03-10T10:00');
  expect(await app.standing()).toMatchObject({ current: { date: '2027-01-04' }, otherMisses: 2 });
  const change = await app.onCurrent(answerOccurrence, 'done');
  expect(await app.standing()).toMatchObject({ current: { date: '2027-02-04' }, otherMisses: 1 });
  await app.write((writing) => revertChange(writing, change));
  expect(await app.standing()).toMatchObject({ current: { date: '2027-01-04' }, otherMisses: 2 });
});

test('an unanswered dose leaves Home halfway to the next', async () => {
  const app = await openWith('2027-06-01T07:00', medicine('2027-06-01', ['08:00', '20:00']));
  await app.goTo('2027-06-01T13:59');
  expect(await app.home()).toMatchObject([{ current: { dueAt: '2027-06-01T08:00' } }]);
  await app.goTo('2027-06-01T14:00');
  expect(await app.home()).toMatchObject([{ current: { dueAt: '2027-06-01T20:00' } }]);
});

test('an edit keeps the dosage in the history, and never asks for a taken dose again', async () => {
  const app = await openWith('2027-06-01T07:00', medicine('2027-06-01', ['08:00']));
  await app.onCurrent(answerOccurrence, 'done');
  const draft = draftOf(await app.tracked(app.id), app.device.moment.zone);
  const doses = [{ ...draft.doses[0], time: '09:00', dosage: '10 mg' }];
  await app.write((writing) => editReminder(writing, app.id, { ...draft, doses }));
  expect(await app.history()).toMatchObject([{ dosage: '500 mg' }]);
  expect((await app.standing()).current).toMatchObject({
    dueAt: '2027-06-02T09:00',
    dosage: '10 mg',
  });
});

test('Snooze on a row not yet due hides it for today and rings nothing early', async () => {
  const app = await openWith('2027-06-01T08:00', repeating('2027-06-03T09:00', 1, 'month'));
  await app.onCurrent(putOffOccurrence, 15);
  expect(await app.home()).toEqual([]);
  const alert = firstOf(alertsOf(await app.tracked(app.id), app.device.clock()));
  expect(alert?.at).toBe(instantOfStamp('2027-06-03T09:00', 'Asia/Kolkata'));
  await app.goTo('2027-06-02T00:00');
  expect(await app.home()).toHaveLength(1);
});

test('a renewal can be undone from the history, and only "not renewing" ends an expiry', async () => {
  const app = await openWith('2027-06-01T08:00', expiring('2027-07-01'));
  await app.onCurrent(renewExpiry, '2037-07-01');
  expect(await app.next()).toBe('2037-07-01');
  const [renewal] = await app.history();
  await app.write((writing) => reopenOccurrence(writing, renewal));
  expect([await app.next(), await app.status()]).toEqual(['2027-07-01', 'active']);
  await app.onCurrent(renewExpiry, null);
  expect(await app.status()).toBe('ended');
});

test('a paused reminder gathers no misses and resumes at its next date', async () => {
  const app = await openWith('2027-01-01T08:00', repeating('2027-01-04T09:00', 1, 'month'));
  await app.write((writing) => setPaused(writing, app.id, true));
  await app.goTo('2027-04-10T10:00');
  await app.write((writing) => setPaused(writing, app.id, false));
  expect([await app.next(), await app.history()]).toEqual(['2027-05-04', []]);
});

test('a write that fails halfway changes nothing', async () => {
  const app = await openWith('2027-01-01T08:00', repeating('2027-01-04T09:00', 1, 'month'));
  app.device.sqlite.beforeStatement = (statement) => {
    if (statement.startsWith('insert into "occurrences"')) throw new Error('disk full');
  };
  await expect(app.onCurrent(answerOccurrence, 'done')).rejects.toThrow();
  expect(app.device.sqlite.raw.prepare('select due_at from reminders').pluck().get()).toBe(
    '2027-01-04T09:00',
  );
});

test('updating a reminder for an answer does not walk its history', async () => {
  const app = await openWith('2027-01-01T08:00', repeating('2027-01-04T09:00', 1, 'month'));
  const statements = [];
  app.device.sqlite.beforeStatement = (statement) => statements.push(statement);
  await app.onCurrent(answerOccurrence, 'done');
  const update = statements.find((statement) => statement.startsWith('update "reminders"'));
  const plan = app.device.sqlite.raw
    .prepare(`explain query plan ${update.replaceAll('?', "'x'")}`)
    .all();
  expect(JSON.stringify(plan)).toContain('reminders');
  expect(JSON.stringify(plan)).not.toContain('occurrences');
});
