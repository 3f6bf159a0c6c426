import { debtPayments, debts } from '@/entities/debt';
import { doses, occurrences, reminders } from '@/entities/reminder';
import { rentEntries, tenants } from '@/entities/tenant';
import { distanceServices, serviceLogs, vehicles } from '@/entities/vehicle';
import type { Settings } from '@/shared/stores';
import type { Instant } from '@/shared/time';

export const BACKUP_FORMAT = 'recurring-bill-reminder';
export const BACKUP_VERSION = 1;
export const LARGEST_BACKUP_MB = 128;
export const LARGEST_BACKUP_BYTES = LARGEST_BACKUP_MB * 1024 * 1024;

/** Each list of the file and its table, owners before what refers to them. */
export const BACKUP_TABLES = {
  vehicles,
  serviceLogs,
  distanceServices,
  tenants,
  rentEntries,
  debts,
  debtPayments,
  reminders,
  doses,
  occurrences,
};

export type ListName = keyof typeof BACKUP_TABLES;

export const LIST_NAMES = Object.keys(BACKUP_TABLES) as ListName[];

export type BackupRecords = {
  [List in ListName]: (typeof BACKUP_TABLES)[List]['$inferSelect'][];
};

/** A file that has passed every check, as the rows and settings that it stands for. */
export interface Backup {
  exportedAt: Instant | null;
  settings: Partial<Settings>;
  records: BackupRecords;
}
