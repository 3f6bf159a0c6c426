import { byTime, mergeByTime } from '@/shared/collections';
import { addDays, type Instant, instantAt, type Moment, startOfDay, todayOf } from '@/shared/time';

import { LEAD_ALERT_TIME, type Occurrence, type Schedule } from '../model';
import { allowsLeadDays } from './interval';
import { openRecordsOf, unsettledOccurrences } from './occurrences';

export interface ReminderAlert {
  at: Instant;
  /** A snooze that rings before `occurrence.at` repeats a lead alert. */
  cause: 'due' | 'lead' | 'snooze';
  occurrence: Occurrence;
}

function* dueAlerts(schedule: Schedule, moment: Moment): Generator<ReminderAlert> {
  for (const occurrence of unsettledOccurrences(schedule, moment, moment.now + 1)) {
    yield { at: occurrence.at, cause: 'due', occurrence };
  }
}

function* leadAlerts(schedule: Schedule, moment: Moment, days: number): Generator<ReminderAlert> {
  const from = startOfDay(addDays(todayOf(moment), days), moment.zone);
  for (const occurrence of unsettledOccurrences(schedule, moment, from)) {
    const at = instantAt(addDays(occurrence.date, -days), LEAD_ALERT_TIME, moment.zone);
    if (at > moment.now) yield { at, cause: 'lead', occurrence };
  }
}

const snoozeAlerts = (schedule: Schedule, moment: Moment): ReminderAlert[] =>
  openRecordsOf(schedule, moment)
    .flatMap((occurrence): ReminderAlert[] => {
      const at = occurrence.snoozedUntil;
      return at !== null && at > moment.now ? [{ at, cause: 'snooze', occurrence }] : [];
    })
    .sort(byTime);

/** Every alert that the reminder owes after `moment.now`, in order and often without end. */
export function* alertsOf(schedule: Schedule, moment: Moment): Generator<ReminderAlert> {
  const { reminder } = schedule;
  const leadDays = allowsLeadDays(reminder) ? reminder.leadDays.filter((days) => days > 0) : [];
  let sameInstant: ReminderAlert[] = [];

  for (const alert of mergeByTime([
    dueAlerts(schedule, moment),
    ...leadDays.map((days) => leadAlerts(schedule, moment, days)),
    snoozeAlerts(schedule, moment),
  ])) {
    if (sameInstant[0]?.at !== alert.at) sameInstant = [];
    const { scheduledAt, doseId } = alert.occurrence;
    // A snooze can land on another alert of the same occurrence.
    const isRepeat = sameInstant.some(
      ({ occurrence }) => occurrence.scheduledAt === scheduledAt && occurrence.doseId === doseId,
    );
    sameInstant.push(alert);
    if (!isRepeat) yield alert;
  }
}
