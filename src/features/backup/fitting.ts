import {
  countsElapsedTime,
  isOpen,
  type OccurrenceRecord,
  type Reminder,
  type Schedule,
  seriesStampAt,
} from '@/entities/reminder';
import { instantOfStamp, isFixedStamp, type Stamp } from '@/shared/time';

/** The same time as the kind of stamp that the series uses. */
export const fitStamp = (
  stamp: Stamp,
  series: Pick<Reminder, 'intervalUnit'>,
  zone: string,
): Stamp =>
  isFixedStamp(stamp) === countsElapsedTime(series)
    ? stamp
    : seriesStampAt(series, instantOfStamp(stamp, zone), zone);

/**
 * Fills in from the reminder what a file may leave unsaid about an occurrence. Gives back the very
 * same record where there is nothing to fill in.
 */
export function fitOccurrence(
  record: OccurrenceRecord,
  { reminder, doses }: Omit<Schedule, 'records'>,
  zone: string,
): OccurrenceRecord {
  const scheduledAt = fitStamp(record.scheduledAt, reminder, zone);
  const dueAt = fitStamp(record.dueAt, reminder, zone);
  const dose = doses.find(({ id, time }) =>
    record.doseId === null ? time === scheduledAt.slice(11) : id === record.doseId,
  );
  const doseId = dose?.id ?? record.doseId;
  // What is still open is owed as the reminder now stands. History is not guessed at.
  const dosage = record.dosage ?? (isOpen(record) && dose ? dose.dosage : null);
  const amount = record.amount ?? (isOpen(record) ? reminder.amount : null);

  const isSame =
    scheduledAt === record.scheduledAt &&
    dueAt === record.dueAt &&
    doseId === record.doseId &&
    dosage === record.dosage &&
    amount === record.amount;
  return isSame ? record : { ...record, scheduledAt, dueAt, doseId, dosage, amount };
}
