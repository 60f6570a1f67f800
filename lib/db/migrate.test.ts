import { getTableColumns, is, sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { getTableConfig, SQLiteTable } from 'drizzle-orm/sqlite-core';

import { runSync } from '@/lib/sync/runSync';
import { createTask } from '@/lib/tasks/commands';
import { buildTask, CHW_ID } from '@/test/factories';
import { createFakeBackend } from '@/test/fakes/backend';
import { createTestDriver, createTestWorkspace } from '@/test/workspace';

import { openUserDatabase } from './database';
import type { SqlDriver } from './driver';
import appMigrations from './migrations.generated.json';
import * as schema from './schema';

const ADD_COLUMN = 'ALTER TABLE tasks ADD COLUMN priority integer';
const REWRITE_ROWS = "UPDATE tasks SET title = title || '!'";
const UPGRADED_MIGRATIONS = [
  ...appMigrations,
  [ADD_COLUMN, REWRITE_ROWS, 'CREATE INDEX tasks_by_priority ON tasks (priority)'],
];

async function setUpFiveUnsentTasks() {
  const driver = await createTestDriver();
  const workspace = await createTestWorkspace({ driver });
  for (let count = 0; count < 5; count++) await createTask(workspace, buildTask({ title: 'Visit' }));
  await workspace.database.close();
  return { driver, workspace };
}

function failAtStatement(driver: SqlDriver, statementStart: string): SqlDriver {
  return {
    ...driver,
    async openDatabase(name) {
      const connection = await driver.openDatabase(name);
      return {
        ...connection,
        execute: (sql, params) =>
          sql.startsWith(statementStart)
            ? Promise.reject(new Error('Interrupted.'))
            : connection.execute(sql, params),
      };
    },
  };
}

describe('migrations', () => {
  it('keep unsent items, which sync after the upgrade', async () => {
    const { driver, workspace } = await setUpFiveUnsentTasks();
    const backend = createFakeBackend();
    const database = await openUserDatabase(driver, CHW_ID, UPGRADED_MIGRATIONS);
    await runSync({
      workspace: { ...workspace, database },
      syncApi: backend.createSyncApi(CHW_ID),
      onProgress: async () => undefined,
    });
    expect(backend.listRecords('task')).toHaveLength(5);
  });

  it.each(['CREATE INDEX', 'PRAGMA user_version =', 'COMMIT'])(
    'roll back when interrupted at %s, and then apply once',
    async (statementStart) => {
      const { driver } = await setUpFiveUnsentTasks();
      await expect(
        openUserDatabase(failAtStatement(driver, statementStart), CHW_ID, UPGRADED_MIGRATIONS),
      ).rejects.toThrow('Interrupted.');
      const database = await openUserDatabase(driver, CHW_ID, UPGRADED_MIGRATIONS);
      expect(await database.select({ title: schema.tasks.title }).from(schema.tasks)).toEqual(
        Array(5).fill({ title: 'Visit!' }),
      );
    },
  );

  it('refuse a database that a newer app has migrated', async () => {
    const { driver } = await setUpFiveUnsentTasks();
    await (await openUserDatabase(driver, CHW_ID, UPGRADED_MIGRATIONS)).close();
    await expect(openUserDatabase(driver, CHW_ID)).rejects.toThrow('schema version');
  });

  it('create the columns and indexes that the schema declares', async () => {
    const { database } = await createTestWorkspace();
    for (const table of Object.values(schema).filter((value) => is(value, SQLiteTable))) {
      const { name, indexes } = getTableConfig(table);
      const indexRows = await database.values<string[]>(sql`select name from pragma_index_list(${name})`);
      const columnRows = await database.values<string[]>(sql`select name from pragma_table_info(${name})`);
      expect(indexRows.flat()).toEqual(expect.arrayContaining(indexes.map(({ config }) => config.name)));
      expect(columnRows.flat().sort()).toEqual(Object.keys(getTableColumns(table)).map(toSnakeCase).sort());
    }
  });

  it('are bundled as their SQL files have them', () => {
    const files = readMigrationFiles({ migrationsFolder: 'lib/db/migrations' });
    expect(appMigrations).toEqual(files.map((file) => file.sql.map((statement) => statement.trim())));
  });
});
