// After the server is restored from a backup, the phone keeps everything, pulls afresh, and sends again
// each record that the server lacks or holds older.
import { and, eq, inArray, isNull, sql } from 'drizzle-orm';

import { isInList } from '@/lib/db/bulk';
import type { Reader, Transaction } from '@/lib/db/database';
import { readRecords, RECORD_TABLES, writeRecords } from '@/lib/db/recordStore';
import { deferredChanges, outbox, patients, unconfirmedRecords } from '@/lib/db/schema';
import { ENTITY_TYPES, type EntityType, type SyncedRecord } from '@/lib/records';
import type { Workspace } from '@/lib/workspace';

import {
  deleteOutboxItem,
  getReferencedIds,
  isPendingEdit,
  reissueOutboxItem,
  replacePendingEdits,
} from './outbox';
import type { ServerChange } from './serverChanges';
import { NEW_DOWNLOAD_STATE, updateSyncState } from './syncState';

/** A record that the phone got from the server, or had accepted by it, before the restore. */
interface LocalCopy {
  /** The row, including pending edits. */
  record: SyncedRecord;
  /** The record as the server last held it; null if the server never had it. */
  syncedRecord: SyncedRecord | null;
}

export async function beginRestore(transaction: Transaction): Promise<void> {
  await transaction.delete(deferredChanges);
  for (const entityType of ENTITY_TYPES) {
    await transaction.run(
      sql`insert or ignore into ${unconfirmedRecords} select ${entityType}, id from ${RECORD_TABLES[entityType]}`,
    );
  }
  await updateSyncState(transaction, { ...NEW_DOWNLOAD_STATE, isRestoring: true });
}

export async function readUnconfirmedIds(reader: Reader, entityType: EntityType): Promise<string[]> {
  const rows = await reader
    .select()
    .from(unconfirmedRecords)
    .where(eq(unconfirmedRecords.entityType, entityType));
  return rows.map((row) => row.entityId);
}

async function readLocalCopies(reader: Reader, entityType: EntityType, ids: string[]): Promise<LocalCopy[]> {
  const edits = await reader
    .select()
    .from(outbox)
    .where(and(isInList(outbox.entityId, ids), isPendingEdit))
    .orderBy(outbox.sequence);
  // Reversed, so that each record's oldest edit is the one that stays in the map.
  const oldestEdits = new Map(edits.reverse().map((edit) => [edit.entityId, edit]));
  return (await readRecords(reader, entityType, ids)).map((record) => {
    const oldestEdit = oldestEdits.get(record.id);
    return { record, syncedRecord: oldestEdit ? oldestEdit.baseRecord : record };
  });
}

function hasLostChanges(syncedRecord: SyncedRecord, serverCopy: SyncedRecord): boolean {
  if (
    'history' in syncedRecord &&
    'history' in serverCopy &&
    syncedRecord.history.length > serverCopy.history.length
  )
    return true;
  return syncedRecord.updatedAt > serverCopy.updatedAt;
}

/** The records that a CHW may not create come back from the phones of those who may. */
function canRecreate(
  user: Workspace['user'],
  entityType: EntityType,
  record: SyncedRecord,
  patientIds: Set<string>,
): boolean {
  if (user.role === 'admin') return true;
  if ('assigneeId' in record) return record.assigneeId === user.id;
  if ('incoming' in record) return patientIds.has(record.patientId);
  return entityType !== 'facility';
}

function withServerVersion(record: SyncedRecord, serverCopy: SyncedRecord | null): SyncedRecord {
  const version = serverCopy && 'version' in serverCopy ? serverCopy.version : 0;
  return 'version' in record ? { ...record, version } : record;
}

async function resendRecord(
  transaction: Transaction,
  itemId: string,
  entityType: EntityType,
  record: SyncedRecord,
  serverCopy: SyncedRecord | null,
): Promise<void> {
  const payload = withServerVersion(record, serverCopy);
  if (payload !== record) await writeRecords(transaction, entityType, [payload]);
  await replacePendingEdits(transaction, {
    id: itemId,
    entityType,
    op: 'upsert',
    payload,
    baseRecord: serverCopy,
    updatedAt: record.updatedAt,
  });
}

/** Queues the local records that are newer than their copies in `changes`, and returns the changes to apply. */
export async function reconcileRestoredPage(
  transaction: Transaction,
  workspace: Workspace,
  changes: ServerChange[],
): Promise<ServerChange[]> {
  const unconfirmedIds = new Set<string>();
  for (const entityType of ENTITY_TYPES) {
    const serverCopies = new Map(
      changes.flatMap((change) =>
        change.entityType === entityType && change.record ? [[change.entityId, change.record] as const] : [],
      ),
    );
    const idsOfType = await readUnconfirmedIds(transaction, entityType);
    const deliveredIds = idsOfType.filter((id) => serverCopies.has(id));
    for (const id of idsOfType) unconfirmedIds.add(id);

    for (const { record, syncedRecord } of await readLocalCopies(transaction, entityType, deliveredIds)) {
      const serverCopy = serverCopies.get(record.id);
      if (serverCopy && syncedRecord && hasLostChanges(syncedRecord, serverCopy)) {
        await resendRecord(transaction, workspace.createId(), entityType, record, serverCopy);
      }
    }
    await transaction
      .delete(unconfirmedRecords)
      .where(
        and(
          eq(unconfirmedRecords.entityType, entityType),
          isInList(unconfirmedRecords.entityId, deliveredIds),
        ),
      );
  }
  // A removal from before the backup says nothing about what the phone received after it.
  return changes.filter((change) => change.record !== null || !unconfirmedIds.has(change.entityId));
}

/** Queues the records that the complete pull did not deliver. */
export async function finishRestore(transaction: Transaction, workspace: Workspace): Promise<void> {
  const patientRows = await transaction.select({ id: patients.id }).from(patients);
  const patientIds = new Set(patientRows.map((row) => row.id));
  for (const entityType of ENTITY_TYPES) {
    const missingIds = await readUnconfirmedIds(transaction, entityType);
    for (const { record, syncedRecord } of await readLocalCopies(transaction, entityType, missingIds)) {
      if (syncedRecord && canRecreate(workspace.user, entityType, record, patientIds)) {
        await resendRecord(transaction, workspace.createId(), entityType, record, null);
      }
    }
  }
  await transaction.delete(unconfirmedRecords);
  await updateSyncState(transaction, { isRestoring: false });
}

/**
 * A re-sent record can be refused only because another phone has yet to re-send what it references, or the
 * admin has yet to repeat a lost reassignment. When `changes` shows that this has happened, the item is queued
 * again, or dropped if the server now holds the same copy. Returns whether any item was affected.
 */
export async function releaseStalledItems(
  transaction: Transaction,
  workspace: Workspace,
  changes: ServerChange[],
): Promise<boolean> {
  const serverCopies = new Map(changes.map((change) => [change.entityId, change.record]));
  if (serverCopies.size === 0) return false;
  const creations = await transaction
    .select()
    .from(outbox)
    .where(and(isNull(outbox.baseRecord), inArray(outbox.state, ['unsent', 'refused'])));

  let hasReleased = false;
  for (const item of creations) {
    const serverCopy = serverCopies.get(item.entityId);
    const hasReferenceArrived =
      item.refusal?.code === 'reference_missing' &&
      getReferencedIds(item.payload).some((id) => serverCopies.get(id));
    if (serverCopy?.updatedAt === item.payload.updatedAt) {
      await deleteOutboxItem(transaction, item);
    } else if (serverCopy) {
      // An older patient goes with version 0, so the server reports a conflict for the user to review.
      const payload = withServerVersion(
        item.payload,
        hasLostChanges(item.payload, serverCopy) ? serverCopy : null,
      );
      await reissueOutboxItem(transaction, item, workspace.createId(), { payload, baseRecord: serverCopy });
      await writeRecords(transaction, item.entityType, [payload]);
    } else if (hasReferenceArrived) {
      await reissueOutboxItem(transaction, item, workspace.createId());
    } else {
      continue;
    }
    hasReleased = true;
  }
  return hasReleased;
}
