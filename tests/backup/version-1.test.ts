import { readFileSync } from 'node:fs';
import path from 'node:path';

import { attachments } from '@/entities/attachment';
import { standingOf } from '@/entities/reminder';
import { writeBackup } from '@/features/backup';
import { openTestAppFrom } from '~tests/support/backups';
import { openTestApp, type TestApp } from '~tests/support/test-app';
import { openNodeDatabase } from '~tools/simulation/node-database';

const fixture = (name: string) => readFileSync(path.join(__dirname, '../fixtures/version-1', name));

const now = '2027-01-06T08:05';
const backup = JSON.parse(fixture('backup.json').toString());

async function expectTheHousehold(app: TestApp) {
  const { version: _version, settings: _settings, ...lists } = backup;
  expect(JSON.parse((await writeBackup(app.runtime)).text)).toMatchObject(lists);
  const standing = async (id: string) => standingOf(await app.tracked(id), app.device.moment);
  expect((await standing('metformin')).state).toBe('snoozed');
  expect((await standing('internet')).current?.dueAt).toBe('2027-01-09T18:30');
  expect((await standing('card')).current?.dueAt).toBe('2027-02-28T09:00');
}

test('a database of version 1 opens with all its records', async () => {
  const app = await openTestApp({ now, sqlite: openNodeDatabase(fixture('reminders.db')) });
  await expectTheHousehold(app);
  expect(await app.read(({ sql }) => sql.select().from(attachments))).toHaveLength(1);
});

test('a backup of version 1 restores with all its records', async () => {
  await expectTheHousehold(await openTestAppFrom(backup, { now }));
});
