// After the server is restored from a backup, the phone keeps everything, pulls afresh, and sends again
// each record that the server lacks or holds older.
import { and, eq, sql } from 'drizzle-orm';

import { isInList } from '@/lib/db/bulk';
import type { Reader, Transaction } from '@/lib/db/database';
import { readRecords, RECORD_TABLES, writeRecords } from '@/lib/db/recordStore';
import { deferredChanges, outbox, patients, unconfirmedRecords } from '@/lib/db/schema';
import { ENTITY_TYPES, type EntityType, type SyncedRecord } from '@/lib/records';
import type { Workspace } from '@/lib/workspace';

import { isPendingEdit, replacePendingEdits } from './outbox';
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

async function resendRecord(
  transaction: Transaction,
  itemId: string,
  entityType: EntityType,
  record: SyncedRecord,
  serverCopy: SyncedRecord | null,
): Promise<void> {
  const version = serverCopy && 'version' in serverCopy ? serverCopy.version : 0;
  const payload = 'version' in record ? { ...record, version } : record;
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
