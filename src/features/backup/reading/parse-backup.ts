import { Refusal } from '@/shared/i18n';

import { type Backup, BACKUP_FORMAT, BACKUP_VERSION } from '../model';
import { BackupFault, checkBackupSize, quoted } from './faults';
import { headRule, settingsRule } from './file-rules';
import type { FileContent } from './lists';
import { readDebts, readGarage, readRent } from './read-ledgers';
import { readReminders } from './read-reminders';
import { readRecord } from './values';

function contentOf(text: string): FileContent {
  // Trimming also takes off a byte order mark.
  const json = text.trim();
  if (json === '') throw new Refusal('backup.refusal.empty');
  try {
    return Object(JSON.parse(json));
  } catch {
    throw new Refusal(json.startsWith('{') ? 'backup.refusal.damaged' : 'backup.refusal.foreign');
  }
}

function checkFormat({ format, version, reminders }: FileContent): void {
  if (format !== BACKUP_FORMAT) throw new Refusal('backup.refusal.foreign');
  if (typeof version === 'number' && version > BACKUP_VERSION) {
    throw new Refusal('backup.refusal.newer', { version });
  }
  if (version === undefined) throw new BackupFault('file', 'missing', { field: 'version' });
  if (version !== BACKUP_VERSION) {
    throw new BackupFault('file', 'wrongKind', { field: 'version', value: quoted(version) });
  }
  if (!reminders) throw new BackupFault('file', 'missing', { field: 'reminders' });
}

function settingsOf({ settings }: FileContent): Backup['settings'] {
  if (settings === undefined || settings === null) return {};
  const given = Object.entries(readRecord(settingsRule, settings, 'settings'));
  return Object.fromEntries(given.filter(([, value]) => value !== undefined));
}

/** Checks the whole of a backup file, and throws a Refusal for the first fault in it. */
export function parseBackup(text: string, zone: string): Backup {
  checkBackupSize(text.length);
  const file = contentOf(text);
  checkFormat(file);
  const { exportedAt } = readRecord(headRule, file, 'file');
  const settings = settingsOf(file);
  const written = { now: exportedAt ?? 0, zone };
  const ledgers = { ...readGarage(file, written.now), ...readRent(file), ...readDebts(file, zone) };
  return {
    exportedAt,
    settings,
    records: { ...ledgers, ...readReminders(file, ledgers, written) },
  };
}
