import type { PullResponse } from '@/lib/api/syncApi';
import { replaceRows } from '@/lib/db/bulk';
import type { Transaction } from '@/lib/db/database';
import { RECORD_TABLES } from '@/lib/db/recordStore';
import { members, templates } from '@/lib/db/schema';
import { ENTITY_TYPES } from '@/lib/records';
import type { Workspace } from '@/lib/workspace';

import { finishRestore, readUnconfirmedIds, reconcileRestoredPage, releaseStalledItems } from './restore';
import { applyServerChanges, toServerChanges, type ServerChange } from './serverChanges';
import { measureClock, NEW_DOWNLOAD_STATE, readSyncState, updateSyncState } from './syncState';

export function countPageRecords({ changes }: PullResponse): number {
  return Object.values(changes).reduce((count, records) => count + (records?.length ?? 0), 0);
}

/**
 * Stores a page together with its cursor, so that an interrupted sync resumes after the last whole page.
 * Returns whether the page has made outbox items ready to send.
 */
export async function storePullPage(
  transaction: Transaction,
  workspace: Workspace,
  page: PullResponse,
): Promise<boolean> {
  const state = await readSyncState(transaction);
  // Removals come first: a record that is in both lists was lost and then regained.
  const pageChanges: ServerChange[] = [
    ...page.removals.map(({ entityType, id }) => ({ entityType, entityId: id, record: null })),
    ...toServerChanges(page.changes),
  ];
  const changes = state.isRestoring
    ? await reconcileRestoredPage(transaction, workspace, pageChanges)
    : pageChanges;
  const hasReleasedItems = await releaseStalledItems(transaction, workspace, changes);
  await applyServerChanges(transaction, changes);
  await replaceRows(transaction, members, page.changes.user ?? []);
  await replaceRows(
    transaction,
    templates,
    (page.changes.template ?? []).map((definition) => ({
      id: definition.id,
      version: definition.version,
      definition,
    })),
  );
  if (state.isRestoring && !page.hasMore) await finishRestore(transaction, workspace);

  await updateSyncState(transaction, {
    ...measureClock(workspace.clock, page.serverTime),
    cursor: page.cursor,
    scope: page.scope,
    ...(page.hasMore
      ? {
          downloadedCount: state.downloadedCount + countPageRecords(page),
          remainingCount: page.remainingCount ?? null,
        }
      : { downloadedCount: 0, remainingCount: null, isDownloadComplete: true, lastSyncAt: page.serverTime }),
  });
  return hasReleasedItems || state.isRestoring;
}

/**
 * Removes every record after the user's visibility changed, so that the next pull starts afresh.
 * A row with unsynced work gets a deferred removal, which the pull replaces if the row is still visible.
 */
export async function resetVisibleRecords(transaction: Transaction): Promise<void> {
  for (const entityType of ENTITY_TYPES) {
    const table = RECORD_TABLES[entityType];
    const rows = await transaction.select({ id: table.id }).from(table);
    const unconfirmedIds = new Set(await readUnconfirmedIds(transaction, entityType));
    await applyServerChanges(
      transaction,
      rows
        .filter(({ id }) => !unconfirmedIds.has(id))
        .map(({ id }) => ({ entityType, entityId: id, record: null })),
    );
  }
  await transaction.delete(members);
  await updateSyncState(transaction, NEW_DOWNLOAD_STATE);
}
