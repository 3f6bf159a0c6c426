import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { IANAZone } from 'luxon';

import { parseBackup, restoreBackup } from '@/features/backup';
import { isDateKey, isTimeOfDay } from '@/shared/time';
import { InstalledApp } from '~tools/simulation/phone/installed-app';
import { SimulatedPhone } from '~tools/simulation/phone/phone';

import { type ReplayCommand, UsageError } from './command';

const COMMANDS_FOLDER = path.join(__dirname, 'commands');

const commandNames = (): string[] =>
  readdirSync(COMMANDS_FOLDER).map((file) => path.parse(file).name);

const misuse = (fault: string): UsageError =>
  new UsageError(
    `${fault}\nUsage: replay BACKUP.json --now 2027-01-06T08:00 ${commandNames().join('|')} ...`,
  );

/** Whatever follows the command's name is the command's own, even if it begins with a dash. */
function readArguments(argv: string[]): {
  file: string;
  now: string;
  name: string;
  args: string[];
} {
  const { tokens } = parseArgs({
    args: argv,
    options: { now: { type: 'string' } },
    strict: false,
    tokens: true,
  });
  const [file, command] = tokens.filter((token) => token.kind === 'positional');
  if (!file || !command) throw misuse('Name a backup file and a command.');
  const options = tokens.filter((token) => token.kind === 'option');
  const unknown = options.find(({ name, index }) => name !== 'now' && index < command.index);
  if (unknown) throw misuse(`There is no option ${unknown.rawName}.`);
  if (!commandNames().includes(command.value))
    throw misuse(`There is no command ${command.value}.`);

  const option = options.find(({ name }) => name === 'now');
  const now = option?.value ?? '';
  if (!option || !isDateKey(now.slice(0, 10)) || now[10] !== 'T' || !isTimeOfDay(now.slice(11))) {
    throw misuse('--now must be a local date and time.');
  }
  const lastOfOption = option.index + (option.inlineValue ? 0 : 1);
  const args = argv.filter(
    (_, index) => index > command.index && (index < option.index || index > lastOfOption),
  );
  return { file: file.value, now, name: command.value, args };
}

function readBackupFile(file: string): string {
  try {
    // npm runs scripts in the project's root, wherever it was called from.
    return readFileSync(path.resolve(process.env.INIT_CWD ?? '', file), 'utf8');
  } catch (error) {
    throw new UsageError(`Cannot read ${file}: ${(error as Error).message}`);
  }
}

/** What `replay` prints for these arguments. */
export async function replay(argv: string[], zone: string): Promise<string> {
  const { file, now, name, args } = readArguments(argv);
  if (!IANAZone.isValidZone(zone)) throw new UsageError(`TZ is not a time zone: ${zone}`);
  const backup = parseBackup(readBackupFile(file), zone);
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- Jest cannot run import().
  const command: ReplayCommand = require(path.join(COMMANDS_FOLDER, name)).default;

  const phone = new SimulatedPhone({ os: 'android', now, zone });
  const app = new InstalledApp(phone);
  await app.inProcess((runtime) => restoreBackup(runtime, backup));
  await app.open();
  const result = await app.inProcess((runtime) => command({ runtime, phone }, args));
  return typeof result === 'string' ? result : `${JSON.stringify(result)}\n`;
}
