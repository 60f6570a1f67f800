import { readRecord } from '@/lib/db/recordStore';
import { deletePatient, registerPatient, updatePatient } from '@/lib/patients/commands';
import { saveScreening } from '@/lib/screenings/commands';
import { createTask, deleteTask, setTaskStatus, updateTask } from '@/lib/tasks/commands';
import { buildPatient, buildPatientDetails, buildScreening, buildTask } from '@/test/factories';
import { createSyncScenario } from '@/test/syncScenario';

async function setUp() {
  const scenario = createSyncScenario();
  const patient = buildPatient();
  const task = buildTask();
  scenario.backend.seedRecords({ patient: [patient], task: [task] });
  const phone = await scenario.createPhone();
  await phone.sync();
  scenario.backend.requests.length = 0;
  const listPushedItems = () => scenario.backend.requests.flatMap(({ push }) => (push ? [push.items] : []));
  return { ...scenario, phone, patient, task, listPushedItems };
}

describe('push', () => {
  it('makes one request when there is nothing to send or receive', async () => {
    const { phone, backend } = await setUp();
    await phone.sync();
    expect(backend.requests).toHaveLength(1);
  });

  it('pushes before it pulls', async () => {
    const { phone, backend, task } = await setUp();
    await setTaskStatus(phone, task.id, 'done');
    await phone.sync();
    expect(backend.requests.map(({ push }) => (push ? 'push' : 'pull'))).toEqual(['push', 'pull']);
  });

  it('pulls one page first on a phone that has no cursor', async () => {
    const { backend, createPhone } = await setUp();
    const newPhone = await createPhone();
    await createTask(newPhone, buildTask());
    backend.controls.pageSize = 4;
    await newPhone.sync();
    expect(backend.requests.map(({ push }) => (push ? 'push' : 'pull'))).toEqual(['pull', 'push', 'pull']);
  });

  it('empties the outbox and stores the ID of a new patient', async () => {
    const { phone } = await setUp();
    const { id } = await registerPatient(phone, buildPatientDetails());
    await phone.sync();
    expect(await phone.readOutbox()).toEqual([]);
    expect(await readRecord(phone.database, 'patient', id)).toMatchObject({
      shortCode: 'PT-00001',
      version: 1,
    });
  });

  it('sends at most 500 items a request, oldest first', async () => {
    const { phone, listPushedItems } = await setUp();
    const titles = Array.from({ length: 501 }, (_, index) => `Visit ${index}`);
    for (const title of titles) await createTask(phone, buildTask({ title }));
    await phone.sync();
    expect(listPushedItems().map((items) => items.length)).toEqual([500, 1]);
    expect(listPushedItems().flat()).toMatchObject(titles.map((title) => ({ payload: { title } })));
  });

  it('merges unsent edits to one record into one item', async () => {
    const { phone, task, listPushedItems } = await setUp();
    await updateTask(phone, task.id, { title: 'Bring nets' });
    await setTaskStatus(phone, task.id, 'done');
    await phone.sync();
    expect(listPushedItems()).toMatchObject([[{ payload: { title: 'Bring nets', status: 'done' } }]]);
  });

  it('sends nothing for a task that was created and deleted offline', async () => {
    const { phone, listPushedItems } = await setUp();
    const { id } = await createTask(phone, buildTask());
    await deleteTask(phone, id);
    await phone.sync();
    expect(listPushedItems()).toEqual([]);
  });

  it('sends only the ID for a delete', async () => {
    const { phone, task, listPushedItems } = await setUp();
    await deleteTask(phone, task.id);
    await phone.sync();
    expect(listPushedItems()[0]?.[0]?.payload).toEqual({ id: task.id });
  });

  it('deletes a task whose creation reached the server without a response', async () => {
    const { phone, backend, task } = await setUp();
    const { id } = await createTask(phone, buildTask());
    await phone.syncAndLoseResponse();
    await deleteTask(phone, id);
    await phone.sync();
    expect(backend.listRecords('task')).toEqual([task]);
  });

  it('repeats a sent item unchanged and sends a later edit in the next push', async () => {
    const { phone, task, listPushedItems } = await setUp();
    await updateTask(phone, task.id, { title: 'First' });
    await phone.syncAndLoseResponse();
    await updateTask(phone, task.id, { title: 'Second' });
    await phone.sync();
    const [firstPush, repeatedPush, nextPush] = listPushedItems();
    expect(repeatedPush).toEqual(firstPush);
    expect(nextPush).toMatchObject([{ payload: { title: 'Second' } }]);
  });

  it('increments the version once when 10 responses to a patient edit are lost', async () => {
    const { phone, backend, patient } = await setUp();
    await updatePatient(phone, patient, { ...patient, area: 'Mathare' });
    for (let attempt = 0; attempt < 10; attempt++) await phone.syncAndLoseResponse();
    await phone.sync();
    expect(backend.listRecords('patient')).toMatchObject([{ area: 'Mathare', version: 2 }]);
    expect(await phone.readOutbox()).toEqual([]);
  });

  it('bases an edit behind a sent item on the version of its result', async () => {
    const { phone, backend, patient } = await setUp();
    const editedPatient = await updatePatient(phone, patient, { ...patient, area: 'Mathare' });
    await phone.syncAndLoseResponse();
    await updatePatient(phone, editedPatient, { ...editedPatient, phone: '0700000001' });
    await phone.sync();
    expect(backend.listRecords('patient')).toMatchObject([
      { area: 'Mathare', phone: '0700000001', version: 3 },
    ]);
  });

  it('holds back a task until the patient that a later edit linked is on the server', async () => {
    const { phone, backend, task } = await setUp();
    await updateTask(phone, task.id, { title: 'Visit the newborn' });
    const { id: patientId } = await registerPatient(phone, buildPatientDetails());
    await updateTask(phone, task.id, { patientId });
    await phone.sync();
    expect(backend.listRecords('task')).toMatchObject([{ patientId }]);
  });

  it("takes the server's copy when its edit is the older one", async () => {
    const { phone, backend, task, serverClock } = await setUp();
    await updateTask(phone, task.id, { title: 'Older' });
    serverClock.advance(60_000);
    backend.seedRecords({ task: [{ ...task, title: 'Newer', updatedAt: serverClock.now().toISOString() }] });
    await phone.sync();
    expect(await readRecord(phone.database, 'task', task.id)).toMatchObject({ title: 'Newer' });
  });

  it('keeps the items when a response lacks their results', async () => {
    const { phone, task } = await setUp();
    await setTaskStatus(phone, task.id, 'done');
    const push = async () => ({ serverTime: task.updatedAt, results: [] });
    await expect(phone.sync({ ...phone.syncApi, push })).rejects.toThrow('has no result');
    expect(await phone.readOutbox()).toHaveLength(1);
  });

  it('delivers an offline screening of a reassigned patient, who then leaves the phone', async () => {
    const { phone, backend, patient, createPhone } = await setUp();
    const newChwPhone = await createPhone(backend.createUser());
    const screening = await saveScreening(phone, buildScreening({ patientId: patient.id }));
    backend.reassignPatient(patient.id, newChwPhone.user.id);
    await phone.sync();
    await newChwPhone.sync();
    expect(await readRecord(newChwPhone.database, 'screening', screening.id)).toEqual(screening);
    expect(await readRecord(phone.database, 'patient', patient.id)).toBeNull();
  });

  it('sends a deleted patient again, as inactive, for an offline screening', async () => {
    const { phone, backend, patient, createPhone } = await setUp();
    const adminPhone = await createPhone(backend.admin);
    await adminPhone.sync();
    await deletePatient(adminPhone, patient.id);
    await adminPhone.sync();
    const screening = await saveScreening(phone, buildScreening({ patientId: patient.id }));
    await phone.sync();
    expect(backend.listRecords('patient')).toMatchObject([{ id: patient.id, active: false }]);
    expect(backend.listRecords('screening')).toEqual([screening]);
    expect(await phone.readOutbox()).toEqual([]);
  });
});
