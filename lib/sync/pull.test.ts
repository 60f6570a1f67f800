import { NetworkError } from '@/lib/api/errors';
import type { PullResponse } from '@/lib/api/syncApi';
import { readRecord } from '@/lib/db/recordStore';
import { members, patients, templates } from '@/lib/db/schema';
import { saveScreening } from '@/lib/screenings/commands';
import { updateTask } from '@/lib/tasks/commands';
import { buildPatient, buildReferral, buildScreening, buildTask } from '@/test/factories';
import { createSyncScenario, type TestPhone } from '@/test/syncScenario';
import { TEMPLATES } from '@/test/templates';

import { storeFetchedRecords } from './serverChanges';
import { readStoredSyncStatus } from './status';

async function setUp() {
  const scenario = createSyncScenario();
  const patient = buildPatient();
  const task = buildTask();
  scenario.backend.seedRecords({ patient: [patient], task: [task] });
  const phone = await scenario.createPhone();
  await phone.sync();
  return { ...scenario, phone, patient, task };
}

/** Runs `edit` after the push and before the pull's response is stored. */
function syncWithEditDuringPull(phone: TestPhone, edit: () => Promise<unknown>) {
  return phone.sync({ ...phone.syncApi, pull: (cursor) => edit().then(() => phone.syncApi.pull(cursor)) });
}

function syncWithPage(phone: TestPhone, changes: PullResponse['changes']) {
  return phone.sync({
    ...phone.syncApi,
    pull: async (cursor) => ({ ...(await phone.syncApi.pull(cursor)), changes }),
  });
}

describe('pull', () => {
  it('stores the members and the templates', async () => {
    const { phone } = await setUp();
    expect(await phone.database.$count(members)).toBe(2);
    const rows = await phone.database.select().from(templates);
    expect(rows.map((row) => row.definition)).toEqual(expect.arrayContaining(TEMPLATES));
  });

  it("stores a gained patient's whole history unchanged", async () => {
    const { phone, backend } = await setUp();
    const patient = buildPatient({ assignedChwId: backend.createUser().id, givenName: 'Ọláyínká "Yinka"' });
    const screening = buildScreening({
      patientId: patient.id,
      bmi: 22.9,
      values: { a: null, b: true, c: 1.75, d: '' },
    });
    const referral = buildReferral({ patientId: patient.id });
    backend.seedRecords({ patient: [patient], screening: [screening], referral: [referral] });
    backend.reassignPatient(patient.id, phone.user.id);
    await phone.sync();
    expect(await readRecord(phone.database, 'patient', patient.id)).toEqual({
      ...patient,
      assignedChwId: phone.user.id,
    });
    expect(await readRecord(phone.database, 'screening', screening.id)).toEqual(screening);
    expect(await readRecord(phone.database, 'referral', referral.id)).toEqual(referral);
  });

  it('ignores fields and record types that it does not know', async () => {
    const { phone, task } = await setUp();
    const newerTask = { ...task, title: 'Changed', priority: 1 };
    await syncWithPage(phone, { task: [newerTask], household: [{ id: 'h' }] } as PullResponse['changes']);
    expect(await readRecord(phone.database, 'task', task.id)).toEqual({ ...task, title: 'Changed' });
  });

  it('stores neither records nor cursor of a page that fails halfway', async () => {
    const { phone, backend } = await setUp();
    const patient = buildPatient();
    backend.seedRecords({ patient: [patient] });
    const invalidTask = buildTask({ title: null as never });
    await expect(syncWithPage(phone, { patient: [patient], task: [invalidTask] })).rejects.toThrow(
      'NOT NULL',
    );
    expect(await readRecord(phone.database, 'patient', patient.id)).toBeNull();
    await phone.sync();
    expect(await readRecord(phone.database, 'patient', patient.id)).toEqual(patient);
  });

  it('does not overwrite a row that has an unsent edit', async () => {
    const { phone, backend, task } = await setUp();
    backend.seedRecords({ task: [{ ...task, title: 'Theirs' }] });
    await syncWithEditDuringPull(phone, () => updateTask(phone, task.id, { title: 'Mine' }));
    expect(await readRecord(phone.database, 'task', task.id)).toMatchObject({ title: 'Mine' });
  });

  it('drops a deferred change that its accepted edit has replaced', async () => {
    const { phone, backend, task } = await setUp();
    backend.seedRecords({ task: [{ ...task, title: 'Theirs' }] });
    await syncWithEditDuringPull(phone, () => updateTask(phone, task.id, { title: 'Mine' }));
    await syncWithPage(phone, {});
    expect(await readRecord(phone.database, 'task', task.id)).toMatchObject({ title: 'Mine' });
  });

  it('removes a patient only after their unsent screening is accepted', async () => {
    const { phone, backend, patient } = await setUp();
    backend.reassignPatient(patient.id, backend.createUser().id);
    await syncWithEditDuringPull(phone, () =>
      saveScreening(phone, buildScreening({ patientId: patient.id })),
    );
    expect(await readRecord(phone.database, 'patient', patient.id)).toEqual(patient);
    await phone.sync();
    expect(await readRecord(phone.database, 'patient', patient.id)).toBeNull();
  });

  it('cancels a deferred removal when the patient comes back', async () => {
    const { phone, backend, patient } = await setUp();
    backend.reassignPatient(patient.id, backend.createUser().id);
    await syncWithEditDuringPull(phone, () =>
      saveScreening(phone, buildScreening({ patientId: patient.id })),
    );
    backend.reassignPatient(patient.id, phone.user.id);
    await phone.sync();
    expect(await readRecord(phone.database, 'patient', patient.id)).toEqual(patient);
  });
});

describe('a first sync of 5,000 records that stops after one page', () => {
  async function interruptFirstSync() {
    const { backend, createPhone } = createSyncScenario();
    backend.seedRecords({ patient: Array.from({ length: 5_000 }, () => buildPatient()) });
    const phone = await createPhone();
    const pull = (cursor: string | null) =>
      cursor === null ? phone.syncApi.pull(cursor) : Promise.reject(new NetworkError('timeout'));
    await expect(phone.sync({ ...phone.syncApi, pull })).rejects.toThrow(NetworkError);
    return { phone, backend };
  }

  it('reports its progress', async () => {
    const { phone } = await interruptFirstSync();
    const totalCount = 5_000 + TEMPLATES.length + 2;
    expect((await readStoredSyncStatus(phone)).firstSync).toEqual({ downloadedCount: 2_000, totalCount });
  });

  it('resumes at the second page and ends with every record', async () => {
    const { phone, backend } = await interruptFirstSync();
    await phone.sync();
    expect(backend.requests).toHaveLength(3);
    expect(await phone.database.$count(patients)).toBe(5_000);
    expect((await readStoredSyncStatus(phone)).firstSync).toBeNull();
  });
});

describe('a visibility change', () => {
  it('drops the rows that the user may no longer see', async () => {
    const { phone, backend, patient, task } = await setUp();
    backend.reassignPatient(patient.id, backend.createUser().id);
    backend.organization.visibilityVersion += 1;
    await phone.sync();
    expect(await readRecord(phone.database, 'patient', patient.id)).toBeNull();
    expect(await readRecord(phone.database, 'task', task.id)).toEqual(task);
  });

  it('keeps a refused screening and its patient', async () => {
    const { phone, backend, patient } = await setUp();
    const screening = await saveScreening(phone, buildScreening({ patientId: patient.id }));
    backend.controls.overrideResult = () => ({ status: 422, code: 'validation_failed' });
    backend.reassignPatient(patient.id, backend.createUser().id);
    backend.organization.visibilityVersion += 1;
    await phone.sync();
    expect(await readRecord(phone.database, 'screening', screening.id)).toEqual(screening);
    expect(await readRecord(phone.database, 'patient', patient.id)).toEqual(patient);
  });
});

describe('storeFetchedRecords', () => {
  it('stores a record that the pull does not carry', async () => {
    const { phone } = await setUp();
    const patient = buildPatient();
    await storeFetchedRecords(phone, { patient: [patient] });
    expect(await readRecord(phone.database, 'patient', patient.id)).toEqual(patient);
  });

  it('keeps an unsent edit', async () => {
    const { phone, task } = await setUp();
    await updateTask(phone, task.id, { title: 'Mine' });
    await storeFetchedRecords(phone, { task: [{ ...task, updatedAt: '2027-01-01T00:00:00.000Z' }] });
    expect(await readRecord(phone.database, 'task', task.id)).toMatchObject({ title: 'Mine' });
  });

  it('keeps a newer copy', async () => {
    const { phone, patient } = await setUp();
    await storeFetchedRecords(phone, { patient: [{ ...patient, version: 3 }] });
    await storeFetchedRecords(phone, { patient: [{ ...patient, version: 2 }] });
    expect(await readRecord(phone.database, 'patient', patient.id)).toMatchObject({ version: 3 });
  });
});
