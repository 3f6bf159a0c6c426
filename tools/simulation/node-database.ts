import Sqlite from 'better-sqlite3';

import type { SqlConnection, SqlValue } from '@/shared/services/database';

export interface NodeDatabase extends SqlConnection {
  raw: Sqlite.Database;
  /** Called before each statement. Throwing from it makes that statement fail. */
  beforeStatement: ((statement: string) => void) | null;
}

/** Real SQLite behind the same interface as expo-sqlite. `source` is a path, or a saved database. */
export function openNodeDatabase(source: string | Buffer = ':memory:'): NodeDatabase {
  const raw = new Sqlite(source);
  // On by default here but not on a phone, so the app must be seen to turn them on.
  raw.pragma('foreign_keys = OFF');
  const database: NodeDatabase = {
    raw,
    beforeStatement: null,
    async execute(statements) {
      database.beforeStatement?.(statements);
      raw.exec(statements);
    },
    async query(text, parameters) {
      database.beforeStatement?.(text);
      const statement = raw.prepare<SqlValue[], SqlValue[]>(text);
      if (statement.reader) return statement.raw().all(...parameters);
      statement.run(...parameters);
      return [];
    },
  };
  return database;
}
