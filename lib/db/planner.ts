import { sql, type SQL } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

/**
 * SQLite's unary plus, which keeps a condition from selecting an index. Use it on a condition that most
 * rows meet, so that the planner takes the index that serves the query's order or range instead.
 */
export function withoutIndex(column: SQLiteColumn): SQL {
  return sql`+${column}`;
}
