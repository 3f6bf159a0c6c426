// What a person does in the opened app, through the commands that the screens call.
import {
  addReminder,
  answerOccurrence,
  deleteReminders,
  draftOf,
  editReminder,
  loadScheduleToEdit,
  putOffOccurrence,
  renewExpiry,
  reopenOccurrence,
  rescheduleOccurrence,
  revertChange,
  type ScheduleChange,
  setPaused,
} from '@/entities/reminder';
import { APP_LANGUAGES } from '@/shared/i18n';
import type { Writing } from '@/shared/services/database';

import type { Life } from './life';
import {
  DAY,
  HOUR,
  instantOf,
  later,
  MINUTE,
  type ModelReminder,
  openTurns,
  type Turn,
} from './model';
import * as change from './model-changes';
import { someDraft, someEdit, someTime } from './typing';

export type Deed = (life: Life) => Promise<void>;

const MOST_REMINDERS = 9;

/** Saves a change to one reminder, and sometimes takes it back from the toast. */
async function apply(
  life: Life,
  before: ModelReminder,
  command: (writing: Writing) => Promise<ScheduleChange | null>,
  after: ModelReminder,
): Promise<void> {
  let saved = null as ScheduleChange | null;
  await life.save(command, (result) => {
    saved = result;
    life.replace(after);
  });
  if (!saved || !life.phone.process || !life.dice.chance(12)) return;
  life.note('undos from the toast');
  await life.save(
    (writing) => revertChange(writing, saved!),
    () => life.replace(before),
  );
}

/** A deed on a turn that Home, the calendar or the detail screen would offer. */
const onSomeTurn =
  (deed: (life: Life, reminder: ModelReminder, turn: Turn) => Promise<void>): Deed =>
  async (life) => {
    const { now, zone } = life.moment;
    const reminder = life.dice.pick(life.reminders.filter(({ isPaused }) => !isPaused));
    if (!reminder) return;
    const [from, to] =
      reminder.typed.kind === 'expiry'
        ? [0, Infinity]
        : [
            now - life.dice.oneOf(0, 3 * HOUR, 2 * DAY),
            now + (reminder.typed.intervalUnit === 'minute' ? HOUR : 35 * DAY),
          ];
    const turn = life.dice.pick(
      openTurns(reminder, zone, from, to).slice(0, life.dice.oneOf(1, 4)),
    );
    if (turn) await deed(life, reminder, turn);
  };

const onSomeReminder =
  (deed: (life: Life, reminder: ModelReminder) => Promise<void>): Deed =>
  async (life) => {
    const reminder = life.dice.pick(life.reminders);
    if (reminder) await deed(life, reminder);
  };

const remove = onSomeReminder((life, { id, typed }) => {
  life.note('deletions', typed.title);
  return life.save(
    (writing) => deleteReminders(writing, [id]),
    () => (life.reminders = life.reminders.filter((other) => other.id !== id)),
  );
});

export const add: Deed = (life) => {
  if (life.reminders.length >= MOST_REMINDERS) return remove(life);
  const draft = someDraft(life);
  const { title, date, time, intervalCount, intervalUnit, repeatUntil, leadDays, doses } = draft;
  life.note('new reminders', [
    title,
    date,
    time,
    intervalCount,
    intervalUnit,
    repeatUntil,
    leadDays,
    doses,
  ]);
  return life.save(
    (writing) => addReminder(writing, draft),
    ({ reminder }) =>
      (life.reminders = [...life.reminders, change.added(reminder.id, draft, life.moment)]),
  );
};

const edit = onSomeReminder((life, reminder) => {
  const changes = someEdit(life, reminder.typed);
  life.note('edits', [reminder.typed.title, changes]);
  return life.save(
    async (writing) => {
      const shown = draftOf((await loadScheduleToEdit(writing, reminder.id))!, life.moment.zone);
      await editReminder(writing, reminder.id, { ...shown, ...changes });
    },
    () => life.replace(change.edited(reminder, changes, life.moment)),
  );
});

export const answer = onSomeTurn((life, reminder, turn) => {
  const outcome = life.dice.oneOf('done', 'done', 'skipped');
  if (outcome === 'skipped' || reminder.typed.kind !== 'expiry') {
    life.note('answers in the app', [reminder.typed.title, turn.key, outcome]);
    return apply(
      life,
      reminder,
      (writing) => answerOccurrence(writing, turn, outcome),
      change.answered(reminder, turn, outcome),
    );
  }
  const date = life.dice.chance(85) ? later(turn.dueAt, life.dice.between(20, 200)) : null;
  life.note('renewals', [reminder.typed.title, date]);
  return apply(
    life,
    reminder,
    (writing) => renewExpiry(writing, turn, date),
    change.renewed(reminder, turn, date),
  );
});

const snooze = onSomeTurn((life, reminder, turn) => {
  const { now, zone } = life.moment;
  const isDue = instantOf(turn.dueAt, zone) <= now;
  life.note('snoozes in the app', [reminder.typed.title, turn.key]);
  return apply(
    life,
    reminder,
    (writing) => putOffOccurrence(writing, turn, life.snoozeMinutes),
    isDue ? change.snoozed(reminder, turn, now + life.snoozeMinutes * MINUTE) : reminder,
  );
});

const reschedule = onSomeTurn((life, reminder, turn) => {
  const { dice, moment, today } = life;
  const reach = dice.oneOf('one', 'one', 'following');
  const from = turn.dueAt.slice(0, 10) > today && dice.chance(70) ? turn.dueAt : today;
  const move = { date: later(from, dice.oneOf(0, 0, 1, 2, 9)), time: someTime(life), reach };
  const to = `${move.date}T${move.time}`;
  life.note('reschedules', [reminder.typed.title, turn.key, to, reach]);
  const after =
    reminder.typed.kind === 'expiry'
      ? change.expiringOn(reminder, move.date)
      : reach === 'one'
        ? change.movedTo(reminder, turn, to, moment.zone)
        : change.reanchored(reminder, turn, to, moment);
  return apply(life, reminder, (writing) => rescheduleOccurrence(writing, turn, move), after);
});

const reopen = onSomeReminder(async (life, reminder) => {
  const latest = Object.values(reminder.answers).slice(reminder.typed.kind === 'expiry' ? -1 : -3);
  const turn = life.dice.pick(latest)?.turn;
  if (!turn) return;
  life.note('undos from the history', [reminder.typed.title, turn.key]);
  await apply(
    life,
    reminder,
    (writing) => reopenOccurrence(writing, turn),
    change.reopened(reminder, turn, life.moment),
  );
});

export const pauseOrResume = onSomeReminder((life, chosen) => {
  const reminder = life.reminders.find(({ isPaused }) => isPaused) ?? chosen;
  life.note(reminder.isPaused ? 'resumptions' : 'pauses', reminder.typed.title);
  const after = reminder.isPaused
    ? change.resumed(reminder, life.moment)
    : { ...reminder, isPaused: true };
  // A reminder that has ended cannot be paused.
  return life.save(
    (writing) => setPaused(writing, reminder.id, after.isPaused),
    (saved) => saved && life.replace(after),
  );
});

const changeSettings: Deed = (life) => {
  const changes = {
    language: life.dice.oneOf(...APP_LANGUAGES),
    snoozeMinutes: life.dice.oneOf(5, 15, 15, 60, 1440),
  };
  life.note('changes of settings', changes);
  return life.use(
    ({ settings }) => settings.update(changes),
    () => (life.snoozeMinutes = changes.snoozeMinutes),
  );
};

export const DEEDS_IN_THE_APP: [weight: number, deed: Deed][] = [
  [3, add],
  [1, remove],
  [6, edit],
  [7, answer],
  [3, snooze],
  [5, reschedule],
  [3, reopen],
  [2, pauseOrResume],
  [1, changeSettings],
];
