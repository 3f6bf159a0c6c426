import { openDatabaseAsync } from 'expo-sqlite';

import type { SqlConnection, SqlValue } from './types';

export async function connectToDeviceDatabase(): Promise<SqlConnection> {
  const connection = await openDatabaseAsync('reminders.db');
  return {
    execute: (statements) => connection.execAsync(statements),

    async query(text, parameters) {
      const statement = await connection.prepareAsync(text);
      try {
        const result =
          await statement.executeForRawResultAsync<Record<string, SqlValue>>(parameters);
        return await result.getAllAsync();
      } finally {
        // After a failed step, finalizing throws a vaguer error that would hide the real one.
        await statement.finalizeAsync().catch(() => undefined);
      }
    },
  };
}
