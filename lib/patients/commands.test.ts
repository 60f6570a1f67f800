import { readRecord } from '@/lib/db/recordStore';
import { outbox, patients } from '@/lib/db/schema';
import type { Role } from '@/lib/records';
import { createTask } from '@/lib/tasks/commands';
import {
  ADMIN_ID,
  buildPatient,
  buildPatientDetails,
  buildScreening,
  buildTask,
  CHW_ID,
} from '@/test/factories';
import { createTestWorkspace, seedDatabase } from '@/test/workspace';

import {
  deactivatePatient,
  deletePatient,
  reactivatePatient,
  registerPatient,
  updatePatient,
} from './commands';

async function setUp(role: Role = 'chw') {
  const workspace = await createTestWorkspace({ user: { id: role === 'chw' ? CHW_ID : ADMIN_ID, role } });
  const patient = buildPatient();
  const task = buildTask({ patientId: patient.id });
  await seedDatabase(workspace.database, { patient: [patient], task: [task] });
  return { workspace, database: workspace.database, patient, task };
}

describe('registerPatient', () => {
  it('stores the patient with its outbox item', async () => {
    const { workspace, database } = await setUp();
    const patient = await registerPatient(workspace, buildPatientDetails());
    expect(await readRecord(database, 'patient', patient.id)).toMatchObject({
      assignedChwId: CHW_ID,
      shortCode: null,
      version: 0,
    });
    expect(await database.select().from(outbox)).toMatchObject([{ op: 'upsert', payload: patient }]);
  });

  it('makes one patient of repeated calls with one id', async () => {
    const { workspace, database } = await setUp();
    const input = { ...buildPatientDetails(), id: workspace.createId() };
    await Promise.all([registerPatient(workspace, input), registerPatient(workspace, input)]);
    expect(await database.$count(patients)).toBe(2);
  });

  it('refuses a patient without consent', async () => {
    const { workspace } = await setUp();
    await expect(registerPatient(workspace, buildPatientDetails({ consent: false }))).rejects.toMatchObject({
      code: 'consent_required',
    });
  });

  it("refuses a CHW's choice of another CHW", async () => {
    const { workspace } = await setUp();
    await expect(
      registerPatient(workspace, { ...buildPatientDetails(), assignedChwId: ADMIN_ID }),
    ).rejects.toMatchObject({ code: 'not_permitted' });
  });
});

describe('updatePatient', () => {
  it('queues nothing when no detail changed', async () => {
    const { workspace, database, patient } = await setUp();
    await updatePatient(workspace, patient, patient);
    expect(await database.$count(outbox)).toBe(0);
  });
});

describe('deactivatePatient', () => {
  it.each([
    ['cancel', 'cancelled'],
    ['keep', 'pending'],
  ] as const)('with pendingTasks = %s leaves the task %s', async (pendingTasks, status) => {
    const { workspace, database, patient, task } = await setUp();
    await deactivatePatient(workspace, patient.id, { pendingTasks });
    expect(await readRecord(database, 'task', task.id)).toMatchObject({ status });
  });

  it('is undone by reactivatePatient', async () => {
    const { workspace, patient } = await setUp();
    expect(await deactivatePatient(workspace, patient.id, { pendingTasks: 'keep' })).toMatchObject({
      active: false,
    });
    expect(await reactivatePatient(workspace, patient.id)).toMatchObject({ active: true });
  });
});

describe('deletePatient', () => {
  it('refuses a CHW', async () => {
    const { workspace, patient } = await setUp();
    await expect(deletePatient(workspace, patient.id)).rejects.toMatchObject({ code: 'not_permitted' });
  });

  it('refuses a patient with a screening', async () => {
    const { workspace, database, patient } = await setUp('admin');
    await seedDatabase(database, { screening: [buildScreening({ patientId: patient.id })] });
    await expect(deletePatient(workspace, patient.id)).rejects.toMatchObject({ code: 'patient_has_records' });
  });

  it('leaves nothing to send for a patient and task that never synced', async () => {
    const { workspace, database } = await setUp('admin');
    const { id: patientId } = await registerPatient(workspace, buildPatientDetails());
    await createTask(workspace, buildTask({ patientId }));
    await deletePatient(workspace, patientId);
    expect(await database.$count(outbox)).toBe(0);
  });
});
