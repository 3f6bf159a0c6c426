import {
  allowsLeadDays,
  countsElapsedTime,
  type Dose,
  inOrderOfTime,
  isOpen,
  LEAD_ALERT_TIME,
  occurrenceKey,
  type OccurrenceRecord,
  type Reminder,
  REMINDER_LIMITS,
  type Schedule,
  settle,
} from '@/entities/reminder';
import { groupBy } from '@/shared/collections';
import { dateOfStamp, type Moment, type Stamp, wallStamp } from '@/shared/time';

import { fitOccurrence, fitStamp } from '../fitting';
import type { BackupRecords } from '../model';
import type { Filed } from './file-rules';
import { type FileContent, readList, referenceTo, type Refuse } from './lists';

type Timing = Pick<
  Reminder,
  'anchorAt' | 'dueAt' | 'intervalCount' | 'intervalUnit' | 'repeatUntil'
>;

function timingOf(filed: Filed<'reminders'>, doses: Dose[], zone: string, refuse: Refuse): Timing {
  const { kind, intervalCount, intervalUnit, repeatUntil } = filed;
  if (kind === 'expiry') {
    const dueAt = wallStamp(dateOfStamp(filed.dueAt, zone), LEAD_ALERT_TIME);
    return { anchorAt: dueAt, dueAt, intervalCount: null, intervalUnit: null, repeatUntil: null };
  }
  if (intervalUnit === null) return refuse('missing', { field: 'intervalUnit' });
  if (intervalCount === null) return refuse('missing', { field: 'intervalCount' });
  const least = intervalUnit === 'minute' ? REMINDER_LIMITS.fewestMinutes : 1;
  if (intervalCount < least)
    refuse('below', { field: 'intervalCount', value: intervalCount, least });
  if (kind === 'medicine' && countsElapsedTime(filed)) refuse('medicineUnit');

  const fit = (stamp: Stamp): Stamp => fitStamp(stamp, filed, zone);
  const start = fit(filed.anchorAt ?? filed.dueAt);
  return {
    anchorAt: doses[0] ? wallStamp(start.slice(0, 10), doses[0].time) : start,
    dueAt: fit(filed.continuesAt ?? filed.dueAt),
    intervalCount,
    intervalUnit,
    repeatUntil,
  };
}

function reminderOf(
  filed: Filed<'reminders'>,
  doses: Dose[],
  { now, zone }: Moment,
  refuse: Refuse,
): Reminder {
  const { continuesAt: _continuesAt, ...fields } = filed;
  const isMedicine = filed.kind === 'medicine';
  if (isMedicine !== doses.length > 0) refuse(isMedicine ? 'noDose' : 'notMedicine');
  if (doses.length > REMINDER_LIMITS.doses) {
    refuse('tooMany', { field: 'doses', most: REMINDER_LIMITS.doses });
  }
  // The day itself always has an alert.
  const leadDays = [...new Set(filed.leadDays)].filter((days) => days > 0).sort((a, b) => b - a);
  if (leadDays.length > REMINDER_LIMITS.leadAlerts) {
    refuse('tooMany', { field: 'leadDays', most: REMINDER_LIMITS.leadAlerts });
  }
  const timing = timingOf(filed, doses, zone, refuse);
  const createdAt = filed.createdAt ?? filed.updatedAt ?? now;
  return {
    ...fields,
    ...timing,
    leadDays: allowsLeadDays({ ...timing, kind: filed.kind }) ? leadDays : [],
    foodTiming: isMedicine ? filed.foodTiming : null,
    createdAt,
    updatedAt: filed.updatedAt ?? createdAt,
  };
}

/** `written` is when the file was made, in the zone that it is being read in. */
export function readReminders(
  file: FileContent,
  { vehicles, tenants }: Pick<BackupRecords, 'vehicles' | 'tenants'>,
  written: Moment,
): Pick<BackupRecords, 'reminders' | 'doses' | 'occurrences'> {
  const { zone } = written;
  const vehicleOf = referenceTo('vehicleId', vehicles);
  const tenantOf = referenceTo('tenantId', tenants);
  const filedReminders = readList(file, 'reminders', (filed, refuse) => {
    if (filed.vehicleId !== null) vehicleOf(filed.vehicleId, refuse);
    if (filed.tenantId !== null) tenantOf(filed.tenantId, refuse);
    return { id: filed.id, filed, refuse };
  });
  const filedReminderOf = referenceTo('reminderId', filedReminders);
  const doses = readList(file, 'doses', (dose, refuse) => {
    filedReminderOf(dose.reminderId, refuse);
    return dose;
  });

  const dosesOf = groupBy(inOrderOfTime(doses), (dose) => dose.reminderId);
  const schedules = filedReminders.map(({ id, filed, refuse }): Schedule & { id: string } => {
    const own = dosesOf.get(id) ?? [];
    return { id, reminder: reminderOf(filed, own, written, refuse), doses: own, records: [] };
  });
  const scheduleOf = referenceTo('reminderId', schedules);
  const ownerOfDose = new Map(doses.map((dose) => [dose.id, dose.reminderId]));
  const steps = new Set<string>();

  const occurrences = readList(file, 'occurrences', (filed, refuse): OccurrenceRecord => {
    const { movedTo, verbatim, ...facts } = filed;
    const schedule = scheduleOf(filed.reminderId, refuse);
    // History outlives a dose that was taken off the list, so an unknown dose is no fault.
    if (filed.doseId !== null && (ownerOfDose.get(filed.doseId) ?? schedule.id) !== schedule.id) {
      refuse('otherDose');
    }
    const plain = { ...facts, dueAt: movedTo ?? filed.scheduledAt };
    const record = verbatim ? plain : fitOccurrence(plain, schedule, zone);
    const step = occurrenceKey(record);
    if (steps.has(step)) refuse('sameStep', { value: record.scheduledAt });
    steps.add(step);
    if (isOpen(record) || record.scheduledAt >= schedule.reminder.dueAt.slice(0, 10)) {
      schedule.records.push(record);
    }
    return record;
  });
  const reminders = schedules.map((schedule) => settle(schedule, zone).reminder);
  return { reminders, doses, occurrences };
}
