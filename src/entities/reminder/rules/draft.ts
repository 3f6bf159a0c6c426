import { newId } from '@/shared/services/ids';
import { type DateKey, dateOfStamp, type Moment, type TimeOfDay, timeOfStamp } from '@/shared/time';

import { LEAD_ALERT_TIME, type Reminder, type Schedule } from '../model';
import { allowsLeadDays } from './interval';
import { inOrderOfTime } from './rescheduling';
import { seriesStampOn } from './series';

/** A reminder as a person describes it. Fields that its kind has no use for are ignored. */
export interface ReminderDraft extends Omit<
  Reminder,
  'id' | 'anchorAt' | 'dueAt' | 'status' | 'createdAt' | 'updatedAt'
> {
  /** The start, or the expiry date. */
  date: DateKey;
  time: TimeOfDay;
  /** A dose keeps its id through edits, which ties it to its history. */
  doses: { id?: string; time: TimeOfDay; dosage: string }[];
}

export function draftOf({ reminder, doses }: Schedule, zone: string): ReminderDraft {
  const {
    id: _id,
    anchorAt,
    dueAt: _dueAt,
    status: _status,
    createdAt: _created,
    updatedAt: _updated,
    ...fields
  } = reminder;
  return {
    ...fields,
    date: dateOfStamp(anchorAt, zone),
    time: timeOfStamp(anchorAt, zone),
    doses: doses.map(({ id, time, dosage }) => ({ id, time, dosage })),
  };
}

/** The draft as a series at its very start, with nothing behind it. */
export function scheduleOfDraft(id: string, draft: ReminderDraft, { now, zone }: Moment): Schedule {
  const { date, time, doses: draftDoses, ...fields } = draft;
  const isMedicine = draft.kind === 'medicine';
  const series =
    draft.kind === 'expiry'
      ? { ...fields, intervalCount: null, intervalUnit: null, repeatUntil: null }
      : fields;
  const doses = inOrderOfTime(
    isMedicine
      ? draftDoses.map((dose) => ({ ...dose, id: dose.id ?? newId(), reminderId: id }))
      : [],
  );
  const firstTime = draft.kind === 'expiry' ? LEAD_ALERT_TIME : (doses[0]?.time ?? time);
  const anchorAt = seriesStampOn(series, date, firstTime, zone);

  const reminder: Reminder = {
    ...series,
    id,
    anchorAt,
    dueAt: anchorAt,
    leadDays: allowsLeadDays(series)
      ? [...new Set(draft.leadDays)].sort((one, other) => other - one)
      : [],
    foodTiming: isMedicine ? draft.foodTiming : null,
    status: 'active',
    createdAt: now,
    updatedAt: now,
  };
  return { reminder, doses, records: [] };
}
