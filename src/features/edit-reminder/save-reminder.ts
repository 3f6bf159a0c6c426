import { eq } from 'drizzle-orm';

import {
  addReminder,
  draftOf,
  editReminder,
  loadScheduleToEdit,
  type ReminderDraft,
  type Schedule,
} from '@/entities/reminder';
import { tenants } from '@/entities/tenant';
import { vehicles } from '@/entities/vehicle';
import { Refusal } from '@/shared/i18n';
import type { Querying, Writing } from '@/shared/services/database';

/** A vehicle or a tenant can be deleted in another tab while the editor is open. */
async function withLivingLinks({ sql }: Querying, draft: ReminderDraft): Promise<ReminderDraft> {
  const living = async (
    table: typeof vehicles | typeof tenants,
    id: string | null,
  ): Promise<string | null> =>
    id !== null && (await sql.select({ id: table.id }).from(table).where(eq(table.id, id))).length
      ? id
      : null;
  return {
    ...draft,
    vehicleId: await living(vehicles, draft.vehicleId),
    tenantId: await living(tenants, draft.tenantId),
  };
}

export const saveNewReminder = async (writing: Writing, draft: ReminderDraft): Promise<Schedule> =>
  addReminder(writing, await withLivingLinks(writing, draft));

/** Takes only the changed fields from the draft. The rest stay exactly as they are stored now. */
export async function saveChangedFields(
  writing: Writing,
  id: string,
  draft: ReminderDraft,
  changed: (keyof ReminderDraft)[],
): Promise<Schedule> {
  const stored = await loadScheduleToEdit(writing, id);
  if (!stored) throw new Refusal('reminder.refusal.gone');
  if (changed.length === 0) return stored;
  const edited =
    draft.kind === stored.reminder.kind
      ? {
          ...draftOf(stored, writing.moment.zone),
          ...Object.fromEntries(changed.map((name) => [name, draft[name]])),
        }
      : draft;
  return editReminder(writing, id, await withLivingLinks(writing, edited));
}
