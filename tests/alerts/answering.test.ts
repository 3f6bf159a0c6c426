import {
  answerOccurrence,
  deleteReminders,
  readHistory,
  reopenOccurrence,
  rescheduleOccurrence,
  setPaused,
  standingOf,
} from '@/entities/reminder';
import { alertKeeperOf, reminderIdsOf } from '@/features/alerts';
import { expiring, medicine, repeating } from '~tests/support/drafts';

import { runApp } from './running-app';

type App = Awaited<ReturnType<typeof runApp>>;

const historyOf = (app: App, id: string) => app.read((reading) => readHistory(reading, id, 99));
const currentOf = async (app: App, id: string) =>
  standingOf(await app.tracked(id), app.device.moment).current!;

async function twoDosesAtEight() {
  const app = await runApp('2027-06-01T07:00');
  const a = await app.add(medicine('2027-06-01', ['08:00'], { foodTiming: 'after' }));
  const b = await app.add(
    medicine('2027-06-01', [], {
      title: 'Vitamin D',
      doses: [{ time: '08:00', dosage: '1 drop' }],
    }),
  );
  app.waitUntil('2027-06-01T08:00');
  return { app, a, b };
}

afterEach(() => jest.restoreAllMocks());

test('acceptance 1: expiry lead times', async () => {
  const app = await runApp('2027-06-01T08:00');
  await app.add(expiring('2027-07-01'));
  expect(app.pendingTimes()).toEqual(
    ['06-01', '06-16', '06-24', '06-30', '07-01'].map((day) => `2027-${day}T09:00`),
  );
});

test('acceptance 4: merged medicine notification', async () => {
  const { app } = await twoDosesAtEight();
  expect(app.tray()).toMatchObject([
    { title: 'Time for 2 medicines', body: 'Metformin · 500 mg · after food\nVitamin D · 1 drop' },
  ]);
});

test('acceptance 6: snooze from notification', async () => {
  const app = await runApp('2027-06-01T08:00');
  const id = await app.add(repeating('2027-06-01T09:00', 1, 'month'));
  app.waitUntil('2027-06-01T09:02');
  await app.press('snooze');
  expect(await historyOf(app, id)).toMatchObject([{ outcome: 'snoozed' }]);

  app.waitUntil('2027-06-01T09:16');
  expect(app.tray()).toEqual([]);
  app.waitUntil('2027-06-01T09:17');
  expect(app.tray()).toMatchObject([{ title: 'Electricity, due today' }]);
});

test('Done on a merged alert answers every dose, and leaves the daily request', async () => {
  const { app, a, b } = await twoDosesAtEight();
  await app.press('done');
  for (const id of [a, b]) expect(await historyOf(app, id)).toMatchObject([{ outcome: 'done' }]);
  expect(app.tray()).toEqual([]);
  expect(app.pendingTimes()).toEqual(['2027-06-02T08:00']);
});

test('a dose taken in the app silently drops out of the alert and of its snooze', async () => {
  const { app, a, b } = await twoDosesAtEight();
  const dose = await currentOf(app, a);
  await app.write((writing) => answerOccurrence(writing, dose, 'done'));
  expect(app.tray()).toMatchObject([{ title: 'Time for Vitamin D', channel: 'quiet' }]);

  await app.press('snooze');
  app.waitUntil('2027-06-01T08:15');
  expect(app.tray().map(reminderIdsOf)).toEqual([[b]]);
});

test('a press that comes again changes nothing, even after Undo and a restart', async () => {
  const { app, a } = await twoDosesAtEight();
  const [entry] = app.tray();
  const dose = await currentOf(app, a);
  await app.press('done');
  await app.write((writing) => reopenOccurrence(writing, dose));
  app.lifecycle.stop();

  const reopened = await runApp('2027-06-02T08:01', app.device);
  await reopened.press('done', entry);
  expect(await historyOf(reopened, a)).toMatchObject([{ outcome: 'missed' }]);
  expect(reopened.tray()).toMatchObject([{ title: 'Time for 2 medicines' }]);
});

test('a repeated Snooze does not move the time', async () => {
  const { app } = await twoDosesAtEight();
  const [entry] = app.tray();
  await app.press('snooze');
  app.waitUntil('2027-06-01T08:10');
  await app.press('snooze', entry);
  expect(app.pendingTimes()[0]).toBe('2027-06-01T08:15');
});

test('a press that cannot be saved leaves the alert up, and works the next time', async () => {
  const { app, a } = await twoDosesAtEight();
  app.device.sqlite.beforeStatement = (statement) => {
    if (statement.includes('insert into "occurrences"')) throw new Error('disk full');
  };
  await expect(app.press('done')).rejects.toThrow();
  expect(alertKeeperOf(app.runtime).outcomes.getState()).toEqual([{ kind: 'failed' }]);

  app.device.sqlite.beforeStatement = null;
  await app.press('done');
  expect(await historyOf(app, a)).toMatchObject([{ outcome: 'done' }]);
});

describe('on a lead alert', () => {
  async function leadAlert() {
    const app = await runApp('2027-06-01T08:00');
    const id = await app.add(repeating('2027-06-04T18:00', 1, 'month', { leadDays: [3, 1] }));
    app.waitUntil('2027-06-01T09:00');
    return { app, id };
  }

  test('Skip dismisses that alert alone', async () => {
    const { app, id } = await leadAlert();
    await app.press('skip');
    expect([app.tray(), await historyOf(app, id)]).toEqual([[], []]);
    expect(app.pendingTimes().slice(0, 2)).toEqual(['2027-06-03T09:00', '2027-06-04T18:00']);
  });

  test('Snooze rings again and moves no other alert, and Skip on that only dismisses', async () => {
    const { app, id } = await leadAlert();
    await app.press('snooze');
    expect(app.pendingTimes().slice(0, 2)).toEqual(['2027-06-01T09:15', '2027-06-03T09:00']);
    app.waitUntil('2027-06-01T09:15');
    await app.press('skip');
    expect(await historyOf(app, id)).toMatchObject([{ outcome: 'pending' }]);
  });

  test('Done cancels the remaining alerts of that month', async () => {
    const { app } = await leadAlert();
    await app.press('done');
    expect(app.pendingTimes()[0]).toBe('2027-07-01T09:00');
  });
});

test('Done on an expiry changes nothing until a screen has asked for the date', async () => {
  const app = await runApp('2027-06-01T08:00');
  const id = await app.add(expiring('2027-07-01'));
  const entry = await app.notifier.fire(app.notifier.items()[0]!.id);
  const keeper = alertKeeperOf(app.runtime);
  await keeper.answer({ ...entry, action: 'done' }, 'background');
  expect(keeper.outcomes.getState()).toEqual([]);

  await app.press('done', entry);
  await app.press('done', entry);
  expect(keeper.outcomes.getState()).toMatchObject([{ kind: 'renew' }]);
  expect(await historyOf(app, id)).toEqual([]);
});

describe('the tray', () => {
  test('loses an alert whose reminder is moved, paused or deleted in the app', async () => {
    const app = await runApp('2027-06-01T08:00');
    const ids: string[] = [];
    for (let n = 0; n < 4; n++) ids.push(await app.add(repeating('2027-06-01T09:00', 1, 'month')));
    app.waitUntil('2027-06-01T09:00');
    const due = await currentOf(app, ids[0]!);
    await app.write(async (writing) => {
      await rescheduleOccurrence(writing, due, { date: '2027-06-02', time: '10:00', reach: 'one' });
      await setPaused(writing, ids[1]!, true);
      await deleteReminders(writing, [ids[2]!]);
    });
    expect(app.tray().map(reminderIdsOf)).toEqual([[ids[3]]]);
  });

  test('keeps only the latest alert of a minute repeat and of an expiry', async () => {
    const app = await runApp('2027-06-01T08:00');
    await app.add(expiring('2027-06-08'));
    await app.add(repeating('2027-06-07T08:00', 5, 'minute', { title: 'Drops' }));
    app.waitUntil('2027-06-07T09:32');
    await app.settle(app.lifecycle.wake());
    expect(app.tray().map(({ title }) => title)).toEqual([
      'Passport expires tomorrow',
      'Drops, due now',
    ]);
  });

  test('stops offering a dose halfway to the next', async () => {
    const app = await runApp('2027-06-01T07:00');
    await app.add(medicine('2027-06-01', ['08:00', '20:00']));
    const trayAt = async (time: string) => {
      app.waitUntil(time);
      await app.settle(app.lifecycle.tick());
      return app.tray().length;
    };
    expect([await trayAt('2027-06-01T13:59'), await trayAt('2027-06-01T14:00')]).toEqual([1, 0]);
  });
});

describe('the silent summary', () => {
  async function lostDoses() {
    const { app, a, b } = await twoDosesAtEight();
    app.lifecycle.stop();
    await app.notifier.dismiss(app.tray()[0]!.id);
    return { app: await runApp('2027-06-01T08:20', app.device), a, b };
  }

  test('names what fell due unseen, and shrinks as that is answered', async () => {
    const { app, a, b } = await lostDoses();
    expect(app.tray()).toMatchObject([
      { title: '2 reminders are still unanswered', channel: 'quiet', buttons: null },
    ]);
    for (const [id, left] of [
      [a, ['Vitamin D']],
      [b, []],
    ] as const) {
      const dose = await currentOf(app, id);
      await app.write((writing) => answerOccurrence(writing, dose, 'done'));
      expect(app.tray().map(({ body }) => body)).toEqual(left);
    }
  });

  test('comes once', async () => {
    const { app } = await lostDoses();
    await app.notifier.dismiss(app.tray()[0]!.id);
    app.lifecycle.stop();
    expect((await runApp('2027-06-01T09:00', app.device)).tray()).toEqual([]);
  });

  test('leaves out the alert that was tapped to open the app', async () => {
    const { app } = await twoDosesAtEight();
    const [entry] = app.tray();
    await app.notifier.dismiss(entry!.id);
    await app.settle(app.lifecycle.wake());
    await app.press('open', entry);
    expect(app.tray()).toEqual([]);
  });
});

test('a change of language words every pending alert again', async () => {
  const app = await runApp('2027-06-01T08:00');
  await app.add(expiring('2027-07-01'));
  const setLabels = jest.spyOn(app.notifier, 'setLabels');
  await app.settle(app.runtime.settings.update({ language: 'fr' }));
  expect(app.notifier.items()[0]!.title).toBe('Passport expire dans 30 jours');
  expect(setLabels.mock.calls[0]![0].buttons.done).toBe('Fait');
});

test('a refill that fails is reported, and tried again the next minute', async () => {
  const app = await runApp('2027-06-01T08:00');
  const { status } = alertKeeperOf(app.runtime);
  jest.spyOn(console, 'warn').mockImplementation();
  const schedule = jest.spyOn(app.notifier, 'schedule').mockRejectedValue(new Error('refused'));
  await app.add(expiring('2027-07-01'));
  expect(status.getState().hasFailed).toBe(true);
  schedule.mockRestore();
  await app.lifecycle.tick();
  expect([status.getState().hasFailed, app.pendingTimes().length]).toEqual([false, 5]);
});

test('alerts are armed before any miss is written down', async () => {
  const app = await runApp('2027-06-01T08:00');
  await app.add(repeating('2027-06-01T09:00', 1, 'week'));
  app.lifecycle.stop();
  let pendingAtCatchUp = 0;
  app.device.sqlite.beforeStatement = (statement) => {
    if (statement.includes('insert into "occurrences"'))
      pendingAtCatchUp ||= app.notifier.items().length;
  };
  await runApp('2029-06-01T08:00', app.device);
  expect(pendingAtCatchUp).toBe(50);
});

test('the test alert takes one of the 50 places and outlives a refill', async () => {
  const app = await runApp('2027-06-01T08:00');
  await app.add(repeating('2027-06-01T09:00', 1, 'week'));
  await alertKeeperOf(app.runtime).sendTest();
  await app.lifecycle.tick();
  expect(app.notifier.items()).toHaveLength(50);
  app.waitUntil('2027-06-01T08:01');
  expect(app.tray()).toMatchObject([{ title: 'Test alert' }]);
});
