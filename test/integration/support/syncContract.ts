import { randomUUID } from 'node:crypto';

import type { PushItem } from '@/lib/api/syncApi';
import {
  ENTITY_TYPES,
  type EntityType,
  type Referral,
  type ReferralStatus,
  type SyncedRecord,
} from '@/lib/records';
import { buildFacility, buildPatient, buildReferral, buildScreening, buildTask } from '@/test/factories';
import { TEMPLATES } from '@/test/templates';

import { readServerRecords } from './records';
import { createAdmin, createChw, type Account, type TestServer } from './servers';

const EARLIER = '2026-01-06T09:00:00.000Z';
const LATER = '2026-01-07T09:00:00.000Z';

function buildItem(entityType: EntityType, payload: SyncedRecord): PushItem {
  return { id: randomUUID(), entityType, op: 'upsert', payload, updatedAt: payload.updatedAt };
}

function buildDeleteItem(entityType: EntityType, id: string): PushItem {
  return { id: randomUUID(), entityType, op: 'delete', payload: { id }, updatedAt: LATER };
}

function addSteps(referral: Referral, { user }: Account, statuses: ReferralStatus[]): Referral {
  const entries = statuses.map((status) => ({ status, by: user.id, at: LATER, note: 'By phone' }));
  return {
    ...referral,
    status: statuses.at(-1)!,
    history: [...referral.history, ...entries],
    updatedAt: LATER,
  };
}

async function pushItems({ syncApi }: Account, ...items: PushItem[]) {
  return (await syncApi.push({ sentAt: new Date().toISOString(), items })).results;
}

export function defineSyncContract(createServer: () => TestServer): void {
  async function setUp() {
    const server = createServer();
    const admin = await createAdmin(server);
    const chw = await createChw(server, admin);
    const chwId = chw.user.id;
    const facility = buildFacility();
    const patient = buildPatient({ assignedChwId: chwId, createdBy: chwId, shortCode: 'PT-00001' });
    const screening = buildScreening({ patientId: patient.id, performedBy: chwId });
    const referral = buildReferral({
      patientId: patient.id,
      screeningId: screening.id,
      facilityId: facility.id,
      createdBy: chwId,
    });
    const task = buildTask({
      assigneeId: chwId,
      patientId: patient.id,
      referralId: referral.id,
      type: 'follow_up',
    });
    await pushItems(admin, buildItem('facility', facility));
    const results = await pushItems(
      chw,
      buildItem('patient', { ...patient, version: 0, shortCode: null }),
      buildItem('screening', screening),
      buildItem('referral', referral),
      buildItem('task', task),
    );
    const { cursor } = await chw.syncApi.pull(null);
    return { server, admin, chw, results, cursor, facility, patient, screening, referral, task };
  }

  async function setUpDeletedPatient() {
    const scenario = await setUp();
    const patient = { ...scenario.patient, id: randomUUID() };
    await pushItems(scenario.chw, buildItem('patient', { ...patient, version: 0 }));
    await pushItems(scenario.admin, buildDeleteItem('patient', patient.id));
    return { ...scenario, patient };
  }

  it.each(ENTITY_TYPES)('returns a pushed %s unchanged', async (entityType) => {
    const scenario = await setUp();
    expect((await readServerRecords(scenario.chw.syncApi))[entityType]).toEqual([scenario[entityType]]);
  });

  it.each(ENTITY_TYPES)("refuses another organization's %s", async (entityType) => {
    const scenario = await setUp();
    const [result] = await pushItems(
      await createAdmin(scenario.server),
      buildItem(entityType, scenario[entityType]),
    );
    expect(result).toEqual({ id: expect.any(String), status: 403, code: 'forbidden' });
  });

  it.each(['screening', 'task'] as const)(
    'answers an older edit of a %s with the newer copy',
    async (entityType) => {
      const scenario = await setUp();
      const { admin, chw } = scenario;
      const newerRecord = { ...scenario[entityType], updatedAt: LATER };
      await pushItems(admin, buildItem(entityType, newerRecord));
      const [result] = await pushItems(chw, buildItem(entityType, { ...newerRecord, updatedAt: EARLIER }));
      expect(result).toMatchObject({ status: 200, record: newerRecord });
    },
  );

  it('answers a new patient with the version and ID only', async () => {
    const { results } = await setUp();
    expect(results[0]).toEqual({ id: expect.any(String), status: 200, version: 1, shortCode: 'PT-00001' });
  });

  it('replays the first result of a repeated item', async () => {
    const { chw, patient } = await setUp();
    const item = buildItem('patient', { ...patient, area: 'Mathare' });
    expect([...(await pushItems(chw, item)), ...(await pushItems(chw, item))]).toMatchObject([
      { version: 2 },
      { version: 2 },
    ]);
  });

  it("answers a stale patient with 409 and the server's copy", async () => {
    const { chw, patient } = await setUp();
    const results = await pushItems(chw, buildItem('patient', { ...patient, area: 'Mathare', version: 0 }));
    expect(results).toMatchObject([{ status: 409, code: 'version_conflict', record: patient }]);
  });

  it('names the invalid field of one item and accepts the others', async () => {
    const { chw, patient, task } = await setUp();
    const results = await pushItems(
      chw,
      buildItem('patient', { ...patient, consent: false }),
      buildItem('task', task),
    );
    expect(results).toMatchObject([
      { status: 422, code: 'validation_failed', fields: { consent: 'consent_required' } },
      { status: 200 },
    ]);
  });

  it('answers a screening of an unknown patient with reference_missing', async () => {
    const { chw } = await setUp();
    expect(await pushItems(chw, buildItem('screening', buildScreening()))).toMatchObject([
      { status: 404, code: 'reference_missing' },
    ]);
  });

  it('answers a screening of a deleted patient with patient_deleted', async () => {
    const { chw, patient } = await setUpDeletedPatient();
    const results = await pushItems(chw, buildItem('screening', buildScreening({ patientId: patient.id })));
    expect(results).toMatchObject([{ status: 404, code: 'patient_deleted' }]);
  });

  it('takes a deleted patient back as inactive', async () => {
    const { chw, patient } = await setUpDeletedPatient();
    await pushItems(chw, buildItem('patient', patient));
    expect((await readServerRecords(chw.syncApi)).patient).toContainEqual(
      expect.objectContaining({ id: patient.id, active: false }),
    );
  });

  it('refuses to delete a patient with records', async () => {
    const { admin, patient } = await setUp();
    expect(await pushItems(admin, buildDeleteItem('patient', patient.id))).toMatchObject([
      { status: 409, code: 'patient_has_records', record: patient },
    ]);
  });

  it('refuses a facility from a CHW', async () => {
    const { chw } = await setUp();
    expect(await pushItems(chw, buildItem('facility', buildFacility()))).toMatchObject([{ status: 403 }]);
  });

  it('refuses a screening from a CHW who never had the patient', async () => {
    const { server, admin, patient } = await setUp();
    const item = buildItem('screening', buildScreening({ patientId: patient.id }));
    expect(await pushItems(await createChw(server, admin), item)).toMatchObject([{ status: 403 }]);
  });

  it('closes the follow-up task of a completed referral', async () => {
    const { admin, chw, referral } = await setUp();
    await pushItems(admin, buildItem('referral', addSteps(referral, admin, ['received', 'completed'])));
    expect((await readServerRecords(chw.syncApi)).task).toMatchObject([{ status: 'done' }]);
  });

  it('keeps a final status, and the history entry that arrived too late', async () => {
    const { admin, chw, referral } = await setUp();
    await pushItems(admin, buildItem('referral', addSteps(referral, admin, ['received', 'completed'])));
    const results = await pushItems(chw, buildItem('referral', addSteps(referral, chw, ['cancelled'])));
    const history = ['open', 'received', 'cancelled', 'completed'].map((status) => ({ status }));
    expect(results).toMatchObject([{ status: 200, record: { status: 'completed', history } }]);
  });

  it('sends the templates and members with the first pull', async () => {
    const { changes } = await (await setUp()).chw.syncApi.pull(null);
    expect(changes.template?.map(({ id }) => id).sort()).toEqual(TEMPLATES.map(({ id }) => id).sort());
    expect(changes.user).toContainEqual({
      id: expect.any(String),
      fullName: 'Naomi Achieng',
      role: 'admin',
      area: null,
      status: 'active',
    });
  });

  it.each([
    ['admin', 'full'],
    ['chw', 'own'],
  ] as const)('gives the %s the scope %s', async (role, scope) => {
    expect(await (await setUp())[role].syncApi.pull(null)).toMatchObject({ scope });
  });

  it('sends nothing when nothing changed', async () => {
    const { chw, cursor } = await setUp();
    const { changes, removals, hasMore } = await chw.syncApi.pull(cursor);
    expect({ changes, removals, hasMore }).toEqual({ changes: {}, removals: [], hasMore: false });
  });

  it('sends a removal for a deleted task', async () => {
    const { admin, chw, cursor, task } = await setUp();
    await pushItems(admin, buildDeleteItem('task', task.id));
    expect((await chw.syncApi.pull(cursor)).removals).toEqual([{ entityType: 'task', id: task.id }]);
  });

  it("sends a removal for each of a reassigned patient's records", async () => {
    const { server, admin, chw, cursor, patient, screening, referral, task } = await setUp();
    await server.reassignPatient(admin, patient.id, chw.user.id, admin.user.id);
    const { removals } = await chw.syncApi.pull(cursor);
    expect(removals.map(({ id }) => id).sort()).toEqual(
      [patient.id, screening.id, referral.id, task.id].sort(),
    );
  });

  it("sends a gained patient's whole history", async () => {
    const { server, admin, chw, patient, screening, referral } = await setUp();
    const newChw = await createChw(server, admin);
    const { cursor } = await newChw.syncApi.pull(null);
    await server.reassignPatient(admin, patient.id, chw.user.id, newChw.user.id);
    expect((await newChw.syncApi.pull(cursor)).changes).toMatchObject({
      patient: [{ id: patient.id }],
      screening: [screening],
      referral: [referral],
      task: [{ assigneeId: newChw.user.id }],
    });
  });

  it('sends a receiver the referral with a summary, and nothing else of the patient', async () => {
    const { server, admin, facility, patient } = await setUp();
    const receiver = await createChw(server, admin);
    await pushItems(
      admin,
      buildItem('facility', { ...facility, receiverIds: [receiver.user.id], updatedAt: LATER }),
    );
    expect(await readServerRecords(receiver.syncApi)).toMatchObject({
      referral: [{ incoming: { givenName: patient.givenName, shortCode: 'PT-00001', redFlags: [] } }],
      patient: [],
      screening: [],
      task: [],
    });
  });

  it('answers 410 after the user becomes a receiver', async () => {
    const { admin, chw, cursor, facility } = await setUp();
    await pushItems(
      admin,
      buildItem('facility', { ...facility, receiverIds: [chw.user.id], updatedAt: LATER }),
    );
    await expect(chw.syncApi.pull(cursor)).rejects.toMatchObject({ status: 410, code: 'visibility_changed' });
  });

  it('pages 2,500 records that share one timestamp', async () => {
    const { chw, cursor } = await setUp();
    for (let pushCount = 0; pushCount < 5; pushCount++) {
      await pushItems(
        chw,
        ...Array.from({ length: 500 }, () => buildItem('task', buildTask({ assigneeId: chw.user.id }))),
      );
    }
    const firstPage = await chw.syncApi.pull(cursor);
    const lastPage = await chw.syncApi.pull(firstPage.cursor);
    expect([firstPage, lastPage]).toMatchObject([{ hasMore: true, remainingCount: 500 }, { hasMore: false }]);
    expect(new Set([...firstPage.changes.task!, ...lastPage.changes.task!].map(({ id }) => id)).size).toBe(
      2_500,
    );
  });
}
