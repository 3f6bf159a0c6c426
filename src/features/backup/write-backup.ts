import { sql } from 'drizzle-orm';

import { isOpen, type OccurrenceRecord, type Reminder } from '@/entities/reminder';
import { groupBy } from '@/shared/collections';
import { Refusal } from '@/shared/i18n';
import type { Runtime } from '@/shared/runtime';
import type { Querying } from '@/shared/services/database';
import type { TextFile } from '@/shared/services/file-exchange';
import { type Instant, type Stamp, todayOf } from '@/shared/time';
import { decimalTextOf } from '@/shared/typed-input';

import { fitOccurrence, fitStamp } from './fitting';
import {
  BACKUP_FORMAT,
  BACKUP_TABLES,
  BACKUP_VERSION,
  type BackupRecords,
  LARGEST_BACKUP_BYTES,
  LARGEST_BACKUP_MB,
  LIST_NAMES,
  type ListName,
} from './model';
import { settingsRule } from './reading/file-rules';

const instantText = (instant: Instant): string =>
  new Date(instant).toISOString().replace('.000Z', 'Z');

/** The fields that are numbers inside the app and text in the file. */
const WRITTEN_FORMS: Record<string, (value: number) => string> = {
  createdAt: instantText,
  updatedAt: instantText,
  actedAt: instantText,
  settledAt: instantText,
  snoozedUntil: instantText,
  hiddenUntil: instantText,
  amount: decimalTextOf,
  cost: decimalTextOf,
  monthlyRent: decimalTextOf,
  due: decimalTextOf,
  paid: decimalTextOf,
  principal: decimalTextOf,
};

function lineOf(record: object): string {
  const filed: Record<string, unknown> = {};
  for (const [field, value] of Object.entries(record)) {
    if (value !== null) filed[field] = WRITTEN_FORMS[field]?.(value) ?? value;
  }
  return JSON.stringify(filed);
}

async function readRecords(querying: Querying): Promise<BackupRecords> {
  const lists: Partial<Record<ListName, object[]>> = {};
  for (const list of LIST_NAMES) {
    // In the order of entry, which is what tells two payments of one day apart.
    lists[list] = await querying.sql
      .select()
      .from(BACKUP_TABLES[list])
      .orderBy(sql`rowid`);
  }
  return lists as BackupRecords;
}

/** In the file a reminder is due from its first open occurrence, even where that has a record. */
function filedReminder(reminder: Reminder, open: OccurrenceRecord[], zone: string): object {
  if (reminder.kind === 'expiry') return reminder;
  const dueAt = open
    .map(({ scheduledAt }) => fitStamp(scheduledAt, reminder, zone))
    .reduce((first: Stamp, stamp) => (stamp < first ? stamp : first), reminder.dueAt);
  return { ...reminder, dueAt, continuesAt: dueAt === reminder.dueAt ? null : reminder.dueAt };
}

function linesOf(records: BackupRecords, list: ListName, zone: string): string[] {
  if (list === 'reminders') {
    const openOf = groupBy(records.occurrences.filter(isOpen), (record) => record.reminderId);
    return records.reminders.map((reminder) =>
      lineOf(filedReminder(reminder, openOf.get(reminder.id) ?? [], zone)),
    );
  }
  if (list !== 'occurrences') return records[list].map(lineOf);

  const dosesOf = groupBy(records.doses, (dose) => dose.reminderId);
  const seriesOf = new Map(
    records.reminders.map((reminder) => [
      reminder.id,
      { reminder, doses: dosesOf.get(reminder.id) ?? [] },
    ]),
  );
  return records.occurrences.map((record) =>
    lineOf({
      ...record,
      dueAt: null,
      movedTo: record.dueAt === record.scheduledAt ? null : record.dueAt,
      // It dates from before an edit, and must not be read by the reminder as it now stands.
      verbatim: fitOccurrence(record, seriesOf.get(record.reminderId)!, zone) !== record || null,
    }),
  );
}

/** UTF-8 takes at most three bytes for each unit of a string, so most texts need no measuring. */
const isTooLargeToRestore = (text: string): boolean =>
  text.length * 3 > LARGEST_BACKUP_BYTES &&
  new TextEncoder().encode(text).length > LARGEST_BACKUP_BYTES;

export interface WrittenBackup extends TextFile {
  exportedAt: Instant;
}

/** Every record and setting as one JSON object, with a line for each record. */
export async function writeBackup({ database, settings }: Runtime): Promise<WrittenBackup> {
  const { records, moment } = await database.read(async (reading) => ({
    records: await readRecords(reading),
    moment: reading.moment,
  }));
  const head = {
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    exportedAt: instantText(moment.now),
    settings: settingsRule.parse(settings.getState()),
  };
  const members = [
    ...Object.entries(head).map(([field, value]) => `"${field}": ${JSON.stringify(value)}`),
    ...LIST_NAMES.map((list) => {
      const lines = linesOf(records, list, moment.zone);
      return `"${list}": [${lines.length > 0 ? `\n  ${lines.join(',\n  ')}\n ` : ''}]`;
    }),
  ];
  const text = `{\n ${members.join(',\n ')}\n}\n`;
  if (isTooLargeToRestore(text))
    throw new Refusal('backup.make.tooLarge', { most: LARGEST_BACKUP_MB });
  return {
    name: `reminders-backup-${todayOf(moment)}.json`,
    kind: 'json',
    text,
    exportedAt: moment.now,
  };
}
