// What each thing that a person does means for the model. A change never alters what it is given.
import type { ReminderDraft } from '@/entities/reminder';
import type { Moment } from '@/shared/time';

import {
  DAY,
  instantOf,
  isFrequent,
  wallClock,
  type ModelReminder,
  openTurns,
  seriesTurns,
  stampFor,
  type Turn,
} from './model';

const keeping = <Value>(
  byKey: Record<string, Value>,
  keep: (value: Value, key: string) => boolean,
): Record<string, Value> =>
  Object.fromEntries(Object.entries(byKey).filter(([key, value]) => keep(value, key)));

const without = <Value>(byKey: Record<string, Value>, { key }: Turn): Record<string, Value> =>
  keeping(byKey, (_, other) => other !== key);

const stampOf = (typed: ReminderDraft, date: string, time: string, zone: string): string =>
  isFrequent(typed) ? stampFor(typed, instantOf(`${date}T${time}`, zone), zone) : `${date}T${time}`;

/** The turn of that day or instant, as the series now has it. */
function inSeries(reminder: ModelReminder, turn: Turn, zone: string): Turn | undefined {
  const at = instantOf(turn.scheduledAt, zone);
  return seriesTurns({ ...reminder, runsAfter: '' }, zone, at - DAY, at + DAY).find(
    ({ key }) => key === turn.key,
  );
}

export const added = (id: string, typed: ReminderDraft, { now, zone }: Moment): ModelReminder => ({
  id,
  typed,
  start: stampOf(typed, typed.date, typed.time, zone),
  runsAfter: stampFor(typed, now, zone),
  isPaused: false,
  answers: {},
  moved: {},
  snoozes: {},
});

const timingOf = ({ date, time, intervalCount, intervalUnit, doses }: ReminderDraft): string =>
  [date, time, intervalCount, intervalUnit, doses.map((dose) => dose.id + dose.time)].join();

/** What was answered stays. A move or a snooze stays while there is something for it to apply to. */
export function edited(
  before: ModelReminder,
  changes: Partial<ReminderDraft>,
  moment: Moment,
): ModelReminder {
  const { now, zone } = moment;
  // The editor shows the start of a minute or hour repeat on the local clock.
  const local = wallClock(instantOf(before.start, zone), zone);
  const shown = isFrequent(before.typed)
    ? { ...before.typed, date: local.slice(0, 10), time: local.slice(11) }
    : before.typed;
  const typed = { ...shown, ...changes };
  const { start, runsAfter } = added(before.id, typed, moment);
  const isRetimed = timingOf(typed) !== timingOf(shown);
  const { repeatUntil } = before.typed;
  const hasRunOut = repeatUntil !== null && repeatUntil < wallClock(now, zone).slice(0, 10);
  const after = {
    ...before,
    typed,
    ...(isRetimed && { start }),
    ...((isRetimed || hasRunOut) && { runsAfter }),
  };
  if (typed.kind === 'expiry' && isRetimed) return expiringOn(after, typed.date);

  const hasCome = (stamp: string): boolean => instantOf(stamp, zone) <= now;
  const stands = (turn: Turn): boolean => {
    if (!hasDose(after, turn)) return false;
    if (inSeries(after, turn, zone)) return true;
    if (inSeries(endless(after), turn, zone)) return hasCome(turn.dueAt);
    const isBeforeSeries = isBeforeStart(before, turn) && isBeforeStart(after, turn);
    return !isRetimed || hasCome(turn.scheduledAt) || isBeforeSeries;
  };
  // As with Reschedule, giving what is due a later time ends its snooze.
  const isDueAgain = (turn: Turn): boolean => {
    const [was, is] = [before, after].map((one) => inSeries(one, turn, zone)?.dueAt ?? turn.dueAt);
    return turn.dueAt === turn.scheduledAt && hasCome(was!) && !hasCome(is!);
  };
  const isOnlyKept = (turn: Turn): boolean =>
    isRetimed && turn.dueAt === turn.scheduledAt && inSeries(after, turn, zone) !== undefined;
  return {
    ...after,
    moved: keeping(
      before.moved,
      (turn, key) => key in before.answers || (stands(turn) && !isOnlyKept(turn)),
    ),
    snoozes: keeping(before.snoozes, ({ turn }) => stands(turn) && !isDueAgain(turn)),
  };
}

const hasDose = ({ typed }: ModelReminder, { doseId }: Turn): boolean =>
  doseId === null || typed.doses.some(({ id }) => id === doseId);

const isBeforeStart = ({ start, typed }: ModelReminder, { scheduledAt }: Turn): boolean =>
  scheduledAt < (typed.doses.map(({ time }) => `${typed.date}T${time}`).sort()[0] ?? start);

const endless = (reminder: ModelReminder): ModelReminder => ({
  ...reminder,
  typed: { ...reminder.typed, repeatUntil: null },
});

/** A corrected date leaves only past renewals behind. */
export const expiringOn = (reminder: ModelReminder, date: string): ModelReminder => ({
  ...reminder,
  typed: { ...reminder.typed, date },
  start: `${date}T09:00`,
  answers: keeping(
    reminder.answers,
    ({ outcome }, key) => outcome === 'done' && !key.startsWith(date),
  ),
  snoozes: {},
});

export const answered = (
  reminder: ModelReminder,
  turn: Turn,
  outcome: 'done' | 'skipped',
): ModelReminder =>
  reminder.answers[turn.key]
    ? reminder
    : {
        ...reminder,
        answers: { ...reminder.answers, [turn.key]: { turn, outcome } },
        snoozes: without(reminder.snoozes, turn),
      };

export function renewed(reminder: ModelReminder, turn: Turn, date: string | null): ModelReminder {
  const done = answered(reminder, turn, 'done');
  return date === null ? done : expiringOn(done, date);
}

/** It is owed again as the series now has it, or where it stood if the series starts after it. */
export function reopened(reminder: ModelReminder, turn: Turn, { zone }: Moment): ModelReminder {
  const open = { ...reminder, answers: without(reminder.answers, turn) };
  if (reminder.typed.kind === 'expiry') {
    const wasRenewed = reminder.answers[turn.key]?.outcome === 'done';
    return wasRenewed ? expiringOn(open, turn.scheduledAt.slice(0, 10)) : open;
  }
  const present = inSeries(reminder, turn, zone);
  const kept = reminder.moved[turn.key];
  const isMoved = kept && kept.dueAt !== kept.scheduledAt;
  const apart = present
    ? isMoved
      ? kept
      : present.scheduledAt <= reminder.runsAfter && present
    : hasDose(reminder, turn) && isBeforeStart(reminder, turn) && (kept ?? turn);
  return { ...open, moved: { ...without(open.moved, turn), ...(apart && { [turn.key]: apart }) } };
}

export const snoozed = (reminder: ModelReminder, turn: Turn, until: number): ModelReminder =>
  reminder.answers[turn.key] || reminder.isPaused
    ? reminder
    : { ...reminder, snoozes: { ...reminder.snoozes, [turn.key]: { turn, until } } };

export const movedTo = (
  reminder: ModelReminder,
  turn: Turn,
  to: string,
  zone: string,
): ModelReminder => ({
  ...reminder,
  moved: {
    ...reminder.moved,
    [turn.key]: { ...turn, dueAt: stampOf(reminder.typed, to.slice(0, 10), to.slice(11), zone) },
  },
  snoozes: without(reminder.snoozes, turn),
});

/** "This and following": earlier turns stay where they were, and the series starts again at `to`. */
export function reanchored(
  before: ModelReminder,
  turn: Turn,
  to: string,
  moment: Moment,
): ModelReminder {
  const { now, zone } = moment;
  const [date, time] = [to.slice(0, 10), to.slice(11)];
  const doses = before.typed.doses.map((dose) =>
    dose.id === turn.doseId ? { ...dose, time } : dose,
  );
  const fresh = added(before.id, { ...before.typed, date, time, doses }, moment);
  const cutAt = instantOf(turn.scheduledAt, zone);
  const isEarlier = ({ scheduledAt }: Turn): boolean => instantOf(scheduledAt, zone) < cutAt;
  const stays = (other: Turn): boolean =>
    other.key !== turn.key && (isEarlier(other) || instantOf(other.dueAt, zone) <= now);
  const earlier = openTurns(before, zone, now - DAY, cutAt).filter(isEarlier);
  const resumeAt = stampFor(fresh.typed, Math.min(cutAt, instantOf(to, zone)) - 1000, zone);
  return {
    ...fresh,
    runsAfter: resumeAt > fresh.runsAfter ? resumeAt : fresh.runsAfter,
    answers: before.answers,
    moved: {
      ...Object.fromEntries(earlier.map((kept) => [kept.key, kept])),
      ...keeping(before.moved, (other, key) => key in before.answers || stays(other)),
    },
    snoozes: keeping(before.snoozes, (snooze) => stays(snooze.turn)),
  };
}

export function resumed(reminder: ModelReminder, { now, zone }: Moment): ModelReminder {
  const from = stampFor(reminder.typed, now, zone);
  return {
    ...reminder,
    isPaused: false,
    runsAfter: from > reminder.runsAfter ? from : reminder.runsAfter,
  };
}
