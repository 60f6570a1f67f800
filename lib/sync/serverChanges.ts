// Stores the server's records, and defers each change that would overwrite or remove unsynced work.
import { and, eq } from 'drizzle-orm';

import { isInList, replaceRows } from '@/lib/db/bulk';
import type { Reader, Transaction } from '@/lib/db/database';
import { readRecords, removeRecords, writeRecords } from '@/lib/db/recordStore';
import { deferredChanges, outbox } from '@/lib/db/schema';
import { ENTITY_TYPES, type EntityType, type RecordsByType, type SyncedRecord } from '@/lib/records';
import type { Workspace } from '@/lib/workspace';

/** A null `record` is a removal. */
export type ServerChange = typeof deferredChanges.$inferSelect;

export type RecordLists = { [Type in EntityType]?: RecordsByType[Type][] | null };

export function toServerChanges(recordLists: RecordLists): ServerChange[] {
  return ENTITY_TYPES.flatMap((entityType) =>
    (recordLists[entityType] ?? []).map((record) => ({ entityType, entityId: record.id, record })),
  );
}

/** Compares two copies of one record. */
export function isOlderCopy(record: SyncedRecord, other: SyncedRecord): boolean {
  if ('version' in record && 'version' in other) return record.version < other.version;
  return record.updatedAt < other.updatedAt;
}

/** Returns a predicate that tells whether an outbox item holds a change back. */
async function readDeferralRule(reader: Reader): Promise<(change: ServerChange) => boolean> {
  const items = await reader
    .select({ entityId: outbox.entityId, patientId: outbox.patientId, state: outbox.state })
    .from(outbox);
  const editedIds = new Set(items.filter((item) => item.state !== 'conflict').map((item) => item.entityId));
  const retainedIds = new Set(items.flatMap((item) => [item.entityId, item.patientId]));
  return ({ entityId, record }) => (record === null ? retainedIds : editedIds).has(entityId);
}

export async function deleteDeferredChanges(
  transaction: Transaction,
  entityType: EntityType,
  ids: string[],
): Promise<void> {
  if (ids.length === 0) return;
  await transaction
    .delete(deferredChanges)
    .where(and(eq(deferredChanges.entityType, entityType), isInList(deferredChanges.entityId, ids)));
}

async function writeChanges(transaction: Transaction, changes: ServerChange[]): Promise<void> {
  for (const entityType of ENTITY_TYPES) {
    const changesOfType = changes.filter((change) => change.entityType === entityType);
    const removedIds = changesOfType
      .filter((change) => change.record === null)
      .map((change) => change.entityId);
    await removeRecords(transaction, entityType, removedIds);
    await writeRecords(
      transaction,
      entityType,
      changesOfType.flatMap((change) => change.record ?? []),
    );
    await deleteDeferredChanges(
      transaction,
      entityType,
      changesOfType.map((change) => change.entityId),
    );
  }
}

/** Applies or defers each change. Of two changes to one record, the later in `changes` counts. */
export async function applyServerChanges(transaction: Transaction, changes: ServerChange[]): Promise<void> {
  if (changes.length === 0) return;
  const latestChanges = [
    ...new Map(changes.map((change) => [`${change.entityType}/${change.entityId}`, change])).values(),
  ];
  const mustDefer = await readDeferralRule(transaction);
  await writeChanges(
    transaction,
    latestChanges.filter((change) => !mustDefer(change)),
  );
  await replaceRows(transaction, deferredChanges, latestChanges.filter(mustDefer));
}

/** Applies the deferred changes that no outbox item holds back any more. */
export async function applyDeferredChanges(transaction: Transaction): Promise<void> {
  await applyServerChanges(transaction, await transaction.select().from(deferredChanges));
}

/** Stores records that were fetched outside the pull, except those of which the phone has a newer copy. */
export function storeFetchedRecords({ database }: Workspace, recordLists: RecordLists): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const localRecords = new Map<string, SyncedRecord>();
    for (const entityType of ENTITY_TYPES) {
      const ids = (recordLists[entityType] ?? []).map((record) => record.id);
      for (const record of await readRecords(transaction, entityType, ids))
        localRecords.set(record.id, record);
    }
    const changes = toServerChanges(recordLists).filter(({ entityId, record }) => {
      const localRecord = localRecords.get(entityId);
      return !(record && localRecord && isOlderCopy(record, localRecord));
    });
    await applyServerChanges(transaction, changes);
  });
}
