import { and, eq, inArray, min } from 'drizzle-orm';

import type { Instant } from '@/lib/dates';
import type { Reader } from '@/lib/db/database';
import { outbox, patients, type Refusal } from '@/lib/db/schema';
import type { EntityType, RecordsByType } from '@/lib/records';

import { getReferencedIds, isPendingEdit, type OutboxItem } from './outbox';

/** An outbox item as the sync screen lists it. `entityType` narrows `record`. */
export type OutboxEntry = {
  [Type in EntityType]: { entityType: Type; record: RecordsByType[Type] };
}[EntityType] & {
  itemId: string;
  action: 'create' | 'update' | 'delete';
  updatedAt: Instant;
  /** The patient that the record is, or belongs to, if this phone holds that patient. */
  patientName: string | null;
};

export type RefusedEntry = OutboxEntry & {
  refusal: Refusal;
  /**
   * `refused`: the row still shows the user's values; editing the record or `retryItem` sends it again.
   * `patient_conflict`: review it with `readPatientConflict`.
   * `superseded`: the row shows the server's copy, and the item can only be discarded.
   */
  kind: 'refused' | 'patient_conflict' | 'superseded';
  /** How many other unsynced records `discardItem` discards with this one. */
  dependentCount: number;
};

function selectItems(reader: Reader) {
  return reader
    .select({ item: outbox, givenName: patients.givenName, familyName: patients.familyName })
    .from(outbox)
    .leftJoin(patients, eq(patients.id, outbox.patientId));
}

function toEntry({ item, ...ownerName }: Awaited<ReturnType<typeof selectItems>>[number]): OutboxEntry {
  const { givenName, familyName } = 'givenName' in item.payload ? item.payload : ownerName;
  const upsertAction = item.baseRecord === null ? 'create' : 'update';
  return {
    itemId: item.id,
    entityType: item.entityType,
    record: item.payload,
    action: item.op === 'delete' ? 'delete' : upsertAction,
    updatedAt: item.updatedAt,
    patientName: givenName === null ? null : `${givenName} ${familyName}`,
  } as OutboxEntry;
}

export function isPatientConflict(item: OutboxItem): boolean {
  return item.state === 'conflict' && item.entityType === 'patient' && item.op === 'upsert';
}

function getRefusalKind(item: OutboxItem): RefusedEntry['kind'] {
  if (item.state === 'refused') return 'refused';
  return isPatientConflict(item) ? 'patient_conflict' : 'superseded';
}

/** Returns the pending edits that reference the record which `item` would create. */
export async function readDependentItems(reader: Reader, item: OutboxItem): Promise<OutboxItem[]> {
  if (item.baseRecord !== null || item.state === 'conflict') return [];
  const patientId = item.patientId ?? item.entityId;
  const items = await reader
    .select()
    .from(outbox)
    .where(and(eq(outbox.patientId, patientId), isPendingEdit));
  return items.filter(({ payload }) => getReferencedIds(payload).includes(item.entityId));
}

/** Lists the oldest `limit` records that wait to be sent, one entry per record. */
export async function listWaitingItems(reader: Reader, limit = 100): Promise<OutboxEntry[]> {
  const firstSequences = reader
    .select({ sequence: min(outbox.sequence) })
    .from(outbox)
    .where(inArray(outbox.state, ['unsent', 'sent']))
    .groupBy(outbox.entityId);
  const rows = await selectItems(reader)
    .where(inArray(outbox.sequence, firstSequences))
    .orderBy(outbox.sequence)
    .limit(limit);
  return rows.map(toEntry);
}

/** Lists the oldest `limit` items that need the user's attention. */
export async function listRefusedItems(reader: Reader, limit = 100): Promise<RefusedEntry[]> {
  const rows = await selectItems(reader)
    .where(inArray(outbox.state, ['refused', 'conflict']))
    .orderBy(outbox.sequence)
    .limit(limit);
  return Promise.all(
    rows.map(async (row) => ({
      ...toEntry(row),
      refusal: row.item.refusal as Refusal,
      kind: getRefusalKind(row.item),
      dependentCount:
        row.item.entityType === 'screening' ? 0 : (await readDependentItems(reader, row.item)).length,
    })),
  );
}

export type RecordSyncState = 'synced' | 'waiting' | 'needs_attention';

export async function readRecordSyncState(reader: Reader, recordId: string): Promise<RecordSyncState> {
  const items = await reader
    .select({ state: outbox.state })
    .from(outbox)
    .where(eq(outbox.entityId, recordId));
  if (items.length === 0) return 'synced';
  return items.some(({ state }) => state === 'refused' || state === 'conflict')
    ? 'needs_attention'
    : 'waiting';
}
