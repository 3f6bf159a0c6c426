import { Refusal } from '@/shared/i18n';
import type { Runtime } from '@/shared/runtime';
import type { Writing } from '@/shared/services/database';
import type { PhoneOs } from '@/shared/services/notifier/phone-api';
import type { Moment } from '@/shared/time';

import { InstalledApp } from '../phone/installed-app';
import { SimulatedPhone } from '../phone/phone';
import { Dice } from './dice';
import { Finding, type Tally } from './findings';
import { type Excuse, Judge } from './judge';
import { keyOf, later, MINUTE, type ModelReminder, wallClock } from './model';
import type { View } from './notices';

export const ZONES = [
  'Asia/Kolkata',
  'Europe/Paris',
  'America/New_York',
  'America/Los_Angeles',
  'Australia/Sydney',
  'Asia/Kathmandu',
];

const FAULT_PERCENT = 12;

interface StoredTurn {
  reminder_id: string;
  scheduled_at: string;
  dose_id: string | null;
  outcome: string;
}

/** One person, their phone with the real app on it, and the model of what they are owed. */
export class Life {
  readonly dice: Dice;
  readonly phone: SimulatedPhone;
  readonly app: InstalledApp;
  readonly judge: Judge;
  readonly diary: string[] = [];
  reminders: readonly ModelReminder[] = [];
  snoozeMinutes = 15;
  private namesUsed = 0;

  constructor(
    seed: number,
    os: PhoneOs,
    readonly tally: Tally,
  ) {
    this.dice = new Dice(seed);
    const now = `${later('2027-01-01', this.dice.between(0, 730))}T12:00`;
    this.phone = new SimulatedPhone({ os, now, zone: this.dice.oneOf(...ZONES) });
    this.app = new InstalledApp(this.phone);
    this.judge = new Judge(this.phone, tally);
  }

  get moment(): Moment {
    return { ...this.phone.moment };
  }

  get view(): View {
    return { reminders: this.reminders, zone: this.moment.zone };
  }

  get today(): string {
    return wallClock(this.moment.now, this.moment.zone).slice(0, 10);
  }

  newName(word: string): string {
    return `${word}#${++this.namesUsed}`;
  }

  note(event: string, detail: unknown = ''): void {
    const { now, zone } = this.moment;
    this.tally.count(event);
    this.diary.push(
      `${new Date(now).toISOString()} ${wallClock(now, zone).slice(5)} ${event} ${JSON.stringify(detail)}`,
    );
  }

  replace(...changed: ModelReminder[]): void {
    this.reminders = this.reminders.map((one) => changed.find(({ id }) => id === one.id) ?? one);
  }

  wait(length: number, excuse: Excuse | null = null): void {
    const from = this.moment.now;
    this.phone.waitUntil(from + length);
    this.judge.passed(from, excuse);
  }

  /** Runs app code, which a kill or a failed write may strike at any step. True if one did. */
  async atRisk(work: () => Promise<unknown>): Promise<boolean> {
    const { dice, phone } = this;
    const kind = dice.chance(FAULT_PERCENT) ? dice.oneOf('kill', 'failure') : null;
    phone.fault = kind && { kind, afterSteps: dice.between(0, dice.oneOf(6, 25, 100)) };
    const planned = { ...phone.fault };
    await work();
    const hasStruck = kind !== null && phone.fault === null;
    phone.fault = null;
    if (hasStruck) this.note(kind === 'kill' ? 'kills midway' : 'failed writes', planned);
    return hasStruck;
  }

  /** To be called when app code has run, and the model has followed what the person did. */
  review(): void {
    if (this.phone.process) this.judge.refilled(this.view);
    else this.judge.outdated(this.view, { wasKilled: true });
    const difference = this.answerNotAsStored();
    if (difference) throw new Finding('answers differ', difference);
  }

  /** False where the app was killed while it opened. */
  async open(): Promise<boolean> {
    if (this.phone.process?.isInForeground) return true;
    this.note(this.phone.process ? 'returns to the app' : 'cold starts');
    await this.atRisk(() => this.app.open());
    this.review();
    return this.phone.process !== null;
  }

  /** Does something in the opened app. The model follows only if the app said that it was saved. */
  async use<Result>(
    work: (runtime: Runtime) => Promise<Result>,
    follow: (result: Result) => void,
  ): Promise<void> {
    await this.atRisk(() =>
      this.app.inProcess((runtime) =>
        work(runtime).then(follow, (error: unknown) => {
          if (!(error instanceof Refusal)) throw error;
          this.note('refusals', error.reason);
        }),
      ),
    );
    this.review();
  }

  save<Result>(
    command: (writing: Writing) => Promise<Result>,
    follow: (result: Result) => void,
  ): Promise<void> {
    return this.use(({ database }) => database.write(command), follow);
  }

  /** Whether a snooze made just now is in the database. */
  isSnoozeStored(): boolean {
    const until = this.moment.now + this.snoozeMinutes * MINUTE;
    const sql = 'select 1 from occurrences where snoozed_until = ?';
    return this.phone.disk.sqlite.raw.prepare(sql).get(until) !== undefined;
  }

  /** An answer that only the model, or only the database, holds. */
  answerNotAsStored(): string | undefined {
    const rows = this.phone.disk.sqlite.raw
      .prepare<[], StoredTurn>(`select * from occurrences where acted_at is not null`)
      .all();
    const stored = rows.map(
      (row) => `${row.reminder_id} ${keyOf(row.scheduled_at, row.dose_id)} ${row.outcome}`,
    );
    const given = new Set(
      this.reminders.flatMap(({ id, answers }) =>
        Object.entries(answers).map(([key, { outcome }]) => `${id} ${key} ${outcome}`),
      ),
    );
    const extra = stored.find((answer) => !given.delete(answer));
    const [lost] = given;
    return extra ? `never given, or stored twice: ${extra}` : lost && `lost: ${lost}`;
  }
}
