import {
  countsElapsedTime,
  describeDose,
  describeRepeat,
  type Occurrence,
  type Reminder,
} from '@/entities/reminder';
import { dotted, type Wording } from '@/shared/i18n';
import type { NotificationMessage, NotifierLabels } from '@/shared/services/notifier';
import { dateAt, daysBetween, type Instant, timeOfStamp } from '@/shared/time';

import { packPayload, subjectOf } from './payload';

export interface Announced {
  reminder: Reminder;
  occurrence: Occurrence;
}

/** One reminder, or all the doses of one instant. */
export type Announcement = [Announced, ...Announced[]];

type Text = Pick<NotificationMessage, 'title' | 'body'>;

const byTitle = (one: Announced, other: Announced): number => {
  const keyOf = ({ reminder, occurrence }: Announced): string =>
    `${reminder.title} ${reminder.id} ${occurrence.scheduledAt} ${occurrence.doseId}`;
  return keyOf(one) < keyOf(other) ? -1 : 1;
};

/** The same order however they were found, so that an unchanged alert is not set again. */
export const inListOrder = (announced: Announcement): Announcement =>
  [...announced].sort(byTitle) as Announcement;

function doseText(doses: Announcement, zone: string, wording: Wording): Text {
  const { t, format } = wording;
  const [{ reminder, occurrence }] = doses;
  if (doses.length === 1) {
    return {
      title: t('alerts.text.dose', { title: reminder.title }),
      body: dotted(
        describeDose(reminder, occurrence, wording),
        format.time(timeOfStamp(occurrence.dueAt, zone)),
      ),
    };
  }
  return {
    title: t('alerts.text.doses', { number: format.number(doses.length) }),
    body: doses
      .map((dose) =>
        dotted(dose.reminder.title, describeDose(dose.reminder, dose.occurrence, wording)),
      )
      .join('\n'),
  };
}

/** An alert on the due day names no date, which lets one request repeat it every day. */
function reminderText(announced: Announced, at: Instant, zone: string, wording: Wording): Text {
  const { reminder, occurrence } = announced;
  const { t, format } = wording;
  const days = daysBetween(dateAt(at, zone), occurrence.date);
  const amount = occurrence.amount !== null && format.money(occurrence.amount);
  const date = format.date(occurrence.date, 'weekdayDayMonthYear');
  const when = days === 0 ? 'today' : days > 0 ? 'ahead' : 'past';
  const count = Math.abs(days);

  if (reminder.kind === 'expiry') {
    return {
      title: t(`alerts.text.expiry.${when}`, { title: reminder.title, count }),
      body: dotted(date, amount),
    };
  }
  const title = amount ? `${reminder.title}, ${amount}` : reminder.title;
  const repeat = describeRepeat(reminder, wording);
  if (countsElapsedTime(reminder) && at >= occurrence.at)
    return { title: t('alerts.text.due.now', { title }), body: repeat ?? '' };
  return {
    title: t(`alerts.text.due.${when}`, { title, count }),
    body: dotted(days === 0 ? format.time(timeOfStamp(occurrence.dueAt, zone)) : date, repeat),
  };
}

/** What rings at `at`, in words that need no other context. */
export function alertMessage(
  id: string,
  announced: Announcement,
  at: Instant,
  zone: string,
  wording: Wording,
): NotificationMessage {
  const listed = inListOrder(announced);
  const { kind } = listed[0].reminder;
  const subjects = listed.map(({ occurrence }) => subjectOf(occurrence, at));
  return {
    id,
    ...(kind === 'medicine'
      ? doseText(listed, zone, wording)
      : reminderText(listed[0], at, zone, wording)),
    channel: kind === 'medicine' ? 'doses' : 'reminders',
    buttons: kind === 'expiry' ? 'renewal' : 'answer',
    payload: packPayload({ kind: 'single', at, subjects }),
  };
}

export const labelsIn = ({ t }: Wording): NotifierLabels => ({
  channels: {
    reminders: t('alerts.channel.reminders'),
    doses: t('alerts.channel.doses'),
    quiet: t('alerts.channel.quiet'),
  },
  buttons: {
    done: t('answer.done'),
    snooze: t('answer.snooze'),
    skip: t('answer.skip'),
    reschedule: t('answer.reschedule'),
  },
});
