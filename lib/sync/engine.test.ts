import { SessionEndedError } from '@/lib/api/errors';
import type { SyncApi } from '@/lib/api/syncApi';
import { createTask } from '@/lib/tasks/commands';
import { buildTask } from '@/test/factories';
import { createSyncScenario } from '@/test/syncScenario';

import {
  createSyncEngine,
  DEBOUNCE_MS,
  FIRST_RETRY_DELAY_MS,
  getRetryDelayMs,
  MAX_RETRY_DELAY_MS,
  SYNC_INTERVAL_MS,
} from './engine';

async function setUp(syncApiOverrides: Partial<SyncApi> = {}) {
  const { backend, createPhone } = createSyncScenario();
  const phone = await createPhone();
  const network = { isOnline: true };
  const callbacks = { onDataChanged: jest.fn(), onSessionEnded: jest.fn() };
  const syncApi = { ...phone.syncApi, ...syncApiOverrides };
  const engine = createSyncEngine({
    workspace: phone,
    syncApi,
    isOnline: () => network.isOnline,
    ...callbacks,
  });
  jest.useFakeTimers();
  return { backend, phone, network, engine, ...callbacks };
}

afterEach(() => jest.useRealTimers());

describe('timers', () => {
  it('syncs on start and then every 15 minutes', async () => {
    const { engine, backend } = await setUp();
    engine.start();
    await jest.advanceTimersByTimeAsync(2 * SYNC_INTERVAL_MS);
    expect(backend.requests).toHaveLength(3);
  });

  it('makes one sync of a burst of requests', async () => {
    const { engine, backend } = await setUp();
    for (let count = 0; count < 5; count++) engine.requestSync();
    await jest.advanceTimersByTimeAsync(10 * DEBOUNCE_MS);
    expect(backend.requests).toHaveLength(1);
  });

  it('retries after a failure until the outbox is empty', async () => {
    const { engine, backend, phone } = await setUp();
    await createTask(phone, buildTask());
    backend.controls.fault = 'server_error';
    engine.start();
    await jest.advanceTimersByTimeAsync(24 * 60 * 60_000);
    backend.controls.fault = null;
    await jest.advanceTimersByTimeAsync(MAX_RETRY_DELAY_MS);
    expect(engine.getStatus()).toMatchObject({
      phase: 'idle',
      waitingCount: 0,
      failureCount: 0,
      lastError: null,
    });
  });

  it.each([
    [1, FIRST_RETRY_DELAY_MS],
    [3, 4 * FIRST_RETRY_DELAY_MS],
    [5_000, MAX_RETRY_DELAY_MS],
  ])('waits after failure %d between half of %d ms and all of it', (failureCount, maxDelayMs) => {
    const random = jest.spyOn(Math, 'random').mockReturnValueOnce(0).mockReturnValueOnce(1);
    expect([getRetryDelayMs(failureCount), getRetryDelayMs(failureCount)]).toEqual([
      maxDelayMs / 2,
      maxDelayMs,
    ]);
    random.mockRestore();
  });

  it('leaves no timer after stop', async () => {
    const { engine } = await setUp();
    engine.start();
    await engine.syncNow();
    engine.requestSync();
    await engine.stop();
    await jest.advanceTimersByTimeAsync(0);
    expect(jest.getTimerCount()).toBe(0);
  });
});

describe('status', () => {
  it('counts a new record as waiting before the sync starts', async () => {
    const { engine, phone } = await setUp();
    await createTask(phone, buildTask());
    engine.requestSync();
    await jest.advanceTimersByTimeAsync(0);
    expect(engine.getStatus().waitingCount).toBe(1);
  });

  it('counts consecutive failures with the last error', async () => {
    const { engine, backend } = await setUp();
    backend.controls.fault = 'timeout';
    for (let attempt = 0; attempt < 5; attempt++) await engine.syncNow();
    expect(engine.getStatus()).toMatchObject({ phase: 'failed', failureCount: 5, lastError: 'timeout' });
  });

  it('makes no request and counts no failure while offline', async () => {
    const { engine, backend, network } = await setUp();
    network.isOnline = false;
    await engine.syncNow();
    expect(backend.requests).toEqual([]);
    expect(engine.getStatus()).toMatchObject({ phase: 'offline', failureCount: 0 });
  });

  it('notifies a subscriber of each phase', async () => {
    const { engine } = await setUp();
    const phases = new Set();
    engine.subscribe(() => phases.add(engine.getStatus().phase));
    await engine.syncNow();
    expect([...phases]).toEqual(['syncing', 'idle']);
  });
});

describe('a sync', () => {
  it('reports no data change when nothing changed', async () => {
    const { engine, onDataChanged } = await setUp();
    await engine.syncNow();
    onDataChanged.mockClear();
    await engine.syncNow();
    expect(onDataChanged).not.toHaveBeenCalled();
  });

  it('sends an item once when syncNow is called twice at once', async () => {
    const { engine, backend, phone } = await setUp();
    await createTask(phone, buildTask());
    await Promise.all([engine.syncNow(), engine.syncNow()]);
    expect(backend.requests.filter(({ push }) => push)).toHaveLength(1);
  });

  it('keeps the outbox and stops retrying when the session has ended', async () => {
    const push = jest
      .fn()
      .mockRejectedValue(new SessionEndedError(401, { code: 'session_expired', message: '' }));
    const { engine, phone, onSessionEnded } = await setUp({ push });
    await createTask(phone, buildTask());
    engine.start();
    await jest.advanceTimersByTimeAsync(2 * SYNC_INTERVAL_MS);
    expect(onSessionEnded).toHaveBeenCalledTimes(1);
    expect(engine.getStatus()).toMatchObject({ phase: 'session_ended', waitingCount: 1 });
  });

  it('is abandoned by stop while its request has no response', async () => {
    const { engine, phone } = await setUp({ push: () => new Promise(() => undefined) });
    await createTask(phone, buildTask());
    engine.start();
    await jest.advanceTimersByTimeAsync(0);
    await engine.stop();
    expect(await phone.readOutbox()).toMatchObject([{ state: 'sent' }]);
  });

  it('runs again after a stop and a start', async () => {
    const { engine } = await setUp();
    engine.start();
    void engine.stop();
    engine.start();
    await jest.advanceTimersByTimeAsync(0);
    expect(engine.getStatus().lastSyncAt).not.toBeNull();
  });
});
