import { openUserDatabase } from '@/lib/db/database';
import type { Services } from '@/lib/services/services';
import type { Workspace } from '@/lib/workspace';

import { CHW_ID } from './factories';

/** Runs `work` on the CHW's database. The app must not have that database open. */
export async function withChwWorkspace<Result>(
  services: Services,
  work: (workspace: Workspace) => Promise<Result>,
) {
  const database = await openUserDatabase(services.sqlDriver, CHW_ID);
  try {
    return await work({ ...services, database, user: { id: CHW_ID, role: 'chw' } });
  } finally {
    await database.close();
  }
}
