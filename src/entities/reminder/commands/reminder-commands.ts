import type { SQL } from 'drizzle-orm';

import { Refusal } from '@/shared/i18n';
import { isAmong, type Querying, type Writing } from '@/shared/services/database';
import { newId } from '@/shared/services/ids';
import { addDays, type Moment, todayOf } from '@/shared/time';

import type { Schedule } from '../model';
import type { ReminderDraft } from '../rules/draft';
import { pause, resume } from '../rules/pausing';
import { createSchedule, editSchedule } from '../rules/saving';
import {
  changeSchedule,
  loadScheduleWith,
  recordsAt,
  recordsFrom,
  type ScheduleChange,
  storeSchedule,
} from '../storage/change-schedule';
import { reminders, REMINDERS_TOPIC } from '../tables';

const recordsThatEditsMeet =
  (date: string | null, moment: Moment) =>
  ({ reminder }: Schedule): SQL[] => [
    recordsFrom(addDays(todayOf(moment), -2)),
    recordsAt(reminder.anchorAt),
    ...(date ? [recordsAt(date)] : []),
  ];

/** The reminder as the editor needs it, to preview an edit with `editSchedule`. */
export const loadScheduleToEdit = (querying: Querying, id: string): Promise<Schedule | null> =>
  loadScheduleWith(querying, id, recordsThatEditsMeet(null, querying.moment));

export async function addReminder(writing: Writing, draft: ReminderDraft): Promise<Schedule> {
  const schedule = createSchedule(newId(), draft, writing.moment);
  await storeSchedule(writing, null, schedule);
  return schedule;
}

export async function editReminder(
  writing: Writing,
  id: string,
  draft: ReminderDraft,
): Promise<Schedule> {
  const { moment } = writing;
  const change = await changeSchedule(
    writing,
    id,
    recordsThatEditsMeet(draft.date, moment),
    (schedule) => editSchedule(schedule, draft, moment),
  );
  if (!change) throw new Refusal('reminder.refusal.gone');
  return change.after;
}

export const setPaused = (
  writing: Writing,
  id: string,
  isPaused: boolean,
): Promise<ScheduleChange | null> =>
  changeSchedule(
    writing,
    id,
    () => [],
    (schedule) => (isPaused ? pause : resume)(schedule, writing.moment),
  );

export async function deleteReminders(writing: Writing, ids: readonly string[]): Promise<void> {
  await writing.sql.delete(reminders).where(isAmong(reminders.id, ids));
  for (const id of ids) writing.touch(REMINDERS_TOPIC, id);
}
