import { eq } from 'drizzle-orm';
import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { Querying, Writing } from './types';

/** The app's own notes, which must commit together with the records. No part of a backup. */
export const appState = sqliteTable('app_state', {
  key: text('key').primaryKey(),
  value: text('value', { mode: 'json' }).notNull(),
});

export interface StateNote<Value> {
  read(querying: Querying): Promise<Value | null>;
  /** Null removes the note. */
  write(writing: Writing, value: Value | null): Promise<void>;
}

export const stateNote = <Value>(key: string): StateNote<Value> => ({
  async read({ sql }) {
    const [row] = await sql.select().from(appState).where(eq(appState.key, key));
    return row ? (row.value as Value) : null;
  },
  async write({ sql }, value) {
    await sql.delete(appState).where(eq(appState.key, key));
    if (value !== null) await sql.insert(appState).values({ key, value });
  },
});
