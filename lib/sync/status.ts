import { countDistinct, inArray, notInArray } from 'drizzle-orm';

import { ApiError, NetworkError, type ErrorCode, type NetworkFailureReason } from '@/lib/api/errors';
import type { Instant } from '@/lib/dates';
import type { Reader } from '@/lib/db/database';
import { StorageFullError } from '@/lib/db/errors';
import { outbox, unconfirmedRecords } from '@/lib/db/schema';
import type { Workspace } from '@/lib/workspace';

import { readSyncState, type SyncState } from './syncState';

const MAX_CLOCK_SKEW_MS = 5 * 60_000;

/** The sync screen shows `lastError` from this many consecutive failures. */
export const VISIBLE_FAILURE_COUNT = 5;

export type SyncPhase = 'idle' | 'syncing' | 'offline' | 'failed' | 'session_ended';

export type SyncErrorCode = ErrorCode | NetworkFailureReason | 'storage_full' | 'unknown';

/** The part of the status that the database holds. */
export interface StoredSyncStatus {
  waitingCount: number;
  needsAttentionCount: number;
  lastSyncAt: Instant | null;
  /** Set until a full download ends; meanwhile an empty list means "still loading". */
  firstSync: { downloadedCount: number; totalCount: number | null } | null;
  hasClockWarning: boolean;
  /** A CHW's is always `own`. An admin's is `own` when the organization is too large to download. */
  scope: SyncState['scope'];
}

export interface SyncStatus extends StoredSyncStatus {
  /** False until the stored part has been read. */
  isLoaded: boolean;
  phase: SyncPhase;
  /** Consecutive failed attempts. Being offline is not a failure. */
  failureCount: number;
  lastError: SyncErrorCode | null;
}

export const INITIAL_SYNC_STATUS: SyncStatus = {
  isLoaded: false,
  phase: 'idle',
  failureCount: 0,
  lastError: null,
  waitingCount: 0,
  needsAttentionCount: 0,
  lastSyncAt: null,
  firstSync: null,
  hasClockWarning: false,
  scope: 'full',
};

export function getSyncErrorCode(error: unknown): SyncErrorCode {
  if (error instanceof ApiError) return error.code;
  if (error instanceof NetworkError) return error.reason;
  return error instanceof StorageFullError ? 'storage_full' : 'unknown';
}

function isClockWrong({ clockSkewMs, lastServerTime }: SyncState, now: Date): boolean {
  if (lastServerTime === null) return false;
  return (
    Math.abs(clockSkewMs) > MAX_CLOCK_SKEW_MS ||
    Date.parse(lastServerTime) - now.getTime() > MAX_CLOCK_SKEW_MS
  );
}

/** Counts records rather than items, because one record can have two. */
async function countRecords(
  reader: Reader,
  states: (typeof outbox.state.enumValues)[number][],
): Promise<number> {
  const row = await reader
    .select({ count: countDistinct(outbox.entityId) })
    .from(outbox)
    .where(inArray(outbox.state, states))
    .get();
  return row?.count ?? 0;
}

export async function readStoredSyncStatus({ database, clock }: Workspace): Promise<StoredSyncStatus> {
  const state = await readSyncState(database);
  const { downloadedCount, remainingCount } = state;
  return {
    waitingCount: await countRecords(database, ['unsent', 'sent']),
    needsAttentionCount: await database.$count(outbox, inArray(outbox.state, ['refused', 'conflict'])),
    lastSyncAt: state.lastSyncAt,
    firstSync: state.isDownloadComplete
      ? null
      : { downloadedCount, totalCount: remainingCount === null ? null : downloadedCount + remainingCount },
    hasClockWarning: isClockWrong(state, clock.now()),
    scope: state.scope,
  };
}

/** Counts the records that may exist only on this phone: waiting, refused, or unconfirmed since a server restore. */
export async function countUnsyncedRecords(reader: Reader): Promise<number> {
  const outboxIds = reader.select({ entityId: outbox.entityId }).from(outbox);
  const unconfirmedCount = await reader.$count(
    unconfirmedRecords,
    notInArray(unconfirmedRecords.entityId, outboxIds),
  );
  return unconfirmedCount + (await countRecords(reader, outbox.state.enumValues));
}
