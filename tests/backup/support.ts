import { parseBackup, restoreBackup, writeBackup } from '@/features/backup';
import { fixedStamp } from '@/shared/time';
import household from '~tests/cases/household.json';
import { openTestApp, type TestApp } from '~tests/support/test-app';

export const NOW = { now: '2027-01-06T08:00' };

type Fields = Record<string, unknown>;
export type LooseFile = Record<Exclude<keyof typeof household, keyof Head>, Fields[]> & Head;
type Head = Record<'format' | 'version' | 'exportedAt' | 'settings', unknown>;

/** A copy of the household's file, with a change made to it. */
export function householdWith(change: (file: LooseFile) => unknown): LooseFile {
  const file: LooseFile = JSON.parse(JSON.stringify(household));
  change(file);
  return file;
}

/** Every row of every table but the app's own notes, read without the code under test. */
export function rowsOf({ device }: TestApp) {
  const { raw } = device.sqlite;
  const tables = raw
    .prepare<[], string>(
      "select name from sqlite_master where type = 'table' and name != 'app_state'",
    )
    .pluck()
    .all();
  return Object.fromEntries(
    tables.map((table) => [table, raw.prepare(`select * from ${table} order by id`).all()]),
  );
}

/** A new phone, on which the app's backup has been restored. */
export async function movedToNewPhone(app: TestApp, zone = app.device.moment.zone) {
  const { text } = await writeBackup(app.runtime);
  const fresh = await openTestApp({ now: fixedStamp(app.device.moment.now), zone });
  await restoreBackup(fresh.runtime, parseBackup(text, zone));
  return fresh;
}
