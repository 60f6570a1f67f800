// Each helper binds its whole list as one JSON parameter: one native call, and no limit on the list's length.
import { getTableColumns, sql, type SQL } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { Transaction } from './database';

export function isInList(column: SQLiteColumn, values: readonly string[]): SQL {
  return sql`${column} in (select value from json_each(${JSON.stringify(values)}))`;
}

/** Inserts or replaces `rows`. Properties that are not columns of `table` are ignored. */
export async function replaceRows<Table extends SQLiteTable>(
  transaction: Transaction,
  table: Table,
  rows: Table['$inferSelect'][],
): Promise<void> {
  if (rows.length === 0) return;
  const keys = Object.keys(getTableColumns(table));
  const columnNames = keys.map((key) => `"${toSnakeCase(key)}"`).join(', ');
  const values = keys.map((key) => `value ->> '${key}'`).join(', ');
  await transaction.run(sql`
    insert or replace into ${table} (${sql.raw(columnNames)})
    select ${sql.raw(values)} from json_each(${JSON.stringify(rows)})`);
}
