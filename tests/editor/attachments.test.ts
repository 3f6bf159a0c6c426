import { changeAttachments, readAttachments } from '@/entities/attachment';
import { addReminder, deleteReminders, readTrackedReminders } from '@/entities/reminder';
import { keepSweeping, startStaging, sweepFiles } from '@/features/attachments';
import { restoreInto } from '~tests/support/backups';
import { expiring } from '~tests/support/drafts';
import { createMemoryFiles } from '~tests/support/memory-files';
import { openTestApp } from '~tests/support/test-app';

const TEN_MB = 10 * 1024 * 1024;

async function openEditor() {
  const app = await openTestApp({ now: '2027-01-06T08:00' });
  const files = createMemoryFiles();
  const { database } = app.runtime;
  const staging = startStaging(database, files);
  const pick = (present: number, ...picked: [string, number][]) => {
    files.toPick.push(...picked);
    return staging.pick('photo', present);
  };
  return { app, database, files, staging, pick };
}

afterEach(() => jest.useRealTimers());

test('each file past a limit is refused with its reason, and the others are kept', async () => {
  const { app, files, pick } = await openEditor();
  const { added, refusals } = await pick(
    18,
    ['big.jpg', TEN_MB + 1],
    ['../a.png', TEN_MB],
    ['empty.jpg', 0],
    ['b', 1],
    ['c.jpg', 1],
  );
  expect(added.map(({ localPath }) => localPath.replace(/^[\da-f-]+/, ''))).toEqual([
    '.png',
    '.jpg',
  ]);
  expect(files.stored.size).toBe(2);
  expect(refusals.map((refusal) => refusal.explain(app.runtime.wording().t))).toEqual([
    'big.jpg is larger than 10 MB.',
    'empty.jpg is empty.',
    'A reminder can have at most 20 attachments.',
  ]);
});

test('a 21st attachment rolls the whole save back', async () => {
  const { app, pick } = await openEditor();
  const many = await pick(0, ...Array.from({ length: 20 }, (): [string, number] => ['a.jpg', 1]));
  const added = [...many.added, ...(await pick(0, ['b.jpg', 1])).added];
  const saving = app.write(async (writing) => {
    const { reminder } = await addReminder(writing, expiring('2030-01-01'));
    await changeAttachments(writing, reminder.id, { added, removedIds: [] });
  });
  await expect(saving).rejects.toThrow('tooMany');
  expect((await app.read(readTrackedReminders)).size).toBe(0);
});

test('a sweep spares an open editor’s files, and cancelling leaves none', async () => {
  const { database, files, staging, pick } = await openEditor();
  files.stored.add('left-by-a-kill.jpg');
  const { added } = await pick(0, ['a.jpg', 1]);
  await sweepFiles(database, files);
  expect([...files.stored]).toEqual([added[0]!.localPath]);

  void pick(1, ['still-copying.jpg', 1]);
  await staging.release();
  expect(files.stored.size).toBe(0);
});

test.each(['removal', 'deletion', 'restore'])('a saved file stays until its %s', async (cause) => {
  jest.useFakeTimers();
  const { app, database, files, staging, pick } = await openEditor();
  const stop = keepSweeping(database, () => files);
  const id = await app.add(expiring('2030-01-01'));
  const { added } = await pick(0, ['a.jpg', 1]);
  await app.write((writing) => changeAttachments(writing, id, { added, removedIds: [] }));
  await staging.release();
  await jest.advanceTimersByTimeAsync(5000);
  expect(files.stored.size).toBe(1);
  expect(await app.read((reading) => readAttachments(reading, id))).toMatchObject(added);

  const removal = { added: [], removedIds: [added[0]!.id] };
  if (cause === 'restore') await restoreInto(app, {});
  else if (cause === 'deletion') await app.write((writing) => deleteReminders(writing, [id]));
  else await app.write((writing) => changeAttachments(writing, id, removal));
  await jest.advanceTimersByTimeAsync(5000);
  expect(files.stored.size).toBe(0);
  stop();
});
