import { groupBy } from '@/shared/collections';

import type { Delivery } from '../phone/notification-centre';
import { DAY, isFrequent, type ModelReminder, type OwedAlert, owedAlerts } from './model';

/** Everything that the model says, as of one moment in one zone. */
export interface View {
  reminders: readonly ModelReminder[];
  zone: string;
}

/** One notification that is owed: one alert, or all the doses of one instant. */
export interface Notice {
  id: string;
  at: number;
  alerts: OwedAlert[];
  /** The titles and dosages that its text must hold, and no others. */
  names: string;
  /** Minute and hour repeats each have places of their own, and all else shares the rest. */
  queue: string;
}

const SHARED_QUEUE = 'shared';

/** Every title and dosage in a life is a word with a number that is used only once. */
export const namesShownBy = ({ title, body }: Delivery): string =>
  (`${title} ${body}`.match(/[A-Za-z]+#\d+/g) ?? []).sort().join(' ');

export const namesOf = (alerts: OwedAlert[]): string =>
  alerts
    .flatMap(({ reminder: { typed }, turn }) => [
      typed.title,
      ...typed.doses.filter(({ id }) => id === turn.doseId).map(({ dosage }) => dosage),
    ])
    .sort()
    .join(' ');

export function noticesBetween({ reminders, zone }: View, from: number, to: number): Notice[] {
  const sharing = groupBy(
    reminders.flatMap((reminder) => owedAlerts(reminder, zone, from, to)),
    ({ at, reminder, turn }) =>
      reminder.typed.kind === 'medicine' ? `${at}` : `${at} ${reminder.id} ${turn.key}`,
  );
  return [...sharing].map(([key, alerts]) => {
    const { at, reminder } = alerts[0]!;
    const names = namesOf(alerts);
    const queue = isFrequent(reminder.typed) ? reminder.id : SHARED_QUEUE;
    return { id: `${key} ${names}`, at, alerts, names, queue };
  });
}

const mayRingAfter = ({ typed, isPaused, moved, snoozes }: ModelReminder, at: number): boolean =>
  !isPaused &&
  (typed.repeatUntil === null ||
    Date.parse(typed.repeatUntil) + 2 * DAY > at ||
    Object.values(moved).some(({ dueAt }) => Date.parse(dueAt) > at) ||
    Object.values(snoozes).some(({ until }) => until > at));

/** How many of each queue's notices a refill at that instant must cover, at the least. */
export function placesPromised(
  views: View[],
  at: number,
  places: number,
): (queue: string) => number {
  const frequent = new Set(
    views
      .flatMap(({ reminders }) => reminders)
      .filter((reminder) => isFrequent(reminder.typed) && mayRingAfter(reminder, at))
      .map(({ id }) => id),
  );
  const half = Math.floor(places / 2);
  return (queue) =>
    queue !== SHARED_QUEUE ? Math.floor(half / frequent.size) : frequent.size > 0 ? half : places;
}
