import type { Instant } from '@/lib/dates';
import type { Reader, Transaction } from '@/lib/db/database';
import { syncState } from '@/lib/db/schema';
import type { Clock } from '@/lib/services/clock';

export type SyncState = typeof syncState.$inferSelect;

/** Makes the next pull a full download. */
export const NEW_DOWNLOAD_STATE = {
  cursor: null,
  isDownloadComplete: false,
  downloadedCount: 0,
  remainingCount: null,
};

const INITIAL_SYNC_STATE: SyncState = {
  ...NEW_DOWNLOAD_STATE,
  id: 1,
  scope: 'full',
  lastServerTime: null,
  lastSyncAt: null,
  clockSkewMs: 0,
  isRestoring: false,
};

export function measureClock(
  clock: Clock,
  serverTime: Instant,
): Pick<SyncState, 'lastServerTime' | 'clockSkewMs'> {
  return { lastServerTime: serverTime, clockSkewMs: clock.now().getTime() - Date.parse(serverTime) };
}

export async function readSyncState(reader: Reader): Promise<SyncState> {
  return (await reader.select().from(syncState).get()) ?? INITIAL_SYNC_STATE;
}

export async function updateSyncState(transaction: Transaction, changes: Partial<SyncState>): Promise<void> {
  await transaction
    .insert(syncState)
    .values({ ...INITIAL_SYNC_STATE, ...changes })
    .onConflictDoUpdate({ target: syncState.id, set: changes });
}
