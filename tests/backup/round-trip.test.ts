import fc from 'fast-check';

import {
  answerOccurrence,
  correctPaidAmount,
  editReminder,
  type OccurrenceRef,
  putOffOccurrence,
  readHistory,
  recordAllMisses,
  type ReminderDraft,
  renewExpiry,
  reopenOccurrence,
  rescheduleOccurrence,
  setPaused,
  snoozeOccurrence,
  unsettledOccurrences,
} from '@/entities/reminder';
import { writeBackup } from '@/features/backup';
import { takeFirst } from '@/shared/collections';
import { Refusal } from '@/shared/i18n';
import type { Writing } from '@/shared/services/database';
import { addDays, HOUR, MINUTE, todayOf } from '@/shared/time';
import household from '~tests/cases/household.json';
import { openTestAppFrom } from '~tests/support/backups';
import { expiring, medicine, repeating } from '~tests/support/drafts';
import { openTestApp, type TestApp } from '~tests/support/test-app';

import { householdWith, movedToNewPhone, NOW, rowsOf } from './support';

// The days around the clock changes of March 2027, and the end of a long month.
const anyDate = fc.integer({ min: -3, max: 6 }).map((days) => addDays('2027-03-26', days));
const anyTime = fc.constantFrom('00:00', '02:30', '08:00', '09:00', '20:15', '23:59');
const anyText = fc.oneof(
  fc.string({ unit: 'grapheme', maxLength: 8 }),
  fc.constant('a"\\\n\u2028'),
);

const anyDraft: fc.Arbitrary<ReminderDraft> = fc
  .record({
    kind: fc.constantFrom('expiry', 'recurring', 'recurring', 'medicine'),
    unit: fc.constantFrom('minute', 'hour', 'day', 'week', 'month', 'year'),
    date: anyDate,
    times: fc.uniqueArray(anyTime, { minLength: 1, maxLength: 3 }),
    days: fc.option(fc.nat(5), { freq: 2 }),
    amount: fc.option(fc.integer({ min: 0, max: 999_999_999_999 }), { freq: 2 }),
    notes: anyText,
  })
  .map(({ kind, unit, date, times, days, ...fields }) => {
    const changes = { ...fields, repeatUntil: days === null ? null : addDays(date, days) };
    if (kind === 'expiry') return expiring(date, changes);
    if (kind === 'medicine') return medicine(date, times, changes);
    const count = unit === 'minute' ? 425 : unit === 'hour' ? 7 : 1;
    return repeating(`${date}T${times[0]}`, count, unit, { ...changes, leadDays: [1, 3] });
  });

interface Choices {
  id: string;
  ref: OccurrenceRef;
  number: number;
  time: string;
  draft: ReminderDraft;
}

const soon = ({ moment }: Writing, days: number) => addDays(todayOf(moment), days);
const move = (reach: 'one' | 'following') => (writing: Writing, choices: Choices) =>
  rescheduleOccurrence(writing, choices.ref, {
    date: soon(writing, choices.number),
    time: choices.time,
    reach,
  });

const ACTIONS: Record<string, (writing: Writing, choices: Choices) => Promise<unknown>> = {
  done: (writing, { ref }) => answerOccurrence(writing, ref, 'done'),
  skip: (writing, { ref }) => answerOccurrence(writing, ref, 'skipped'),
  snooze: (writing, { ref }) => snoozeOccurrence(writing, ref, writing.moment.now + 15 * MINUTE),
  putOff: (writing, { ref }) => putOffOccurrence(writing, ref, 600),
  moveOne: move('one'),
  moveFollowing: move('following'),
  renew: (writing, { ref, number }) => renewExpiry(writing, ref, number ? soon(writing, 9) : null),
  reopen: (writing, { ref }) => reopenOccurrence(writing, ref),
  correct: (writing, { ref, number }) => correctPaidAmount(writing, ref, number || null),
  pause: (writing, { id, number }) => setPaused(writing, id, number % 2 === 0),
  edit: (writing, { id, draft }) => editReminder(writing, id, draft),
};

const anyStep = fc.record({
  action: fc.constantFrom(...Object.keys(ACTIONS)),
  wait: fc.constantFrom(0, 1234, 3 * HOUR, 27 * HOUR),
  catchesUp: fc.boolean(),
  target: fc.nat(6),
  number: fc.nat(3),
  time: anyTime,
  draft: anyDraft,
});

async function occurrencesAtHand(app: TestApp, id: string) {
  const ahead = takeFirst(unsettledOccurrences(await app.tracked(id), app.device.moment), 3);
  return [...ahead, ...(await app.read((reading) => readHistory(reading, id, 3)))];
}

test('backup then restore changes nothing, whatever was done to a reminder', async () => {
  const fieldsSeen = new Set<string>();
  await fc.assert(
    fc.asyncProperty(
      fc.constantFrom('Asia/Kolkata', 'Europe/Paris', 'America/Havana'),
      anyDraft,
      fc.array(anyStep, { maxLength: 12, size: 'max' }),
      async (zone, draft, steps) => {
        const app = await openTestApp({ now: '2027-03-26T07:00', zone });
        const id = await app.add(draft);
        for (const { action, wait, catchesUp, target, ...choices } of steps) {
          app.device.moment.now += wait;
          if (catchesUp) await recordAllMisses(app.runtime.database);
          const refs = await occurrencesAtHand(app, id);
          const ref = refs[target % refs.length];
          if (!ref) continue;
          await app
            .write((writing) => ACTIONS[action]!(writing, { id, ref, ...choices }))
            .catch((error: unknown) => expect(error).toBeInstanceOf(Refusal));
        }
        expect(rowsOf(await movedToNewPhone(app))).toEqual(rowsOf(app));
        const { reminders, occurrences } = JSON.parse((await writeBackup(app.runtime)).text);
        for (const field of [...reminders, ...occurrences].flatMap(Object.keys))
          fieldsSeen.add(field);
      },
    ),
    { numRuns: Number(process.env.RUNS ?? 120) },
  );
  expect([...fieldsSeen]).toEqual(
    expect.arrayContaining(['snoozedUntil', 'hiddenUntil', 'movedTo', 'continuesAt', 'verbatim']),
  );
});

test('the backup of a restored household says all that its file said', async () => {
  const { runtime } = await openTestAppFrom(household, NOW);
  const { name, text } = await writeBackup(runtime);
  expect(name).toBe('reminders-backup-2027-01-06.json');
  expect(JSON.parse(text)).toMatchObject({ ...household, exportedAt: '2027-01-06T02:30:00Z' });
});

test('every column of the ledgers and every setting reaches a phone in another zone', async () => {
  const hiddenUntil = '2027-01-06T18:30:00Z';
  const app = await openTestAppFrom(
    householdWith((file) => {
      Object.assign(file.distanceServices[0]!, { hiddenUntil });
      Object.assign(file.tenants[0]!, { endMonth: '2027-09' });
      Object.assign(file.debts[0]!, { hiddenUntil, settledAt: '2027-01-05T10:00:00.250Z' });
      file.debtPayments.push({ id: 'a', debtId: 'loan', date: '2026-12-01', amount: '2000.00' });
    }),
    NOW,
  );
  const settings = {
    theme: 'dark',
    language: 'te',
    snoozeMinutes: 45,
    analyticsEnabled: false,
    currency: 'EUR',
    firstWeekday: 6,
    remindersView: 'agenda',
  } as const;
  await app.runtime.settings.update(settings);

  const moved = await movedToNewPhone(app, 'America/Mexico_City');
  const rows = rowsOf(moved);
  expect(rows).toEqual(rowsOf(app));
  expect(moved.runtime.settings.getState()).toMatchObject(settings);
  // A column that a later version adds is null here until the backup carries it.
  for (const table of ['vehicles', 'service_logs', 'distance_services', 'tenants', 'debts']) {
    expect(Object.values(rows[table]![0] as object)).not.toContain(null);
  }
});

test('in the file a snoozed bill is still due, and the series goes on after it', async () => {
  const app = await openTestApp({ now: '2027-01-31T10:00' });
  const reminderId = await app.add(repeating('2027-01-31T09:00', 1, 'month'));
  const ref = { reminderId, scheduledAt: '2027-01-31T09:00', doseId: null };
  await app.write((writing) => putOffOccurrence(writing, ref, 15));

  expect(JSON.parse((await writeBackup(app.runtime)).text)).toMatchObject({
    reminders: [{ dueAt: '2027-01-31T09:00', continuesAt: '2027-02-28T09:00' }],
    occurrences: [{ outcome: 'snoozed', snoozedUntil: '2027-01-31T04:45:00Z' }],
  });
});
