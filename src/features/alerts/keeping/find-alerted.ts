import {
  findOccurrence,
  readFinalOccurrences,
  readTrackedReminders,
  stepKey,
} from '@/entities/reminder';
import type { Reading } from '@/shared/services/database';
import { dateOfStamp } from '@/shared/time';

import type { Announced } from '../messages';
import type { Subject } from '../payload';

/** What an alert listed, as it stands now, answered or not. Whatever is gone is left out. */
export async function findAlerted(reading: Reading, subjects: Subject[]): Promise<Announced[]> {
  const { moment } = reading;
  const reminders = await readTrackedReminders(reading);
  const found: Announced[] = [];
  for (const subject of subjects) {
    const tracked = reminders.get(subject.reminderId);
    if (!tracked) continue;
    const date = dateOfStamp(subject.dueAt, moment.zone);
    const occurrence =
      findOccurrence(tracked, subject, moment) ??
      (await readFinalOccurrences(reading, { from: date, to: date })).find(
        (final) => final.reminderId === subject.reminderId && stepKey(final) === stepKey(subject),
      );
    if (occurrence) found.push({ reminder: tracked.reminder, occurrence });
  }
  return found;
}
