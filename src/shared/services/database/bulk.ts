import {
  getTableColumns,
  type InferSelectModel,
  type SQL,
  sql,
  type SQLWrapper,
} from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { Writing } from './types';

const ROWS_PER_STATEMENT = 2000;

/** Like `inArray`, for a list of any length: it travels as one parameter. */
export const isAmong = (column: SQLWrapper, values: readonly string[]): SQL =>
  sql`${column} in (select value from json_each(${JSON.stringify(values)}))`;

/** Inserts whole rows, many to a statement. Binding values one by one is what makes inserts slow. */
export async function insertRows<Table extends SQLiteTable>(
  writing: Writing,
  table: Table,
  rows: readonly InferSelectModel<Table>[],
): Promise<void> {
  const columns = Object.entries(getTableColumns<SQLiteTable>(table));
  const names = sql.join(
    columns.map(([, column]) => sql.identifier(column.name)),
    sql`, `,
  );
  const values = sql.raw(columns.map((_, index) => `value ->> ${index}`).join(', '));

  for (let start = 0; start < rows.length; start += ROWS_PER_STATEMENT) {
    const batch = rows
      .slice(start, start + ROWS_PER_STATEMENT)
      .map((row: Record<string, unknown>) =>
        columns.map(([field, column]) =>
          row[field] === null ? null : column.mapToDriverValue(row[field]),
        ),
      );
    await writing.sql.run(
      sql`insert into ${table} (${names}) select ${values} from json_each(${JSON.stringify(batch)})`,
    );
  }
}
