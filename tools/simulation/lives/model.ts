// A naive model of what the app owes a person. It shares no rule with the app, so that one mistake
// cannot be made on both sides: it stores what the person did, and lists everything again each time.
import { DateTime } from 'luxon';

import type { ReminderDraft } from '@/entities/reminder';
import { memoize } from '@/shared/collections';

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export interface Turn {
  /** The same for one day's bill or dose, whatever its time is changed to. */
  key: string;
  reminderId: string;
  doseId: string | null;
  scheduledAt: string;
  dueAt: string;
}

export interface ModelReminder {
  id: string;
  typed: ReminderDraft;
  /** The first turn. It ends in Z for minute and hour repeats. */
  start: string;
  /** The series has no turn up to here, having been saved, edited or resumed since. */
  runsAfter: string;
  isPaused: boolean;
  answers: Record<string, { turn: Turn; outcome: 'done' | 'skipped' }>;
  /** Turns that stand apart from the series. */
  moved: Record<string, Turn>;
  snoozes: Record<string, { turn: Turn; until: number }>;
}

export interface OwedAlert {
  at: number;
  /** A lead alert, or its snooze. */
  isAhead: boolean;
  turn: Turn;
  reminder: ModelReminder;
}

const LONGEST = {
  minute: MINUTE,
  hour: HOUR,
  day: DAY,
  week: 7 * DAY,
  month: 31 * DAY,
  year: 366 * DAY,
};

const parsed = memoize((text: string): number => {
  const [stamp, zone] = text.split(' ');
  const readings = DateTime.fromISO(stamp!, { zone }).getPossibleOffsets();
  return Math.min(...readings.map((reading) => reading.toMillis()));
});

export const instantOf = (stamp: string, zone: string): number =>
  stamp.endsWith('Z') ? Date.parse(stamp) : parsed(`${stamp} ${zone}`);

export const wallClock = (instant: number, zone: string): string =>
  DateTime.fromMillis(instant, { zone }).toISO()!.slice(0, 16);

const utcStamp = (instant: number): string => new Date(instant).toISOString().replace('.000', '');

const shifted = memoize((text: string): string => {
  const [date, count, unit] = text.split(' ');
  return DateTime.fromISO(date!, { zone: 'utc' })
    .plus({ [unit!]: Number(count) })
    .toISODate()!;
});

export const later = (date: string, count: number, unit = 'day'): string =>
  shifted(`${date.slice(0, 10)} ${count} ${unit}`);

export const isFrequent = ({ kind, intervalUnit }: ReminderDraft): boolean =>
  kind === 'recurring' && (intervalUnit === 'minute' || intervalUnit === 'hour');

export const stampFor = (typed: ReminderDraft, instant: number, zone: string): string =>
  isFrequent(typed) ? utcStamp(instant) : wallClock(instant, zone);

export const keyOf = (scheduledAt: string, doseId: string | null): string =>
  scheduledAt.endsWith('Z') ? scheduledAt : `${scheduledAt.slice(0, 10)} ${doseId}`;

/** The series' own turns from about `from` to about `to`, with some to spare on both sides. */
export function seriesTurns(
  reminder: ModelReminder,
  zone: string,
  from: number,
  to: number,
): Turn[] {
  const { id: reminderId, typed, start, runsAfter } = reminder;
  const turnAt = (scheduledAt: string, doseId: string | null = null): Turn => ({
    key: keyOf(scheduledAt, doseId),
    reminderId,
    doseId,
    scheduledAt,
    dueAt: scheduledAt,
  });
  if (typed.kind === 'expiry') return [turnAt(`${start.slice(0, 10)}T09:00`)];

  const [count, unit] = [typed.intervalCount!, typed.intervalUnit!];
  const first = instantOf(start, zone);
  const length = count * LONGEST[unit];
  const end = typed.repeatUntil && instantOf(`${later(typed.repeatUntil, 1)}T00:00`, zone);
  const turns: Turn[] = [];
  for (let index = Math.max(0, Math.floor((from - first) / length) - 2); ; index++) {
    if (isFrequent(typed)) {
      const at = first + index * length;
      if (at > to || (end && at >= end)) break;
      turns.push(turnAt(utcStamp(at)));
      continue;
    }
    const date = later(start, index * count, unit);
    if (Date.parse(date) > to + DAY || (typed.repeatUntil && date > typed.repeatUntil)) break;
    if (typed.kind === 'recurring') turns.push(turnAt(`${date}T${start.slice(11)}`));
    else turns.push(...typed.doses.map(({ id, time }) => turnAt(`${date}T${time}`, id)));
  }
  return turns.filter(({ scheduledAt }) => scheduledAt > runsAfter);
}

/** The unanswered turns that are due after `from` and up to `to`, soonest first. */
export function openTurns(reminder: ModelReminder, zone: string, from: number, to: number): Turn[] {
  const { answers, moved } = reminder;
  const dueOf = ({ dueAt }: Turn): number => instantOf(dueAt, zone);
  return [
    ...seriesTurns(reminder, zone, from, to).filter(({ key }) => !moved[key]),
    ...Object.values(moved),
  ]
    .filter((turn) => !answers[turn.key] && dueOf(turn) > from && dueOf(turn) <= to)
    .sort((one, other) => dueOf(one) - dueOf(other));
}

/** Every alert that is owed after `from` and up to `to`, if the person does nothing more. */
export function owedAlerts(
  reminder: ModelReminder,
  zone: string,
  from: number,
  to: number,
): OwedAlert[] {
  if (reminder.isPaused) return [];
  const { leadDays } = reminder.typed;
  const owed = new Map<string, OwedAlert>();
  const owe = (at: number, turn: Turn): void => {
    const id = `${at} ${turn.key}`;
    const isAhead = at < instantOf(turn.dueAt, zone);
    if (at > from && at <= to && !owed.has(id)) owed.set(id, { at, isAhead, turn, reminder });
  };

  const reach = leadDays.length > 0 ? (Math.max(...leadDays) + 2) * DAY : 0;
  for (const turn of openTurns(reminder, zone, from, to + reach)) {
    owe(instantOf(turn.dueAt, zone), turn);
    for (const days of leadDays) owe(instantOf(`${later(turn.dueAt, -days)}T09:00`, zone), turn);
  }
  for (const { turn, until } of Object.values(reminder.snoozes)) owe(until, turn);
  return [...owed.values()];
}
