// Bundles drizzle-kit's SQL files as one JSON module, which Metro and Jest import without a plugin.
import { writeFileSync } from 'node:fs';

import { readAppMigrations } from './readAppMigrations';

writeFileSync('lib/db/migrations.generated.json', `${JSON.stringify(readAppMigrations(), null, 2)}\n`);
