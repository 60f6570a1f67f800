import type { Database, SqlJsStatic } from 'sql.js';

import type { SqlDriver, SqlValue } from '../lib/db/driver';

/** Stores database files by name. */
export interface SqlJsPersistence {
  load(name: string): Promise<Uint8Array | null | undefined>;
  save(name: string, bytes: Uint8Array): Promise<void>;
  remove(name: string): Promise<void>;
}

function readRows(database: Database, sql: string, params: SqlValue[]): unknown[][] {
  const statement = database.prepare(sql, params);
  try {
    const rows = [];
    while (statement.step()) rows.push(statement.get());
    return rows;
  } finally {
    statement.free();
  }
}

/**
 * SQLite in memory, for the browser preview, tests and benchmarks. With `persistence`, the file is saved
 * after each commit. Without it, a closed database can be reopened for as long as the driver lives.
 */
export function createSqlJsDriver(SQL: SqlJsStatic, persistence?: SqlJsPersistence): SqlDriver {
  const closedFiles = new Map<string, Uint8Array>();
  return {
    async openDatabase(name) {
      const database = new SQL.Database(persistence ? await persistence.load(name) : closedFiles.get(name));
      return {
        async execute(sql, params = []) {
          const rows = readRows(database, sql, params);
          if (persistence && sql === 'COMMIT') await persistence.save(name, database.export());
          return rows;
        },
        async close() {
          if (!persistence) closedFiles.set(name, database.export());
          database.close();
        },
      };
    },
    async deleteDatabase(name) {
      closedFiles.delete(name);
      await persistence?.remove(name);
    },
  };
}
