import { eq, sql } from 'drizzle-orm';

import { Refusal } from '@/shared/i18n';
import { insertRows, isAmong, type Querying, type Writing } from '@/shared/services/database';

import { type Attachment, attachments, ATTACHMENTS_TOPIC } from './tables';

export const ATTACHMENT_LIMITS = { megabytes: 10, perReminder: 20 };

/** A file in the app's folder, whether or not a reminder has it yet. */
export type AttachedFile = Omit<Attachment, 'reminderId' | 'addedAt'>;

export interface AttachmentChanges {
  added: AttachedFile[];
  removedIds: string[];
}

export const readAttachments = (querying: Querying, reminderId: string): Promise<Attachment[]> =>
  querying.sql
    .select()
    .from(attachments)
    .where(eq(attachments.reminderId, reminderId))
    .orderBy(attachments.addedAt, sql`rowid`);

export async function changeAttachments(
  writing: Writing,
  reminderId: string,
  { added, removedIds }: AttachmentChanges,
): Promise<void> {
  if (added.length + removedIds.length === 0) return;
  await writing.sql.delete(attachments).where(isAmong(attachments.id, removedIds));
  const rows = added.map((file) => ({ ...file, reminderId, addedAt: writing.moment.now }));
  await insertRows(writing, attachments, rows);
  const most = ATTACHMENT_LIMITS.perReminder;
  if ((await readAttachments(writing, reminderId)).length > most) {
    throw new Refusal('attachments.refusal.tooMany', { most });
  }
  writing.touch(ATTACHMENTS_TOPIC, reminderId);
}
