import { readRecord } from '@/lib/db/recordStore';
import { deletePatient, registerPatient, updatePatient } from '@/lib/patients/commands';
import type { EntityType } from '@/lib/records';
import { createReferral } from '@/lib/referrals/commands';
import { saveScreening } from '@/lib/screenings/commands';
import { createTask, updateTask } from '@/lib/tasks/commands';
import {
  buildFacility,
  buildPatient,
  buildPatientDetails,
  buildReferral,
  buildScreening,
  buildTask,
} from '@/test/factories';
import { createSyncScenario, type TestPhone } from '@/test/syncScenario';

import { listRefusedItems, listWaitingItems } from './outboxQueries';
import { discardItem, readPatientConflict, resolvePatientConflict, retryItem } from './refusedItems';

async function setUp() {
  const scenario = createSyncScenario();
  const [patient, task, facility] = [buildPatient(), buildTask(), buildFacility()];
  scenario.backend.seedRecords({ patient: [patient], task: [task], facility: [facility] });
  const phone = await scenario.createPhone();
  await phone.sync();

  async function syncWithRefusal(entityType: EntityType) {
    const { controls } = scenario.backend;
    controls.overrideResult = (item) =>
      item.entityType === entityType ? { status: 403, code: 'forbidden' } : undefined;
    await phone.sync();
    controls.overrideResult = null;
    return readFirstRefusedId(phone);
  }
  return { ...scenario, phone, patient, task, facility, syncWithRefusal };
}

async function readFirstRefusedId(phone: TestPhone) {
  return (await listRefusedItems(phone.database))[0]!.itemId;
}

async function setUpRefusedPatient() {
  const scenario = await setUp();
  const newPatient = await registerPatient(
    scenario.phone,
    buildPatientDetails({ givenName: 'A'.repeat(61) }),
  );
  const screening = await saveScreening(scenario.phone, buildScreening({ patientId: newPatient.id }));
  await createTask(scenario.phone, buildTask());
  await scenario.phone.sync();
  return { ...scenario, newPatient, screening };
}

describe('a refused new patient', () => {
  it('is listed with the reason', async () => {
    const { phone } = await setUpRefusedPatient();
    expect(await listRefusedItems(phone.database)).toMatchObject([
      {
        kind: 'refused',
        action: 'create',
        dependentCount: 1,
        refusal: { status: 422, fields: { givenName: 'too_long' } },
      },
    ]);
  });

  it('does not block unrelated items', async () => {
    const { backend } = await setUpRefusedPatient();
    expect(backend.listRecords('task')).toHaveLength(2);
  });

  it('makes its screening wait on the phone, without further pushes', async () => {
    const { phone, backend, screening } = await setUpRefusedPatient();
    backend.requests.length = 0;
    await phone.sync();
    expect(backend.requests.filter(({ push }) => push)).toEqual([]);
    expect(await listWaitingItems(phone.database)).toMatchObject([{ record: screening }]);
  });

  it('syncs with its screening after the user fixes it', async () => {
    const { phone, backend, newPatient, screening } = await setUpRefusedPatient();
    await updatePatient(phone, newPatient, buildPatientDetails());
    await phone.sync();
    expect(backend.listRecords('screening')).toEqual([screening]);
    expect(await phone.readOutbox()).toEqual([]);
  });

  it('is discarded with its screening', async () => {
    const { phone, newPatient, screening } = await setUpRefusedPatient();
    await discardItem(phone, await readFirstRefusedId(phone));
    expect(await readRecord(phone.database, 'patient', newPatient.id)).toBeNull();
    expect(await readRecord(phone.database, 'screening', screening.id)).toBeNull();
    expect(await phone.readOutbox()).toEqual([]);
  });
});

describe('a refused item', () => {
  it('is retried under a new ID', async () => {
    const { phone, task, syncWithRefusal } = await setUp();
    await updateTask(phone, task.id, { title: 'Mine' });
    const itemId = await syncWithRefusal('task');
    await retryItem(phone, itemId);
    expect(await phone.readOutbox()).toMatchObject([
      { state: 'unsent', id: expect.not.stringContaining(itemId) },
    ]);
  });

  it('returns its row to the values before the edit when discarded', async () => {
    const { phone, task, syncWithRefusal } = await setUp();
    await updateTask(phone, task.id, { title: 'Mine' });
    await updateTask(phone, task.id, { notes: 'Also mine' });
    await discardItem(phone, await syncWithRefusal('task'));
    expect(await readRecord(phone.database, 'task', task.id)).toEqual(task);
  });

  it('lets a deferred change through when discarded', async () => {
    const { phone, backend, task, syncWithRefusal } = await setUp();
    await updateTask(phone, task.id, { title: 'Mine' });
    backend.seedRecords({ task: [{ ...task, title: 'Theirs' }] });
    await discardItem(phone, await syncWithRefusal('task'));
    expect(await readRecord(phone.database, 'task', task.id)).toMatchObject({ title: 'Theirs' });
  });

  it('frees the referral that links to it when it is a discarded screening', async () => {
    const { phone, backend, patient, facility, syncWithRefusal } = await setUp();
    const screening = await saveScreening(phone, buildScreening({ patientId: patient.id }));
    await createReferral(
      phone,
      buildReferral({ patientId: patient.id, screeningId: screening.id, facilityId: facility.id }),
    );
    await discardItem(phone, await syncWithRefusal('screening'));
    await phone.sync();
    expect(backend.listRecords('referral')).toMatchObject([{ screeningId: null }]);
  });

  it('brings the patient back when it is a delete', async () => {
    const { backend, patient, createPhone } = await setUp();
    const adminPhone = await createPhone(backend.admin);
    await adminPhone.sync();
    await deletePatient(adminPhone, patient.id);
    backend.seedRecords({ screening: [buildScreening({ patientId: patient.id })] });
    await adminPhone.sync();
    expect(await readRecord(adminPhone.database, 'patient', patient.id)).toEqual(patient);
    expect(await listRefusedItems(adminPhone.database)).toMatchObject([
      { kind: 'superseded', action: 'delete' },
    ]);
  });
});

describe('a patient edited elsewhere', () => {
  async function setUpConflict() {
    const scenario = await setUp();
    const { phone, backend, patient } = scenario;
    const mine = await updatePatient(phone, patient, { ...patient, area: 'Mathare' });
    const theirs = { ...patient, area: 'Kawangware', phone: '0700000001', version: 2 };
    backend.seedRecords({ patient: [theirs] });
    return { ...scenario, mine, theirs };
  }

  it("shows the server's copy", async () => {
    const { phone, theirs } = await setUpConflict();
    await phone.sync();
    expect(await readRecord(phone.database, 'patient', theirs.id)).toEqual(theirs);
  });

  it('keeps both sets of values for review', async () => {
    const { phone, mine, theirs } = await setUpConflict();
    await phone.sync();
    expect(await readPatientConflict(phone.database, await readFirstRefusedId(phone))).toMatchObject({
      mine,
      current: theirs,
      differentDetails: ['phone', 'area'],
      editedDetails: ['area'],
    });
  });

  it("applies the chosen details on top of the server's copy", async () => {
    const { phone, backend } = await setUpConflict();
    await phone.sync();
    await resolvePatientConflict(phone, await readFirstRefusedId(phone), ['area']);
    await phone.sync();
    expect(backend.listRecords('patient')).toMatchObject([
      { area: 'Mathare', phone: '0700000001', version: 3 },
    ]);
  });

  it("sends nothing when the user keeps the server's copy", async () => {
    const { phone } = await setUpConflict();
    await phone.sync();
    await resolvePatientConflict(phone, await readFirstRefusedId(phone), []);
    expect(await phone.readOutbox()).toEqual([]);
  });

  it('shares one conflict with the edit behind it', async () => {
    const { phone, mine } = await setUpConflict();
    await phone.syncAndLoseResponse();
    await updatePatient(phone, mine, { ...mine, givenName: 'Aminata' });
    await phone.sync();
    expect(await listRefusedItems(phone.database)).toMatchObject([
      { kind: 'patient_conflict', record: { area: 'Mathare', givenName: 'Aminata' } },
    ]);
  });

  it('keeps the conflict when the user makes another edit first', async () => {
    const { phone, theirs } = await setUpConflict();
    await phone.sync();
    await updatePatient(phone, theirs, { ...theirs, givenName: 'Aminata' });
    await phone.sync();
    expect(await listRefusedItems(phone.database)).toMatchObject([{ record: { area: 'Mathare' } }]);
  });

  it("does not hold back the patient's screenings", async () => {
    const { phone, backend, mine } = await setUpConflict();
    await phone.sync();
    await saveScreening(phone, buildScreening({ patientId: mine.id }));
    await phone.sync();
    expect(backend.listRecords('screening')).toHaveLength(1);
  });

  it('needs no review when both edits set the same values', async () => {
    const { phone, backend, mine } = await setUpConflict();
    backend.seedRecords({ patient: [{ ...mine, version: 2 }] });
    await phone.sync();
    expect(await phone.readOutbox()).toEqual([]);
  });

  it('needs review when the pull changed the same detail while the form was open', async () => {
    const { phone, backend, patient } = await setUp();
    backend.seedRecords({ patient: [{ ...patient, area: 'Kawangware', version: 2 }] });
    await phone.sync();
    await updatePatient(phone, patient, { ...patient, area: 'Mathare' });
    await phone.sync();
    expect(await listRefusedItems(phone.database)).toMatchObject([{ kind: 'patient_conflict' }]);
  });

  it('keeps both edits when the pull changed another detail while the form was open', async () => {
    const { phone, backend, patient } = await setUp();
    backend.seedRecords({ patient: [{ ...patient, phone: '0700000001', version: 2 }] });
    await phone.sync();
    await updatePatient(phone, patient, { ...patient, area: 'Mathare' });
    await phone.sync();
    expect(backend.listRecords('patient')).toMatchObject([{ area: 'Mathare', phone: '0700000001' }]);
  });
});
