import { inTransaction } from './transaction';
import type { SqlConnection } from './types';

export class NewerDatabaseError extends Error {}

/** `PRAGMA user_version` counts the migrations applied. Each one is kept whole or not at all. */
export async function migrate(connection: SqlConnection, migrations: string[]): Promise<void> {
  const version = Number((await connection.query('PRAGMA user_version', []))[0]?.[0]);
  if (version > migrations.length) {
    throw new NewerDatabaseError(`Database version ${version} is newer than ${migrations.length}`);
  }
  for (const [index, statements] of migrations.entries()) {
    if (index < version) continue;
    await inTransaction(connection, () =>
      connection.execute(`${statements};\nPRAGMA user_version = ${index + 1}`),
    );
  }
}
