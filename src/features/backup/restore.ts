import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

import { attachments, ATTACHMENTS_TOPIC } from '@/entities/attachment';
import { DEBTS_TOPIC } from '@/entities/debt';
import { REMINDERS_TOPIC } from '@/entities/reminder';
import { TENANTS_TOPIC } from '@/entities/tenant';
import { VEHICLES_TOPIC } from '@/entities/vehicle';
import type { Runtime } from '@/shared/runtime';
import { insertRows, stateNote, type Writing } from '@/shared/services/database';
import type { Settings } from '@/shared/stores';

import { type Backup, BACKUP_TABLES, type BackupRecords, LIST_NAMES } from './model';

const TOPICS = [REMINDERS_TOPIC, ATTACHMENTS_TOPIC, VEHICLES_TOPIC, TENANTS_TOPIC, DEBTS_TOPIC];

/** Settings live outside the database, so they wait here, committed with the records. */
const settingsToRestore = stateNote<Partial<Settings>>('settings-to-restore');

async function replaceRecords(writing: Writing, records: BackupRecords): Promise<void> {
  const returning = new Set(records.reminders.map(({ id }) => id));
  const attached = await writing.sql.select().from(attachments);

  for (const list of [...LIST_NAMES].reverse()) await writing.sql.delete(BACKUP_TABLES[list]);
  for (const list of LIST_NAMES) {
    await insertRows<SQLiteTable>(writing, BACKUP_TABLES[list], records[list]);
  }
  const kept = attached.filter(({ reminderId }) => returning.has(reminderId));
  await insertRows(writing, attachments, kept);
  for (const topic of TOPICS) writing.touch(topic);
}

/** Applies the settings of a restore that was cut short. It never fails, and tries again next time. */
export async function finishRestore({ database, settings }: Runtime): Promise<boolean> {
  try {
    const waiting = await database.read(settingsToRestore.read);
    if (waiting) {
      await settings.update(waiting);
      await database.write((writing) => settingsToRestore.write(writing, null));
    }
    return true;
  } catch {
    return false;
  }
}

/**
 * Replaces every record in one transaction; alerts and search follow the change as they do any
 * other. If it throws, nothing has changed.
 */
export async function restoreBackup(
  runtime: Runtime,
  { records, settings, exportedAt }: Backup,
): Promise<{ areSettingsApplied: boolean }> {
  const lastBackupAt = Math.max(exportedAt ?? 0, runtime.settings.getState().lastBackupAt ?? 0);
  await runtime.database.write(async (writing) => {
    await replaceRecords(writing, records);
    await settingsToRestore.write(writing, { ...settings, lastBackupAt: lastBackupAt || null });
  });
  const areSettingsApplied = await finishRestore(runtime);
  runtime.analytics.track('backup_restored');
  return { areSettingsApplied };
}
