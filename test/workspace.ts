import { randomUUID } from 'node:crypto';

import initSqlJs from 'sql.js';

import { createSqlJsDriver } from '@/dev/sqlJsDriver';
import { openUserDatabase, type Database } from '@/lib/db/database';
import type { SqlDriver } from '@/lib/db/driver';
import { writeRecords } from '@/lib/db/recordStore';
import { ENTITY_TYPES } from '@/lib/records';
import type { Clock } from '@/lib/services/clock';
import type { RecordLists } from '@/lib/sync/serverChanges';
import type { Workspace } from '@/lib/workspace';

import { CHW_ID } from './factories';

export interface TestClock extends Clock {
  set(time: string | number): void;
  advance(durationMs: number): void;
}

export function createTestClock(startTime = '2026-01-12T09:00:00.000Z'): TestClock {
  let timeMs = Date.parse(startTime);
  return {
    now: () => new Date(timeMs),
    set: (time) => void (timeMs = new Date(time).getTime()),
    advance: (durationMs) => void (timeMs += durationMs),
  };
}

/** Each driver has its own set of in-memory databases, as each phone does. */
export async function createTestDriver(): Promise<SqlDriver> {
  return createSqlJsDriver(await initSqlJs());
}

interface TestWorkspaceOptions {
  user?: Workspace['user'];
  clock?: Clock;
  driver?: SqlDriver;
}

export async function createTestWorkspace(options: TestWorkspaceOptions = {}): Promise<Workspace> {
  const {
    user = { id: CHW_ID, role: 'chw' },
    clock = createTestClock(),
    driver = await createTestDriver(),
  } = options;
  return { database: await openUserDatabase(driver, user.id), user, clock, createId: () => randomUUID() };
}

/** Stores records as if they had been pulled. */
export function seedDatabase(database: Database, recordLists: RecordLists): Promise<void> {
  return database.runTransaction(async (transaction) => {
    for (const entityType of ENTITY_TYPES)
      await writeRecords(transaction, entityType, recordLists[entityType] ?? []);
  });
}
