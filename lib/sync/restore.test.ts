import { NetworkError } from '@/lib/api/errors';
import { readRecord } from '@/lib/db/recordStore';
import { registerPatient, updatePatient } from '@/lib/patients/commands';
import { createReferral } from '@/lib/referrals/commands';
import { saveScreening } from '@/lib/screenings/commands';
import { updateTask } from '@/lib/tasks/commands';
import {
  buildFacility,
  buildPatient,
  buildPatientDetails,
  buildReferral,
  buildScreening,
  buildTask,
} from '@/test/factories';
import { createSyncScenario } from '@/test/syncScenario';

import { countUnsyncedRecords } from './status';

async function setUp() {
  const scenario = createSyncScenario();
  const [patient, task] = [buildPatient(), buildTask()];
  scenario.backend.seedRecords({ patient: [patient], task: [task] });
  const phone = await scenario.createPhone();
  await phone.sync();
  return { ...scenario, phone, patient, task, restoreBackup: scenario.backend.createBackup() };
}

describe('after the server is restored from a backup', () => {
  it('sends again the records that the server lacks', async () => {
    const { phone, backend, restoreBackup } = await setUp();
    const { id: patientId } = await registerPatient(phone, buildPatientDetails());
    const screening = await saveScreening(phone, buildScreening({ patientId }));
    await phone.sync();
    restoreBackup();
    await phone.sync();
    expect(backend.listRecords('patient')).toContainEqual(
      expect.objectContaining({ id: patientId, active: true }),
    );
    expect(backend.listRecords('screening')).toEqual([screening]);
  });

  it('sends again an edit that the server lost, without a conflict', async () => {
    const { phone, backend, patient, restoreBackup } = await setUp();
    await updatePatient(phone, patient, { ...patient, area: 'Mathare' });
    await phone.sync();
    restoreBackup();
    await phone.sync();
    expect(backend.listRecords('patient')).toMatchObject([{ area: 'Mathare', version: 2 }]);
    expect(await phone.readOutbox()).toEqual([]);
  });

  it('rebases an unsent patient edit on the restored version', async () => {
    const { phone, backend, patient, restoreBackup } = await setUp();
    const editedPatient = await updatePatient(phone, patient, { ...patient, area: 'Mathare' });
    await phone.sync();
    await updatePatient(phone, editedPatient, { ...editedPatient, phone: '0700000001' });
    restoreBackup();
    await phone.sync();
    expect(backend.listRecords('patient')).toMatchObject([{ area: 'Mathare', phone: '0700000001' }]);
  });

  it('sends nothing when the backup holds everything', async () => {
    const { phone, backend, restoreBackup } = await setUp();
    restoreBackup();
    await phone.sync();
    expect(backend.requests.filter(({ push }) => push)).toEqual([]);
  });

  it('takes a copy that another phone has edited since', async () => {
    const { phone, backend, task, serverClock, restoreBackup } = await setUp();
    await updateTask(phone, task.id, { title: 'Older' });
    await phone.sync();
    restoreBackup();
    serverClock.advance(60_000);
    backend.seedRecords({ task: [{ ...task, title: 'Newer', updatedAt: serverClock.now().toISOString() }] });
    await phone.sync();
    expect(await readRecord(phone.database, 'task', task.id)).toMatchObject({ title: 'Newer' });
  });

  it('resumes a comparison that was interrupted between pages', async () => {
    const { phone, backend, patient, restoreBackup } = await setUp();
    const screening = await saveScreening(phone, buildScreening({ patientId: patient.id }));
    await phone.sync();
    restoreBackup();
    backend.controls.pageSize = 2;
    let pullCount = 0;
    const pull = (cursor: string | null) =>
      ++pullCount > 2 ? Promise.reject(new NetworkError('timeout')) : phone.syncApi.pull(cursor);
    await expect(phone.sync({ ...phone.syncApi, pull })).rejects.toThrow(NetworkError);
    await phone.sync();
    expect(backend.listRecords('screening')).toEqual([screening]);
  });

  it('counts its records as unsynced until the comparison ends, so a sign-out keeps them', async () => {
    const { phone, restoreBackup } = await setUp();
    restoreBackup();
    const pull = (cursor: string | null) =>
      cursor === null ? Promise.reject(new NetworkError('timeout')) : phone.syncApi.pull(cursor);
    await expect(phone.sync({ ...phone.syncApi, pull })).rejects.toThrow(NetworkError);
    expect(await countUnsyncedRecords(phone.database)).toBe(2);
  });

  it('sends a refused referral again once its lost facility is back', async () => {
    const { phone, backend, patient, restoreBackup } = await setUp();
    const facility = buildFacility();
    backend.seedRecords({ facility: [facility] });
    await createReferral(phone, buildReferral({ patientId: patient.id, facilityId: facility.id }));
    await phone.sync();
    restoreBackup();
    await phone.sync();
    backend.seedRecords({ facility: [facility] });
    await phone.sync();
    expect(backend.listRecords('referral')).toHaveLength(1);
  });

  it('keeps a lost facility on the phone of a CHW, who may not send it', async () => {
    const { phone, backend, restoreBackup } = await setUp();
    const facility = buildFacility();
    backend.seedRecords({ facility: [facility] });
    await phone.sync();
    restoreBackup();
    await phone.sync();
    expect(await readRecord(phone.database, 'facility', facility.id)).toEqual(facility);
    expect(await phone.readOutbox()).toEqual([]);
  });
});
