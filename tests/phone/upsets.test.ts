import {
  answerOccurrence,
  deleteReminders,
  draftOf,
  editReminder,
  loadScheduleToEdit,
  type ReminderDraft,
  reopenOccurrence,
  rescheduleOccurrence,
} from '@/entities/reminder';
import { DAY, HOUR } from '@/shared/time';
import { expiring, medicine, repeating } from '~tests/support/drafts';

import { BOTH_SYSTEMS, type OnPhone, openOnPhone } from './support';

const edit = ({ write }: OnPhone, id: string, changes: Partial<ReminderDraft>) =>
  write(async (writing) => {
    const draft = draftOf((await loadScheduleToEdit(writing, id))!, writing.moment.zone);
    return editReminder(writing, id, { ...draft, ...changes });
  });

const dose = (id: string, time: string) => ({ id, time, dosage: '5 mg' });

describe.each(BOTH_SYSTEMS)('on %s', (os) => {
  test('whichever one write fails after a save, every alert is set without another run', async () => {
    jest.spyOn(console, 'warn').mockImplementation();
    for (let afterSteps = 2; afterSteps < 8; afterSteps++) {
      const on = await openOnPhone(os, '2027-06-01T08:00');
      on.phone.fault = { kind: 'failure', afterSteps };
      await on.add(expiring('2027-07-01'));
      expect(on.phone.fault).toBeNull();
      expect(on.ringsUntil('2027-07-02T00:00')).toHaveLength(5);
    }
  });

  test('a bill whose lead alert was snoozed takes the time that it is edited to', async () => {
    const on = await openOnPhone(os, '2027-06-01T08:00');
    const id = await on.add(repeating('2027-06-05T10:00', 1, 'month', { leadDays: [3] }));
    await on.app.press(on.awayUntil('2027-06-02T09:00')[0]!, 'snooze');
    await on.app.open();
    await edit(on, id, { time: '18:00' });
    expect(on.ringsUntil('2027-06-06T00:00')).toEqual(['2027-06-02T09:15', '2027-06-05T18:00']);
  });

  test('a snoozed dose that is edited to later in the day rings then, and only then', async () => {
    const on = await openOnPhone(os, '2027-06-01T07:00');
    const id = await on.add(medicine('2027-06-01', [], { doses: [dose('a', '08:00')] }));
    await on.app.press(on.awayUntil('2027-06-01T08:00')[0]!, 'snooze');
    await on.app.open();
    await edit(on, id, { doses: [dose('a', '09:00')] });
    expect(on.ringsUntil('2027-06-02T00:00')).toEqual(['2027-06-01T09:00']);
  });

  test.each([
    ['at its new time', [dose('a', '08:00'), dose('b', '21:00')], ['08:00', '21:00']],
    ['not at all once it is off the list', [dose('a', '08:00')], ['08:00']],
  ])('a dose taken early, edited and then undone rings %s', async (_, doses, times) => {
    const on = await openOnPhone(os, '2027-06-01T07:00');
    const draft = medicine('2027-06-01', [], { doses: [dose('a', '08:00'), dose('b', '20:00')] });
    const reminderId = await on.add(draft);
    const evening = { reminderId, scheduledAt: '2027-06-01T20:00', doseId: 'b' };
    await on.write((writing) => answerOccurrence(writing, evening, 'done'));
    await edit(on, reminderId, { doses });
    await on.write((writing) => reopenOccurrence(writing, evening));
    expect(on.ringsUntil('2027-06-02T00:00').map((at) => at.slice(11))).toEqual(times);
  });

  test('a moved day that comes before a rescheduled series outlives an edit', async () => {
    const on = await openOnPhone(os, '2027-06-01T07:00');
    const reminderId = await on.add(repeating('2027-06-01T09:00', 1, 'day'));
    const move = (day: string, date: string, reach: 'one' | 'following') =>
      on.write((writing) =>
        rescheduleOccurrence(
          writing,
          { reminderId, scheduledAt: `${day}T09:00`, doseId: null },
          { date, time: '11:00', reach },
        ),
      );
    await move('2027-06-01', '2027-06-01', 'one');
    await move('2027-06-02', '2027-06-03', 'following');
    await edit(on, reminderId, { time: '12:00' });
    expect(on.ringsUntil('2027-06-04T00:00')).toEqual(['2027-06-01T11:00', '2027-06-03T12:00']);
  });

  test('a day left before a rescheduled series rings after a wrong clock is put right', async () => {
    const on = await openOnPhone(os, '2027-06-01T07:00');
    const reminderId = await on.add(repeating('2027-06-01T09:00', 1, 'day'));
    const second = { reminderId, scheduledAt: '2027-06-02T09:00', doseId: null };
    await on.write((writing) =>
      rescheduleOccurrence(writing, second, {
        date: '2027-06-05',
        time: '09:00',
        reach: 'following',
      }),
    );
    for (const days of [30, -30]) {
      on.phone.setClock(on.phone.moment.now + days * DAY);
      await on.app.open();
    }
    expect(on.ringsUntil('2027-06-06T00:00')).toEqual(['2027-06-01T09:00', '2027-06-05T09:00']);
  });

  test('Done on an alert that a jump of the clock set off leaves the coming dose pending', async () => {
    const on = await openOnPhone(os, '2027-06-01T19:07');
    const id = await on.add(medicine('2027-06-01', ['20:00']));
    on.phone.process?.kill();
    await on.app.press(on.phone.setClock(on.phone.moment.now + DAY)[0]!, 'done');
    expect(await on.history(id)).toEqual(['2027-06-01T20:00 done']);
  });

  test('a deleted weekly dose leaves the tray in its own minute of another day', async () => {
    const on = await openOnPhone(os, '2027-06-01T07:00');
    const id = await on.add(medicine('2027-06-01', ['08:00'], { intervalUnit: 'week' }));
    on.awayUntil('2027-06-02T08:00');
    await on.app.open();
    await on.write((writing) => deleteReminders(writing, [id]));
    expect(on.tray()).toEqual([]);
  });

  test('a daily dose goes on when a clock that ran ahead is put right just after it', async () => {
    const on = await openOnPhone(os, '2027-06-01T07:00');
    await on.add(medicine('2027-06-01', ['08:00']));
    const { now } = on.phone.moment;
    on.phone.setClock(now + 30 * DAY);
    await on.app.open();
    on.phone.centre.tray.clear();
    on.phone.setClock(now + HOUR);
    await on.app.open();
    expect(on.ringsUntil('2027-06-03T00:00')).toEqual(['2027-06-02T08:00']);
  });
});

test('Done on an alert that iOS held back for 20 hours leaves the coming dose pending', async () => {
  const on = await openOnPhone('ios', '2027-06-01T19:00');
  const id = await on.add(medicine('2027-06-01', ['20:00']));
  on.phone.switchOff();
  on.phone.waitUntil('2027-06-02T16:00');
  await on.app.press(on.phone.switchOn()[0]!, 'done');
  expect(await on.history(id)).toEqual(['2027-06-01T20:00 done']);
  expect(on.ringsUntil('2027-06-03T00:00')).toEqual(['2027-06-02T20:00']);
});
