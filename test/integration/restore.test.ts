import { execFile } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import { PYTHON_PATH, SERVER_DIRECTORY } from '@/dev/backend/paths';
import { startBackend, type Backend } from '@/dev/backend/startBackend';
import { saveFacility } from '@/lib/facilities/commands';
import { updatePatient } from '@/lib/patients/commands';
import { changeReferralStatus, createReferral } from '@/lib/referrals/commands';
import { saveScreening } from '@/lib/screenings/commands';
import { buildFacility, buildReferral, buildScreening } from '@/test/factories';

import { createPhone, type Phone } from './support/phones';
import { readServerRecords, type Records } from './support/records';
import { connectRealServer, createAdmin, createChw } from './support/servers';
import { SETUP_TIMEOUT_MS } from './support/timeouts';

const runCommand = promisify(execFile);
const backupDirectory = mkdtempSync(path.join(tmpdir(), 'hodi-backup-'));
const backupPath = path.join(backupDirectory, 'backup.dump');

let backend: Backend;

async function restoreBackup() {
  await backend.killApi();
  await runCommand('pg_restore', [
    '--clean',
    '--single-transaction',
    '--dbname',
    backend.databaseUrl,
    backupPath,
  ]);
  await runCommand(PYTHON_PATH, ['-m', 'flask', '--app', 'hodi.wsgi', 'sync', 'mark-restored'], {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, ...backend.environment },
  });
  await backend.startApi();
}

async function setUpOrganization() {
  const server = connectRealServer(backend.apiUrl);
  const admin = await createAdmin(server);
  const chw = await createPhone(await createChw(server, admin));
  const otherChw = await createPhone(await createChw(server, admin));
  const oldVisit = await chw.recordVisit();
  await chw.sync();
  return { server, admin: await createPhone(admin), chw, otherChw, oldVisit };
}

type Organization = Awaited<ReturnType<typeof setUpOrganization>>;

/** Leaves work of each kind on the server, where the restore will lose it, and returns the server's records. */
async function workAfterBackup({ admin, chw, oldVisit }: Organization): Promise<Records> {
  const facility = await saveFacility(admin, buildFacility());
  await admin.sync();
  await chw.sync();
  await updatePatient(chw, oldVisit.patient, { ...oldVisit.patient, area: 'Mathare' });
  const { patient, screening } = await chw.recordVisit();
  const referral = await createReferral(
    chw,
    buildReferral({ patientId: patient.id, screeningId: screening.id, facilityId: facility.id }),
  );
  await chw.sync();
  await admin.sync();
  await changeReferralStatus(admin, referral.id, 'received');
  await admin.sync();
  await chw.sync();
  return readServerRecords(admin.account.syncApi);
}

async function syncInOrder(phones: Phone[]) {
  const statuses = [];
  for (const phone of [...phones, ...phones]) statuses.push(await phone.sync());
  return statuses.slice(phones.length);
}

/** A patient that the restore lost gets a new short code. */
function omitShortCodes(records: Records) {
  return { ...records, patient: records.patient.map(({ shortCode, ...patient }) => patient) };
}

const SYNC_ORDERS = [
  ['admin', 'chw'],
  ['chw', 'admin'],
] as const;
const scenarios: { organization: Organization; recordsBeforeRestore: Records }[] = [];

// One restore serves every test, each with an organization of its own.
beforeAll(async () => {
  backend = await startBackend();
  const organizations = [];
  for (let count = 0; count < SYNC_ORDERS.length + 2; count++) organizations.push(await setUpOrganization());
  await runCommand('pg_dump', ['--format', 'custom', '--file', backupPath, backend.databaseUrl]);
  for (const organization of organizations)
    scenarios.push({ organization, recordsBeforeRestore: await workAfterBackup(organization) });

  const { server, admin, chw, otherChw, oldVisit } = organizations.at(-1)!;
  await server.reassignPatient(admin.account, oldVisit.patient.id, chw.user.id, otherChw.user.id);
  await otherChw.sync();
  await saveScreening(otherChw, buildScreening({ patientId: oldVisit.patient.id }));
  await otherChw.sync();

  await restoreBackup();
}, SETUP_TIMEOUT_MS);

afterAll(async () => {
  await backend.stop();
  rmSync(backupDirectory, { recursive: true });
});

describe('after an older backup is restored', () => {
  it.each(SYNC_ORDERS.map((order, index) => ({ order, index })))(
    'phones that sync in the order $order bring back every record with its author',
    async ({ order, index }) => {
      const { organization, recordsBeforeRestore } = scenarios[index]!;
      const statuses = await syncInOrder(order.map((name) => organization[name]));
      expect(statuses).toMatchObject(
        order.map(() => ({ phase: 'idle', waitingCount: 0, needsAttentionCount: 0 })),
      );
      const records = await readServerRecords(organization.admin.account.syncApi);
      expect(omitShortCodes(records)).toEqual(omitShortCodes(recordsBeforeRestore));
      expect(await organization.chw.readRecords()).toEqual(records);
    },
  );

  it('a new patient gets a short code that no lost patient had', async () => {
    const { organization, recordsBeforeRestore } = scenarios.at(-2)!;
    await organization.otherChw.recordVisit();
    await organization.otherChw.sync();
    const [patient] = (await organization.otherChw.readRecords()).patient;
    expect(patient?.shortCode).toMatch(/^PT-\d+$/);
    expect(recordsBeforeRestore.patient.map(({ shortCode }) => shortCode)).not.toContain(patient?.shortCode);
  });

  it('a screening of a patient whose reassignment was lost syncs once the admin reassigns again', async () => {
    const { server, admin, chw, otherChw, oldVisit } = scenarios.at(-1)!.organization;
    expect(await otherChw.sync()).toMatchObject({ needsAttentionCount: 1 });
    await server.reassignPatient(admin.account, oldVisit.patient.id, chw.user.id, otherChw.user.id);
    await syncInOrder([otherChw]);
    expect(await otherChw.sync()).toMatchObject({ waitingCount: 0, needsAttentionCount: 0 });
    expect((await readServerRecords(otherChw.account.syncApi)).screening).toHaveLength(2);
  });
});
