import { and, gt, inArray } from 'drizzle-orm';

import type { PushItem } from '@/lib/api/syncApi';
import { isInList } from '@/lib/db/bulk';
import type { Transaction } from '@/lib/db/database';
import { outbox } from '@/lib/db/schema';

import { getReferencedIds, readUncreatedIds, type OutboxItem } from './outbox';

const MAX_BATCH_SIZE = 500;

async function selectBatch(transaction: Transaction): Promise<OutboxItem[]> {
  const uncreatedIds = await readUncreatedIds(transaction);
  const seenIds = new Set<string>();
  const batch = new Map<string, OutboxItem>();
  let lastSequence = 0;

  for (;;) {
    const items = await transaction
      .select()
      .from(outbox)
      .where(and(gt(outbox.sequence, lastSequence), inArray(outbox.state, ['unsent', 'sent'])))
      .orderBy(outbox.sequence)
      .limit(MAX_BATCH_SIZE);
    for (const item of items) {
      const areReferencesReady = getReferencedIds(item.payload).every(
        (id) => !uncreatedIds.has(id) || batch.has(id),
      );
      if (!seenIds.has(item.entityId) && (areReferencesReady || item.op === 'delete'))
        batch.set(item.entityId, item);
      if (batch.size === MAX_BATCH_SIZE) return [...batch.values()];
      seenIds.add(item.entityId);
      lastSequence = item.sequence;
    }
    if (items.length < MAX_BATCH_SIZE) return [...batch.values()];
  }
}

/**
 * Marks the next push's items as sent and returns them: oldest first, one per record, and none that
 * references a record which neither the server nor the batch has.
 */
export async function claimBatch(transaction: Transaction): Promise<OutboxItem[]> {
  const batch = await selectBatch(transaction);
  if (batch.length > 0) {
    await transaction
      .update(outbox)
      .set({ state: 'sent' })
      .where(
        isInList(
          outbox.id,
          batch.map((item) => item.id),
        ),
      );
  }
  return batch;
}

export function toPushItem({ id, entityType, entityId, op, payload, updatedAt }: OutboxItem): PushItem {
  return { id, entityType, op, payload: op === 'delete' ? { id: entityId } : payload, updatedAt };
}
