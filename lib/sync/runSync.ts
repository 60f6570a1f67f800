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

/** `hasNewItems` means that the page has made outbox items ready to send. */
async function pullPage({
  workspace,
  syncApi,
  onProgress,
}: SyncContext): Promise<{ hasMore: boolean; hasNewItems: boolean }> {
  const state = await readSyncState(workspace.database);
  const page = await syncApi.pull(state.cursor);
  const hasNewItems = await workspace.database.runTransaction((transaction) =>
    storePullPage(transaction, workspace, page),
  );
  await onProgress({
    hasDataChanged: !state.isDownloadComplete || countPageRecords(page) + page.removals.length > 0,
  });
  return { hasMore: page.hasMore, hasNewItems };
}

/** Returns whether the pull has made outbox items ready to send. */
async function pullChanges(context: SyncContext): Promise<boolean> {
  let hasNewItems = false;
  for (;;) {
    const page = await pullPage(context);
    hasNewItems ||= page.hasNewItems;
    if (!page.hasMore) return hasNewItems;
  }
}

async function pushOutbox(context: SyncContext): Promise<void> {
  const { workspace, syncApi, onProgress } = context;
  const { database, clock, createId } = workspace;
  for (;;) {
    const batch = await database.runTransaction(claimBatch);
    if (batch.length === 0) return;

    const { cursor } = await readSyncState(database);
    if (cursor === null) {
      // A download carries no removals from before its first page. A record pushed before that page,
      // for a patient who has moved to someone else, would stay on this phone.
      await pullPage(context);
      continue;
    }
    const response = await syncApi.push({
      sentAt: clock.now().toISOString(),
      cursor,
      items: batch.map(toPushItem),
    });
    await database.runTransaction(async (transaction) => {
      await applyPushResults(transaction, batch, response.results, createId);
      await updateSyncState(transaction, measureClock(clock, response.serverTime));
    });
    await onProgress({ hasDataChanged: true });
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
