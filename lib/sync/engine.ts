import { SessionEndedError } from '@/lib/api/errors';
import type { SyncApi } from '@/lib/api/syncApi';
import type { Workspace } from '@/lib/workspace';

import { runSync } from './runSync';
import { getSyncErrorCode, INITIAL_SYNC_STATUS, readStoredSyncStatus, type SyncStatus } from './status';

export const DEBOUNCE_MS = 1_000;
export const SYNC_INTERVAL_MS = 15 * 60_000;
export const FIRST_RETRY_DELAY_MS = 2_000;
export const MAX_RETRY_DELAY_MS = 5 * 60_000;

export interface SyncEngineOptions {
  workspace: Workspace;
  syncApi: SyncApi;
  isOnline(): boolean;
  /** Called after a sync step has changed records or outbox items. */
  onDataChanged(): void;
  onSessionEnded(error: SessionEndedError): void;
}

export interface SyncEngine {
  /** Syncs now, and then on the interval and retry timers. */
  start(): void;
  /** Abandons any request in flight. Once it resolves, the database can be closed. */
  stop(): Promise<void>;
  /** Updates the status now and syncs shortly, so that a burst of calls makes one sync. */
  requestSync(): void;
  /** Resolves after a sync that started after this call. It never rejects; the status holds the outcome. */
  syncNow(): Promise<void>;
  /** Returns the same object until the status changes. */
  getStatus(): SyncStatus;
  /** Returns the function that unsubscribes. */
  subscribe(listener: () => void): () => void;
}

/** Exponential with a cap; the jitter keeps phones from retrying together after an outage. */
export function getRetryDelayMs(failureCount: number): number {
  const delayMs = Math.min(MAX_RETRY_DELAY_MS, FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1));
  return delayMs * (0.5 + Math.random() / 2);
}

/** Makes `syncApi` reject once `signal` aborts. Dropping a response is safe, because a push is idempotent. */
function makeAbortable(syncApi: SyncApi, signal: AbortSignal): SyncApi {
  function send<Response>(request: () => Promise<Response>): Promise<Response> {
    return new Promise((resolve, reject) => {
      const abort = (): void => reject(new Error('The sync engine was stopped.'));
      if (signal.aborted) return abort();
      signal.addEventListener('abort', abort);
      request()
        .then(resolve, reject)
        .finally(() => signal.removeEventListener('abort', abort));
    });
  }
  return {
    push: (request) => send(() => syncApi.push(request)),
    pull: (cursor) => send(() => syncApi.pull(cursor)),
  };
}

export function createSyncEngine({
  workspace,
  syncApi,
  isOnline,
  onDataChanged,
  onSessionEnded,
}: SyncEngineOptions): SyncEngine {
  const listeners = new Set<() => void>();
  let status = INITIAL_SYNC_STATUS;
  let stopController = new AbortController();
  let isStarted = false;
  let lastRun = Promise.resolve();
  let isRunQueued = false;
  let debounceTimer: ReturnType<typeof setTimeout> | undefined;
  let nextRunTimer: ReturnType<typeof setTimeout> | undefined;

  function setStatus(changes: Partial<SyncStatus>): void {
    status = { ...status, ...changes };
    listeners.forEach((listener) => listener());
  }

  async function refreshStatus(changes: Partial<SyncStatus> = {}): Promise<void> {
    const storedStatus = await readStoredSyncStatus(workspace);
    setStatus({ ...storedStatus, ...changes, isLoaded: true });
  }

  function clearTimers(): void {
    clearTimeout(debounceTimer);
    clearTimeout(nextRunTimer);
    debounceTimer = undefined;
  }

  function handleFailure(error: unknown): void {
    if (error instanceof SessionEndedError) {
      setStatus({ phase: 'session_ended' });
      onSessionEnded(error);
    } else if (isOnline()) {
      setStatus({
        phase: 'failed',
        failureCount: status.failureCount + 1,
        lastError: getSyncErrorCode(error),
      });
    } else {
      setStatus({ phase: 'offline' });
    }
  }

  async function attemptSync(signal: AbortSignal): Promise<void> {
    if (!isOnline()) return refreshStatus({ phase: 'offline' });
    await refreshStatus({ phase: 'syncing' });
    await runSync({
      workspace,
      syncApi: makeAbortable(syncApi, signal),
      async onProgress({ hasDataChanged }) {
        if (hasDataChanged) onDataChanged();
        await refreshStatus();
      },
    });
    setStatus({ phase: 'idle', failureCount: 0, lastError: null });
  }

  async function runQueuedSync(): Promise<void> {
    isRunQueued = false;
    const { signal } = stopController;
    if (signal.aborted) return;
    clearTimers();
    try {
      await attemptSync(signal);
    } catch (error) {
      if (signal.aborted) setStatus({ phase: 'idle' });
      else handleFailure(error);
    }
    if (isStarted && !signal.aborted && status.phase !== 'session_ended') {
      nextRunTimer = setTimeout(
        syncNow,
        status.phase === 'failed' ? getRetryDelayMs(status.failureCount) : SYNC_INTERVAL_MS,
      );
    }
  }

  function syncNow(): Promise<void> {
    if (!isRunQueued) {
      isRunQueued = true;
      lastRun = lastRun.then(runQueuedSync);
    }
    return lastRun;
  }

  return {
    start() {
      if (stopController.signal.aborted) stopController = new AbortController();
      isStarted = true;
      void syncNow();
    },
    stop() {
      isStarted = false;
      stopController.abort();
      clearTimers();
      return lastRun;
    },
    requestSync() {
      if (stopController.signal.aborted) return;
      // The sync that follows reads the same status, and reports a failure to read it.
      refreshStatus().catch(() => undefined);
      debounceTimer ??= setTimeout(syncNow, DEBOUNCE_MS);
    },
    syncNow,
    getStatus: () => status,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
