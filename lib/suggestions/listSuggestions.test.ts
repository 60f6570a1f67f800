import { addCalendarDays, parseCalendarDate } from '@/lib/dates';
import type { Patient, Screening } from '@/lib/records';
import type { RecordLists } from '@/lib/sync/serverChanges';
import { ADMIN_ID, buildPatient, buildReferral, buildScreening, buildTask, CHW_ID } from '@/test/factories';
import { createTestClock, createTestWorkspace, seedDatabase } from '@/test/workspace';

import { setSuggestionDismissed } from './dismissals';
import { listSuggestions } from './listSuggestions';

const TODAY = '2026-01-12';
const getPastInstant = (dayCount: number) =>
  parseCalendarDate(addCalendarDays(TODAY, -dayCount)).toISOString();

const adult = buildPatient({ createdAt: getPastInstant(1) });
const child = buildPatient({ givenName: 'Baraka', dob: '2024-01-12', createdAt: getPastInstant(1) });

function buildVisit(patient: Patient, dayCount: number, overrides: Partial<Screening> = {}) {
  return buildScreening({ patientId: patient.id, performedAt: getPastInstant(dayCount), ...overrides });
}

function buildRedFlag(dayCount: number, overrides: Partial<Screening> = {}) {
  return buildVisit(adult, dayCount, {
    redFlags: ['veryHighBloodPressure'],
    urgency: 'urgent',
    ...overrides,
  });
}

async function setUp(records: RecordLists) {
  const workspace = await createTestWorkspace({ clock: createTestClock(getPastInstant(0)) });
  await seedDatabase(workspace.database, { patient: [adult, child], ...records });
  const list = (today = TODAY, limit = 10) =>
    listSuggestions({ reader: workspace.database, chwId: CHW_ID, today }, limit);
  return { workspace, list };
}

async function listReasons(records: RecordLists) {
  const { list } = await setUp(records);
  return (await list()).map(({ reason }) => reason);
}

describe('a red flag', () => {
  test.each([
    [89, ['unreferredRedFlag']],
    [90, []],
  ])('of %d days ago with no referral gives %j', async (dayCount, expected) => {
    expect(await listReasons({ screening: [buildRedFlag(dayCount)] })).toEqual(expected);
  });

  test.each([
    ['before', 6, ['unreferredRedFlag']],
    ['after', 4, []],
  ])('with a referral made %s it (%d days ago) gives %j', async (_, dayCount, expected) => {
    const referral = buildReferral({
      patientId: adult.id,
      urgency: 'urgent',
      createdAt: getPastInstant(dayCount),
    });
    expect(await listReasons({ screening: [buildRedFlag(5)], referral: [referral] })).toEqual(expected);
  });

  test.each([
    [TODAY, []],
    ['2026-01-13', ['unreferredRedFlag']],
  ])('with a task due on %s gives %j', async (dueDate, expected) => {
    const task = buildTask({ patientId: adult.id, dueDate });
    expect(await listReasons({ screening: [buildRedFlag(5)], task: [task] })).toEqual(expected);
  });

  test('that was entered in error is ignored', async () => {
    expect(await listReasons({ screening: [buildRedFlag(5, { enteredInError: true })] })).toEqual([]);
  });

  test.each([{ active: false }, { assignedChwId: ADMIN_ID }])(
    'of a patient with %j is ignored',
    async (overrides) => {
      expect(
        await listReasons({ patient: [{ ...adult, ...overrides }], screening: [buildRedFlag(5)] }),
      ).toEqual([]);
    },
  );

  test('of an emergency precedes a newer urgent one', async () => {
    const { list } = await setUp({
      screening: [buildRedFlag(1), buildRedFlag(9, { patientId: child.id, urgency: 'emergency' })],
    });
    expect((await list()).map(({ patientId }) => patientId)).toEqual([child.id, adult.id]);
  });
});

describe('a child', () => {
  test.each([
    [12.4, 14, ['lowMuac']],
    [12.4, 13, []],
    [12.5, 14, []],
  ])('with MUAC %d measured %d days ago gives %j', async (muacCm, dayCount, expected) => {
    expect(await listReasons({ screening: [buildVisit(child, dayCount, { values: { muacCm } })] })).toEqual(
      expected,
    );
  });

  test('whose MUAC recovered is not suggested', async () => {
    const screening = [
      buildVisit(child, 40, { values: { muacCm: 12 } }),
      buildVisit(child, 20, { values: { muacCm: 13 } }),
    ];
    expect(await listReasons({ screening })).toEqual([]);
  });

  test('whose MUAC could not be measured at the last visit is still suggested', async () => {
    const screening = [
      buildVisit(child, 20, { values: { muacCm: 12 } }),
      buildVisit(child, 2, { values: { muacCm: null } }),
    ];
    expect(await listReasons({ screening })).toEqual(['lowMuac']);
  });

  test.each([
    [4, ['lowMuac']],
    [5, []],
  ])('with low MUAC and an estimated age of %d gives %j', async (estimatedAgeYears, expected) => {
    const patient = { ...child, dob: null, estimatedAgeYears, ageEstimatedOn: TODAY };
    const screening = buildVisit(child, 20, { values: { muacCm: 12 } });
    expect(await listReasons({ patient: [patient], screening: [screening] })).toEqual(expected);
  });

  test.each([
    [10.9, 14, ['weightLoss']],
    [10.9, 13, []],
    [11, 14, []],
  ])('who went from 11 kg to %d kg %d days ago gives %j', async (weightKg, dayCount, expected) => {
    const screening = [
      buildVisit(child, 45, { values: { weightKg: 11 } }),
      buildVisit(child, dayCount, { values: { weightKg } }),
    ];
    expect(await listReasons({ screening })).toEqual(expected);
  });

  test('with a pending task is not suggested', async () => {
    const task = buildTask({ patientId: child.id, dueDate: '2026-01-20' });
    expect(
      await listReasons({ screening: [buildVisit(child, 20, { values: { muacCm: 12 } })], task: [task] }),
    ).toEqual([]);
  });

  test('who matches two rules is listed once, for the first', async () => {
    const screening = buildRedFlag(20, { patientId: child.id, values: { muacCm: 11 } });
    expect(await listReasons({ screening: [screening] })).toEqual(['unreferredRedFlag']);
  });
});

describe('a pregnancy', () => {
  const pregnant = { templateId: 'maternal' as const, values: { maternalStage: 'pregnant' } };

  test.each([
    [29, []],
    [30, ['pregnancy']],
    [279, ['pregnancy']],
    [280, []],
  ])('last screened %d days ago gives %j', async (dayCount, expected) => {
    expect(await listReasons({ screening: [buildVisit(adult, dayCount, pregnant)] })).toEqual(expected);
  });

  test('ends with a postpartum screening', async () => {
    const postpartum = buildVisit(adult, 35, {
      templateId: 'maternal',
      values: { maternalStage: 'postpartum' },
    });
    expect(await listReasons({ screening: [buildVisit(adult, 70, pregnant), postpartum] })).toEqual([]);
  });
});

describe('a household', () => {
  const head = buildPatient({ givenName: 'Émile', familyName: 'Ouma', createdAt: getPastInstant(300) });
  const member = buildPatient({ householdHead: 'emile ouma', createdAt: getPastInstant(200) });
  const patient = [member, head];

  test('that nobody visited is suggested once, as its first registered member', async () => {
    const { list } = await setUp({ patient });
    expect(await list()).toMatchObject([{ reason: 'household', patientName: 'Émile Ouma' }]);
  });

  test.each([
    [89, []],
    [90, ['household']],
  ])('with a member screened %d days ago gives %j', async (dayCount, expected) => {
    expect(await listReasons({ patient, screening: [buildVisit(member, dayCount)] })).toEqual(expected);
  });

  test('with a recently completed visit is not suggested', async () => {
    const task = buildTask({ patientId: member.id, status: 'done', completedAt: getPastInstant(10) });
    expect(await listReasons({ patient, task: [task] })).toEqual([]);
  });

  test('with a pending task is not suggested', async () => {
    expect(await listReasons({ patient, task: [buildTask({ patientId: member.id })] })).toEqual([]);
  });
});

describe('a dismissal', () => {
  async function dismissRedFlag() {
    const { workspace, list } = await setUp({ screening: [buildRedFlag(5)] });
    const [suggestion] = await list();
    await setSuggestionDismissed(workspace, suggestion!, true);
    return { workspace, list };
  }

  test.each([
    [29, 0],
    [30, 1],
  ])('after %d days leaves %d suggestions', async (dayCount, expectedCount) => {
    const { list } = await dismissRedFlag();
    expect(await list(addCalendarDays(TODAY, dayCount))).toHaveLength(expectedCount);
  });

  test('does not hide a newer red flag', async () => {
    const { workspace, list } = await dismissRedFlag();
    await seedDatabase(workspace.database, { screening: [buildRedFlag(0)] });
    expect(await list()).toHaveLength(1);
  });
});
