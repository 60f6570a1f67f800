import type { Reader, Transaction } from '@/lib/db/database';
import { syncState } from '@/lib/db/schema';

export type SyncState = typeof syncState.$inferSelect;

export const INITIAL_SYNC_STATE: SyncState = {
  id: 1,
  cursor: null,
  scope: 'full',
  lastServerTime: null,
  lastSyncAt: null,
  clockSkewMs: 0,
  isDownloadComplete: false,
  downloadedCount: 0,
  remainingCount: null,
  isRestoring: false,
};

export async function readSyncState(reader: Reader): Promise<SyncState> {
  return (await reader.select().from(syncState).get()) ?? INITIAL_SYNC_STATE;
}

export async function updateSyncState(transaction: Transaction, changes: Partial<SyncState>): Promise<void> {
  await transaction
    .insert(syncState)
    .values({ ...INITIAL_SYNC_STATE, ...changes })
    .onConflictDoUpdate({ target: syncState.id, set: changes });
}
