import { and, eq, isNull, ne } from 'drizzle-orm';

import type { Reader, Transaction } from '@/lib/db/database';
import { outbox } from '@/lib/db/schema';
import type { EntityType, SyncedRecord } from '@/lib/records';

export type OutboxItem = typeof outbox.$inferSelect;

export type NewOutboxItem = Pick<
  OutboxItem,
  'id' | 'entityType' | 'op' | 'payload' | 'baseRecord' | 'updatedAt'
>;

/** A conflict only keeps the user's values for review; its row follows the server again. */
export const isPendingEdit = ne(outbox.state, 'conflict');

export function getPatientId(record: SyncedRecord): string | null {
  return 'patientId' in record ? record.patientId : null;
}

/** Returns the IDs of the records that the server must have before it can accept `record`. */
export function getReferencedIds(record: SyncedRecord): string[] {
  return [
    getPatientId(record),
    'screeningId' in record ? record.screeningId : null,
    'facilityId' in record ? record.facilityId : null,
    'referralId' in record ? record.referralId : null,
  ].filter((id) => id !== null);
}

/** Returns a record's pending edits, oldest first: at most one sent item, then at most one other. */
export function readPendingEdits(
  reader: Reader,
  entityType: EntityType,
  entityId: string,
): Promise<OutboxItem[]> {
  return reader
    .select()
    .from(outbox)
    .where(and(eq(outbox.entityId, entityId), eq(outbox.entityType, entityType), isPendingEdit))
    .orderBy(outbox.sequence);
}

export async function insertOutboxItem(transaction: Transaction, item: NewOutboxItem): Promise<void> {
  await transaction
    .insert(outbox)
    .values({ ...item, entityId: item.payload.id, patientId: getPatientId(item.payload), state: 'unsent' });
}

export async function updateOutboxItem(
  transaction: Transaction,
  item: OutboxItem,
  changes: Partial<Omit<OutboxItem, 'sequence' | 'patientId'>>,
): Promise<void> {
  const patientId = getPatientId(changes.payload ?? item.payload);
  await transaction
    .update(outbox)
    .set({ ...changes, patientId })
    .where(eq(outbox.sequence, item.sequence));
}

/** Queues `item` again in its position, under `newId`, because the server replays the result of a used ID. */
export function reissueOutboxItem(
  transaction: Transaction,
  item: OutboxItem,
  newId: string,
  changes: Partial<NewOutboxItem> = {},
): Promise<void> {
  return updateOutboxItem(transaction, item, { ...changes, id: newId, state: 'unsent', refusal: null });
}

export async function deleteOutboxItem(transaction: Transaction, item: OutboxItem): Promise<void> {
  await transaction.delete(outbox).where(eq(outbox.sequence, item.sequence));
}

/** Returns the IDs of the records that the server does not have yet. */
export async function readUncreatedIds(reader: Reader): Promise<Set<string>> {
  const items = await reader
    .select({ entityId: outbox.entityId })
    .from(outbox)
    .where(and(isNull(outbox.baseRecord), isPendingEdit));
  return new Set(items.map((item) => item.entityId));
}

/** Replaces the pending edits of `item`'s record with `item`. */
export async function replacePendingEdits(transaction: Transaction, item: NewOutboxItem): Promise<void> {
  await transaction
    .delete(outbox)
    .where(and(eq(outbox.entityId, item.payload.id), eq(outbox.entityType, item.entityType), isPendingEdit));
  await insertOutboxItem(transaction, item);
}
