import { count } from 'drizzle-orm';
import debounce from 'lodash.debounce';

import { attachments, ATTACHMENTS_TOPIC } from '@/entities/attachment';
import { REMINDERS_TOPIC } from '@/entities/reminder';
import type { AttachmentFiles } from '@/shared/services/attachment-files';
import type { Database } from '@/shared/services/database';

/** Long enough to stay out of the way of start-up and of the tap that caused it. */
const SWEEP_DELAY_MS = 2000;

/** The files of open editors, which have no row yet. */
export const pathsInEditors = new Set<string>();

/** Deletes every file that belongs to no reminder and to no open editor. */
export async function sweepFiles(database: Database, files: AttachmentFiles): Promise<void> {
  // Before the rows are read: an editor lets go of a file only after saving it, or never will.
  const unheld = (await files.list()).filter((path) => !pathsInEditors.has(path));
  if (unheld.length === 0) return;
  const rows = await database.read(({ sql }) =>
    sql.select({ path: attachments.localPath }).from(attachments),
  );
  const kept = new Set(rows.map(({ path }) => path));
  for (const path of unheld) if (!kept.has(path)) await files.remove(path);
}

/** Sweeps soon after start, and after any change that takes attachments away. Returns its stop. */
export function keepSweeping(database: Database, loadFiles: () => AttachmentFiles): () => void {
  // Rows go unannounced when their reminder is deleted, so their number is watched.
  let countWhenSwept: number | undefined;
  const sweepIfNeeded = async (): Promise<void> => {
    const [rows] = await database.read(({ sql }) =>
      sql.select({ count: count() }).from(attachments),
    );
    if (rows?.count === countWhenSwept) return;
    countWhenSwept = rows?.count;
    await sweepFiles(database, loadFiles());
  };
  const sweepSoon = debounce(() => sweepIfNeeded().catch(console.warn), SWEEP_DELAY_MS);
  const stopWatching = database.onChange((changes) => {
    if (changes.has(ATTACHMENTS_TOPIC)) countWhenSwept = undefined;
    if (changes.has(ATTACHMENTS_TOPIC) || changes.has(REMINDERS_TOPIC)) void sweepSoon();
  });
  void sweepSoon();
  return () => {
    stopWatching();
    sweepSoon.cancel();
  };
}
