import type { SqlConnection } from './driver';
import { runInTransaction } from './transaction';

/** The SQL statements of one migration. */
export type Migration = string[];

/** Applies each missing migration in one transaction with the `user_version` that counts it. */
export async function applyMigrations(connection: SqlConnection, migrations: Migration[]): Promise<void> {
  const [versionRow] = await connection.execute('PRAGMA user_version');
  const appliedCount = Number(versionRow?.[0]);
  if (appliedCount > migrations.length) {
    throw new Error(
      `The database has schema version ${appliedCount}, but this app supports ${migrations.length}.`,
    );
  }
  for (const [index, statements] of migrations.entries()) {
    if (index < appliedCount) continue;
    await runInTransaction(connection, async () => {
      for (const statement of statements) await connection.execute(statement);
      await connection.execute(`PRAGMA user_version = ${index + 1}`);
    });
  }
}
