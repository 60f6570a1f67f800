// Bundles drizzle-kit's SQL files as one JSON module, which Metro and Jest import without a plugin.
import { writeFileSync } from 'node:fs';

import { readMigrationFiles } from 'drizzle-orm/migrator';

const migrations = readMigrationFiles({ migrationsFolder: 'lib/db/migrations' }).map((migration) =>
  migration.sql.map((statement) => statement.trim()),
);
writeFileSync('lib/db/migrations.generated.json', `${JSON.stringify(migrations, null, 2)}\n`);
