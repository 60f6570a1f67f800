import { readRecord } from '@/lib/db/recordStore';
import { outbox, templates } from '@/lib/db/schema';
import { updatePatient } from '@/lib/patients/commands';
import type { Screening } from '@/lib/records';
import { ADMIN_ID, buildPatient, buildScreening } from '@/test/factories';
import { CHILD_TEMPLATE } from '@/test/templates';
import { createTestWorkspace, seedDatabase } from '@/test/workspace';

const TODDLER_DOB = '2024-12-20';
const NEWBORN_DOB = '2025-12-20';

async function correctBirthDate(dob: string, correctedDob: string, overrides: Partial<Screening>) {
  const workspace = await createTestWorkspace();
  const { database } = workspace;
  const patient = buildPatient({ dob });
  const screening = buildScreening({ patientId: patient.id, templateId: 'child_under_5', ...overrides });
  await seedDatabase(database, { patient: [patient], screening: [screening] });
  await database.runTransaction(async (transaction) => {
    const { id, version } = CHILD_TEMPLATE;
    await transaction.insert(templates).values({ id, version, definition: CHILD_TEMPLATE });
  });
  await updatePatient(workspace, patient, { ...patient, dob: correctedDob });
  return {
    screening: await readRecord(database, 'screening', screening.id),
    queuedTypes: (await database.select().from(outbox)).map((item) => item.entityType),
  };
}

describe('a corrected date of birth', () => {
  const values = { temperatureC: 38 };

  test('adds the red flag of the new age band', async () => {
    const { screening } = await correctBirthDate(TODDLER_DOB, NEWBORN_DOB, { values });
    expect(screening).toMatchObject({ redFlags: ['youngInfantFever'], urgency: 'emergency' });
  });

  test('keeps a recorded red flag', async () => {
    const results: Partial<Screening> = { redFlags: ['youngInfantFever'], urgency: 'emergency' };
    const { screening } = await correctBirthDate(NEWBORN_DOB, TODDLER_DOB, { values, ...results });
    expect(screening).toMatchObject(results);
  });

  test('queues no screening that the server would refuse', async () => {
    const { queuedTypes } = await correctBirthDate(TODDLER_DOB, NEWBORN_DOB, {
      values,
      performedBy: ADMIN_ID,
    });
    expect(queuedTypes).toEqual(['patient']);
  });
});
