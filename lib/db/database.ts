import { Mutex } from 'async-mutex';
import { drizzle, type RemoteCallback, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';

import type { SqlConnection, SqlDriver } from './driver';
import { applyMigrations, type Migration } from './migrate';
import appMigrations from './migrations.generated.json';
import { runInTransaction } from './transaction';

/** Drizzle's read methods. Both a `Database` and a `Transaction` have them. */
export type Reader = Pick<SqliteRemoteDatabase, 'select' | 'selectDistinct' | 'values' | '$count'>;

export type Transaction = Reader & Pick<SqliteRemoteDatabase, 'insert' | 'update' | 'delete' | 'run'>;

/** One user's database. Reads and transactions share one queue, so a read never sees uncommitted rows. */
export interface Database extends Reader {
  /** Inside `work`, query only through `transaction`: a query on the database waits for `work` to end. */
  runTransaction<Result>(work: (transaction: Transaction) => Promise<Result>): Promise<Result>;
  close(): Promise<void>;
}

function createQueryBuilder(execute: RemoteCallback): SqliteRemoteDatabase {
  // The proxy driver reads `casing` only from its third argument.
  return drizzle(execute, undefined, { casing: 'snake_case' });
}

function createDatabase(connection: SqlConnection): Database {
  const mutex = new Mutex();
  const execute: RemoteCallback = async (sql, params, method) => {
    const rows = await connection.execute(sql, params);
    // For `get`, Drizzle expects the first row itself, or undefined.
    return { rows: method === 'get' ? (rows[0] as unknown[]) : rows };
  };
  const transaction = createQueryBuilder(execute);
  const reader = createQueryBuilder((...query) => mutex.runExclusive(() => execute(...query)));

  return Object.assign(reader, {
    runTransaction: <Result>(work: (transaction: Transaction) => Promise<Result>) =>
      mutex.runExclusive(() => runInTransaction(connection, () => work(transaction))),
    close: () => mutex.runExclusive(() => connection.close()),
  });
}

function getDatabaseName(userId: string): string {
  return `hodi-${userId}.db`;
}

/** Resolves only after the migrations, so nothing can query an outdated schema. */
export async function openUserDatabase(
  driver: SqlDriver,
  userId: string,
  migrations: Migration[] = appMigrations,
): Promise<Database> {
  const connection = await driver.openDatabase(getDatabaseName(userId));
  try {
    await applyMigrations(connection, migrations);
  } catch (error) {
    await connection.close();
    throw error;
  }
  return createDatabase(connection);
}

/** The database must be closed. */
export function deleteUserDatabase(driver: SqlDriver, userId: string): Promise<void> {
  return driver.deleteDatabase(getDatabaseName(userId));
}
