import { outbox } from '@/lib/db/schema';
import { runSync } from '@/lib/sync/runSync';
import type { Workspace } from '@/lib/workspace';

import { createFakeBackend } from './fakes/backend';
import { createTestClock, createTestWorkspace } from './workspace';

export type TestPhone = Awaited<ReturnType<ReturnType<typeof createSyncScenario>['createPhone']>>;

/** A fake backend, and phones that sync with it. Each phone's clock starts at the server's time. */
export function createSyncScenario() {
  const serverClock = createTestClock();
  const backend = createFakeBackend({ clock: serverClock });

  async function createPhone(user: Workspace['user'] = backend.chw) {
    const clock = createTestClock(serverClock.now().toISOString());
    const workspace = await createTestWorkspace({ user, clock });
    const syncApi = backend.createSyncApi(user.id);
    const sync = (api = syncApi) => runSync({ workspace, syncApi: api, onProgress: async () => undefined });
    return {
      ...workspace,
      clock,
      syncApi,
      sync,
      /** The server applies the push, and the phone never learns the result. */
      async syncAndLoseResponse() {
        backend.controls.fault = 'lost_response';
        await expect(sync()).rejects.toMatchObject({ reason: 'timeout' });
        backend.controls.fault = null;
      },
      readOutbox: () => workspace.database.select().from(outbox).orderBy(outbox.sequence),
    };
  }

  return { backend, serverClock, createPhone };
}
