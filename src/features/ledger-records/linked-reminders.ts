import { eq } from 'drizzle-orm';

import {
  deleteReminders,
  readTrackedReminders,
  type Reminder,
  reminders,
  REMINDERS_TOPIC,
  type Standing,
  standingOf,
} from '@/entities/reminder';
import { deleteTenant } from '@/entities/tenant';
import { deleteVehicle } from '@/entities/vehicle';
import type { Reading, Writing } from '@/shared/services/database';

export type LinkField = 'vehicleId' | 'tenantId';

/** A vehicle or a tenant, as the owner of reminders. */
export interface Owner {
  field: LinkField;
  id: string;
}

export interface LinkedReminder {
  reminder: Reminder;
  standing: Standing;
}

const dueTimeOf = ({ standing: { current, state } }: LinkedReminder): number =>
  current?.at ?? (state === 'overdue' ? Number.MIN_SAFE_INTEGER : Number.MAX_SAFE_INTEGER);

/** The reminders of one owner, or of every owner of that kind, soonest first. */
export async function readLinkedReminders(
  reading: Reading,
  field: LinkField,
  ownerId?: string,
): Promise<LinkedReminder[]> {
  return [...(await readTrackedReminders(reading)).values()]
    .filter(({ reminder }) => (ownerId ? reminder[field] === ownerId : reminder[field] !== null))
    .map((tracked) => ({
      reminder: tracked.reminder,
      standing: standingOf(tracked, reading.moment),
    }))
    .sort((one, other) => dueTimeOf(one) - dueTimeOf(other));
}

export async function deleteOwner(
  writing: Writing,
  { field, id }: Owner,
  itsReminders: 'delete' | 'unlink',
): Promise<void> {
  const linked = await writing.sql
    .select({ id: reminders.id })
    .from(reminders)
    .where(eq(reminders[field], id));
  const ids = linked.map((reminder) => reminder.id);
  if (itsReminders === 'delete') await deleteReminders(writing, ids);
  // The foreign key does the unlinking, which lists and alerts would not otherwise hear of.
  else for (const reminderId of ids) writing.touch(REMINDERS_TOPIC, reminderId);
  await (field === 'vehicleId' ? deleteVehicle : deleteTenant)(writing, id);
}
