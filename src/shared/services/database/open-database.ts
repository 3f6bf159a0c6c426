import { drizzle } from 'drizzle-orm/sqlite-proxy';

import type { Clock } from '@/shared/services/clock';

import { migrate } from './migrate';
import { inTransaction } from './transaction';
import type { Changes, Database, SqlConnection, Topic } from './types';

export async function openDatabase(
  connection: SqlConnection,
  migrations: string[],
  clock: Clock,
): Promise<Database> {
  // Off while migrating, where rebuilding a table must not cascade into its children.
  await connection.execute('PRAGMA foreign_keys = OFF');
  await migrate(connection, migrations);
  await connection.execute('PRAGMA foreign_keys = ON');

  const sql = drizzle(async (statement, parameters, method) => {
    const rows = await connection.query(statement, parameters);
    // For a single row Drizzle wants the row itself, and takes undefined to mean none.
    return { rows: method === 'get' ? (rows[0] as unknown[]) : rows };
  });
  const listeners = new Set<(changes: Changes) => void>();
  let lastJob: Promise<unknown> = Promise.resolve();

  function enqueue<Result>(job: () => Promise<Result>): Promise<Result> {
    const result = lastJob.then(job);
    lastJob = result.catch(() => undefined);
    return result;
  }

  const database: Database = {
    read: (job) => enqueue(() => job({ sql, moment: clock(), database })),

    write: (job) =>
      enqueue(async () => {
        const changes = new Map<Topic, Set<string> | 'all'>();
        const touch = (topic: Topic, id?: string): void => {
          const ids = changes.get(topic) ?? new Set<string>();
          changes.set(topic, id === undefined || ids === 'all' ? 'all' : ids.add(id));
        };
        const result = await inTransaction(connection, () => job({ sql, moment: clock(), touch }));
        if (changes.size > 0) for (const listener of [...listeners]) listener(changes);
        return result;
      }),

    onChange(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
  return database;
}
