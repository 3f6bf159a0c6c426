import type { SqlConnection } from './types';

export async function inTransaction<Result>(
  connection: SqlConnection,
  job: () => Promise<Result>,
): Promise<Result> {
  await connection.execute('BEGIN IMMEDIATE');
  try {
    const result = await job();
    await connection.execute('COMMIT');
    return result;
  } catch (error) {
    // SQLite has already rolled back after some errors, such as a full disk, and then refuses to.
    await connection.execute('ROLLBACK').catch(() => undefined);
    throw error;
  }
}
