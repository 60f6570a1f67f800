import { buildIncomingSummary, buildReferral, buildScreening } from '@/test/factories';
import { createTestWorkspace, seedDatabase } from '@/test/workspace';

import { listReferrals, readReferralDetail, type ReferralItem, type ReferralState } from './queries';

test.each<[ReferralState, string[]]>([
  ['open', ['emergency', 'urgent', 'new routine', 'old routine']],
  ['closed', ['cancelled', 'completed']],
])('the %s list pages as %j', async (state, expectedReasons) => {
  const { database } = await createTestWorkspace();
  const referral = [
    buildReferral({ reason: 'old routine', createdAt: '2026-01-03T09:00:00.000Z' }),
    buildReferral({ reason: 'new routine', createdAt: '2026-01-04T09:00:00.000Z' }),
    buildReferral({
      reason: 'urgent',
      urgency: 'urgent',
      status: 'received',
      createdAt: '2026-01-02T09:00:00.000Z',
    }),
    buildReferral({ reason: 'emergency', urgency: 'emergency', createdAt: '2026-01-01T09:00:00.000Z' }),
    buildReferral({ reason: 'completed', status: 'completed', updatedAt: '2026-01-06T09:00:00.000Z' }),
    buildReferral({ reason: 'cancelled', status: 'cancelled', updatedAt: '2026-01-07T09:00:00.000Z' }),
  ];
  await seedDatabase(database, { referral });
  const items: ReferralItem[] = [];
  for (let pageIndex = 0; pageIndex < referral.length; pageIndex++) {
    items.push(...(await listReferrals(database, state, { after: items.at(-1) ?? null, limit: 1 })));
  }
  expect(items.map(({ reason }) => reason)).toEqual(expectedReasons);
});

test("an incoming referral takes the patient's name from its summary", async () => {
  const { database } = await createTestWorkspace();
  await seedDatabase(database, { referral: [buildReferral({ incoming: buildIncomingSummary() })] });
  expect(await listReferrals(database, 'open', { after: null, limit: 1 })).toMatchObject([
    { patientName: 'Amina Okoro' },
  ]);
});

test('a screening that was entered in error gives its referral no red flags', async () => {
  const { database } = await createTestWorkspace();
  const screening = buildScreening({ redFlags: ['veryHighBloodPressure'], enteredInError: true });
  const referral = buildReferral({ screeningId: screening.id });
  await seedDatabase(database, { screening: [screening], referral: [referral] });
  expect(await readReferralDetail(database, referral.id)).toMatchObject({ redFlags: [] });
});
