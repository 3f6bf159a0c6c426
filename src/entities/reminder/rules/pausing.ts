import { firstOf } from '@/shared/collections';
import type { Moment } from '@/shared/time';

import type { Schedule } from '../model';
import { recordAllDue, withoutRecords, withReminder } from './bookkeeping';
import { isOpen, occurrenceOfRecord } from './occurrences';
import { seriesStampAt, stepsOf } from './series';

/** Skips the steps up to now without recording them. An expiry is never skipped: it still expires. */
export function fromNowOn(schedule: Schedule, { now, zone }: Moment): Schedule {
  const { reminder } = schedule;
  if (reminder.kind === 'expiry') return schedule;
  const next = firstOf(stepsOf(withReminder(schedule, { repeatUntil: null }), zone, now + 1));
  return withReminder(schedule, { dueAt: next?.scheduledAt ?? seriesStampAt(reminder, now, zone) });
}

export function pause(schedule: Schedule, moment: Moment): Schedule {
  if (schedule.reminder.status !== 'active') return schedule;
  return withReminder(recordAllDue(schedule, moment), { status: 'paused', updatedAt: moment.now });
}

export function resume(schedule: Schedule, moment: Moment): Schedule {
  if (schedule.reminder.status !== 'paused') return schedule;
  const withoutLapsed = withoutRecords(
    schedule,
    (record) => isOpen(record) && occurrenceOfRecord(record, moment).outcome === 'missed',
  );
  return withReminder(fromNowOn(withoutLapsed, moment), {
    status: 'active',
    updatedAt: moment.now,
  });
}
