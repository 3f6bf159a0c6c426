import {
  alertsOf,
  createSchedule,
  editSchedule,
  findOccurrence,
  fromItsStart,
  isAnswered,
  type Occurrence,
  occurrenceKey,
  type ReminderAlert,
  type ReminderDraft,
  type Schedule,
  stepsOf,
  unsettledOccurrences,
} from '@/entities/reminder';
import { takeFirst, takeWhile } from '@/shared/collections';
import { dateAt, daysBetween, type Moment } from '@/shared/time';

const DATES_SHOWN = 3;

/** What a reminder will do from now on. */
export interface Outlook {
  /** Its start has passed unanswered, and nothing has fallen due since. */
  isOverdue: boolean;
  /** It began long enough ago for dates to have gone by, which saving does not record. */
  isUnderWay: boolean;
  upcoming: Occurrence[];
  /** The alerts of the first upcoming occurrence. */
  alerts: ReminderAlert[];
  /** The lead days that come too late for it. */
  passedLeadDays: number[];
}

export function outlookOf(schedule: Schedule, moment: Moment): Outlook {
  const { now, zone } = moment;
  const { id, kind, leadDays } = schedule.reminder;
  const [start, second] = takeFirst(stepsOf(fromItsStart(schedule), zone), 2).filter(
    ({ at }) => at <= now,
  );
  const isUnderWay = (kind === 'medicine' ? start : second) !== undefined;
  const opening =
    start && !isUnderWay
      ? findOccurrence(
          schedule,
          { reminderId: id, scheduledAt: start.scheduledAt, doseId: null },
          moment,
        )
      : null;

  const upcoming = takeFirst(unsettledOccurrences(schedule, moment, now + 1), DATES_SHOWN);
  const [next] = upcoming;
  const alerts = next
    ? takeWhile(alertsOf(schedule, moment), ({ at }) => at <= next.at).filter(
        ({ occurrence }) => occurrenceKey(occurrence) === occurrenceKey(next),
      )
    : [];
  const ringingLeads = alerts.map(({ at, occurrence }) =>
    daysBetween(dateAt(at, zone), occurrence.date),
  );
  return {
    isOverdue: opening !== null && opening.at <= now && !isAnswered(opening),
    isUnderWay,
    upcoming,
    alerts,
    passedLeadDays: next ? leadDays.filter((days) => !ringingLeads.includes(days)) : [],
  };
}

/** What saving the draft would lead to. */
export const outlookOfDraft = (
  draft: ReminderDraft,
  stored: Schedule | null,
  moment: Moment,
): Outlook =>
  outlookOf(
    stored ? editSchedule(stored, draft, moment) : createSchedule('unsaved', draft, moment),
    moment,
  );

export function isEverDue(draft: ReminderDraft, moment: Moment): boolean {
  const { isOverdue, upcoming } = outlookOfDraft(draft, null, moment);
  return isOverdue || upcoming.length > 0;
}
