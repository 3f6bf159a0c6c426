import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import cases from '~tests/cases/schedule.json';
import { backupText } from '~tests/support/backups';
import { replay } from '~tools/replay/replay';

const HOUSEHOLD = path.join(__dirname, '../cases/household.json');
const NOW = ['--now', '2027-01-06T08:00'];
const folder = mkdtempSync(path.join(tmpdir(), 'replay-'));

afterAll(() => rmSync(folder, { recursive: true }));

function fileOf(text: string): string {
  const file = path.join(folder, 'backup.json');
  writeFileSync(file, text);
  return file;
}

const run = (...args: string[]) =>
  spawnSync('npm', ['run', '-s', 'replay', '--', ...args], {
    env: { ...process.env, TZ: 'Asia/Kolkata' },
    encoding: 'utf8',
    maxBuffer: Infinity,
    shell: process.platform === 'win32',
  });

test.each(cases)('alerts: $name', async ({ zone, now, days, reminders, doses, alerts }) => {
  const file = fileOf(backupText({ reminders, doses }));
  const reply = JSON.parse(await replay([file, '--now', now, 'alerts', `${days}`], zone));
  expect(reply.alerts).toMatchObject(alerts);
  expect(reply.pending).toBeLessThanOrEqual(50);
});

test.each([
  [[HOUSEHOLD, ...NOW], 'Name a backup file and a command'],
  [[HOUSEHOLD, 'alerts', '1'], '--now must be'],
  [[HOUSEHOLD, '--now', '2027-02-30T08:00', 'alerts', '1'], '--now must be'],
  [[HOUSEHOLD, ...NOW, '--verbose', 'alerts', '1'], 'no option --verbose'],
  [[HOUSEHOLD, ...NOW, 'ring'], 'no command ring'],
  [[HOUSEHOLD, ...NOW, 'alerts', '-1'], 'a number of days'],
  [['absent.json', ...NOW, 'alerts', '1'], 'Cannot read absent.json'],
])('refuses wrong arguments (%#)', async (args, message) => {
  await expect(replay(args, 'UTC')).rejects.toThrow(message);
});

test('takes --now before or after the command, and refuses an unknown zone', async () => {
  const before = await replay([...NOW, HOUSEHOLD, 'alerts', '2'], 'UTC');
  expect(await replay([HOUSEHOLD, 'alerts', '2', NOW.join('=')], 'UTC')).toBe(before);
  await expect(replay([HOUSEHOLD, ...NOW, 'alerts', '2'], 'Mars/Base')).rejects.toThrow('TZ');
});

test('a long reply comes whole through a pipe', () => {
  const { status, stdout } = run(HOUSEHOLD, ...NOW, 'alerts', '2000');
  expect(status).toBe(0);
  expect(stdout.length).toBeGreaterThan(200_000);
  expect(JSON.parse(stdout).pending).toBe(50);
});

test('a refused file exits 1 with the message that a person would see', () => {
  expect(run(fileOf('{"hello": 1}'), ...NOW, 'alerts', '1')).toMatchObject({
    status: 1,
    stdout: '',
    stderr: expect.stringMatching(/^This file is not a backup/),
  });
});
