// Fails if lib/db/schema.ts has changes that no migration holds, or if the bundled migrations are outdated.
import { deepStrictEqual } from 'node:assert';
import { globSync, readFileSync } from 'node:fs';

import { generateSQLiteDrizzleJson, generateSQLiteMigration } from 'drizzle-kit/api';

import bundledMigrations from '@/lib/db/migrations.generated.json';
import * as schema from '@/lib/db/schema';

import { readAppMigrations } from './readAppMigrations';

const HINT = 'Run `npm run generate:app-migration`.';

async function checkAppMigrations(): Promise<void> {
  const snapshotPath = globSync('lib/db/migrations/meta/*_snapshot.json').sort().at(-1) ?? '';
  const lastSnapshot = JSON.parse(readFileSync(snapshotPath, 'utf8'));
  const currentSnapshot = await generateSQLiteDrizzleJson(schema, lastSnapshot.id, 'snake_case');
  const missingStatements = await generateSQLiteMigration(lastSnapshot, currentSnapshot);
  deepStrictEqual(missingStatements, [], `lib/db/schema.ts differs from the migrations. ${HINT}`);
  deepStrictEqual(bundledMigrations, readAppMigrations(), `migrations.generated.json is outdated. ${HINT}`);
}

void checkAppMigrations();
