import { registerPatient } from '@/lib/patients/commands';
import { saveScreening } from '@/lib/screenings/commands';
import { createSyncEngine } from '@/lib/sync/engine';
import { buildPatientDetails, buildScreening } from '@/test/factories';
import { createTestWorkspace } from '@/test/workspace';

import { readPhoneRecords } from './records';
import type { Account } from './servers';

export type Phone = Awaited<ReturnType<typeof createPhone>>;

/** The app's database and sync engine for `account`, after a first sync. */
export async function createPhone(account: Account) {
  const workspace = await createTestWorkspace({ user: account.user, clock: { now: () => new Date() } });
  const engine = createSyncEngine({
    workspace,
    syncApi: account.syncApi,
    isOnline: () => true,
    onDataChanged: jest.fn(),
    onSessionEnded: jest.fn(),
  });
  const phone = {
    ...workspace,
    account,
    /** Resolves with the status after one attempt. */
    sync: () => engine.syncNow().then(engine.getStatus),
    readRecords: () => readPhoneRecords(workspace.database),
    async recordVisit() {
      const patient = await registerPatient(workspace, buildPatientDetails());
      const screening = await saveScreening(workspace, {
        ...buildScreening({ patientId: patient.id }),
        performedAt: undefined,
      });
      return { patient, screening };
    },
  };
  await phone.sync();
  return phone;
}
