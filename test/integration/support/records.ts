import type { Records } from '@/dev/api/records';
import type { PullResponse, SyncApi } from '@/lib/api/syncApi';
import type { Reader } from '@/lib/db/database';
import { readRecords, RECORD_TABLES } from '@/lib/db/recordStore';
import { ENTITY_TYPES, type EntityType, type RecordsByType, type SyncedRecord } from '@/lib/records';

export type { Records };

async function collectRecords(
  listRecords: (entityType: EntityType) => Promise<SyncedRecord[]>,
): Promise<Records> {
  const entries = [];
  for (const entityType of ENTITY_TYPES) {
    entries.push([
      entityType,
      (await listRecords(entityType)).sort((first, second) => (first.id < second.id ? -1 : 1)),
    ]);
  }
  return Object.fromEntries(entries);
}

/** Returns what a new phone of this user would download, sorted by ID. */
export async function readServerRecords(syncApi: SyncApi): Promise<Records> {
  const pages: PullResponse[] = [];
  do pages.push(await syncApi.pull(pages.at(-1)?.cursor ?? null));
  while (pages.at(-1)?.hasMore);
  return collectRecords(async (entityType) =>
    pages.flatMap((page): SyncedRecord[] => page.changes[entityType] ?? []),
  );
}

export async function readPhoneRecordsOfType<Type extends EntityType>(
  reader: Reader,
  entityType: Type,
): Promise<RecordsByType[Type][]> {
  const table = RECORD_TABLES[entityType as EntityType];
  const rows = await reader.select({ id: table.id }).from(table);
  return readRecords(
    reader,
    entityType,
    rows.map((row) => row.id),
  );
}

/** Returns what a phone holds, sorted by ID. */
export function readPhoneRecords(reader: Reader): Promise<Records> {
  return collectRecords((entityType) => readPhoneRecordsOfType(reader, entityType));
}
