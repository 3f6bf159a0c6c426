// Faults that users of similar apps have reported, each with its right result.
import { answerOccurrence, rescheduleOccurrence, snoozeOccurrence } from '@/entities/reminder';
import { alertKeeperOf } from '@/features/alerts';
import { parseBackup, restoreBackup } from '@/features/backup';
import { instantOfStamp } from '@/shared/time';
import household from '~tests/cases/household.json';
import { medicine, repeating } from '~tests/support/drafts';

import { BOTH_SYSTEMS, openOnPhone } from './support';

const medicineAt = (title: string, time: string) =>
  medicine('2027-06-01', [], { title, doses: [{ id: title, time, dosage: '5 mg' }] });

describe.each(BOTH_SYSTEMS)('on %s', (os) => {
  test('a daily dose rings three times in three days unopened', async () => {
    const on = await openOnPhone(os, '2027-06-01T07:00');
    await on.add(medicine('2027-06-01', ['08:00']));
    expect(on.ringsUntil('2027-06-04T07:00')).toEqual([
      '2027-06-01T08:00',
      '2027-06-02T08:00',
      '2027-06-03T08:00',
    ]);
  });

  test('after a journey from Paris, the next dose is at 08:00 in Kolkata, once', async () => {
    const on = await openOnPhone(os, '2027-06-01T09:00', 'Europe/Paris');
    await on.add(medicine('2027-06-01', ['08:00']));
    on.awayUntil('2027-06-01T19:00');
    on.phone.setZone('Asia/Kolkata');
    await on.app.open();
    expect(on.ringsUntil('2027-06-03T00:00')).toEqual(['2027-06-02T08:00']);
  });

  test('snoozed to 18:00 and then rescheduled to 17:10, it rings at 17:10 alone', async () => {
    const on = await openOnPhone(os, '2027-06-01T16:00');
    const reminderId = await on.add(repeating('2027-06-01T17:00', 1, 'month'));
    const bill = { reminderId, scheduledAt: '2027-06-01T17:00', doseId: null };
    on.phone.waitUntil('2027-06-01T17:00');
    const until = instantOfStamp('2027-06-01T18:00', on.phone.moment.zone);
    await on.write((writing) => snoozeOccurrence(writing, bill, until));
    await on.write((writing) =>
      rescheduleOccurrence(writing, bill, { date: '2027-06-01', time: '17:10', reach: 'one' }),
    );
    expect(on.ringsUntil('2027-06-03T00:00')).toEqual(['2027-06-01T17:10']);
  });

  test("today's moved dose rings once after a restart, and tomorrow's keeps its time", async () => {
    const on = await openOnPhone(os, '2027-06-01T12:00');
    const reminderId = await on.add(medicineAt('A', '14:00'));
    const dose = { reminderId, scheduledAt: '2027-06-01T14:00', doseId: 'A' };
    await on.write((writing) =>
      rescheduleOccurrence(writing, dose, { date: '2027-06-01', time: '15:30', reach: 'one' }),
    );
    on.phone.process?.kill();
    await on.app.open();
    expect(on.ringsUntil('2027-06-03T00:00')).toEqual(['2027-06-01T15:30', '2027-06-02T14:00']);
  });

  test('Done for 5 June, delivered twice, makes one record and leaves 6 June pending', async () => {
    const on = await openOnPhone(os, '2027-06-05T08:00');
    const id = await on.add(repeating('2027-06-05T09:00', 1, 'day'));
    const [alert] = on.awayUntil('2027-06-05T09:00');
    await on.app.press(alert!, 'done');
    on.awayUntil('2027-06-06T08:00');
    await on.app.press(alert!, 'done');
    expect(await on.history(id)).toEqual(['2027-06-05T09:00 done']);
    expect(on.ringsUntil('2027-06-07T00:00')).toEqual(['2027-06-06T09:00']);
  });

  test('a first Done on the fourth day leaves three missed, and 5 June next', async () => {
    const on = await openOnPhone(os, '2027-06-01T08:00');
    const id = await on.add(repeating('2027-06-01T09:00', 1, 'day'));
    on.awayUntil('2027-06-04T10:00');
    await on.app.press(on.tray().at(-1)!, 'done');
    await on.app.open();
    expect(await on.history(id)).toEqual([
      '2027-06-01T09:00 missed',
      '2027-06-02T09:00 missed',
      '2027-06-03T09:00 missed',
      '2027-06-04T09:00 done',
    ]);
    expect(on.ringsUntil('2027-06-06T00:00')).toEqual(['2027-06-05T09:00']);
  });

  test('with dose A taken in the app, Snooze rings at 08:15 for B alone', async () => {
    const on = await openOnPhone(os, '2027-06-01T07:00');
    const reminderId = await on.add(medicineAt('Aspirin', '08:00'));
    await on.add(medicineAt('Biotin', '08:00'));
    on.awayUntil('2027-06-01T08:00');
    await on.app.open();
    const aspirin = { reminderId, scheduledAt: '2027-06-01T08:00', doseId: 'Aspirin' };
    await on.write((writing) => answerOccurrence(writing, aspirin, 'done'));
    await on.app.press(on.tray()[0]!, 'snooze');
    expect(on.ringsUntil('2027-06-01T12:00')).toEqual(['2027-06-01T08:15']);
    expect(on.tray()).toMatchObject([{ title: 'Time for Biotin' }]);
  });

  test('a restore that fails at its third write leaves the old data and alerts', async () => {
    const on = await openOnPhone(os, '2027-06-01T07:00');
    await on.add(medicine('2027-06-01', ['08:00']));
    let inserts = 0;
    on.phone.disk.sqlite.beforeStatement = (statement) => {
      if (statement.startsWith('insert') && ++inserts === 3) throw new Error('disk full');
    };
    const backup = parseBackup(JSON.stringify(household), on.phone.moment.zone);
    await expect(on.app.inProcess((runtime) => restoreBackup(runtime, backup))).rejects.toThrow();
    expect(await on.home()).toMatchObject([{ tracked: { reminder: { title: 'Metformin' } } }]);
    expect(on.ringsUntil('2027-06-02T00:00')).toEqual(['2027-06-01T08:00']);
  });
});

test.each([
  [
    'android',
    'in one silent summary',
    { body: 'Metformin', request: { content: { sound: false } } },
  ],
  ['ios', 'in its own late alert', { title: 'Time for Metformin' }],
] as const)('on %s, a dose due while off is overdue on Home and %s', async (os, _, shown) => {
  const on = await openOnPhone(os, '2027-06-01T07:00');
  await on.add(medicine('2027-06-01', ['08:00']));
  on.phone.switchOff();
  on.phone.waitUntil('2027-06-01T08:19');
  on.phone.switchOn();
  on.awayUntil('2027-06-01T08:20');
  await on.app.open();
  expect(await on.home()).toMatchObject([{ group: 'overdue' }]);
  expect(on.phone.centre.deliveries).toMatchObject([shown]);
});

test('exact alarms refused and then allowed: a warning, then none, and all armed again', async () => {
  const on = await openOnPhone('android', '2027-06-01T07:00');
  await on.add(medicine('2027-06-01', ['08:00']));
  await on.add(repeating('2027-06-05T09:00', 1, 'month'));
  const hasExactAlarms = async () =>
    alertKeeperOf((await on.app.open())!).status.getState().health?.hasExactAlarms;
  on.phone.setExactAlarms(false);
  expect(await hasExactAlarms()).toBe(false);

  on.phone.waitUntil('2027-06-01T07:01');
  on.phone.setExactAlarms(true);
  expect(await hasExactAlarms()).toBe(true);
  const armedAt = on.phone.centre.alarms.map(({ request }) => request.scheduledAt);
  expect(armedAt).toEqual(Array(50).fill(on.phone.moment.now));
});
