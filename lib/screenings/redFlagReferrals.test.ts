import type { Referral, Screening } from '@/lib/records';
import { buildPatient, buildReferral, buildScreening } from '@/test/factories';
import { createTestWorkspace, seedDatabase } from '@/test/workspace';

import { findUnreferredScreeningId, listFollowingReferrals, needsReferral } from './redFlagReferrals';

const TODAY = '2026-01-12';
const [EARLIER, SCREENED_AT, LATER] = [
  '2026-01-04T09:00:00.000Z',
  '2026-01-06T09:00:00.000Z',
  '2026-01-08T09:00:00.000Z',
];

const patient = buildPatient();
const flagged = buildScreening({ patientId: patient.id, urgency: 'urgent', performedAt: SCREENED_AT });

async function createDatabase(screening: Screening[], referral: Referral[] = []) {
  const { database } = await createTestWorkspace();
  await seedDatabase(database, { patient: [patient], screening, referral });
  return database;
}

describe.each<[string, Partial<Referral>, boolean]>([
  ['a later referral', {}, false],
  ['a completed referral', { status: 'completed' }, false],
  ['a more urgent referral', { urgency: 'emergency' }, false],
  ['an earlier, linked referral', { createdAt: EARLIER, screeningId: flagged.id }, false],
  ['an earlier referral', { createdAt: EARLIER }, true],
  ['a less urgent referral', { urgency: 'routine' }, true],
  ['a cancelled referral', { status: 'cancelled', screeningId: flagged.id }, true],
  ["another patient's referral", { patientId: buildPatient().id }, true],
])('an urgent red flag with %s', (_description, overrides, isUnreferred) => {
  const referral = buildReferral({
    patientId: patient.id,
    urgency: 'urgent',
    createdAt: LATER,
    ...overrides,
  });

  test(`is listed as unreferred: ${isUnreferred}`, async () => {
    const database = await createDatabase([flagged], [referral]);
    expect(await findUnreferredScreeningId(database, patient.id, TODAY)).toBe(
      isUnreferred ? flagged.id : null,
    );
  });

  test(`prompts for a referral: ${isUnreferred}`, async () => {
    const database = await createDatabase([flagged], [referral]);
    expect(needsReferral(flagged, await listFollowingReferrals(database, flagged.id))).toBe(isUnreferred);
  });
});

test('a screening without a red flag needs no referral', () => {
  expect(needsReferral({ urgency: null }, [])).toBe(false);
});

test('an urgent screening is referred before a newer routine one', async () => {
  const routine = buildScreening({ patientId: patient.id, urgency: 'routine', performedAt: LATER });
  const database = await createDatabase([routine, flagged]);
  expect(await findUnreferredScreeningId(database, patient.id, TODAY)).toBe(flagged.id);
});
