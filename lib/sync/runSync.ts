import { ApiError } from '@/lib/api/errors';
import type { SyncApi } from '@/lib/api/syncApi';
import type { Workspace } from '@/lib/workspace';

import { countPageRecords, resetVisibleRecords, storePullPage } from './pullPage';
import { claimBatch, toPushItem } from './pushBatch';
import { applyPushResults } from './pushResults';
import { beginRestore } from './restore';
import { measureClock, readSyncState, updateSyncState } from './syncState';

/** A server that keeps answering 410 fails the sync, which then retries with backoff. */
const MAX_RESET_COUNT = 2;

export interface SyncContext {
  workspace: Workspace;
  syncApi: SyncApi;
  /** Called after each committed step. */
  onProgress(progress: { hasDataChanged: boolean }): Promise<void>;
}

async function pushOutbox({ workspace, syncApi, onProgress }: SyncContext): Promise<void> {
  const { database, clock, createId } = workspace;
  for (;;) {
    const batch = await database.runTransaction(claimBatch);
    if (batch.length === 0) return;

    const { cursor } = await readSyncState(database);
    const response = await syncApi.push({
      sentAt: clock.now().toISOString(),
      cursor: cursor ?? undefined,
      items: batch.map(toPushItem),
    });
    await database.runTransaction(async (transaction) => {
      await applyPushResults(transaction, batch, response.results, createId);
      await updateSyncState(transaction, measureClock(clock, response.serverTime));
    });
    await onProgress({ hasDataChanged: true });
  }
}

/** Returns whether the pull has made outbox items ready to send. */
async function pullChanges({ workspace, syncApi, onProgress }: SyncContext): Promise<boolean> {
  let hasNewItems = false;
  for (;;) {
    const state = await readSyncState(workspace.database);
    const page = await syncApi.pull(state.cursor);
    if (await workspace.database.runTransaction((transaction) => storePullPage(transaction, workspace, page)))
      hasNewItems = true;
    await onProgress({
      hasDataChanged: !state.isDownloadComplete || countPageRecords(page) + page.removals.length > 0,
    });
    if (!page.hasMore) return hasNewItems;
  }
}

/** Pushes, then pulls. Rejects on the first failed request; every completed step stays committed. */
export async function runSync(context: SyncContext): Promise<void> {
  const { database } = context.workspace;
  for (let resetCount = 0; ; resetCount += 1) {
    try {
      // After a restore, the outbox is complete only once the phone has seen what the server holds.
      if (!(await readSyncState(database)).isRestoring) await pushOutbox(context);
      while (await pullChanges(context)) await pushOutbox(context);
      return;
    } catch (error) {
      if (!(error instanceof ApiError) || resetCount === MAX_RESET_COUNT) throw error;
      if (error.code === 'server_restored') await database.runTransaction(beginRestore);
      else if (error.code === 'visibility_changed') await database.runTransaction(resetVisibleRecords);
      else throw error;
      await context.onProgress({ hasDataChanged: true });
    }
  }
}
