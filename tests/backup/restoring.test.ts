import { attachments } from '@/entities/attachment';
import { findRecords } from '@/features/search';
import { insertRows } from '@/shared/services/database';
import { runApp } from '~tests/alerts/running-app';
import household from '~tests/cases/household.json';
import { openTestAppFrom, restoreInto } from '~tests/support/backups';
import { repeating } from '~tests/support/drafts';
import { openTestApp } from '~tests/support/test-app';

import { householdWith, NOW, rowsOf } from './support';

const inFrench = { ...household, settings: { ...household.settings, language: 'fr' } };

async function appWithGasBill() {
  const app = await runApp(NOW.now);
  await app.add(repeating('2027-01-07T09:00', 1, 'month', { title: 'Gas' }));
  return app;
}

test('a restore replaces the records, and alerts and search follow', async () => {
  const app = await appWithGasBill();
  const found = async (text: string) =>
    (await findRecords(app.runtime, text)).results.map(({ record }) => record.id);
  expect(await found('gas')).toHaveLength(1);
  await app.runtime.settings.update({ isOnboarded: true });

  await app.settle(restoreInto(app, inFrench));
  expect(await found('gas')).toEqual([]);
  expect(await found('neighbour')).toEqual(['loan']);
  expect(app.pendingTimes()).toContain('2027-01-08T09:00');
  expect(app.pendingTimes()).not.toContain('2027-01-07T09:00');
  expect(app.runtime.settings.getState()).toMatchObject({
    language: 'fr',
    isOnboarded: true,
    lastBackupAt: Date.parse(household.exportedAt),
  });
});

test('a restore that fails at its third record leaves the old data and alerts intact', async () => {
  const app = await appWithGasBill();
  const [rows, alerts] = [rowsOf(app), app.notifier.items()];
  app.device.sqlite.raw.exec(`create trigger full_disk before insert on reminders
    when new.id = '${household.reminders[2]!.id}' begin select raise(abort, 'disk is full'); end`);

  await expect(restoreInto(app, inFrench)).rejects.toThrow();
  await app.lifecycle.settled();
  expect(rowsOf(app)).toEqual(rows);
  expect(alerts).not.toEqual([]);
  expect(app.notifier.items()).toEqual(alerts);
  expect(app.runtime.settings.getState().language).toBe('en');
});

test('dying at any step of a restore leaves the old data or the new, whole, at the next start', async () => {
  const stateOf = (app: Awaited<ReturnType<typeof runApp>>) => ({
    // Each start writes down misses under new ids.
    rows: { ...rowsOf(app), occurrences: rowsOf(app).occurrences!.length },
    language: app.runtime.settings.getState().language,
    alerts: app.notifier.items(),
  });
  const earlier = { reminders: [{ ...household.reminders[1], id: 'old' }] };
  const restarted = async (backup: object) =>
    stateOf(await runApp(NOW.now, (await openTestAppFrom(backup, NOW)).device));
  const [old, restored] = [await restarted(earlier), await restarted(inFrench)];
  const outcomes: string[] = [];

  for (let lastStep = 0, hasDied = true; hasDied; lastStep++) {
    const app = await openTestAppFrom(earlier, NOW);
    const { sqlite, storage } = app.device;
    const { setItem } = storage;
    let steps = 0;
    const step = () => {
      if (steps++ >= lastStep) throw new Error('The process is gone');
    };
    sqlite.beforeStatement = step;
    storage.setItem = async (key, value) => {
      step();
      await setItem(key, value);
    };
    const isCommitted = await restoreInto(app, inFrench).then(
      () => true,
      () => false,
    );
    hasDied = steps > lastStep;

    // SQLite drops an unfinished transaction with its process.
    if (sqlite.raw.inTransaction) sqlite.raw.exec('ROLLBACK');
    sqlite.beforeStatement = null;
    storage.setItem = setItem;
    expect(stateOf(await runApp(NOW.now, app.device))).toEqual(isCommitted ? restored : old);
    outcomes.push(isCommitted ? 'new' : 'old');
  }
  expect(outcomes.join(' ')).toMatch(/^(old ){20,}(new ?){5,}$/);
});

test('a finished restore does not undo a setting that is changed afterwards', async () => {
  const app = await openTestAppFrom(inFrench, NOW);
  await app.runtime.settings.update({ language: 'hi' });
  expect((await runApp(NOW.now, app.device)).runtime.settings.getState().language).toBe('hi');
});

test('a file without settings leaves them as they are', async () => {
  const app = await openTestApp(NOW);
  await app.runtime.settings.update({ theme: 'dark', firstWeekday: 6 });
  await restoreInto(app, { reminders: [] });
  expect(app.runtime.settings.getState()).toMatchObject({ theme: 'dark', firstWeekday: 6 });
});

test('attachments stay where their reminder comes back', async () => {
  const app = await openTestAppFrom(household, NOW);
  const scans = ['passport', 'electricity'].map((reminderId) => ({
    id: `scan-${reminderId}`,
    reminderId,
    type: 'pdf' as const,
    name: 'Scan.pdf',
    localPath: `${reminderId}.pdf`,
    sizeBytes: 1000,
    addedAt: 0,
  }));
  await app.write((writing) => insertRows(writing, attachments, scans));

  await restoreInto(
    app,
    householdWith((file) => file.reminders.shift()),
  );
  expect(await app.read(({ sql }) => sql.select().from(attachments))).toEqual([scans[0]]);
});
