import { readMigrationFiles } from 'drizzle-orm/migrator';

/** Returns the statements of each of drizzle-kit's SQL files, in order. */
export function readAppMigrations(): string[][] {
  return readMigrationFiles({ migrationsFolder: 'lib/db/migrations' }).map((migration) =>
    migration.sql.map((statement) => statement.trim()),
  );
}
