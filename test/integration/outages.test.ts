import { createBackendEnvironment } from '@/dev/backend/environment';
import { findFreePort, LOOPBACK_HOST } from '@/dev/backend/ports';
import { startBackend, type Backend } from '@/dev/backend/startBackend';
import { updatePatient } from '@/lib/patients/commands';
import { saveScreening } from '@/lib/screenings/commands';
import { resetVisibleRecords } from '@/lib/sync/pullPage';
import { buildScreening } from '@/test/factories';

import { createPhone, type Phone } from './support/phones';
import { readServerRecords } from './support/records';
import { connectRealServer, createAdmin, createChw, PASSWORD } from './support/servers';
import { TcpRelay } from './support/TcpRelay';
import { SETUP_TIMEOUT_MS } from './support/timeouts';

const SYNCED = { phase: 'idle', waitingCount: 0, needsAttentionCount: 0 };

let backend: Backend;
let postgresRelay: TcpRelay;
let redisRelay: TcpRelay;

/** Returns an open relay to the service at `serviceUrl`, and the address that goes through it. */
async function openRelay(serviceUrl: string, defaultPort: number): Promise<[TcpRelay, URL]> {
  const url = new URL(serviceUrl);
  const relay = new TcpRelay(await findFreePort(), {
    host: url.hostname,
    port: Number(url.port || defaultPort),
  });
  await relay.open();
  url.host = `${LOOPBACK_HOST}:${relay.port}`;
  return [relay, url];
}

beforeAll(async () => {
  const name = `hodi_outages_${process.pid}_${Date.now()}`;
  const { DATABASE_URL, REDIS_URL } = createBackendEnvironment(name, { api: 0, live: 0, smtp: 0, inbox: 0 });
  let databaseUrl, redisUrl;
  [postgresRelay, databaseUrl] = await openRelay(DATABASE_URL, 5432);
  [redisRelay, redisUrl] = await openRelay(REDIS_URL!, 6379);
  // The relay must be able to read the statements.
  databaseUrl.searchParams.set('sslmode', 'disable');
  // No mail sink is started, so SMTP is unreachable in every test.
  backend = await startBackend({
    withWorker: true,
    environment: { DATABASE_URL: databaseUrl.href, REDIS_URL: redisUrl.href },
  });
}, SETUP_TIMEOUT_MS);

afterAll(async () => {
  await backend.stop();
  await Promise.all([postgresRelay.close(), redisRelay.close()]);
});

async function setUp() {
  const server = connectRealServer(backend.apiUrl);
  const admin = await createAdmin(server);
  const phone = await createPhone(await createChw(server, admin));
  return { server, admin, phone, ...(await phone.recordVisit()) };
}

/** Syncs, and runs `interrupt` when the push has written its rows and is about to commit. */
async function syncUntilCommit(phone: Phone, interrupt: () => Promise<void>) {
  let hasWritten = false;
  let interruption: Promise<void> | undefined;
  postgresRelay.inspectChunk = (chunk) => {
    hasWritten ||= chunk.includes('INSERT INTO push_receipts');
    if (!hasWritten || !chunk.includes('COMMIT')) return true;
    postgresRelay.inspectChunk = () => true;
    interruption = interrupt();
    return false;
  };
  const status = await phone.sync();
  await interruption;
  return status;
}

async function expectVisitStoredOnce(phone: Phone) {
  expect(await phone.sync()).toMatchObject(SYNCED);
  expect(await readServerRecords(phone.account.syncApi)).toMatchObject({
    patient: [{ version: 1, shortCode: 'PT-00001' }],
    screening: [{}],
  });
}

describe('a visit is stored once', () => {
  it('when the API is killed before it commits the push', async () => {
    const { phone } = await setUp();
    expect(await syncUntilCommit(phone, backend.killApi)).toMatchObject({ phase: 'failed', waitingCount: 2 });
    await backend.startApi();
    await expectVisitStoredOnce(phone);
  });

  it('when PostgreSQL goes away during the push and comes back', async () => {
    const { phone } = await setUp();
    expect(await syncUntilCommit(phone, () => postgresRelay.close())).toMatchObject({
      phase: 'failed',
      waitingCount: 2,
    });
    await postgresRelay.open();
    await expectVisitStoredOnce(phone);
  });

  it('at the first attempt after PostgreSQL dropped its idle connections', async () => {
    const { phone } = await setUp();
    await postgresRelay.close();
    await postgresRelay.open();
    await expectVisitStoredOnce(phone);
  });
});

it('an outage of PostgreSQL does not end a session that needs a new token', async () => {
  const { server, phone } = await setUp();
  await postgresRelay.close();
  const expiredPhone = await createPhone(
    await server.connect({ ...phone.account.session, accessToken: 'expired' }),
  );
  const status = await expiredPhone.sync();
  await postgresRelay.open();
  expect(status.phase).toBe('failed');
  expect(await expiredPhone.sync()).toMatchObject(SYNCED);
});

it('a patient edit whose response is lost 10 times makes one version and one activity entry', async () => {
  const { admin, phone, patient } = await setUp();
  await phone.sync();
  await updatePatient(phone, patient, { ...patient, area: 'Mathare' });
  const { syncApi } = phone.account;
  const push = syncApi.push;
  syncApi.push = (request) => push(request).then(() => Promise.reject(new Error('The response was lost.')));
  for (let attempt = 0; attempt < 10; attempt++) await phone.sync();
  syncApi.push = push;

  expect(await phone.sync()).toMatchObject(SYNCED);
  expect((await phone.readRecords()).patient).toMatchObject([{ area: 'Mathare', version: 2 }]);
  const { items } = await admin.api.request((client) =>
    client.GET('/activity', { params: { query: { action: 'updated' } } }),
  );
  expect(items).toHaveLength(1);
});

it('a screening saved before the first download leaves the phone of a CHW who lost the patient', async () => {
  const { server, admin, phone, patient } = await setUp();
  await phone.sync();
  await phone.database.runTransaction(resetVisibleRecords);
  await saveScreening(phone, buildScreening({ patientId: patient.id }));
  await server.reassignPatient(admin, patient.id, phone.user.id, admin.user.id);

  expect(await phone.sync()).toMatchObject(SYNCED);
  expect((await phone.readRecords()).screening).toEqual([]);
});

describe('with Redis and SMTP unreachable', () => {
  beforeAll(() => redisRelay.close());
  afterAll(() => redisRelay.open());

  it('an invited CHW can join and sign in', async () => {
    const { server, phone } = await setUp();
    const { user } = phone.account;
    expect((await server.authApi.signIn({ email: user.email, password: PASSWORD })).user).toEqual(user);
  });

  it('a visit syncs', async () => {
    await expectVisitStoredOnce((await setUp()).phone);
  });
});
