import type { SqlConnection } from './driver';
import { translateSqlError } from './errors';

/** Commits `work`, or rolls it back and rethrows. The caller must have exclusive use of `connection`. */
export async function runInTransaction<Result>(
  connection: SqlConnection,
  work: () => Promise<Result>,
): Promise<Result> {
  try {
    await connection.execute('BEGIN IMMEDIATE');
    const result = await work();
    await connection.execute('COMMIT');
    return result;
  } catch (error) {
    // After SQLITE_FULL, SQLite may have rolled back already, and then ROLLBACK itself fails.
    await connection.execute('ROLLBACK').catch(() => undefined);
    throw translateSqlError(error);
  }
}
