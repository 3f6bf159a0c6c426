import type { SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';

import type { Moment } from '@/shared/time';

export type SqlValue = string | number | null;

/** One SQLite connection: expo-sqlite in the app, better-sqlite3 in tests and tools. */
export interface SqlConnection {
  /** Runs statements that take no parameters and return nothing. */
  execute(statements: string): Promise<void>;
  /** Runs one statement and returns its rows, each as a list of values. */
  query(statement: string, parameters: SqlValue[]): Promise<SqlValue[][]>;
}

/** A kind of record, such as `reminders`, by which readers learn what a write changed. */
export type Topic = string;

/** For each topic that a write touched: the ids, or `all` where any record may have changed. */
export type Changes = ReadonlyMap<Topic, ReadonlySet<string> | 'all'>;

export interface Querying {
  sql: SqliteRemoteDatabase;
  /** When the job's turn came. */
  moment: Moment;
}

export interface Reading extends Querying {
  database: Database;
}

export interface Writing extends Querying {
  /** Announces a change once it is committed. With no id, any record of the topic. */
  touch(topic: Topic, id?: string): void;
}

/** Jobs run one at a time, so a job must never wait for another job. */
export interface Database {
  /** Sees committed data only, and no write comes between its queries. */
  read<Result>(job: (reading: Reading) => Promise<Result>): Promise<Result>;
  /** One transaction: all of it is kept, or none if the job throws. */
  write<Result>(job: (writing: Writing) => Promise<Result>): Promise<Result>;
  onChange(listener: (changes: Changes) => void): () => void;
}
