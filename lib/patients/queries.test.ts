import type { RecordLists } from '@/lib/sync/serverChanges';
import {
  ADMIN_ID,
  buildPatient,
  buildPatientDetails,
  buildReferral,
  buildScreening,
  buildTask,
  CHW_ID,
} from '@/test/factories';
import { createTestWorkspace, seedDatabase } from '@/test/workspace';

import { registerPatient } from './commands';
import { getHouseholdKey, listHouseholdMembers } from './household';
import { countPatients, listAreas, listPatients, readLastUsedArea } from './queries';
import { readTimeline } from './timeline';

const FIRST_PAGE = { after: null, limit: 50 };
const TODAY = '2026-01-12';
const ACTIVE = { search: '', active: true };
const [EARLIER, LATER] = ['2026-01-06T09:00:00.000Z', '2026-01-08T09:00:00.000Z'];

const patient = buildPatient({ householdHead: 'John Okoro' });
const patientId = patient.id;

async function createDatabase(records: RecordLists) {
  const { database } = await createTestWorkspace();
  await seedDatabase(database, { patient: [patient], ...records });
  return database;
}

describe('the patient list', () => {
  it('pages through namesakes without a gap or a repeat', async () => {
    const namesakes = Array.from({ length: 60 }, () => buildPatient());
    const database = await createDatabase({ patient: namesakes });
    const firstPage = await listPatients(database, ACTIVE, FIRST_PAGE, TODAY);
    const secondPage = await listPatients(database, ACTIVE, { after: firstPage.at(-1)!, limit: 50 }, TODAY);
    expect([...firstPage, ...secondPage].map(({ id }) => id)).toEqual(namesakes.map(({ id }) => id).sort());
  });

  it('sorts accented names with their plain letters', async () => {
    const database = await createDatabase({
      patient: ['Zawadi', 'Émile', 'baraka'].map((givenName) => buildPatient({ givenName })),
    });
    expect(
      (await listPatients(database, ACTIVE, FIRST_PAGE, TODAY)).map(({ givenName }) => givenName),
    ).toEqual(['baraka', 'Émile', 'Zawadi']);
  });

  it('can be limited to one CHW', async () => {
    const database = await createDatabase({ patient: [patient, buildPatient({ assignedChwId: ADMIN_ID })] });
    expect(
      await listPatients(database, { ...ACTIVE, assignedChwId: CHW_ID }, FIRST_PAGE, TODAY),
    ).toMatchObject([{ id: patientId }]);
  });

  it('counts the matches of a search by status', async () => {
    const database = await createDatabase({
      patient: [patient, buildPatient({ givenName: 'Wilson', active: false })],
    });
    expect(await countPatients(database, { search: 'wil' })).toEqual({ active: 0, inactive: 1 });
  });
});

describe('the marks of a patient', () => {
  const flagged = buildScreening({ patientId, urgency: 'urgent', performedAt: EARLIER });
  const followingReferral = buildReferral({ patientId, urgency: 'urgent', createdAt: LATER });

  it.each<[string, RecordLists, boolean, boolean]>([
    ['no records', {}, false, false],
    ['a red flag', { screening: [flagged] }, true, false],
    ['a red flag entered in error', { screening: [{ ...flagged, enteredInError: true }] }, false, false],
    [
      'a red flag and a later normal screening',
      { screening: [flagged, buildScreening({ patientId, performedAt: LATER })] },
      true,
      false,
    ],
    ['a red flag and an open referral', { screening: [flagged], referral: [followingReferral] }, false, true],
    [
      'a red flag and a completed referral',
      { screening: [flagged], referral: [{ ...followingReferral, status: 'completed' }] },
      false,
      false,
    ],
    [
      'a red flag and a cancelled referral',
      { screening: [flagged], referral: [{ ...followingReferral, status: 'cancelled' }] },
      true,
      false,
    ],
    [
      'a red flag after an open referral',
      { screening: [flagged], referral: [buildReferral({ patientId })] },
      true,
      true,
    ],
    [
      "another patient's red flag and referral",
      { screening: [buildScreening({ urgency: 'urgent' })], referral: [buildReferral()] },
      false,
      false,
    ],
  ])('follow from %s', async (_description, records, hasRedFlag, isReferred) => {
    expect(await listPatients(await createDatabase(records), ACTIVE, FIRST_PAGE, TODAY)).toMatchObject([
      { hasRedFlag, isReferred },
    ]);
  });

  it('show only the unsent patient as unsynced', async () => {
    const workspace = await createTestWorkspace();
    await seedDatabase(workspace.database, { patient: [patient] });
    await registerPatient(workspace, buildPatientDetails({ givenName: 'Zawadi' }));
    expect(await listPatients(workspace.database, ACTIVE, FIRST_PAGE, TODAY)).toMatchObject([
      { isUnsynced: false },
      { isUnsynced: true },
    ]);
  });
});

describe('areas', () => {
  it('are listed with the most used first', async () => {
    const database = await createDatabase({
      patient: ['Ahero', 'Rabuor', 'Rabuor'].map((area) => buildPatient({ area })),
    });
    expect(await listAreas(database)).toEqual(['Rabuor', 'Ahero']);
  });

  it("the last used one is that of the user's own latest registration", async () => {
    const database = await createDatabase({
      patient: [
        patient,
        buildPatient({ area: 'Ahero', createdAt: EARLIER }),
        buildPatient({ area: 'Rabuor', createdAt: LATER, createdBy: ADMIN_ID }),
      ],
    });
    expect(await readLastUsedArea(database, CHW_ID)).toBe('Ahero');
  });
});

describe('a household', () => {
  const head = buildPatient({ givenName: 'John' });

  it.each([
    [
      'the same head and area in another spelling',
      buildPatient({ householdHead: 'JOHN ỌKỌRỌ', area: 'kibera' }),
      true,
    ],
    ['the name of the head', head, true],
    ['the same head in another area', buildPatient({ householdHead: 'John Okoro', area: 'Ahero' }), false],
    ['another head', buildPatient({ householdHead: 'Peter Okoro' }), false],
    ['no head', buildPatient(), false],
  ])('decides on a patient with %s as the household key does', async (_description, other, isMember) => {
    const members = await listHouseholdMembers(await createDatabase({ patient: [patient, other] }), patient);
    expect(members.map(({ id }) => id)).toEqual(isMember ? [other.id] : []);
    expect(getHouseholdKey(other) === getHouseholdKey(patient)).toBe(isMember);
  });

  it("lists the head's dependants but not the head's namesake", async () => {
    const database = await createDatabase({ patient: [patient, head, buildPatient({ givenName: 'John' })] });
    expect(await listHouseholdMembers(database, head)).toMatchObject([{ id: patientId }]);
  });

  it.each<[string, RecordLists, string | null]>([
    ['a screening', { screening: [buildScreening({ patientId, performedAt: EARLIER })] }, EARLIER],
    ['a completed visit', { task: [buildTask({ patientId, status: 'done', completedAt: LATER })] }, LATER],
    [
      'a screening entered in error',
      { screening: [buildScreening({ patientId, enteredInError: true })] },
      null,
    ],
    ["another patient's screening", { screening: [buildScreening()] }, null],
  ])("derives a member's last visit from %s", async (_description, records, lastVisitAt) => {
    const database = await createDatabase({ patient: [patient, head], ...records });
    expect(await listHouseholdMembers(database, head)).toMatchObject([{ lastVisitAt }]);
  });
});

it('the timeline lists pending tasks first, then the newest record', async () => {
  const pendingTask = buildTask({ patientId });
  const doneTask = buildTask({ patientId, status: 'done', completedAt: EARLIER });
  const screening = buildScreening({ patientId, performedAt: LATER });
  const referral = buildReferral({ patientId });
  const database = await createDatabase({
    task: [doneTask, pendingTask],
    screening: [screening],
    referral: [referral],
  });
  expect((await readTimeline(database, patientId)).map(({ id }) => id)).toEqual([
    pendingTask.id,
    screening.id,
    doneTask.id,
    referral.id,
  ]);
});
